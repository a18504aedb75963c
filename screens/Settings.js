import { useDispatch, useSelector } from "react-redux";
import { useConfirm } from "../components/Confirm";
import { Note } from "../components/Note";
import { Page } from "../components/Page";
import { Row } from "../components/Row";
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
    if (!(await confirm(`settings.${scope}`))) return;
    await dispatch(erase()).then(
      () => showToast(line("done")),
      () => showToast(t("settings.notDeleted")),
    );
  }
  return <Row icon={icon} label={line("label")} onPress={askAndErase} />;
}

export function Settings() {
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
      <Note
        icon={unlocked ? "lock-open" : "lock"}
        text={t(`settings.status.${source}`)}
      />
      <Row
        icon="restore"
        label={t("billing.restore")}
        endIcon={restore.isBusy ? "hourglass-top" : undefined}
        aria-busy={restore.isBusy}
        onPress={restore.run}
      />
      <Row icon="info" label={t("about.title")} to="About" />
      {TestStore && <TestStore />}
    </Page>
  );
}
