import { useDispatch, useSelector } from "react-redux";
import { useConfirm } from "../components/Confirm";
import { IconLine } from "../components/IconLine";
import { MenuRow } from "../components/MenuRow";
import { Page } from "../components/Page";
import { Heading } from "../components/Text";
import { showToast } from "../components/Toasts";
import { t } from "../helpers/wording/translate";
import { selectEntitlement } from "../redux/entitlement";
import { deleteEverything, deleteRecords } from "../redux/erase";
import { useRestore } from "./unlock/useBillingRequest";

// Constant in a phone's release build, which so leaves the section out.
const TestStore =
  __DEV__ || process.env.EXPO_OS === "web"
    ? require("./settings/TestStore").TestStore
    : null;

function DeleteRow({ icon, scope, erase }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const line = (name) => t(`settings.${scope}.${name}`);
  async function askAndErase() {
    const isConfirmed = await confirm({
      title: line("title"),
      text: line("text"),
      yes: t("common.delete"),
    });
    if (!isConfirmed) return;
    await dispatch(erase()).then(
      () => showToast(line("done")),
      () => showToast(t("settings.notDeleted")),
    );
  }
  return <MenuRow icon={icon} label={line("label")} onPress={askAndErase} />;
}

export function Settings({ navigation }) {
  const { unlocked, source } = useSelector(selectEntitlement);
  const restore = useRestore();
  return (
    <Page title={t("tabs.SettingsTab")} hasBack={false}>
      <Heading>{t("settings.yourData")}</Heading>
      <DeleteRow icon="delete-sweep" scope="records" erase={deleteRecords} />
      <DeleteRow
        icon="delete-forever"
        scope="everything"
        erase={deleteEverything}
      />
      <Heading>{t("settings.thisApp")}</Heading>
      <IconLine icon={unlocked ? "lock-open" : "lock"}>
        {t(`settings.status.${source}`)}
      </IconLine>
      <MenuRow
        icon="restore"
        label={t("billing.restore")}
        endIcon={restore.isBusy ? "hourglass-top" : undefined}
        aria-busy={restore.isBusy}
        onPress={restore.run}
      />
      <MenuRow
        icon="info"
        label={t("about.title")}
        onPress={() => navigation.navigate("About")}
      />
      {TestStore && <TestStore />}
    </Page>
  );
}
