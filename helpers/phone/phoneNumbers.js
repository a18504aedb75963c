// `region` is the country whose numbers need no country code, such as "JP".
import {
  findPhoneNumbersInText,
  parsePhoneNumberFromString,
} from "libphonenumber-js/min";
import { checkText } from "../forms/typedText";
import { t } from "../wording/translate";
import { digitsOf, hasDigit, tidyPhone, withoutFaxes } from "./pastedNumbers";

const PHONE_RULE = { limit: 20 };
const FORBIDDEN = /[^0-9+\-() ]/u;
const SERVICE_CODE = /^\d{3,4}$/;
// Past this, a paste is a page and not a line with a number on it.
const LONGEST_SEARCHED = 2000;

const isInternational = (phone) => /^\D*\+/.test(phone);

function parse(phone, region) {
  const plus = isInternational(phone) ? "+" : "";
  return parsePhoneNumberFromString(plus + digitsOf(phone), region);
}

// The small metadata lets any Japanese number be a digit short or long. Only
// those that start 0x0 have eleven digits, and none ends in a lone digit.
const JAPANESE_LENGTHS = /^([25-9]0\d{8}|(?![25789]0)\d{9})$/;
// Without its 0 or +81, what looks like its start may be a house number.
const JAPANESE_START = /^\D*(\+|0)/;
const fitsJapan = (phone, { nationalNumber }) =>
  JAPANESE_START.test(phone) &&
  JAPANESE_LENGTHS.test(nationalNumber) &&
  !/\D\d\)?$/.test(phone);

/** Whether this can be dialled as it stands, area code and all. */
function isWhole(phone, region) {
  const number = parse(phone, region);
  if (!number?.isValid()) return false;
  if (number.country === "JP" && !fitsJapan(phone, number)) return false;
  return (
    isInternational(phone) ||
    digitsOf(phone).endsWith(digitsOf(number.formatNational()))
  );
}

// The library reads on through spaces and brackets, and misses a number that has
// other digits beside it. So each whole number in a run is closed off with "|".
function closeOffNumbers(run, region) {
  const end = [...run.slice(0, 2 * PHONE_RULE.limit).matchAll(/\d\b/g)]
    .map(({ index }) => index + 1)
    .findLast((length) => isWhole(run.slice(0, length), region));
  const cut = end ?? run.search(/(?<=\d) /);
  if (cut < 0 || !hasDigit(run.slice(cut))) return run;
  return `${run.slice(0, cut)}|${closeOffNumbers(run.slice(cut + 1), region)}`;
}

// A number that is whole without spaces takes nothing from before it, such as a
// postcode, except a country code.
const AFTER_A_SPACE = /(?<!\+\d{1,3}\)?) (\(?0[\d()-]+)/g;

/** Each whole number in tidied text, as `{ phone, start, end }`. */
function findNumbers(text, region) {
  // Words are blanked, as the library skips a number that touches a letter.
  const bare = text
    .replace(/(?<=\d)[.．・･·](?=\d)/g, "-")
    .replace(/[^\d+\-() ]/g, "|")
    .replace(AFTER_A_SPACE, (spaced, phone) =>
      isWhole(phone, region) ? `|${phone}` : spaced,
    )
    .replace(/[^|]+/g, (run) => closeOffNumbers(run, region));
  return findPhoneNumbersInText(bare, region)
    .map(({ startsAt, endsAt }) => {
      const found = bare.slice(startsAt, endsAt);
      // The library takes in a bracket that closes after other words.
      const start = startsAt + /^(\((?!.*\)) *)?/.exec(found)[0].length;
      return { phone: bare.slice(start, endsAt), start, end: endsAt };
    })
    .filter(({ phone }) => isWhole(phone, region));
}

/** Equal for one line however it is written, from abroad or at home. */
function lineOf(phone, region) {
  // The library would supply a missing 0, which the dialler does not.
  return isWhole(phone, region)
    ? parse(phone, region).number
    : diallable(phone);
}

/** `lineOf` for any text. Text beside a number rings none, so is equal only to itself. */
export function lineKey(typed, region) {
  const phone = tidyPhone(typed);
  return FORBIDDEN.test(phone) ? typed : lineOf(phone, region);
}

const endOf = (typed) => digitsOf(tidyPhone(typed)).slice(-4);

/** Whether both ring one line. A blank rings none. */
export function isSameLine(a, b, region) {
  if (!a || !b) return false;
  if (a === b) return true;
  // Most numbers differ at the end, which is far quicker to see than to parse.
  return endOf(a) === endOf(b) && lineKey(a, region) === lineKey(b, region);
}

/** What to dial for a stored number: its digits, after any leading plus. */
export function diallable(phone) {
  if (!isInternational(phone)) return digitsOf(phone);
  const plain = phone.replace(/^(\D*\d{1,3}[ )-]*)\( ?0 ?\)/, "$1");
  return parse(plain)?.number ?? `+${digitsOf(plain)}`;
}

// Abroad, length alone decides: the small metadata lacks some real ranges.
function isDoubtful(phone, region) {
  if (SERVICE_CODE.test(phone) || isWhole(phone, region)) return false;
  const number = parse(phone, region);
  return !number?.isPossible() || number.countryCallingCode === "81";
}

function offersOf(numbers, region) {
  const byLine = new Map();
  for (const { phone } of numbers) {
    const fits = phone.length <= PHONE_RULE.limit;
    byLine.set(lineOf(phone, region), fits ? phone : diallable(phone));
  }
  return [...byLine.values()];
}

/**
 * Gives `{ value, isDoubtful }` to store, or `{ error: { message, numbers } }`
 * with the whole numbers that the refused text holds.
 */
export function checkPhone(typed, region) {
  const phone = tidyPhone(typed);
  if (!phone) return { value: "", isDoubtful: false };
  const found =
    phone.length > LONGEST_SEARCHED ? [] : findNumbers(phone, region);
  const refuse = (message) => ({
    error: { message, numbers: offersOf(withoutFaxes(phone, found), region) },
  });

  const character = FORBIDDEN.exec(phone)?.[0];
  if (character) return refuse(t("phone.forbidden", { character }));
  if (!hasDigit(phone)) return refuse(t("phone.noDigit"));
  const [first] = found;
  if (first && digitsOf(first.phone) !== digitsOf(phone)) {
    return refuse(t("phone.extraDigits", { phone: first.phone }));
  }
  const { error } = checkText(phone, PHONE_RULE);
  if (error) return refuse(error.message);
  return { value: phone, isDoubtful: isDoubtful(phone, region) };
}
