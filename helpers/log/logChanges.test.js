import { fill, openEditor, save, tapChip } from "../../testing/editor";
import { decideSave } from "./decideSave";
import {
  animalsIn,
  EMPTY_LOG,
  latestFirst,
  NEW,
  officesWithEntries,
} from "./entries";
import { withoutEntry, withRuling } from "./logChanges";
import { shownDetails } from "./officeDetails";

const TODAY = "2027-01-19";
const [A, B, C] = ["03-0123-4567", "03-0123-9999", "03-0123-0000"];
const KITA = { name: "Kita", phone: A, referenceNo: "K" };
const MINAMI = { name: "Minami", phone: B };

const idOf = (log, name) => log.offices.find((o) => o.name === name)?.id ?? NEW;

/** Saves what is `typed`. Asked, it names the `office` and the `animal`. */
function enter(log, typed, { from, office, animal = NEW, today } = {}) {
  const opened = openEditor(log, from, today);
  const draft = fill(opened, {
    outcome: opened.values.outcome ?? "spoke",
    ...typed,
  });
  const result = save(draft, (field) =>
    field === "officeId" ? idOf(log, office) : animal,
  );
  return { ...result.log, asked: result.asked.join(), errors: result.errors };
}

const logOf = (...calls) => calls.reduce((log, c) => enter(log, c), EMPTY_LOG);
const fromOffice = (log) => ({ officeId: log.offices[0].id });
const fromCall = (log, index = -1) => ({ id: log.entries.at(index).id });
const summary = (log) =>
  officesWithEntries(log)
    .map((o) => [o.name, o.phone, o.referenceNo, o.calls.length].join("|"))
    .sort();
const result = (log) => [log.asked, summary(log)];

describe("from +", () => {
  test.each([
    [
      { name: "ＫＩ ta", phone: "０３（０１２３）４５６７" },
      "",
      ["Kita|03(0123)4567|K|2"],
    ],
    [{ phone: A }, "", [`Kita|${A}|K|2`]],
    [{ name: "kita" }, "", [`Kita|${A}|K|2`]],
    [MINAMI, "officeId", [`Kita|${A}|K|1`, `Minami|${B}||1`]],
    [{}, "officeId", [`Kita|${A}|K|1`, "|||1"]],
    [
      { name: "Minami", phone: A },
      "officeId",
      [`Kita|${A}|K|1`, `Minami|${A}||1`],
    ],
    [{ name: "Kita", phone: B }, "officeId", [`Kita|${A}|K|1`, `Kita|${B}||1`]],
  ])("%j asks %j", (typed, asked, offices) => {
    expect(result(enter(logOf(KITA), typed))).toEqual([asked, offices]);
  });

  test("the chosen office takes a typed number and keeps its name; old records keep theirs", () => {
    const log = enter(
      logOf(KITA),
      { name: "Kitta", phone: B },
      { office: "Kita" },
    );
    expect(summary(log)).toEqual([`Kita|${B}|K|2`]);
    expect(log.entries.map(({ phone }) => phone)).toEqual([A, B]);
  });

  test("on a shared number the name decides, and without one it asks", () => {
    const shared = logOf(KITA, { name: "Minami", phone: A });
    expect(enter(shared, { name: "Minami", phone: A }).asked).toBe("");
    expect(enter(shared, { phone: A }).asked).toBe("officeId");
  });

  test("a nameless office is not taken for a name that another office has", () => {
    const log = logOf({ phone: B }, KITA);
    expect(enter(log, { name: "Kita", phone: B }).asked).toBe("officeId");
  });

  test("a name with another office's number is asked about", () => {
    const log = logOf({ name: "Kita" }, MINAMI);
    expect(enter(log, { name: "Kita", phone: B }).asked).toBe("officeId");
  });

  test("beside one blank office, only a blank call goes unasked", () => {
    expect(result(enter(logOf({}), {}))).toEqual(["", ["|||2"]]);
    expect(result(enter(logOf({}), KITA, { office: "" }))).toEqual([
      "officeId",
      [`Kita|${A}|K|2`],
    ]);
  });

  test("no chip erases what was typed, and none carries what another filled in", () => {
    const log = logOf(KITA, { name: "Minami" });
    const [kita, minami] = log.offices.map(({ id }) => id);
    const after = (typed, ...ids) =>
      shownDetails(ids.reduce(tapChip, fill(openEditor(log), typed)));
    expect(after({ phone: A }, kita, minami)).toEqual({
      name: "Minami",
      phone: A,
    });
    expect(after({}, kita, minami)).toEqual({ name: "Minami", phone: "" });
    expect(after({ name: "Nishi" }, kita, NEW)).toEqual({
      name: "Nishi",
      phone: "",
    });
  });
});

