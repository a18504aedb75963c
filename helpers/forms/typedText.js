import { t } from "../wording/translate";

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// NUL ends a string early on its way into SQLite; none of these is visible.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000E-\u001F\u007F]/g;
const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

// No field holds more than this even unsaved, as laying it out would freeze.
const MOST_HELD = 20_000;

/** Typed or pasted text as it is stored. */
export function cleanText(typed, { multiline = false } = {}) {
  const text = typed.replace(LINE_BREAKS, "\n").replace(CONTROL_CHARACTERS, "");
  return (multiline ? text : text.replace(/[\n\t]+/g, " ")).trim();
}

/** Length in code points, so that 𠮷 or 🐈 counts once. */
export function countCharacters(text) {
  return text.replace(SURROGATE_PAIRS, "_").length;
}

export function isOversized(value) {
  if (typeof value !== "string" || value.length <= MOST_HELD) return false;
  return value.length > 2 * MOST_HELD || countCharacters(value) > MOST_HELD;
}

/** Cleans one field by its rule `{ limit, multiline }`. Never cuts it. */
export function checkText(typed, rule) {
  const value = cleanText(typed, rule);
  const count = countCharacters(value) - rule.limit;
  if (count <= 0) return { value };
  return {
    error: { message: t("form.tooLong", { count, limit: rule.limit }) },
  };
}

/** Equal for names that differ only in case, width or spacing. */
export function nameKey(name) {
  return name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, "");
}

/** The start of a long text on one line, for a list. */
export function excerpt(text, limit) {
  const characters = [...text.replace(/\s+/g, " ")];
  const end = characters.length > limit ? "…" : "";
  return characters.slice(0, limit).join("") + end;
}
