import { findNumbers } from "./phone";
import { narrow } from "./phoneText";

const MOST_LINES = 8;
const SPACED_DIGITS = /[\d)] +[\d(][\d ()-]{2}/;
const DIGITS_AND_DASHES = /[+(]*\d[\d()-]{5,18}\d/g;

// Word joiners and no-break spaces leave a line nowhere to break.
const unbreakable = (number) =>
  number.replace(/\s/g, "\u00a0").replace(/[-)](?=.)|\d(?=\()/g, "$&\u2060");

/** Narrow digits too, as a number in wide ones is longer than the line. */
function withWholeNumbers(line, region) {
  const plain = narrow(line).replace(/\s/g, " ");
  // Only the library knows which spaces are inside a number.
  const spaced = SPACED_DIGITS.test(plain) ? findNumbers(plain, region) : [];
  const unspaced = [...plain.matchAll(DIGITS_AND_DASHES)]
    .map((found) => ({
      start: found.index,
      end: found.index + found[0].length,
    }))
    .filter((a) => !spaced.some((b) => a.start < b.end && b.start < a.end));
  return [...spaced, ...unspaced]
    .sort((a, b) => b.start - a.start)
    .reduce(
      (text, { start, end }) =>
        text.slice(0, start) +
        unbreakable(plain.slice(start, end)) +
        text.slice(end),
      line,
    );
}

/** Runs many short lines together, as they would shrink past reading. */
export function posterText(text, region) {
  const lines = text
    .split("\n")
    .map((line) => withWholeNumbers(line.trim(), region))
    .filter(Boolean);
  return lines.join(lines.length > MOST_LINES ? " · " : "\n");
}
