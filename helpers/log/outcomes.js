// content/outcomes.json says what each outcome means: whether it `isCall`,
// `isReached` or `isMatch`, the editor's `date` for it, and when the office is
// then `due`: atOnce, byRule or never.
import meanings from "../../content/outcomes.json";

export const OUTCOMES = Object.keys(meanings);

/** Empty while a form has no outcome. */
export const meaningOf = ({ outcome }) => meanings[outcome] ?? {};

export const isCall = (entry) => Boolean(meaningOf(entry).isCall);

/** "Not called yet": a number saved for later. */
export const isPlan = (entry) => Boolean(entry.outcome) && !isCall(entry);

export const gotThrough = (entry) => Boolean(meaningOf(entry).isReached);

export const isMatch = (entry) => Boolean(meaningOf(entry).isMatch);
