// Phone numbers as people type and paste them, before the library sees them.

// Not NFKC, which would also turn a footnote mark such as ① into a digit.
const FULL_WIDTH = /[０-９＋（）]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
// Dashes, long-vowel marks and box-drawing lines. A wave dash means "to".
const DASHES = /(?![〜〰⁓])[\p{Dash}ーｰ⁃˗➖─━┄┅┈┉╌╍═╴╶╸╺╼╾]/gu;
const INVISIBLE = /(?!\s)[\p{Default_Ignorable_Code_Point}\p{Cc}]|\uFEFF/gu;

const FAX = /f\.?a\.?x|\bf\b|ファッ?ク[スシ]|℻|📠/i;
const PHONE = /\btel|phone|電話|☎|📞/i;
const HEADS = new RegExp(`${FAX.source}|\\btelephone|${PHONE.source}`, "gi");
const LIST_MARK = /^\s*[・、,]\s*$/;
const SHARED_LINE = /(tel|phone|電話)(番号)?[\s/・&,、兼]*(fax|ファ)|兼用/i;
const SHARED_NOTE = /兼|共[通用]|同じ|\b(same|shared|also)\b/i;
const NOTE_AFTER = /^\s*\([^()\d]*\)/;

/** Plain digits, brackets and hyphens, with every character in its place. */
export const narrow = (typed) =>
  typed
    .replace(FULL_WIDTH, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(DASHES, "-");

export const tidyPhone = (typed) =>
  narrow(typed.replace(INVISIBLE, "")).replace(/\s+/g, " ").trim();

export const hasDigit = (typed) => /[0-9０-９]/.test(typed);

export const digitsOf = (text) => text.replace(/\D/g, "");

function isFaxLabel(label) {
  const words = label.normalize("NFKC");
  return FAX.test(words.split(PHONE).at(-1)) && !SHARED_LINE.test(words);
}

/** Leaves out the `{ start, end }` numbers that `text` labels as a fax. */
export function withoutFaxes(text, numbers) {
  // A table's row: "Phone Fax 03-… 03-…" has its labels first, in order.
  const heads = text.slice(0, numbers[0]?.start).normalize("NFKC").match(HEADS);
  const isRow = numbers.every(
    ({ start }, i) =>
      i === 0 || !/\p{L}/u.test(text.slice(numbers[i - 1].end, start)),
  );
  if (isRow && numbers.length > 1 && heads?.length === numbers.length) {
    return numbers.filter((_, index) => !FAX.test(heads[index]));
  }

  let labelStart = 0;
  let label = "";
  return numbers.filter(({ start, end }) => {
    const between = text.slice(labelStart, start);
    // A number that only follows another in a list shares its label.
    if (!LIST_MARK.test(between)) label = between;
    // "03-… (FAX)" is a fax, but in "TEL 03-… (FAX) 03-…" the next one is.
    const isLabelled =
      PHONE.test(between.normalize("NFKC")) || isFaxLabel(label);
    const note = (!isLabelled && NOTE_AFTER.exec(text.slice(end))?.[0]) || "";
    labelStart = end + note.length;
    return !isFaxLabel(label) && (!isFaxLabel(note) || SHARED_NOTE.test(note));
  });
}
