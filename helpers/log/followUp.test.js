import holidayList from "@holiday-jp/holiday_jp";
import * as fc from "fast-check";
import cases from "../../testing/cases/next-calls.json";
import { daysSince, noonOf, shiftDay } from "../timeline/days";
import { withEntries } from "./entries";
import { usualNextDay, withFollowUp } from "./followUp";
import { followUpLines } from "./logWording";
import { isClosedDay, nextOpeningDay } from "./officeHours";

test.each(cases)(
  "$zone: $officeType on $contactDate is next rung on $next",
  ({ zone, next, ...call }) => {
    global.setProcessTimeZone(zone);
    const inJapan = zone === "Asia/Tokyo";
    expect(usualNextDay({ ...call, outcome: "spoke" }, inJapan)).toBe(next);
  },
);

// From a published list, and so independent of the app's rule for holidays.
const isListedClosed = (day) =>
  day in holidayList.holidays ||
  noonOf(day).getDay() % 6 === 0 ||
  day.slice(5) >= "12-29" ||
  day.slice(5) <= "01-03";

const LAST_OFFSET = daysSince("2026-01-01", "2050-12-31");

test("closed days agree with the holiday list from 2026 to 2050", () => {
  const days = Array.from({ length: LAST_OFFSET + 1 }, (_, offset) =>
    shiftDay("2026-01-01", offset),
  );
  expect(
    days.filter((d) => isClosedDay(d, true) !== isListedClosed(d)),
  ).toEqual([]);
});

test("from 2026 to 2050 the rule names an open day, and skips none in time", () => {
  const kinds = fc.constantFrom(["health", 2], ["welfare", 2], ["police", 3]);
  fc.assert(
    fc.property(kinds, fc.nat(LAST_OFFSET), ([officeType, days], offset) => {
      const contactDate = shiftDay("2026-01-01", offset);
      const call = { officeType, contactDate, outcome: "spoke" };
      const openDays = Array.from({ length: 12 }, (_, i) =>
        shiftDay(contactDate, i + 1),
      ).filter((day) => !isListedClosed(day));
      const inTime = openDays.filter((d) => daysSince(contactDate, d) <= days);
      expect(usualNextDay(call, true)).toBe(inTime.at(-1) ?? openDays[0]);
    }),
    { numRuns: 3000 },
  );
});

// 18 January 2027 is a Monday.
function followUpOn(date, call, { isFound = false, earlier = [] } = {}) {
  const entries = [call, ...earlier].map((e) => ({
    contactDate: "2027-01-18",
    ...e,
  }));
  const office = withEntries(
    { officeType: call.officeType ?? "health" },
    entries,
  );
  return withFollowUp([office], {
    today: `2027-01-${date}`,
    inJapan: true,
    isFound,
  })[0];
}

test.each([
  [{ outcome: "spoke" }, 20],
  [{ outcome: "spoke", callAgainOn: "2027-01-19" }, 19],
  [
    { outcome: "spoke", officeType: "microchip", callAgainOn: "2027-01-25" },
    25,
  ],
  [{ outcome: "match", goBy: "2027-01-28" }, 20],
  [{ outcome: "noAnswer", callAgainOn: "2027-01-21" }, 21],
])("%j is due on the %ith, and not the day before", (call, date) => {
  const dueness = [-1, 0, 1].map((d) => followUpOn(date + d, call).isDue);
  expect(dueness).toEqual([false, true, true]);
});

test("no answer is due at once, even if a wrong clock dated it ahead", () => {
  expect(followUpOn(12, { outcome: "noAnswer" })).toMatchObject({
    dueDay: "2027-01-12",
    isDue: true,
    isNotReached: true,
  });
});

test.each([
  [{ outcome: "finished" }, {}],
  [{ outcome: "spoke", officeType: "microchip" }, {}],
  [{ outcome: "noAnswer" }, { isFound: true }],
])("%j with %j needs nothing", (call, options) => {
  expect(followUpOn(31, call, options)).toMatchObject({
    dueDay: null,
    isDue: false,
    isNotReached: false,
  });
});

test("the longest waiting is first, and on one day those not reached", () => {
  const office = (name, date, outcome) =>
    withEntries({ name, officeType: "health" }, [
      { contactDate: `2027-01-${date}`, outcome },
    ]);
  const offices = [
    office("done", 19, "finished"),
    office("later", 19, "spoke"),
    office("again", 11, "spoke"),
    office("", 13, "noAnswer"),
    office("oldest", "06", "spoke"),
  ];
  const sorted = withFollowUp(offices, { today: "2027-01-19", isFound: false });
  expect(sorted.map(({ name, isDue }) => [name, isDue])).toEqual([
    ["oldest", true],
    ["", true],
    ["again", true],
    ["later", false],
    ["done", false],
  ]);
});

