// A poster shows the owner's text as typed, but for the width of a phone number's digits.
import { narrow } from "../phone/pastedNumbers";
import { JOINER, unbreakable } from "../wording/unbreakable";
import { splitAtLinks } from "./links";
import { PHONE_NUMBER, withWholeNumbers } from "./wholeNumbers";

const PHONE_NUMBERS = new RegExp(PHONE_NUMBER, "gu");
const LATIN_RUN = /[!-~！-～\u2060]+/g;
const ADDRESS_SIGN = /\w[@./-]\w/;
// No line starts with a long-vowel mark or a small kana, or inside a katakana word.
const NEVER_FIRST =
  /(?<=\S)[ーｰぁぃぅぇぉっゃゅょゎｧ-ｯァィゥェォッャュョヮヵヶ]|(?<=[ァ-ヺー])[ァ-ヺ]/g;

// Brackets keep their width, so that they match any that stand around the number.
const narrowNumber = (number) =>
  number.replace(/[^（）]+/g, narrow).replace(/\u3000/g, " ");

export const posterText = (text) =>
  withWholeNumbers(text.replace(PHONE_NUMBERS, narrowNumber))
    .replace(LATIN_RUN, (run) =>
      ADDRESS_SIGN.test(run.normalize("NFKC")) ? unbreakable(run) : run,
    )
    .replace(NEVER_FIRST, `${JOINER}$&`);

/** A section as `{ text, isLink }` blocks. A link stands alone, and may break. */
export const posterBlocks = (section) =>
  splitAtLinks(section).map(({ text, isLink }) => ({
    text: isLink ? text : posterText(text),
    isLink,
  }));
