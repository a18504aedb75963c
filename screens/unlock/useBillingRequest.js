import { useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { showToast, showWriteFailure } from "../../components/Toasts";
import { t } from "../../helpers/wording/translate";
import { checkEntitlement } from "../../redux/entitlement";

/** Asks the store one request at a time, and says how it ended. */
export function useBillingRequest(request) {
  const dispatch = useDispatch();
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);

  async function run() {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    const outcome = await dispatch(request()).catch(showWriteFailure);
    isRunning.current = false;
    setBusy(false);
    // A cancelled purchase changes nothing, so it has no message.
    if (outcome && outcome !== "cancelled") showToast(t(`billing.${outcome}`));
  }

  return { run, isBusy };
}

export const useRestore = () =>
  useBillingRequest(() => checkEntitlement({ isFromTap: true }));