describe("from an office", () => {
  test.each([
    [{ phone: C }, undefined, "", [`Kita|${C}|K|2`, `Minami|${B}||1`]],
    [{ phone: "" }, undefined, "", ["Kita||K|2", `Minami|${B}||1`]],
    [
      { name: "Kita-ku" },
      "Kita",
      "officeId",
      [`Kita-ku|${A}|K|2`, `Minami|${B}||1`],
    ],
    [
      { name: "Minami" },
      "Minami",
      "officeId",
      [`Kita|${A}|K|1`, `Minami|${B}||2`],
    ],
    [
      { name: "Nishi" },
      undefined,
      "officeId",
      [`Kita|${A}|K|1`, `Minami|${B}||1`, "Nishi|||1"],
    ],
  ])("%j, answered with %s, asks %j", (typed, office, asked, offices) => {
    const log = logOf(KITA, MINAMI);
    expect(
      result(enter(log, typed, { from: fromOffice(log), office })),
    ).toEqual([asked, offices]);
  });

  test.each([
    [{ phone: C }, "officeId"],
    [{ name: "Minami" }, "officeId"],
    [{ name: "Nishi" }, ""],
  ])("with no name, %j asks %j", (typed, asked) => {
    const log = logOf({ phone: A }, MINAMI);
    expect(enter(log, typed, { from: fromOffice(log) }).asked).toBe(asked);
  });

  test("it comes first among the answers, and New office last", () => {
    const log = logOf(KITA, MINAMI);
    const { questions } = decideSave(
      fill(openEditor(log, fromOffice(log)), { name: "x" }),
    );
    expect(Object.values(questions.officeId)).toEqual([
      `Kita\n${A}`,
      `Minami\n${B}`,
      "New office",
    ]);
    expect(Object.keys(questions.outcome)).toHaveLength(5);
  });
});

describe("editing a saved call", () => {
  test.each([
    [{ phone: B }, `Kita|${B}|K|1`],
    [{ phone: "" }, "Kita||K|1"],
    [MINAMI, `Minami|${B}|K|1`],
  ])("the kind's only one is a correction: %j", (typed, office) => {
    const before = logOf(KITA);
    const log = enter(before, typed, { from: fromCall(before) });
    expect(result(log)).toEqual(["", [office]]);
    expect(log.offices[0].id).toBe(before.offices[0].id);
  });

  test("a number cleared along with a new name stays cleared", () => {
    const before = logOf(MINAMI, KITA);
    const log = enter(
      before,
      { name: "Kita-ku", phone: "" },
      { from: fromCall(before), office: "Kita" },
    );
    expect(summary(log)).toContain("Kita-ku||K|1");
  });

  test("a police box corrected to its station's line stays one police box", () => {
    const before = logOf(MINAMI, KITA, KITA);
    expect(
      result(enter(before, { phone: B }, { from: fromCall(before) })),
    ).toEqual(["", [`Kita|${B}|K|2`, `Minami|${B}||1`]]);
  });

  test.each([{ notes: "x" }, { phone: "" }])(
    "%j in an old record does not undo a correction",
    (typed) => {
      const before = enter(logOf(KITA), { phone: B }, { office: "Kita" });
      expect(
        summary(enter(before, typed, { from: fromCall(before, 0) })),
      ).toEqual([`Kita|${B}|K|2`]);
    },
  );

  test("deleting or moving the call that gave a number brings back the earlier one", () => {
    const log = enter(
      logOf(KITA, { name: "Minami" }),
      { phone: B },
      { office: "Kita" },
    );
    const from = fromCall(log);
    expect(summary(withoutEntry(log, from.id, "JP"))).toEqual([
      `Kita|${A}|K|1`,
      "Minami|||1",
    ]);
    expect(
      summary(enter(log, { name: "Minami" }, { from, office: "Minami" })),
    ).toEqual([`Kita|${A}|K|1`, `Minami|${B}||2`]);
  });

  test("a moved call takes no number that came from its office, even as its last", () => {
    const both = logOf({ name: "Minami" }, KITA, { name: "Kita" });
    const log = withoutEntry(both, both.entries[1].id, "JP");
    expect(
      summary(
        enter(
          log,
          { name: "Minami" },
          { from: fromCall(log), office: "Minami" },
        ),
      ),
    ).toEqual(["Minami|||2"]);
  });

  test("a corrected reference reaches its copies, and a cleared one does not", () => {
    const log = logOf(KITA, KITA, { ...MINAMI, referenceNo: "K" });
    const after = (referenceNo) =>
      enter(log, { referenceNo }, { from: fromCall(log, 0) }).entries.map(
        (e) => e.referenceNo,
      );
    expect(after("K2")).toEqual(["K2", "K2", "K"]);
    expect(after("")).toEqual(["", "K", "K"]);
  });

  test.each([
    [-1, `Minami|${B}||2`],
    [1, `Minami|${B}|K|2`],
  ])(
    "moved, call %i leaves only a copied reference behind",
    (index, office) => {
      const log = logOf(MINAMI, KITA, KITA);
      expect(
        summary(
          enter(
            log,
            { name: "Minami" },
            { from: fromCall(log, index), office: "Minami" },
          ),
        ),
      ).toContain(office);
    },
  );
});

