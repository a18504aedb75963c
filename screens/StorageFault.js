import { useDispatch } from "react-redux";
import { Button } from "../components/Button";
import { useConfirm } from "../components/Confirm";
import { FaultPage } from "../components/FaultPage";
import { showToast } from "../components/Toasts";
import { restartApp } from "../device/app";
import { t } from "../helpers/wording/translate";
import { eraseDamagedFile } from "../redux/erase";

/** Stands in for the app when its database cannot be opened. */
export function StorageFault({ cause }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();

  async function erase() {
    if (!(await confirm("faults.erase"))) return;
    await dispatch(eraseDamagedFile()).then(
      () => restartApp(),
      () => showToast(t("settings.notDeleted")),
    );
  }

  return (
    <FaultPage
      cause={cause}
      action={t("faults.tryAgain")}
      onPress={() => restartApp()}
    >
      {cause === "damaged" && (
        <Button look="plain" label={t("faults.erase.label")} onPress={erase} />
      )}
    </FaultPage>
  );
}
