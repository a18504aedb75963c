import { useDispatch, useSelector } from "react-redux";
import { useConfirm } from "../components/Confirm";
import { IconLine } from "../components/IconLine";
import { MenuRow } from "../components/MenuRow";
import { Page } from "../components/Page";
import { Heading } from "../components/Text";
import { showToast } from "../components/Toasts";
import { selectEntitlement } from "../redux/entitlement";
import { deleteEverything, deleteRecords } from "../redux/erase";
import { useRestore } from "./useStoreRequest";

// Constant in a phone's release build, which so leaves the section out.
const TestStore =
  __DEV__ || process.env.EXPO_OS === "web"
    ? require("./settings/TestStore").TestStore
    : null;

const STATUS = {
  none: "You are using the free features.",
  purchase: "All features are unlocked by your purchase.",
  legacy: "All features are unlocked because you bought the paid app.",
};

const DELETES = [
  {
    icon: "delete-sweep",
    label: "Delete records only",
    text: "Every logged call, and every tick on the tasks and the found checklist, will be gone for good. The missing time, pet profile and drafts stay.",
    erase: deleteRecords,
    done: "Records deleted",
  },
  {
    icon: "delete-forever",
    label: "Delete everything",
    text: "The search, pet profile, calls, ticks, drafts and poster photo will be gone for good. Only your unlock stays.",
    erase: deleteEverything,
    done: "Everything deleted",
  },
];

function DeleteRow({ icon, label, text, erase, done }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  async function askAndErase() {
    if (!(await confirm({ title: `${label}?`, text, yes: "Delete" }))) return;
    await dispatch(erase()).then(
      () => showToast(done),
      () => showToast("Deleting did not finish. Please try again."),
    );
  }
  return <MenuRow {...{ icon, label }} onPress={askAndErase} />;
}

export function Settings({ navigation }) {
  const { unlocked, source } = useSelector(selectEntitlement);
  const restore = useRestore();
  return (
    <Page title="Settings" hasBack={false}>
      <Heading>Your data</Heading>
      {DELETES.map((item) => (
        <DeleteRow key={item.label} {...item} />
      ))}
      <Heading>This app</Heading>
      <IconLine icon={unlocked ? "lock-open" : "lock"}>
        {STATUS[source]}
      </IconLine>
      <MenuRow
        icon="restore"
        label="Restore purchases"
        endIcon={restore.isBusy ? "hourglass-top" : undefined}
        aria-busy={restore.isBusy}
        onPress={restore.run}
      />
      <MenuRow
        icon="info"
        label="About"
        onPress={() => navigation.navigate("About")}
      />
      {TestStore && <TestStore />}
    </Page>
  );
}
