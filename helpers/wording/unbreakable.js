// Word joiners and no-break spaces leave a line nowhere to break. They are for
// text that is shown, never for text that is stored, copied or can be selected.
export const JOINER = "\u2060";

// Between two characters, unless both are Latin letters or digits. A joiner at
// either end would tie the text to its neighbour, even across a space.
const GAPS = /(?<=[^\w\u2060])(?=[^\u2060])|(?<=\w)(?=[^\w\u2060])/g;

export const unbreakable = (text) => text.replace(GAPS, JOINER);

// A line may end after the year, as large text has no room for the whole.
const JAPANESE_DATE = /\d+年(?=\d+月)|\d+月\d+日(?:\(.\))?/g;

export const withWholeDates = (text) =>
  text.includes("月") ? text.replace(JAPANESE_DATE, unbreakable) : text;
