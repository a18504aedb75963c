import { useDispatch } from "react-redux";
import { Button } from "../components/Button";
import { useConfirm } from "../components/Confirm";
import { FaultPage } from "../components/FaultPage";
import { showToast } from "../components/Toasts";
import { t } from "../helpers/wording/translate";
import { eraseDamagedFile } from "../redux/erase";
import { restartApp } from "../redux/restart";

/** Stands in for the app when its database cannot be opened. */
export function StorageFault({ cause }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const restart = () => dispatch(restartApp());

  async function erase() {
    if (!(await confirm("faults.erase"))) return;
    await dispatch(eraseDamagedFile()).then(restart, () =>
      showToast(t("settings.notDeleted")),
    );
  }

  return (
    <FaultPage cause={cause} action={t("faults.tryAgain")} onPress={restart}>
      {cause === "damaged" && (
        <Button look="plain" label={t("faults.erase.label")} onPress={erase} />
      )}
    </FaultPage>
  );
}
