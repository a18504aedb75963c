// Word joiners and no-break spaces leave a line nowhere to break. They are for
// text that is shown, never for text that is stored or copied.
export const JOINER = "\u2060";

const DIGIT = "[\\d０-９]";
const MARKS = "\\p{Dash}ーｰ.．・･()（）";
const SPACES = "\\p{Zs}\\t\\u200b";
const SPACE = new RegExp(`[${SPACES}]`, "u");

// Ten or more digits with no space among them, or else seven or more with spaces.
export const PHONE_NUMBERS = new RegExp(
  `[+＋]?${DIGIT}(?:(?:[${MARKS}]{0,2}${DIGIT}){9,}|(?:[${MARKS}${SPACES}]{0,3}${DIGIT}){6,})`,
  "gu",
);

export const unbreakable = (text) =>
  text.replace(
    /[^\w\u2060]/g,
    (sign) => JOINER + sign.replace(SPACE, "\u00a0") + JOINER,
  );

export const withWholeNumbers = (text) =>
  text.replace(PHONE_NUMBERS, unbreakable);
