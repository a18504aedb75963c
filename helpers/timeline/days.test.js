import * as fc from "fast-check";
import cases from "../../testing/cases/days.json";
import { fill, openEditor } from "../../testing/log";
import { checkContactForm } from "../log/contactForm";
import {
  formatDay,
  formatDaysAgo,
  formatDuration,
  formatMoment,
  formatNearDay,
} from "../wording/format";
import { setAppLanguage } from "../wording/translate";
import { dayOf, daysSince, shiftDay } from "./days";

test.each(cases)("$zone: $why", ({ zone, now, contactDate, days }) => {
  global.setProcessTimeZone(zone);
  const today = dayOf(Date.parse(now));
  expect(daysSince(contactDate, today)).toBe(days);
  const { errors } = checkContactForm(
    fill(openEditor(undefined, { today }), { contactDate }),
  );
  expect(errors.contactDate?.message).toBe(
    days < 0 ? "Date cannot be in the future" : undefined,
  );
});

test("in every zone, days are counted as on a wall calendar", () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  const utcDay = (number) =>
    new Date(Date.UTC(2025, 0, number)).toISOString().slice(0, 10);
  fc.assert(
    fc.property(zones, fc.nat(3000), fc.nat(400), (zone, start, days) => {
      global.setProcessTimeZone(zone);
      expect(shiftDay(utcDay(start), days)).toBe(utcDay(start + days));
      expect(daysSince(utcDay(start), utcDay(start + days))).toBe(days);
    }),
    { numRuns: 500 },
  );
});

test("dates are written in local time with the month as a word", () => {
  expect(formatDay("2027-01-09")).toBe("Sat 9 Jan 2027");
  expect(formatMoment("2027-01-11T23:05:00Z")).toBe("08:05 on Tue 12 Jan 2027");
});

test("Japanese dates and durations read naturally", () => {
  setAppLanguage("ja");
  expect(formatDay("2027-01-09")).toBe("2027年1月9日(土)");
  const moment = "2027-01-12T12:40:00Z";
  expect(formatMoment(moment, "2027-12-31")).toBe("1月12日(火) 21:40");
  expect(formatMoment(moment, "2028-01-01")).toBe("2027年1月12日(火) 21:40");
  expect(formatNearDay("2028-01-04", "2027-12-28")).toBe("2028年1月4日(火)");
  expect([0, 1, 2].map(formatDaysAgo)).toEqual(["今日", "昨日", "2日前"]);
  expect(formatDuration(150)).toBe("2時間30分");
});
