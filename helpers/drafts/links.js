// Where a link starts and ends in text that may have no spaces around it.
import { PHONE_NUMBER } from "./wholeNumbers";

// With its scheme or www, or a host and a path. It starts inside no word or email
// address, but may straight after a phone number.
const START =
  /https?:\/\/|(?:(?<![\w@.-])|(?<=\d-\d{4}))(?:www\.|[a-z][\w-]*(?:\.[\w-]+)*\.[a-z]{2,}\/)/
    .source;
const SIGN = /(?![()[\]<>"|])[!-~]/.source;
// A bracket is the link's own only as one of a pair.
const PART = `${SIGN}|\\((?:${SIGN})*\\)|\\[(?:${SIGN})*\\]`;
// A way to reach the owner. Bare digits may be the link's own, unless set off.
const CONTACT = `[,;(]+(?:${PHONE_NUMBER}|[\\w.+-]+@)|(?!\\+?\\d{10})${PHONE_NUMBER}`;
// These go with the link, or they would be left on lines of their own.
const OPENING = /[([<"（「『【＜]*/.source;
const CLOSING = /[)\]>"|,;）」』】＞、。，．]*/.source;

const LINK = new RegExp(
  `(${OPENING}(?:${START})(?:(?!${CONTACT})(?:${PART}))+${CLOSING})`,
  "iu",
);

/** `text` in order, as `{ text, isLink }` pieces. */
export const splitAtLinks = (text) =>
  text
    .split(LINK)
    .map((piece, index) => ({ text: piece.trim(), isLink: index % 2 === 1 }))
    .filter((piece) => piece.text);
