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
    [MINAMI, [], [`Kita|${A}|1`, `Minami|${B}|1`]],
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

  test("another spelling of ヶ is asked about, even on an unknown number", async () => {
    const log = await logOf({ officeName: "茅ヶ崎署" }, [
      { officeName: "茅ケ崎署", phone: A },
      "茅ヶ崎署",
    ]);
    expect(summary(log)).toEqual([`茅ヶ崎署|${A}|2`]);
  });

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
    ["minami", [], [`Kita|${A}|1`, `Minami|${B}|2`]],
    [
      "Kita-ku",
      ["Rename Kita to Kita-ku"],
      [`Kita-ku|${A}|2`, `Minami|${B}|1`],
    ],
    ["Minnami", ["Minami"], [`Kita|${A}|1`, `Minami|${B}|2`]],
    ["Nishi", ["New office"], [`Kita|${A}|1`, `Minami|${B}|1`, "Nishi||1"]],
  ])("the name %j, answered %j", async (officeName, replies, offices) => {
    const log = await logOf(KITA, MINAMI);
    expect(
      summary(
        await enter(log, { from: fromOffice(log), officeName }, ...replies),
      ),
    ).toEqual(offices);
  });

  test("the answers are Rename, those alike, the rest and New office", async () => {
    const log = await logOf(KITA, MINAMI, { officeName: "Nishi", phone: C });
    const typed = { officeName: "Minato", outcome: "spoke" };
    const { asked } = await save(
      fill(openEditor(log, fromOffice(log)), typed),
      "New office",
    );
    expect(
      asked[0].answers.map(({ label, detail }) => [label, detail]),
    ).toEqual([
      ["Rename Kita to Minato", ""],
      ["Minami", B],
      ["Nishi", C],
      ["New office", `Without the number ${A}`],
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
  const log = await logOf(KITA, MINAMI);
  const { asked } = await save(
    fill(openEditor(log, fromEntry(log)), { officeName: "x" }),
    "Kita",
    A,
  );
  expect(
    asked[0].answers.map(({ detail }) =>
      /Minami has no other record/.test(detail),
    ),
  ).toEqual([false, true, true]);
});
