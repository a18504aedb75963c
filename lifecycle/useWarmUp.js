import { useEffect } from "react";
import { loadDialog } from "../components/QuestionDialog";
import { checkPhone } from "../helpers/phone/phoneNumbers";

const PAUSE_MS = 300;

// The libraries that the first call and the first question would load mid-tap.
const STEPS = [() => checkPhone("03-0123-4567", "JP"), () => loadDialog()];

/** Loads them one at a time, while the owner reads the first screen. */
export function useWarmUp() {
  useEffect(() => {
    const timers = STEPS.map((step, index) =>
      setTimeout(step, (index + 1) * PAUSE_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, []);
}
