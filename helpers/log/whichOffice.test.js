import {
  enter,
  fill,
  fromEntry,
  fromOffice,
  logOf,
  openEditor,
  remove,
  save,
  tapChip,
} from "../../testing/log";
import { NEW, officesWithEntries } from "./entries";

const [A, B, C] = ["03-0123-4567", "03-0123-9999", "03-0123-0000"];
const KITA = { officeName: "Kita", phone: A };
const MINAMI = { officeName: "Minami", phone: B };
const added = (office) => ({ ...office, chip: NEW });

const summary = (log) =>
  officesWithEntries(log)
    .map(({ name, phone, calls }) => [name, phone, calls.length].join("|"))
    .sort();

describe("from +", () => {
  test.each([
    [
      { officeName: "ＫＩ ta", phone: "０３（０１２３）４５６７" },
      [],
      [`Kita|${A}|2`],
    ],
    [{ phone: "+81 3 0123 4567" }, [], [`Kita|${A}|2`]],
    [{ officeName: "kita" }, [], [`Kita|${A}|2`]],
    [MINAMI, ["New office"], [`Kita|${A}|1`, `Minami|${B}|1`]],
    [{ ...KITA, chip: NEW }, [], [`Kita|${A}|1`, `Kita|${A}|1`]],
    [{ officeName: "Minami" }, ["New office"], [`Kita|${A}|1`, "Minami||1"]],
    [{}, ["Kita"], [`Kita|${A}|2`]],
    [{ phone: B }, ["New office"], [`Kita|${A}|1`, `|${B}|1`]],
    [
      { officeName: "Minami", phone: A },
      ["New office"],
      [`Kita|${A}|1`, `Minami|${A}|1`],
    ],
    [
      { officeName: "Kitta", phone: B },
      ["Kita", "Only this call"],
      [`Kita|${A}|2`],
    ],
    [
      { officeName: "The Kita centre", phone: B },
      ["Kita", "Use it"],
      [`Kita|${B}|2`],
    ],
  ])("%j, answered %j", async (typed, replies, offices) => {
    expect(summary(await logOf(KITA, [typed, ...replies]))).toEqual(offices);
  });

  test("on a shared number the name decides, and without one it asks", async () => {
    const shared = { officeName: "Minami", phone: A };
    const log = await logOf(KITA, [shared, "New office"], shared, [
      { phone: A },
      "Minami",
    ]);
    expect(summary(log)).toEqual([`Kita|${A}|1`, `Minami|${A}|3`]);
  });

  test.each([
    ["茅ヶ崎署", "茅ケ崎署"],
    ["警視庁目黒警察署", "目黒署"],
  ])(
    "%s typed as %s is asked about, even on an unknown number",
    async (name, typed) => {
      const log = await logOf({ officeName: name, phone: A }, [
        { officeName: typed, phone: "090-0123-4567" },
        name,
        "Only this call",
      ]);
      expect(summary(log)).toEqual([`${name}|${A}|2`]);
    },
  );

  test.each([
    [{ officeName: "Sato" }, [], 2],
    [{ phone: B }, [], 2],
    [{}, [], 2],
    [{ officeName: "Sato", phone: A }, ["Kita"], 1],
    [{ officeName: "Sato", phone: A }, ["Someone new"], 2],
    [{ officeName: "kita" }, [], 1],
  ])(
    "under Anyone else %j, answered %j, leaves %i",
    async (typed, replies, count) => {
      const from = { officeType: "other" };
      const log = await logOf({ ...KITA, from }, [
        { ...typed, from },
        ...replies,
      ]);
      expect(log.offices).toHaveLength(count);
    },
  );

  test("a blank office takes a blank call unasked, and a name when chosen", async () => {
    expect(summary(await logOf({}, {}, [KITA, "Office not named"]))).toEqual([
      `Kita|${A}|3`,
    ]);
  });

  test("a chip takes out only what the last one put in", async () => {
    const log = await logOf(KITA, { officeName: "Minami", chip: NEW });
    const [kita, minami] = log.offices.map(({ id }) => id);
    function shownAfter(typed, ...ids) {
      const { values } = ids.reduce(tapChip, fill(openEditor(log), typed));
      return [values.officeName, values.phone];
    }
    expect(shownAfter({ phone: C }, kita, minami)).toEqual(["Minami", C]);
    expect(shownAfter({}, kita, minami)).toEqual(["Minami", ""]);
    expect(shownAfter({}, minami, kita)).toEqual(["Kita", A]);
    expect(shownAfter({}, kita, NEW)).toEqual(["", ""]);
    expect(shownAfter({ officeName: "Nishi" }, NEW)).toEqual(["Nishi", ""]);
  });
});

