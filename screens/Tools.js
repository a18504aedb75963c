import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { MenuRow } from "../components/MenuRow";
import { Page } from "../components/Page";
import { Tile } from "../components/Tile";
import { Wrap } from "../components/Wrap";
import { selectIsUnlocked } from "../redux/entitlement";
import { GAP } from "../theme/metrics";
import { useOpenWithCase } from "./useOpenWithCase";

export function Tools({ navigation }) {
  const isLocked = !useSelector(selectIsUnlocked);
  const openTool = useOpenWithCase("ToolsTab");
  const openEditor = useOpenWithCase();
  // A locked screen shows Unlock, which needs no case.
  const paid = (screen) => ({
    isLocked,
    onPress: () => (isLocked ? navigation.navigate(screen) : openTool(screen)),
  });

  return (
    <Page title="Tools" hasBack={false}>
      <Wrap style={styles.tiles}>
        <Tile
          icon="directions-walk"
          label="First-steps guide"
          onPress={() => navigation.navigate("Guide")}
        />
        <Tile
          icon="record-voice-over"
          label="Phone script"
          onPress={() => openTool("PhoneScript")}
        />
        <Tile icon="forum" label="Post template" {...paid("Post")} />
        <Tile icon="portrait" label="Poster template" {...paid("Poster")} />
      </Wrap>
      <MenuRow
        icon="checklist"
        label="Found checklist"
        {...paid("FoundChecklist")}
      />
      <MenuRow
        icon="pets"
        label="Pet profile"
        onPress={() => openEditor("PetProfile")}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch", gap: GAP },
});
