// Keeps numbers on one line. A full-width digit would break like a kanji.
import { unbreakable } from "../wording/unbreakable";

const DIGIT = "[\\d０-９]";
const DASHES = "\\p{Dash}ーｰ";
const DOTS = ".．・･";
const BRACKETS = "()（）";
const SPACES = "\\p{Zs}\\t\\u200b";

const anywhere = (...patterns) => new RegExp(patterns.join("|"), "gu");

// Long enough to be a phone number by itself, so it takes in nothing that follows.
const LONG = `[+＋]?${DIGIT}(?:[${DASHES}${DOTS}${BRACKETS}]{0,2}${DIGIT}){9,}`;
const SPACED = `${DIGIT}(?:[${DASHES}${BRACKETS}${SPACES}]{0,3}${DIGIT}){6,}`;
// An amount, a date or a time too, with a unit such as 円 or 時間.
const ANY = `[+＋]?${DIGIT}(?:[${DASHES}${DOTS}${BRACKETS},，:：/／\\u00a0]{0,3}${DIGIT})*[一-龠]{0,2}`;

const BETWEEN = `[${DASHES}${DOTS}${BRACKETS}${SPACES}]{0,3}`;
const GOES_ON = `[${DASHES}.．]?`;

/**
 * The pattern of a Japanese phone number: 0 or +81, then nine or ten digits that
 * end in a group of three or more. No date, time or amount has that shape.
 */
export const PHONE_NUMBER = `(?<!${DIGIT}${GOES_ON})(?:[0０]|[+＋][8８][1１](?:${BETWEEN}[0０])?)(?:${BETWEEN}${DIGIT}){9,10}(?<=${DIGIT}{3})(?!${GOES_ON}${DIGIT})`;

const SPACE = anywhere(`[${SPACES}]`);
const PHONE_LIKE = anywhere(LONG, SPACED);
const NUMBERS = anywhere(LONG, ANY);

const withFixedSpaces = (number) => number.replace(SPACE, "\u00a0");

export const withWholePhones = (text) =>
  text.replace(PHONE_LIKE, (number) => unbreakable(withFixedSpaces(number)));

export const withWholeNumbers = (text) =>
  text.replace(PHONE_LIKE, withFixedSpaces).replace(NUMBERS, unbreakable);