describe("the order of calls", () => {
  const datesOf = (log) =>
    latestFirst(log.entries).map((c) => c.contactDate.slice(8));
  const ahead = () => enter(EMPTY_LOG, KITA, { today: "2027-01-29" });

  test("a call dated ahead never outranks one made since, even once it is edited", () => {
    const log = enter(enter(ahead(), KITA), {
      ...KITA,
      contactDate: "2027-01-15",
    });
    expect(datesOf(log)).toEqual(["19", "15", "29"]);
    const edited = enter(
      log,
      { notes: "x" },
      { from: fromCall(log, 0), today: "2027-01-30" },
    );
    expect(datesOf(edited)).toEqual(["19", "15", "29"]);
  });

  test("a save with the clock behind leaves the other calls in order", () => {
    const before = logOf(KITA, { ...KITA, contactDate: "2027-01-15" });
    expect(datesOf(enter(before, MINAMI, { today: "2027-01-08" }))).toEqual([
      "08",
      "19",
      "15",
    ]);
  });
});

describe("a plan", () => {
  const PLAN = { ...KITA, notes: "Ext. 2", outcome: "notCalled" };

  test("that would pass the limit stays beside the call, and both can be edited", () => {
    const [planned, said] = ["p".repeat(1500), "s".repeat(1500)];
    const log = logOf(
      { ...PLAN, notes: planned },
      { name: "Kita", notes: said },
    );
    expect(log.entries.map(({ notes }) => notes)).toEqual([planned, said]);
    expect(summary(log)).toEqual([`Kita|${A}|K|1`]);
    for (const index of [0, 1]) {
      expect(
        enter(log, { referenceNo: "R" }, { from: fromCall(log, index) }).errors,
      ).toEqual({});
    }
  });

  test("can be made of an office's only call, and not of one of two", () => {
    const toPlan = (log) =>
      enter(log, { outcome: "notCalled" }, { from: fromCall(log) });
    expect(summary(toPlan(logOf(KITA)))).toEqual([`Kita|${A}|K|0`]);
    expect(toPlan(logOf(KITA, KITA)).errors.outcome.message).toMatch(
      /already has a call/,
    );
  });

  test("edited into a call is dated today, and not the day it was made", () => {
    const log = enter(EMPTY_LOG, PLAN, { today: "2027-01-12" });
    expect(
      enter(log, { outcome: "spoke" }, { from: fromCall(log) }).entries,
    ).toMatchObject([{ contactDate: TODAY, position: 1 }]);
  });
});

describe("an animal", () => {
  const MATCH = { name: "Kita", outcome: "match" };
  const animalsOf = (log) =>
    animalsIn(latestFirst(log.entries)).map((a) => [
      a.calls.length,
      a.goBy,
      a.isRuledOut,
    ]);
  function linked() {
    const log = logOf({ ...MATCH, goBy: "2027-01-21" });
    return enter(log, MATCH, { animal: log.entries[0].animalId });
  }

  test("keeps the last date given, until one of its calls is no longer a match", () => {
    const log = linked();
    expect([log.asked, animalsOf(log)]).toEqual([
      "animalId",
      [[2, "2027-01-21", false]],
    ]);
    expect(
      animalsOf(enter(log, { outcome: "spoke" }, { from: fromCall(log, 0) })),
    ).toEqual([[1, null, false]]);
  });

  test.each([0, 1])(
    "stays ruled out when call %i is edited, unless it is another",
    (index) => {
      const both = linked();
      const log = withRuling(both, both.entries[0], true);
      const edit = (typed) => enter(log, typed, { from: fromCall(log, index) });
      expect(animalsOf(edit({ notes: "x" }))).toEqual([
        [2, "2027-01-21", true],
      ]);
      expect(
        animalsOf(edit({ animalId: NEW }))
          .map(([, , isOut]) => isOut)
          .sort(),
      ).toEqual([false, true]);
    },
  );

  test("with one call stays ruled out through an edit, and is not offered again", () => {
    const one = logOf(MATCH);
    const log = withRuling(one, one.entries[0], true);
    expect(
      animalsOf(enter(log, { goBy: TODAY }, { from: fromCall(log) })),
    ).toEqual([[1, TODAY, true]]);
    expect(enter(log, MATCH).asked).toBe("");
  });
});
