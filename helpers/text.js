import { countOf } from "./wording";

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// NUL ends a string early on its way into SQLite; none of these is visible.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000E-\u001F\u007F]/g;
const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Typed or pasted text as it is stored. */
export function cleanText(typed, { multiline = false } = {}) {
  const text = typed.replace(LINE_BREAKS, "\n").replace(CONTROL_CHARACTERS, "");
  return (multiline ? text : text.replace(/[\n\t]+/g, " ")).trim();
}

/** Length in code points, so that 𠮷 or 🐈 counts once. */
export function countCharacters(text) {
  return text.replace(SURROGATE_PAIRS, "_").length;
}

/** Cleans one field by its rule `{ limit, multiline }`. Never cuts it. */
export function checkText(typed, rule) {
  const value = cleanText(typed, rule);
  const excess = countCharacters(value) - rule.limit;
  if (excess <= 0) return { value };
  const message = `Too long by ${countOf(excess, "character")}. The limit is ${rule.limit}.`;
  return { error: { message } };
}