test.each([
  [{ outcome: "spoke", contactDate: "2027-01-22" }, "2027-01-26"],
  [{ outcome: "noAnswer", contactDate: "2027-01-22" }, "2027-01-26"],
  [{ outcome: "match", goBy: "2027-01-20" }, "2027-01-26"],
  [{ outcome: "spoke", callAgainOn: "2027-01-20" }, "2027-01-20"],
  [{ outcome: "spoke", contactDate: "2027-01-26" }, "2027-01-28"],
  [{ outcome: "noAnswer", contactDate: "2027-01-26" }, "2027-01-26"],
  [{ outcome: "finished" }, null],
])("told to ring on the 26th, after %j it is due on %s", (call, dueDay) => {
  const earlier = [
    { outcome: "noAnswer" },
    { outcome: "spoke", callAgainOn: "2027-01-26" },
  ];
  expect(followUpOn(26, call, { earlier }).dueDay).toBe(dueDay);
});

test("a date does not come back from beyond No need to call again", () => {
  const earlier = [
    { outcome: "finished" },
    { outcome: "spoke", callAgainOn: "2027-01-26" },
  ];
  expect(followUpOn(19, { outcome: "spoke" }, { earlier }).dueDay).toBe(
    "2027-01-20",
  );
});

// The 9th is a Saturday, and the 11th a holiday.
test.each([
  ["health", "noAnswer", [], "2027-01-12"],
  ["health", "notCalled", [], "2027-01-12"],
  ["police", "noAnswer", [{ outcome: "spoke" }], "2027-01-12"],
  ["police", "noAnswer", [], "2027-01-09"],
])(
  "%s, %s on a closed day after %j, waits at once and is dated %s",
  (officeType, outcome, earlier, dueDay) => {
    const call = { officeType, outcome, contactDate: "2027-01-09" };
    expect(followUpOn("09", call, { earlier })).toMatchObject({
      dueDay,
      isDue: true,
    });
  },
);

test.each([
  ["2027-01-18T08:29", "2027-01-18"],
  ["2027-01-18T08:30", null],
  ["2027-01-18T17:44", null],
  ["2027-01-18T17:45", "2027-01-19"],
  ["2027-01-09T10:00", "2027-01-12"],
  ["2027-12-28T18:00", "2028-01-04"],
])("at %s offices next open on %s", (now, day) => {
  expect(nextOpeningDay(Date.parse(now), true)).toBe(day);
});

test.each([
  [{ outcome: "noAnswer" }, true],
  [{ officeType: "other", outcome: "spoke", callAgainOn: "2027-01-21" }, false],
  [{ officeType: "police", outcome: "spoke" }, true],
  [{ officeType: "police", outcome: "noAnswer" }, false],
  [{ outcome: "spoke", callAgainOn: "2027-01-22" }, false],
  [{ outcome: "spoke", callAgainOn: "2027-01-21" }, true],
])(
  "on the 22nd, after %j, the call waits for opening time: %s",
  (call, waits) => {
    const earlier = [{ outcome: "spoke" }];
    expect(followUpOn(22, call, { earlier }).waitsForOpening).toBe(waits);
  },
);

test("a call that only a wrong clock can have dated ahead is due at once", () => {
  expect(followUpOn(15, { outcome: "spoke" }).dueDay).toBe("2027-01-15");
  expect(followUpOn(17, { outcome: "spoke" }).dueDay).toBe("2027-01-20");
});

test("a vet who does not answer on the day set is still to ring, and never overdue", () => {
  const call = {
    officeType: "other",
    outcome: "noAnswer",
    contactDate: "2027-01-26",
  };
  const earlier = [{ outcome: "spoke", callAgainOn: "2027-01-26" }];
  for (const date of [26, 29]) {
    const vet = followUpOn(date, call, { earlier });
    expect([vet.isDue, followUpLines(vet, `2027-01-${date}`)]).toEqual([
      true,
      ["No answer on Tue 26 Jan"],
    ]);
  }
});

test.each([
  ["noAnswer", "2027-01-26"],
  ["spoke", "2027-01-20"],
])("a plan for the 26th, after %s, is due on %s", (outcome, dueDay) => {
  const earlier = [{ outcome: "notCalled", callOn: "2027-01-26" }];
  expect(followUpOn(19, { outcome }, { earlier }).dueDay).toBe(dueDay);
});

test("a day that the owner set comes before the overdue, of any kind, today's first", () => {
  const office = (name, officeType, callAgainOn) =>
    withEntries({ name, officeType }, [
      { contactDate: "2027-01-05", outcome: "spoke", callAgainOn },
    ]);
  const offices = [
    office("overdue", "health", null),
    office("yesterday", "police", "2027-01-18"),
    office("tomorrow", "health", "2027-01-20"),
    office("today", "other", "2027-01-19"),
  ];
  expect(
    withFollowUp(offices, { today: "2027-01-19" }).map(({ name }) => name),
  ).toEqual(["today", "yesterday", "overdue", "tomorrow"]);
});
