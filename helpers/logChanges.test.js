import * as fc from "fast-check";
import {
  EMPTY_LOG,
  findById,
  hasCalls,
  isIdentified,
  latestFirst,
  officesWithCalls,
} from "./callLog";
import { contactValues } from "./contactForm";
import { usualNextDay, withFollowUp } from "./followUp";
import { withEntry, withoutEntry } from "./logChanges";
import { placeEntry } from "./placement";

const TODAY = "2027-01-19";
const [A, B, C] = ["03-0123-4567", "03-0123-9999", "03-0123-0000"];
let lastId = 0;

/** Opens the editor `from` an office or entry, types, saves and answers. */
function save(log, typed, { from = {}, isSame = false, today = TODAY } = {}) {
  const saved = contactValues(log, { id: `entry-${++lastId}`, ...from });
  const contactDate = saved.contactDate ?? today;
  const entry = { ...saved, officeType: "health", contactDate, ...typed };
  const { office, isCertain } = placeEntry(log, entry, "JP");
  const officeId = isCertain || isSame ? office?.id : null;
  const asked = isCertain ? null : office.name || office.phone;
  const isCalled = saved.contactDate || hasCalls(log, officeId);
  if (entry.outcome === "notCalled" && isCalled) return { ...log, asked };
  const place = { officeId, isConfirmed: !isCertain, today };
  const next = withEntry(log, entry, { ...place, newId: `office-${lastId}` });
  return { ...next, asked, entry };
}

const call = (officeName, phone, more) => ({ officeName, phone, ...more });
const logOf = (...calls) => calls.reduce((log, c) => save(log, c), EMPTY_LOG);
const fromOffice = (log) => ({ officeId: log.offices[0].id });
const fromLastCall = (log) => ({ id: log.calls.at(-1).id });
const summary = (log) =>
  officesWithCalls(log)
    .map((o) => [o.name, o.phone, o.referenceNo, o.calls.length].join("|"))
    .sort();

const KITA = call("Kita", A, { referenceNo: "K" });
const MINAMI = call("Minami", B);

describe("from +", () => {
  test.each([
    [call("ＫＩ ta", "+81 3 0123 4567"), null, [`Kita|${A}|K|2`]],
    [call("", A), null, [`Kita|${A}|K|2`]],
    [call("kita", ""), null, [`Kita|${A}|K|2`]],
    [MINAMI, null, [`Kita|${A}|K|1`, `Minami|${B}||1`]],
    [call("", ""), null, [`Kita|${A}|K|1`, "|||1"]],
    [call("Minami", A), "Kita", [`Kita|${A}|K|1`, `Minami|${A}||1`]],
    [call("Kita", B), "Kita", [`Kita|${A}|K|1`, `Kita|${B}||1`]],
  ])("%j asks about %s", (typed, asked, offices) => {
    const log = save(logOf(KITA), typed);
    expect([log.asked, summary(log)]).toEqual([asked, offices]);
  });

  test("Same office gives it the new number, and leaves old records as typed", () => {
    const log = save(logOf(KITA), call("Kita", B), { isSame: true });
    expect(summary(log)).toEqual([`Kita|${B}|K|2`]);
    expect(log.calls.map(({ phone }) => phone)).toEqual([A, B]);
  });

  test("a blank is filled without a question", () => {
    const log = logOf(call("Kita", ""), call("Kita", A));
    expect([log.asked, summary(log)]).toEqual([null, [`Kita|${A}||2`]]);
  });

  test("on a shared number the name decides, and without one it asks", () => {
    const shared = logOf(KITA, call("Minami", A));
    expect(save(shared, call("Minami", A)).asked).toBeNull();
    expect(save(shared, call("", A)).asked).toBe("Kita");
  });
});

