import { useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Page } from "../../components/Page";
import { Text } from "../../components/Text";
import { t } from "../../helpers/wording/translate";
import { selectIsUnlocked } from "../../redux/entitlement";
import { selectHasCase } from "../../redux/search";
import { Unlock } from "./Unlock";

/** Shows a paid screen only with the unlock, and a search to fill it from. */
export const paidScreen = (Screen) =>
  function PaidScreen() {
    const isUnlocked = useSelector(selectIsUnlocked);
    const hasCase = useSelector(selectHasCase);
    if (!isUnlocked) return <Unlock />;
    if (hasCase) return <Screen />;
    return (
      <Page title={t("unlock.unlocked")}>
        <Text>{t("unlock.needsSearch")}</Text>
        <Button look="filled" label={t("welcome.start")} to="Setup" />
      </Page>
    );
  };
