import { isStrayTap } from "./taps";

const first = { control: "save", time: 1000, x: 300, y: 40 };

test.each([
  ["a moment later on the next screen", { time: 1200, x: 305 }, true],
  ["on the same control", { control: "save", time: 1200 }, false],
  ["after a pause", { time: 1400 }, false],
  ["somewhere else", { time: 1200, y: 100 }, false],
  ["through a screen reader", { time: 1200, x: undefined }, false],
])("a second tap %s: %j is stray, %s", (_, change, isStray) => {
  expect(isStrayTap(first, { ...first, control: "next", ...change })).toBe(
    isStray,
  );
});