describe("from an office", () => {
  test.each([
    ["KITA", [], [`KITA|${A}|2`, `Minami|${B}|1`]],
    ["", [], [`Kita|${A}|2`, `Minami|${B}|1`]],
    ["minami", ["Minami"], [`Kita|${A}|1`, `Minami|${B}|2`]],
    ["minami", ["Join Kita to Minami", B], [`Minami|${B}|3`]],
    ["The north one", ["Kita"], [`Kita|${A}|2`, `Minami|${B}|1`]],
    [
      "Kita-ku",
      ["Rename Kita to Kita-ku"],
      [`Kita-ku|${A}|2`, `Minami|${B}|1`],
    ],
    ["Minnami", ["Minami"], [`Kita|${A}|1`, `Minami|${B}|2`]],
    ["Nishi", ["New office"], [`Kita|${A}|1`, `Minami|${B}|1`, "Nishi||1"]],
  ])("the name %j, answered %j", async (officeName, replies, offices) => {
    const log = await logOf(KITA, added(MINAMI));
    expect(
      summary(
        await enter(log, { from: fromOffice(log), officeName }, ...replies),
      ),
    ).toEqual(offices);
  });

  test("the answers are those with the typed number, Rename, New office and the rest", async () => {
    const log = await logOf(
      KITA,
      added(MINAMI),
      added({ officeName: "Nishi", phone: C }),
    );
    const typed = { officeName: "Minato", phone: B, outcome: "spoke" };
    const { asked } = await save(
      fill(openEditor(log, fromOffice(log)), typed),
      "New office",
    );
    expect(
      asked[0].answers.map(({ label, detail }) => [label, detail]),
    ).toEqual([
      ["Minami", B],
      ["Rename Kita to Minato", undefined],
      ["New office", ""],
      ["Nishi", C],
      ["Kita", A],
    ]);
  });
});

test("a corrected name outlasts the call that corrected it", async () => {
  const before = await logOf({ ...KITA, officeName: "Kitta" });
  const log = await enter(
    before,
    { from: fromOffice(before), officeName: "Kita" },
    "Rename",
  );
  expect(summary(await remove(log, fromEntry(log)))).toEqual([`Kita|${A}|1`]);
});

test("an answer that would empty an office says so", async () => {
  const log = await logOf(KITA, added(MINAMI));
  const { asked } = await save(
    fill(openEditor(log, fromEntry(log)), { officeName: "x" }),
    "Kita",
    A,
  );
  expect(
    asked[0].answers.map(({ detail }) =>
      /Minami has no other record/.test(detail),
    ),
  ).toEqual([false, true, false, true]);
});

test("a name that is another office's offers to join them, each call on its own number", async () => {
  const kitaSho = { officeName: "北署", phone: "03-0111-0110" };
  const before = await logOf(
    kitaSho,
    kitaSho,
    added({ officeName: "北警察署", phone: "03-0111-2222" }),
  );
  const typed = { from: fromEntry(before, 0), officeName: "北警察署" };
  const log = await enter(
    before,
    typed,
    "Join 北署 to 北警察署",
    "03-0111-2222",
  );
  expect(summary(log)).toEqual(["北警察署|03-0111-2222|3"]);
  expect(log.entries.map(({ phone }) => phone)).toEqual([
    "03-0111-0110",
    "03-0111-0110",
    "03-0111-2222",
  ]);
});

test("a saved call's own number travels with it from chip to chip", async () => {
  const log = await logOf(
    KITA,
    [{ ...KITA, phone: B }, "Only this call"],
    added(MINAMI),
  );
  const [kita, minami] = log.offices.map(({ id }) => id);
  const phoneAfter = (index, ...ids) =>
    ids.reduce(tapChip, openEditor(log, fromEntry(log, index))).values.phone;
  expect(phoneAfter(1, minami, kita)).toBe(B);
  expect(phoneAfter(0, minami)).toBe(A);
  expect(phoneAfter(2, NEW)).toBe(B);
});

test("New office in an office's only call keeps its number", async () => {
  const before = await logOf(KITA);
  const log = await enter(before, {
    from: fromEntry(before),
    chip: NEW,
    officeName: "Minami",
  });
  expect(summary(log)).toEqual([`Minami|${A}|1`]);
});
