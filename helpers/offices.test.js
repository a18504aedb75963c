import * as fc from "fast-check";
import { daysSince, noonOf, shiftDay } from "./days";
import { dueDayAfter, withFollowUp } from "./followUp";
import { groupByOffice } from "./offices";

// 11 January 2027 is a Monday.
const call = (id, date, details) => ({
  id,
  officeType: "health",
  contactDate: `2027-01-${date}`,
  officeName: "",
  phone: "",
  referenceNo: "",
  outcome: "spoke",
  ...details,
});
const grouped = (calls) =>
  groupByOffice(calls).map((office) => office.calls.map(({ id }) => id));

describe("grouping", () => {
  test("the same number is the same office, whatever its name", () => {
    const [office, ...others] = groupByOffice([
      call(1, 11, { phone: "03-0123-4567", officeName: "A", referenceNo: "7" }),
      call(2, 12, { phone: "+81 3 0123 4567", officeName: "B" }),
    ]);
    expect(others).toEqual([]);
    expect(office).toMatchObject({ name: "B", referenceNo: "7" });
  });

  test("a call with no number joins the latest office of its name", () => {
    const calls = [
      call(1, 11, { phone: "1", officeName: "Kita Centre" }),
      call(2, 12, { phone: "2", officeName: "Kita Centre" }),
      call(3, 13, { officeName: "ＫＩＴＡ　centre" }),
      call(4, 13, { officeName: "Minami" }),
    ];
    expect(grouped(calls)).toEqual([[4], [3, 2], [1]]);
  });

  test("a nameless call does not join a nameless number", () => {
    expect(grouped([call(1, 11, { phone: "1" }), call(2, 11)])).toEqual([
      [2],
      [1],
    ]);
  });

  test("every call appears once, latest first within its office", () => {
    const details = fc.record({
      date: fc.integer({ min: 10, max: 14 }),
      phone: fc.constantFrom("", "1", "(1)", "2"),
      officeName: fc.constantFrom("", "a", "A ", "b"),
    });
    fc.assert(
      fc.property(fc.array(details), (list) => {
        const calls = list.map((each, id) => call(id, each.date, each));
        const rank = (id) => calls[id].date * 100 + id;
        const latestFirst = (ids) => [...ids].sort((a, b) => rank(b) - rank(a));
        const offices = grouped(calls);
        expect(latestFirst(offices.flat())).toEqual(latestFirst(calls.keys()));
        for (const ids of [...offices, offices.map(([id]) => id)]) {
          expect(ids).toEqual(latestFirst(ids));
        }
      }),
    );
  });
});

describe("follow-up", () => {
  test.each([
    ["health", [13, 14, 15, 15, 17, 18, 19]],
    ["welfare", [13, 14, 15, 15, 17, 18, 19]],
    ["police", [14, 15, 15, 15, 18, 19, 20]],
  ])("%s, rung Monday to Sunday, is due on %j", (officeType, dueDates) => {
    expect(
      dueDates.map((_, day) => dueDayAfter(call(1, 11 + day, { officeType }))),
    ).toEqual(dueDates.map((date) => `2027-01-${date}`));
  });

  test("is one to three days on, and at a weekend only after a Friday", () => {
    const kinds = fc.constantFrom("health", "welfare", "police");
    fc.assert(
      fc.property(kinds, fc.nat(2000), (officeType, offset) => {
        const contactDate = shiftDay("2026-01-01", offset);
        const due = dueDayAfter({ officeType, contactDate, outcome: "spoke" });
        expect([1, 2, 3]).toContain(daysSince(contactDate, due));
        const isWeekend = noonOf(due).getDay() % 6 === 0;
        expect(!isWeekend || noonOf(contactDate).getDay() === 5).toBe(true);
      }),
    );
  });

  const dueOn = (date, calls, isFound = false) =>
    withFollowUp(groupByOffice(calls), { today: `2027-01-${date}`, isFound })
      .filter((office) => office.isDue)
      .map((office) => office.calls[0].id);

  test("the latest call's outcome counts", () => {
    const unanswered = call(1, 11, { phone: "1", outcome: "noAnswer" });
    const finished = call(2, 11, { phone: "1", outcome: "finished" });
    expect(dueOn(11, [unanswered])).toEqual([1]);
    expect(dueOn(10, [unanswered])).toEqual([1]);
    expect(dueOn(31, [unanswered, finished])).toEqual([]);
  });

  test("the registry is due only while it has not answered", () => {
    const officeType = "microchip";
    expect(dueOn(31, [call(1, 11, { officeType })])).toEqual([]);
    expect(
      dueOn(11, [call(1, 11, { officeType, outcome: "noAnswer" })]),
    ).toEqual([1]);
  });

  test("a nameless call is due only while it is the kind's latest", () => {
    expect(dueOn(20, [call(1, 11)])).toEqual([1]);
    expect(dueOn(20, [call(1, 11), call(2, 19, { phone: "1" })])).toEqual([]);
  });

  test("nothing is due once the pet is found", () => {
    expect(dueOn(20, [call(1, 11, { outcome: "noAnswer" })], true)).toEqual([]);
  });
});
