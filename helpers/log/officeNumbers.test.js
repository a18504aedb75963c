import {
  enter,
  fromEntry,
  fromOffice,
  logOf,
  remove,
  TODAY,
} from "../../testing/log";
import { NEW, officeWithEntries } from "./entries";
import { whichToRing } from "./officeNumbers";

const [A, B] = ["03-0123-4567", "090-0123-9999"];
const KITA = { officeName: "Kita", phone: A };

/** The office's number, then each entry's. */
const numbers = (log) =>
  [...log.offices, ...log.entries].map(({ phone }) => phone);

const offered = (log) =>
  whichToRing(officeWithEntries(log, log.offices[0].id), {
    region: "JP",
    today: TODAY,
  })
    .answers.slice(log.offices[0].phone ? 1 : 0)
    .map(({ label, detail }) => `${label} ${detail}`);

test.each([
  ["a new call", fromOffice, B, "Only this call", [A, A, A, B]],
  ["a new call", fromOffice, B, "Use it from now on", [B, A, A, B]],
  ["a new call", fromOffice, B, "Correct it", [B, B, B, B]],
  ["a saved call", fromEntry, B, "Only this call", [A, A, B]],
  ["a saved call", fromEntry, B, "Use it from now on", [B, A, B]],
  ["a saved call", fromEntry, B, "Correct it", [B, B, B]],
  ["a saved call", fromEntry, "", "Only this call", [A, A, ""]],
  ["a saved call", fromEntry, "", "Use it from now on", ["", A, ""]],
  ["a saved call", fromEntry, "", "Correct it", ["", "", ""]],
])("%s (%p) given %j and %s", async (_, from, phone, answer, expected) => {
  const log = await logOf(KITA, KITA);
  expect(numbers(await enter(log, { from: from(log), phone }, answer))).toEqual(
    expected,
  );
});

test("a new call's blank number is filled, and an office with none takes the call's", async () => {
  const name = { officeName: "Kita" };
  expect(numbers(await logOf(name, KITA, name))).toEqual([A, "", A, A]);
});

test("adding the 0 that was left off is a correction", async () => {
  const log = await logOf({ ...KITA, phone: "3-0123-4567" }, [
    KITA,
    "Correct it",
  ]);
  expect(numbers(log)).toEqual([A, A, A]);
});

test("a correction outlasts its call, and the old number stays on offer", async () => {
  const corrected = await logOf(KITA, [{ ...KITA, phone: B }, "Correct it"]);
  const log = await remove(corrected, fromEntry(corrected));
  expect([numbers(log), offered(log)]).toEqual([[B, B], [`${A} replaced`]]);
});

test.each([B, ""])(
  "editing an old call leaves the office's number %j",
  async (phone) => {
    const before = await logOf(KITA, KITA);
    const changed = await enter(
      before,
      { from: fromEntry(before), phone },
      "Use it",
    );
    const log = await enter(changed, {
      from: fromEntry(changed, 0),
      notes: "x",
    });
    expect([numbers(log), offered(log)]).toEqual([
      [phone, A, phone],
      [`${A} in the record of Tue 19 Jan`],
    ]);
  },
);

test.each([A, B])(
  "when the last call on the number leaves, the owner chooses %s",
  async (phone) => {
    const log = await logOf(KITA, [{ ...KITA, phone: B }, "Use it"]);
    const from = fromEntry(log);
    expect(numbers(await remove(log, from, phone))).toEqual([phone, A]);
    expect(
      (await enter(log, { from, chip: NEW }, phone)).offices[0].phone,
    ).toBe(phone);
  },
);

test.each([
  ["", [], A, []],
  [A, [], A, []],
  [B, [A], A, [`${B} in the record of Tue 19 Jan`]],
  [B, [B], B, [`${A} in the record of Tue 19 Jan`]],
])(
  "calls moved to a twin on %j, answered %j, leave it on %s",
  async (phone, replies, toRing, others) => {
    const twins = await logOf(
      { officeName: "Kitta", phone },
      { ...KITA, chip: NEW },
      KITA,
    );
    const chip = twins.offices[0].id;
    const half = await enter(twins, { from: fromEntry(twins, 1), chip });
    const log = await enter(
      half,
      { from: fromEntry(half, 2), chip },
      ...replies,
    );
    expect([log.offices.map((office) => office.phone), offered(log)]).toEqual([
      [toRing],
      others,
    ]);
  },
);

test("a misfiled call need not leave its number behind", async () => {
  const log = await logOf({ officeName: "Kita" }, KITA);
  const moved = await enter(
    log,
    { from: fromEntry(log), chip: NEW, officeName: "Minami", phone: A },
    "No number",
  );
  expect(numbers(moved)).toEqual(["", A, "", A]);
});

test.each([
  ["No number", [], [A, A]],
  [B, ["Correct it"], [A, A]],
])(
  "after a typo's call is deleted and answered %s, the right number is the one to ring",
  async (reply, replies, expected) => {
    const mistyped = await logOf({ officeName: "Kita" }, { ...KITA, phone: B });
    const deleted = await remove(mistyped, fromEntry(mistyped), reply);
    const log = await enter(
      deleted,
      { from: fromEntry(deleted), phone: A },
      ...replies,
    );
    expect(numbers(log)).toEqual(expected);
  },
);

test("a number that a call there holds is not asked about again", async () => {
  const mobile = { ...KITA, phone: B };
  const log = await logOf(KITA, [mobile, "Only this call"], mobile);
  expect(numbers(log)).toEqual([A, A, B, B]);
});

test("a call that moves in on its own number is asked about, and keeps it", async () => {
  const minami = { officeName: "Minami", phone: "03-0123-0000" };
  const before = await logOf(KITA, { ...minami, chip: NEW }, [
    { ...minami, phone: B },
    "Only this call",
  ]);
  const moved = { from: fromEntry(before), chip: before.offices[0].id };
  expect(numbers(await enter(before, moved, "Only this call"))).toEqual([
    A,
    minami.phone,
    A,
    minami.phone,
    B,
  ]);
});

test("a merger keeps the old numbers of the office that goes", async () => {
  const C = "03-0123-0000";
  const twin = { officeName: "Kitta", phone: B };
  const logged = await logOf(KITA, { ...twin, chip: NEW, phone: C });
  const corrected = await enter(
    logged,
    { from: fromEntry(logged), ...twin },
    "Correct it",
  );
  const log = await enter(
    corrected,
    { from: fromEntry(corrected), chip: corrected.offices[0].id },
    A,
  );
  expect(offered(log)).toEqual([
    `${B} in the record of Tue 19 Jan`,
    `${C} replaced`,
  ]);
});

test("3,000 numbers, each written two ways, are each offered once", () => {
  const oldPhones = Array.from({ length: 3000 }, (_, index) => [
    `03-3123-${1000 + index}`,
    `+81 3 3123 ${1000 + index}`,
  ]).flat();
  const office = { name: "Kita", phone: "", oldPhones, entries: [] };
  expect(whichToRing(office, { region: "JP" }).answers).toHaveLength(3000);
});
