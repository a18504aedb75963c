import { useState } from "react";
import { useOnReturn } from "../shared/useOnReturn";

/** The value as it was when Now was last opened, so nothing moves under a finger. */
export function useAsOnOpening(value) {
  const [held, setHeld] = useState({ value });
  useOnReturn(() => setHeld(null));
  // Taken while drawing, by when the clock has caught up with the return.
  if (!held) setHeld({ value });
  return held ? held.value : value;
}
