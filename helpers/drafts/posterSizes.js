// How large a poster's type may be, in millimetres of the page. `blocks` are a
// section's `posterBlocks`, and `width` is the length of a line.
import { JOINER } from "../wording/unbreakable";

export const LINE_HEIGHT = 1.25;
// An address that needs more would leave the whole section too small to read.
const MOST_EMS = 64;
const LINK = { smallest: 4, largest: 8 };
const MOST_LINK_ROOM = 30;

// Generous widths for bold type: a word wider than its line breaks despite joiners.
function emsOfSign(sign) {
  if (sign === JOINER) return 0;
  if (/[./:ijl\u00a0]/.test(sign)) return 0.45;
  return /[^!-~]|[A-Z@mw%&]/.test(sign) ? 1.05 : 0.72;
}

const emsOf = (text) =>
  [...text].reduce((sum, sign) => sum + emsOfSign(sign), 0);

/** The width, in ems, of the longest thing in `posterText` that must stay whole. */
export const longestWord = (text) =>
  Math.max(1, ...(text.match(/(?:.?\u2060+.?|[!-~])+/g) ?? []).map(emsOf));

/** The largest type at which nothing but a link has to break. */
export function widestType(blocks, width) {
  const words = blocks.filter(({ isLink }) => !isLink).map(({ text }) => text);
  return width / Math.min(longestWord(words.join(" ")), MOST_EMS);
}

/**
 * A link fills its line, but outgrows the text beside it only to stay readable,
 * and gives that up only once the text is half its size.
 */
export function linkSize(link, width, textSize = Infinity) {
  const filling = Math.min(LINK.largest, width / emsOf(link), textSize);
  return Math.max(filling, Math.min(LINK.smallest, 2 * textSize));
}

/** The height to add to a section, so that its links take nothing from its text. */
export function linkRoom(blocks, width) {
  const heights = blocks
    .filter(({ isLink }) => isLink)
    .map(({ text }) => {
      const lines = Math.ceil((emsOf(text) * LINK.smallest) / width);
      return lines * linkSize(text, width) * LINE_HEIGHT;
    });
  const total = heights.reduce((sum, height) => sum + height, 0);
  return Math.min(total, MOST_LINK_ROOM);
}