describe("from an office", () => {
  test.each([
    [false, call("Higashi", C), "Kita", `Higashi|${C}||1`],
    [true, MINAMI, "Minami", `Minami|${B}||2`],
    [true, { officeName: "Minami" }, "Minami", `Minami|${B}||2`],
  ])(
    "typed over, its reference stays behind: %s, %j",
    (isSame, typed, asked, office) => {
      const before = logOf(KITA, MINAMI);
      const log = save(before, typed, { from: fromOffice(before), isSame });
      expect(log.asked).toBe(asked);
      expect(summary(log)).toEqual(
        expect.arrayContaining([`Kita|${A}|K|1`, office]),
      );
    },
  );

  test("a reference typed for the other office is kept", () => {
    const before = logOf(KITA);
    const typed = { ...MINAMI, referenceNo: "M" };
    const log = save(before, typed, { from: fromOffice(before) });
    expect(summary(log)).toContain(`Minami|${B}|M|1`);
  });
});

describe("editing a saved call", () => {
  test.each([
    [{ phone: B }, `Kita|${B}|K|1`],
    [{ phone: "" }, "Kita||K|1"],
    [MINAMI, `Minami|${B}|K|1`],
  ])("the only one is a correction: %j", (typed, office) => {
    const before = logOf(KITA);
    const log = save(before, typed, { from: fromLastCall(before) });
    expect([log.asked, summary(log)]).toEqual([null, [office]]);
    expect(log.offices[0].id).toBe(before.offices[0].id);
  });

  test("one that now matches another office can join it", () => {
    const before = logOf(KITA, call("Kitta", ""));
    const from = fromLastCall(before);
    const log = save(before, { officeName: "Kita" }, { from, isSame: true });
    expect([log.asked, summary(log)]).toEqual(["Kita", [`Kita|${A}|K|2`]]);
  });

  test("clearing the name leaves the office its call's number", () => {
    const log = logOf(KITA);
    const before = { ...log, offices: [{ ...log.offices[0], phone: "" }] };
    const from = fromLastCall(before);
    expect(summary(save(before, { officeName: "" }, { from }))).toEqual([
      `|${A}|K|1`,
    ]);
  });

  test("an old call's old number does not undo a correction", () => {
    const before = save(logOf(KITA), call("Kita", B), { isSame: true });
    const from = { id: before.calls[0].id };
    const log = save(before, { notes: "x" }, { from });
    expect([log.asked, summary(log)]).toEqual([null, [`Kita|${B}|K|2`]]);
  });

  test("naming a nameless call moves only that call", () => {
    const before = logOf(KITA, call("", ""), call("", ""));
    const log = save(
      before,
      { officeName: "Kita" },
      { from: fromLastCall(before) },
    );
    expect(summary(log)).toEqual([`Kita|${A}|K|2`, "|||1"]);
  });
});

test("a call dated ahead never outranks one made since, but a later one does", () => {
  const ahead = save(EMPTY_LOG, KITA, { today: "2027-01-29" });
  const since = save(ahead, { ...KITA, outcome: "noAnswer" });
  const backdated = save(since, { ...KITA, contactDate: "2027-01-15" });
  expect(
    officesWithCalls(backdated)[0].calls.map((c) => c.contactDate),
  ).toEqual([TODAY, "2027-01-15", "2027-01-29"]);
});

const datesOf = (log) =>
  latestFirst(log.calls).map((c) => c.contactDate.slice(8));

test("a call saved a day late still outranks one dated ahead", () => {
  const ahead = save(EMPTY_LOG, KITA, { today: "2027-01-29" });
  const log = save(ahead, { ...KITA, contactDate: "2027-01-18" });
  expect(datesOf(log)).toEqual(["18", "29"]);
});

test("a save with the clock behind leaves the other calls in order", () => {
  const before = logOf(KITA, { ...KITA, contactDate: "2027-01-15" });
  const log = save(before, MINAMI, { today: "2027-01-08" });
  expect(datesOf(log)).toEqual(["08", "19", "15"]);
});

