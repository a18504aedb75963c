import * as fc from "fast-check";
import {
  enter,
  fill,
  fromEntry,
  logOf,
  openEditor,
  remove,
  save,
} from "../../testing/log";
import { cardsIn } from "./cards";
import { NEW } from "./entries";
import { hasFreshLead, sightingsIn } from "./sightings";

const ANYONE = { officeType: "other" };
const at = (local) => new Date(`2027-01-${local}+09:00`).toJSON();
const NOON = Date.parse(at("19T12:00"));
const seen = (seenPlace, local = "19T09:00", more = {}) => ({
  from: ANYONE,
  outcome: "sighting",
  seenPlace,
  seenAt: at(local),
  ...more,
});
const SATO = { officeName: "Sato", phone: "090-0123-4567" };
const namesIn = ({ offices }) => offices.map(({ name }) => name);

test("sightings are in the order seen, whatever the order heard", () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.integer({ min: 10, max: 18 })),
      async (dates) => {
        const log = await logOf(
          ...dates.map((date) => seen(`${date}`, `${date}T09:00`)),
        );
        expect(
          sightingsIn(log).map(({ seenPlace }) => Number(seenPlace)),
        ).toEqual([...dates].sort((a, b) => b - a));
        expect([log.offices, cardsIn(log)]).toEqual([[], []]);
      },
    ),
  ));

test("with no witness it asks nothing and adds nobody, even beside a nameless caller", async () => {
  const log = await logOf({ from: ANYONE }, seen("Park"));
  expect(log.offices).toHaveLength(1);
  expect(log.entries[1].officeId).toBeNull();
  expect((await remove(log, fromEntry(log))).entries).toHaveLength(1);
});

test("a witness can be added to a saved sighting, and taken away again", async () => {
  const alone = await logOf(seen("Park"));
  const told = await enter(alone, {
    from: { ...ANYONE, ...fromEntry(alone) },
    ...SATO,
  });
  expect(told.offices).toMatchObject([{ name: "Sato", phone: SATO.phone }]);
  const log = await enter(told, {
    from: fromEntry(told),
    chip: NEW,
    phone: "",
  });
  expect([namesIn(log), log.entries[0].officeId]).toEqual([[], null]);
});

test("a sighting asks for no news of an animal that its witness has", async () => {
  const log = await logOf(
    { from: ANYONE, ...SATO, outcome: "match" },
    seen("Park", "19T09:00", SATO),
  );
  expect([namesIn(log), cardsIn(log).length]).toEqual([["Sato"], 1]);
});

test.each([
  [{ seenPlace: " \n" }, "seenPlace", "Enter where it was seen."],
  [
    { seenPlace: "あ".repeat(101) },
    "seenPlace",
    "Too long by 1 character. The limit is 100.",
  ],
  [{ seenAt: "" }, "seenAt", "Enter a date and a time."],
  [{ seenAt: at("19T12:01") }, "seenAt", "Time cannot be in the future"],
  [
    { seenAt: at("05T17:59") },
    "seenAt",
    "This is before your pet went missing.",
  ],
  [
    { contactDate: "2027-01-18" },
    "seenAt",
    "This is after the contact date. Change one of the two.",
  ],
  [
    { callAgainOn: "2027-01-20" },
    "officeName",
    "Enter a name or a number, so that you know whom to ring.",
  ],
])("%j is refused at %s", async (typed, field, message) => {
  const { errors } = await save(
    fill(openEditor(undefined, ANYONE), seen("Park", "19T09:00", typed)),
  );
  expect(errors).toEqual({ [field]: expect.objectContaining({ message }) });
});

test("the minute of the loss is allowed, and a form begun last night is dated today", async () => {
  const log = await logOf(
    seen("Gate", "05T18:00"),
    seen("Park", "19T00:01", { startedOn: "2027-01-18" }),
  );
  expect(log.entries.map(({ contactDate }) => contactDate)).toEqual([
    "2027-01-19",
    "2027-01-19",
  ]);
});

test("a missing time that has since moved past it does not block an edit", async () => {
  const log = await logOf(seen("Park", "06T09:00"));
  const from = { ...ANYONE, ...fromEntry(log), missingAt: at("10T09:00") };
  expect((await enter(log, { from, notes: "Thin" })).entries[0].notes).toBe(
    "Thin",
  );
});

test.each([
  ["a later one", seen("Shrine", "19T11:00"), true],
  ["one that was seen earlier", seen("Shrine", "19T08:00"), false],
  ["a corrected place", { isEdit: true, seenPlace: "Shrine" }, true],
  ["a corrected note", { isEdit: true, notes: "Thin" }, false],
  [
    "a time just under three days ago",
    { isEdit: true, seenAt: at("16T12:01") },
    true,
  ],
  ["a time three days ago", { isEdit: true, seenAt: at("16T12:00") }, false],
])(
  "%s gives somewhere new to search: %#",
  async (_, { isEdit, ...typed }, isLead) => {
    const log = await logOf(seen("Park"));
    const from = { ...ANYONE, ...(isEdit && fromEntry(log)) };
    expect(hasFreshLead(log, await enter(log, { ...typed, from }), NOON)).toBe(
      isLead,
    );
  },
);
