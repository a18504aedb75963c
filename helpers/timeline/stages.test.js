import * as fc from "fast-check";
import cases from "../../testing/cases/stages.json";
import { formatDuration } from "../wording/format";
import { checkMissingAt } from "./petForm";
import {
  elapsedMinutes,
  minutesToNextStage,
  msToNextTick,
  stageAt,
} from "./stages";

const accepted = cases.filter(({ stage }) => stage !== "future");
const refused = cases.filter(({ stage }) => stage === "future");

test.each(accepted)("$zone: $why", ({ zone, missingAt, now, ...expected }) => {
  global.setProcessTimeZone(zone);
  const minutes = elapsedMinutes(missingAt, Date.parse(now));
  expect(minutes).toBe(expected.minutes);
  expect(stageAt(minutes).index).toBe(expected.stage);
  expect(checkMissingAt(missingAt, { now: Date.parse(now) }).value).toBe(
    missingAt,
  );
});

test.each(refused)("$zone refuses: $why", ({ zone, missingAt, now }) => {
  global.setProcessTimeZone(zone);
  expect(
    checkMissingAt(missingAt, { now: Date.parse(now) }).error.message,
  ).toBe("Time cannot be in the future");
});

test("a clock set back before the loss reads 0 min", () => {
  const now = Date.parse("2027-01-12T08:00Z");
  expect(elapsedMinutes("2027-01-12T09:00Z", now)).toBe(0);
});

test("the countdown ends exactly where the next stage starts", () => {
  fc.assert(
    fc.property(fc.nat(1439), (minutes) => {
      const next = minutes + minutesToNextStage(minutes);
      expect(stageAt(next - 1)).toBe(stageAt(minutes));
      expect(stageAt(next).index).toBe(stageAt(minutes).index + 1);
    }),
  );
  expect(minutesToNextStage(1440)).toBeNull();
});

test("neither minute turns before the next tick, and one turns on it", () => {
  const start = Date.parse("2027-01-12T00:00Z");
  fc.assert(
    fc.property(fc.nat(1e8), fc.nat(1e8), (offset, elapsed) => {
      const missingAt = new Date(start + offset).toISOString();
      const now = start + offset + elapsed;
      const minutesAt = (time) => [
        elapsedMinutes(missingAt, time),
        Math.floor(time / 60_000),
      ];
      const tick = now + msToNextTick(missingAt, now);
      expect(minutesAt(tick - 1)).toEqual(minutesAt(now));
      expect(minutesAt(tick)).not.toEqual(minutesAt(now));
    }),
  );
});

test.each([
  [0, "0 min"],
  [35, "35 min"],
  [61, "1 h 1 min"],
  [120, "2 h"],
  [150, "2 h 30 min"],
  [1440, "1 day"],
  [4579, "3 days 4 h"],
])("%i minutes read as %s", (minutes, shown) => {
  expect(formatDuration(minutes)).toBe(shown);
});
