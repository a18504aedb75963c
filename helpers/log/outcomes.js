// content/outcomes.json says what each outcome means: whether it `isCall`,
// `isReached`, `isMatch` or `isSighting`, the `fields` that it adds to the editor, and
// when the office is then `due`: atOnce, byRule or never.
import meanings from "../../content/outcomes.json";

export const OUTCOMES = Object.keys(meanings);

/** Empty while a form has no outcome. */
export const meaningOf = ({ outcome }) => meanings[outcome] ?? {};

export const isCall = (entry) => Boolean(meaningOf(entry).isCall);

/** "Not called yet": a number saved for later. */
export const isPlan = (entry) => Boolean(entry.outcome) && !isCall(entry);

export const gotThrough = (entry) => Boolean(meaningOf(entry).isReached);

export const isUnanswered = (entry) => isCall(entry) && !gotThrough(entry);

export const isMatch = (entry) => Boolean(meaningOf(entry).isMatch);

export const isSighting = (entry) => Boolean(meaningOf(entry).isSighting);

const ADDED_FIELDS = Object.values(meanings).flatMap(({ fields }) => fields);

/**
 * A field that no outcome adds belongs to every entry. A form that awaits its outcome
 * still shows a day to call again that it holds, since Save takes only what is shown.
 */
export function hasField(entry, name) {
  if (!ADDED_FIELDS.includes(name)) return true;
  return entry.outcome
    ? meaningOf(entry).fields.includes(name)
    : name === "callAgainOn" && Boolean(entry.callAgainOn);
}
