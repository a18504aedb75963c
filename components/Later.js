import { useDeferredValue } from "react";

/** Draws its children just after the first frame, which so comes sooner. */
export function Later({ children }) {
  return useDeferredValue(true, false) && children;
}
