import { checkText } from "./text";

const PHONE_LIMIT = 20;
const DIGITS_IN_AN_OFFER = 8;
const DIGITS_IN_A_WHOLE_NUMBER = 10;

// Not NFKC, which would also turn a footnote mark such as ① into a digit.
const FULL_WIDTH = /[０-９＋（）]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
// Dashes, long-vowel marks and box-drawing lines. A wave dash means "to".
const DASHES = /(?![〜〰⁓])[\p{Dash}ーｰ⁃˗➖─━┄┅┈┉╌╍═╴╶╸╺╼╾]/gu;
const INVISIBLE = /(?!\s)[\p{Default_Ignorable_Code_Point}\p{Cc}]|\uFEFF/gu;
const FORBIDDEN = /[^0-9+\-() ]/u;

// Opening hours are often copied with a number and must not lengthen it.
const TIME_OF_DAY = /(^|[^\d-])\d{1,2}(?:[:：]\d\d(?!\d)|時|h\b| ?[ap]m\b)/gi;
const NUMBER_LIKE = /[+(\d][\d+\-() ]*/g;

function tidy(typed) {
  return typed
    .replace(INVISIBLE, "")
    .replace(FULL_WIDTH, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(DASHES, "-")
    .replace(/\s+/g, " ")
    .trim();
}

const digitsOf = (text) => text.replace(/\D/g, "");

const isWhole = (text) => digitsOf(text).length >= DIGITS_IN_A_WHOLE_NUMBER;

const trimToNumber = (text) => /[+(\d](?:.*\d)?/.exec(text)?.[0] ?? "";

// In "03-0123-4567 (2nd floor)" the bracket belongs to what follows.
const splitAtOpenBracket = (text) => text.split(/\((?![^()]*\))/);

/** The one phone number inside other text, or null if there is doubt. */
function numberWithin(typed) {
  // A line break ends a whole number, but not one that was merely wrapped.
  const lines = typed.split(/[\r\n]+/).map(tidy);
  const candidates =
    lines
      .map((line) => (isWhole(line) ? `${line};` : line))
      .join(" ")
      .replace(TIME_OF_DAY, "$1;")
      .replace(/(\d)[.．・･·](?=\d)/g, "$1-")
      .match(NUMBER_LIKE) ?? [];
  const numbers = candidates
    .map(trimToNumber)
    .flatMap(splitAtOpenBracket)
    .map(trimToNumber)
    .filter((number) => digitsOf(number).length >= DIGITS_IN_AN_OFFER);
  const isClear = numbers.length === 1 && numbers[0].length <= PHONE_LIMIT;
  return isClear ? numbers[0] : null;
}

/**
 * Gives `{ value }` to store, or `{ error: { message, number } }` where
 * `number` is a usable number found inside the refused text.
 */
export function checkPhone(typed) {
  const phone = tidy(typed);
  const forbidden = FORBIDDEN.exec(phone)?.[0];
  if (forbidden) {
    const message = `A phone number cannot hold “${forbidden}”. Use digits, +, -, spaces and ( ).`;
    return { error: { message, number: numberWithin(typed) } };
  }
  const checked = checkText(phone, { limit: PHONE_LIMIT });
  if (!checked.value) return checked;
  if (!hasDigit(phone)) {
    return { error: { message: "A phone number needs at least one digit." } };
  }
  // "03-0123-4567 (234)" holds only allowed characters, but would misdial.
  const number = numberWithin(typed);
  if (number && isWhole(number) && digitsOf(number) !== digitsOf(phone)) {
    const message = `The digits beside ${number} would be dialled too. An extension belongs in Notes.`;
    return { error: { message, number } };
  }
  return checked;
}

export function hasDigit(typed) {
  return /[0-9０-９]/.test(typed);
}

/** What to dial for a stored number: its digits, after any leading plus. */
export function diallable(phone) {
  if (!/^\D*\+/.test(phone)) return digitsOf(phone);
  const digits = digitsOf(phone.replace(/^(\D*\d{1,3}[ )-]*)\( ?0 ?\)/, "$1"));
  return `+${digits.replace(/^(81|44)0/, "$1")}`;
}

/** Equal for one line however it is written, from abroad or at home. */
export function phoneIdentity(phone) {
  return diallable(phone).replace(/^\+(81|44)/, "0");
}
