import { searchDayOf } from "./hours";
import { hasReopened, tickAt } from "./taskTicks";

const LONG_AGO = "2026-12-01T00:00:00Z";

const isOpenAgain = (repeats, tick, seen, missingAt = LONG_AGO) =>
  hasReopened({ repeats }, tickAt(tick), {
    missingAt,
    searchDay: searchDayOf(seen),
  });

test.each([
  ["Asia/Tokyo", "2027-01-12T23:00", "2027-01-13T03:59:59", false],
  ["Asia/Tokyo", "2027-01-12T23:00", "2027-01-13T04:00", true],
  ["Asia/Tokyo", "2027-01-13T03:59", "2027-01-13T04:00", true],
  ["Asia/Tokyo", "2027-01-13T04:00", "2027-01-14T03:59", false],
  ["Europe/London", "2027-03-27T20:00", "2027-03-28T03:59", false],
  ["Europe/London", "2027-03-27T20:00", "2027-03-28T04:00", true],
  ["Europe/London", "2027-10-30T20:00", "2027-10-31T03:59", false],
])("%s: a daily tick at %s is open at %s: %s", (zone, tick, seen, isOpen) => {
  global.setProcessTimeZone(zone);
  expect(isOpenAgain("daily", tick, seen)).toBe(isOpen);
});

test.each([
  ["2027-01-19T03:59", false],
  ["2027-01-19T04:00", true],
  ["2027-01-10T12:00", false],
  ["2027-01-02T12:00", true],
])("a weekly tick on 12 January is open at %s: %s", (seen, isOpen) => {
  expect(isOpenAgain("weekly", "2027-01-12T12:00", seen)).toBe(isOpen);
});

test.each([
  ["2027-01-13T19:00", false],
  ["2027-01-14T03:59", false],
  ["2027-01-14T04:00", true],
])("a daily tick from the first evening is open at %s: %s", (seen, isOpen) => {
  const missingAt = "2027-01-12T19:00+09:00";
  expect(isOpenAgain("daily", "2027-01-12T22:30", seen, missingAt)).toBe(
    isOpen,
  );
});
