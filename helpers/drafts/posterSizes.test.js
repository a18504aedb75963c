import * as fc from "fast-check";
import { linkRoom, linkSize } from "./posterSizes";
import { posterBlocks } from "./posterText";

const LINE = 190;

test("beside any readable text, a link of any length is 4 to 8 mm high", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 490 }),
      fc.double({ min: 2, max: 24, noNaN: true }),
      (length, textSize) => {
        const size = linkSize(`a.jp/${"x".repeat(length)}`, LINE, textSize);
        expect(size).toBeGreaterThanOrEqual(4);
        expect(size).toBeLessThanOrEqual(Math.min(8, Math.max(4, textSize)));
      },
    ),
  );
});

test("a link shrinks with text that is past reading, so that any section fits", () => {
  expect(linkSize("a.jp/x", LINE, 0.5)).toBe(1);
});

test.each([
  ["no link", "090-0123-4567", 0],
  ["a short link", "090-0123-4567 line.me/ti/p/AbCdEf", 10],
  ["two", "line.me/ti/p/AbCdEf x.com/mochi", 20],
  ["one of two lines", `example.jp/${"x".repeat(100)}`, 10],
  ["more than a poster can hold", "a.jp/x ".repeat(70), 30],
])("with %s, a section grows to match", (_, typed, room) => {
  expect(linkRoom(posterBlocks(typed), LINE)).toBe(room);
});