test("an office takes neither a number nor a reference that only came along", () => {
  const before = logOf(
    KITA,
    call("Minami", "", { referenceNo: "M" }),
    call("", "", { referenceNo: "N" }),
  );
  for (const { id: officeId } of [before.offices[0], before.offices[2]]) {
    const log = save(
      before,
      { officeName: "Minami" },
      { from: { officeId }, isSame: true },
    );
    expect(summary(log)).toContain("Minami||M|2");
  }
});

test("a plan's notes move into its first call, and a cleared reference stays cleared", () => {
  const planned = logOf({ ...KITA, notes: "Ext. 2", outcome: "notCalled" });
  const log = save(
    planned,
    { referenceNo: "", notes: "None" },
    { from: fromOffice(planned) },
  );
  expect(log.calls[0].notes).toBe("Ext. 2\nNone");
  expect([log.offices[0].notes, summary(log)]).toEqual(["", [`Kita|${A}||1`]]);
});

test("through calls, corrections, answers and deletes nothing is lost or hidden", () => {
  const typed = fc.record(
    {
      officeName: fc.constantFrom("", "Kita", "kita ", "Minami", "Higashi"),
      phone: fc.constantFrom("", A, "+81 3 0123 4567", B, C),
      outcome: fc.constantFrom(
        "spoke",
        "noAnswer",
        "match",
        "finished",
        "notCalled",
      ),
      contactDate: fc.constantFrom("2027-01-12", "2027-01-15", TODAY),
      notes: fc.constantFrom("", "a", "b"),
    },
    { requiredKeys: [] },
  );
  const step = fc.record({
    action: fc.constantFrom("add", "add", "again", "edit", "edit", "delete"),
    pick: fc.nat(),
    isSame: fc.boolean(),
    typed,
  });

  function take(log, { action, pick, isSame, typed: change }, expected) {
    const plans = log.offices.filter(({ id }) => !hasCalls(log, id));
    const among = (items) => items[pick % items.length]?.id;
    const id = among([...log.calls, ...plans]);
    if (action === "delete") {
      expected.delete(id);
      return withoutEntry(log, id);
    }
    const from = {
      again: { officeId: among(log.offices) },
      edit: id && { id },
    }[action];
    const { entry, asked, ...next } = save(log, change, { from, isSame });
    if (!entry) return log;
    if (entry.outcome !== "notCalled") expected.set(entry.id, entry);
    else if (!entry.officeName && !entry.phone) return log;
    return next;
  }

  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: "max" }), (steps) => {
      const expected = new Map();
      const log = steps.reduce((each, s) => take(each, s, expected), EMPTY_LOG);
      const offices = withFollowUp(officesWithCalls(log), {
        today: TODAY,
        inJapan: true,
        isFound: false,
      });
      const shown = offices.flatMap((office) => office.calls);
      expect(shown).toHaveLength(expected.size);
      for (const [id, { officeName, phone, notes, outcome }] of expected) {
        expect(findById(shown, id)).toMatchObject({
          officeName,
          phone,
          notes: expect.stringContaining(notes),
          outcome,
        });
      }
      expect(offices.filter((o) => !isIdentified(o)).length).toBeLessThan(2);
      for (const office of offices) {
        expect(office.calls.length > 0 || office.plannedOn !== null).toBe(true);
        for (const { officeName, phone } of office.calls) {
          expect(Boolean(officeName || phone)).toBe(isIdentified(office));
        }
        if (!isIdentified(office)) continue;
        const latest = log.calls
          .filter(({ officeId }) => officeId === office.id)
          .reduce((a, b) => (a?.contactDate > b.contactDate ? a : b), null);
        const dueDay = latest ? usualNextDay(latest, true) : office.plannedOn;
        expect(office.isDue).toBe(dueDay !== null && dueDay <= TODAY);
      }
    }),
    { numRuns: 600 },
  );
});
