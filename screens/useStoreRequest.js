import { useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { showToast, showWriteFailure } from "../components/Toasts";
import { checkStore } from "../redux/entitlement";

export const STORE_UNAVAILABLE = "Store unavailable, try later";

// A cancelled purchase changes nothing, so it has no message.
const MESSAGES = {
  purchased: "All features are unlocked",
  pending: "Awaiting approval",
  none: "No earlier purchase was found",
  unavailable: STORE_UNAVAILABLE,
};

/** Asks the store one request at a time, and says how it ended. */
export function useStoreRequest(request) {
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
    if (outcome in MESSAGES) showToast(MESSAGES[outcome]);
    return outcome;
  }

  return { run, isBusy };
}

export const useRestore = () =>
  useStoreRequest(() => checkStore({ isFromTap: true }));
