import * as fc from "fast-check";
import {
  enter,
  fill,
  fromEntry,
  logOf,
  openEditor,
  save,
  TODAY,
} from "../../testing/log";
import { shiftDay } from "../timeline/days";
import {
  KINDS,
  latestFirst,
  NEW,
  officesWithEntries,
  referencesOf,
} from "./entries";
import { followUpOf } from "./followUp";

const KITA = { officeName: "Kita" };

describe("the order of calls", () => {
  const datesOf = (log) =>
    latestFirst(log.entries).map((call) => call.contactDate.slice(8));
  const on = (date, officeType = "health") => ({
    ...KITA,
    from: { officeType, today: `2027-01-${date}` },
  });

  test("is by day and then as added, whatever the kind", async () => {
    const call = fc.tuple(fc.constantFrom(...KINDS), fc.nat(3));
    await fc.assert(
      fc.asyncProperty(fc.array(call), async (calls) => {
        const steps = calls.map(([officeType, ago], index) => ({
          from: { officeType },
          contactDate: shiftDay(TODAY, -ago),
          notes: `${9 - ago} ${10 + index}`,
        }));
        const notesOf = (entries) => entries.map(({ notes }) => notes);
        const log = await logOf(...steps);
        expect(notesOf(latestFirst(log.entries))).toEqual(
          notesOf(steps).sort().reverse(),
        );
      }),
    );
  });

  test("a call dated ahead never outranks one made since, even once it is edited", async () => {
    const log = await logOf(on(29), KITA, {
      ...KITA,
      contactDate: "2027-01-15",
    });
    expect(datesOf(log)).toEqual(["19", "15", "29"]);
    const from = { ...fromEntry(log, 0), today: "2027-01-30" };
    expect(datesOf(await enter(log, { from, notes: "x" }))).toEqual([
      "19",
      "15",
      "29",
    ]);
  });

  test("a save with the clock behind leaves the other calls in order", async () => {
    const log = await logOf(
      KITA,
      { ...KITA, contactDate: "2027-01-15" },
      on("08"),
    );
    expect(datesOf(log)).toEqual(["08", "19", "15"]);
  });

  test("another kind's call dated ahead lifts no late entry over a newer call", async () => {
    const log = await logOf(KITA, on(29, "police"), {
      ...KITA,
      contactDate: "2027-01-15",
    });
    expect(datesOf(log)).toEqual(["29", "19", "15"]);
  });
});

test("an office shows each different reference, earliest first", async () => {
  const log = await logOf(
    ...["K-1", "", "D 7", "ｋ－１", "d7"].map((referenceNo) => ({
      ...KITA,
      referenceNo,
    })),
  );
  expect(referencesOf(officesWithEntries(log)[0])).toEqual(["K-1", "D 7"]);
});

describe("a plan", () => {
  const PLAN = {
    ...KITA,
    notes: "Ext. 2",
    referenceNo: "K",
    outcome: "notCalled",
  };
  const textsOf = (log) =>
    log.entries.map(({ notes, referenceNo }) => [notes, referenceNo]);

  test("gives nothing to its first call, which can then move alone", async () => {
    const log = await logOf(PLAN, { ...KITA, notes: "None" });
    const moved = await enter(log, {
      from: fromEntry(log),
      chip: NEW,
      officeName: "Minami",
    });
    expect(textsOf(moved)).toEqual([
      ["Ext. 2", "K"],
      ["None", ""],
    ]);
  });

  test("postponed 18 times is due on the last day set, in small rows", async () => {
    const days = Array.from({ length: 18 }, (_, index) =>
      shiftDay(TODAY, index + 1),
    );
    const log = await logOf(...days.map((callOn) => ({ ...PLAN, callOn })));
    expect(
      followUpOf(officesWithEntries(log)[0], { today: TODAY }).dueDay,
    ).toBe("2027-02-06");
    expect(
      Math.max(...log.entries.map((entry) => JSON.stringify(entry).length)),
    ).toBeLessThan(500);
  });

  test("with no day, after one with a day, is due at once", async () => {
    const log = await logOf({ ...PLAN, callOn: "2027-01-29" }, PLAN);
    expect(followUpOf(officesWithEntries(log)[0], { today: TODAY }).isDue).toBe(
      true,
    );
  });

  test("can be made of an office's only call, and not of one of two", async () => {
    const toPlan = (log) =>
      save(fill(openEditor(log, fromEntry(log)), { outcome: "notCalled" }));
    expect((await toPlan(await logOf(KITA))).log.entries).toMatchObject([
      { outcome: "notCalled" },
    ]);
    expect(
      (await toPlan(await logOf(KITA, KITA))).errors.outcome.message,
    ).toMatch(/already has a call/);
  });

  test("once saved, can move to an office that has calls", async () => {
    const log = await logOf({ officeName: "Minami" }, { ...PLAN, chip: NEW });
    const moved = await enter(log, {
      from: fromEntry(log),
      chip: log.offices[0].id,
    });
    expect(officesWithEntries(moved)).toMatchObject([
      { name: "Minami", entries: [{ outcome: "spoke" }, { notes: "Ext. 2" }] },
    ]);
  });

  test("edited into a call is dated today, and not the day it was made", async () => {
    const log = await logOf({ ...PLAN, from: { today: "2027-01-12" } });
    const called = await enter(log, { from: fromEntry(log), outcome: "spoke" });
    expect(called.entries).toMatchObject([{ contactDate: TODAY }]);
  });
});
