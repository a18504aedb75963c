import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { Page } from "../components/Page";
import { Row } from "../components/Row";
import { Tile } from "../components/Tile";
import { Wrap } from "../components/Wrap";
import { t } from "../helpers/wording/translate";
import { selectIsUnlocked } from "../redux/entitlement";
import { GAP } from "../theme/metrics";
import { useOpenWithCase } from "./shared/useOpenWithCase";

export function Tools({ navigation }) {
  const isLocked = !useSelector(selectIsUnlocked);
  const openWithCase = useOpenWithCase();
  // A locked screen shows Unlock, which needs no case.
  const paid = (screen) => ({
    isLocked,
    onPress: () =>
      isLocked ? navigation.navigate(screen) : openWithCase(screen),
  });

  return (
    <Page title={t("tabs.ToolsTab")} hasBack={false}>
      <Wrap style={styles.tiles}>
        <Tile icon="directions-walk" label={t("tools.guide")} to="Guide" />
        <Tile
          icon="record-voice-over"
          label={t("tools.script")}
          onPress={() => openWithCase("PhoneScript")}
        />
        <Tile icon="forum" label={t("tools.post")} {...paid("Post")} />
        <Tile icon="portrait" label={t("tools.poster")} {...paid("Poster")} />
      </Wrap>
      <Row
        icon="checklist"
        label={t("tools.checklist")}
        {...paid("FoundChecklist")}
      />
      <Row
        icon="pets"
        label={t("pet.title")}
        onPress={() => openWithCase("PetProfile")}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch", gap: GAP },
});
