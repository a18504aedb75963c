// A poster shows the owner's text as typed, but for the width of a number's
// digits. Word joiners and no-break spaces leave a line nowhere to break.
import { narrow } from "../phone/pastedNumbers";

const JOINER = "\u2060";
const DIGIT = "[\\d０-９]";
const LINK = "\\p{Dash}ーｰ.．・･()（）";
// A number that is whole without spaces ends at one; any other reads on.
const NUMBER = new RegExp(
  `[+＋]?${DIGIT}(?:(?:[${LINK}]{0,2}${DIGIT}){9,}|(?:[${LINK} \u3000]{0,3}${DIGIT}){6,})`,
  "gu",
);
const LATIN_RUN = /[!-~！-～\u2060]+/g;
const ADDRESS_SIGN = /\w[@./-]\w/;
// No line starts with a long-vowel mark or a small kana, or inside a katakana word.
const NEVER_FIRST =
  /(?<=\S)[ーｰぁぃぅぇぉっゃゅょゎｧ-ｯァィゥェォッャュョヮヵヶ]|(?<=[ァ-ヺー])[ァ-ヺ]/g;

const unbreakable = (text) =>
  text.replace(
    /[^\w\u2060]/g,
    (sign) => JOINER + sign.replace(" ", "\u00a0") + JOINER,
  );

// Brackets keep their width, so that they match any that stand around the number.
const narrowNumber = (number) =>
  number.replace(/[^（）]+/g, narrow).replace(/\u3000/g, " ");

export const posterText = (text) =>
  text
    .replace(NUMBER, (number) => unbreakable(narrowNumber(number)))
    .replace(LATIN_RUN, (run) =>
      ADDRESS_SIGN.test(run.normalize("NFKC")) ? unbreakable(run) : run,
    )
    .replace(NEVER_FIRST, `${JOINER}$&`);

// On the wide side for bold type on either phone, as a word that outgrows its
// line is broken whatever joins it.
function emsOf(sign) {
  if (sign === JOINER) return 0;
  if (/[./:ijl\u00a0]/.test(sign)) return 0.45;
  return /[^!-~]|[A-Z@mw%&]/.test(sign) ? 1.05 : 0.72;
}

/** The width, in ems, of the longest thing in `posterText` that must stay whole. */
export const longestWord = (text) =>
  Math.max(
    1,
    ...(text.match(/(?:[!-~]|\u2060+.?)+/g) ?? []).map((word) =>
      [...word].reduce((sum, sign) => sum + emsOf(sign), 0),
    ),
  );
