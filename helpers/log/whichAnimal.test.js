import {
  enter,
  fill,
  fromEntry,
  logOf,
  openEditor,
  remove,
  save,
  TODAY,
} from "../../testing/log";
import { withCardValues } from "./cardForm";
import { cardsIn } from "./cards";
import { describe as describeCard } from "./cardWording";
import { KINDS, NEW } from "./entries";
import { cardWarningsIfSaved } from "./ifSaved";

const [WED, THU, FRI] = ["2027-01-20", "2027-01-21", "2027-01-22"];
const at = (officeType, officeName, today = TODAY) => ({
  from: { officeType, today },
  officeName,
});
const [POLICE, CENTRE, NEIGHBOUR] = [
  at("police", "Koban"),
  at("welfare", "Shelter"),
  at("other", "Next door"),
];
const match = (place, description, goBy = null) => ({
  ...place,
  outcome: "match",
  description,
  goBy,
});

const cards = (log) =>
  cardsIn(log, TODAY).map((card) =>
    [card.office.name, describeCard(card), card.goBy, card.matchStatus].join(),
  );
const editCard = (log, values) =>
  withCardValues(log, log.entries[0].animalId, values);
const ring = (log, { from, ...typed }, ...replies) =>
  save(fill(openEditor(log, from), { outcome: "spoke", ...typed }), ...replies);
const YESTERDAY = "2027-01-18";

const rungTwice = () =>
  logOf(match(CENTRE, "Brown", FRI), [
    match(CENTRE, "Thin", THU),
    "Same animal",
  ]);

test("a card has the latest date and the first description, and a delete undoes a call", async () => {
  const log = await enter(
    await rungTwice(),
    { ...match(CENTRE, ""), notes: "Still there" },
    "Same animal",
  );
  expect(cards(log)).toEqual([`Shelter,Brown,${THU},there`]);
  expect(cards(await remove(log, fromEntry(log, 1), "Fri"))).toEqual([
    `Shelter,Brown,${FRI},there`,
  ]);
});

test("a value cleared on the card's screen uncovers no other", async () => {
  expect(
    cards(editCard(await rungTwice(), { goBy: null, description: "" })),
  ).toEqual(["Shelter,,,there"]);
});

test("the card's screen gives the date and choice to the latest call", async () => {
  const { entries } = editCard(await rungTwice(), {
    goBy: WED,
    description: "Tan",
    matchStatus: "done",
  });
  expect(entries).toMatchObject([
    { description: "Tan", goBy: FRI, matchStatus: "there" },
    { description: "Thin", goBy: WED, matchStatus: "done" },
  ]);
});

test("the order is the soonest first, whoever has it, with a sent one as today", async () => {
  const log = await logOf(
    match(POLICE, "sent", FRI),
    [match(CENTRE, "later", THU), "Another"],
    [match(NEIGHBOUR, "last", FRI), "Another"],
    [match(CENTRE, "sooner", WED), "Another"],
  );
  expect(
    cardsIn(editCard(log, { matchStatus: "sent" }), TODAY).map(describeCard),
  ).toEqual(["sent", "sooner", "later", "last"]);
});

describe("a dog at the police", () => {
  const atPolice = () => logOf(match(POLICE, "Brown", FRI));

  test("leaves its date behind when a centre has it", async () => {
    const decided = await ring(await atPolice(), CENTRE, "Yes", "No date");
    expect(cards(decided.log)).toEqual(["Shelter,Brown,,there"]);
    expect(decided.asked[1].answers[0].detail).toBe(
      "The card will read: Shelter, Go today",
    );
  });

  test("stays there if the owner says so, and what was typed joins the notes", async () => {
    const typed = { ...match(CENTRE, "Red collar", WED), notes: "Heard of it" };
    const { log, notice } = await ring(
      await atPolice(),
      typed,
      "Same animal",
      "Koban",
    );
    expect(cards(log)).toEqual([`Koban,Brown,${FRI},there`]);
    expect(log.entries[1]).toMatchObject({
      outcome: "spoke",
      notes: "Heard of it\nRed collar\nDate mentioned: Wed 20 Jan 2027",
    });
    expect(notice).toMatch(/^Saved as “Spoke to them”/);
  });

  test("once sent on, is there again with its next match", async () => {
    const sent = editCard(await atPolice(), { matchStatus: "sent" });
    expect(cards(await enter(sent, match(POLICE, ""), "Same"))).toEqual([
      `Koban,Brown,${FRI},there`,
    ]);
    expect(cards(await enter(sent, match(CENTRE, "", WED), "Same"))).toEqual([
      `Shelter,Brown,${WED},there`,
    ]);
  });

  test.each([
    ["the registry", at("microchip", "Registry")],
    ["a neighbour", NEIGHBOUR],
    ["a centre that did not answer", { ...CENTRE, outcome: "noAnswer" }],
    ["a centre the day before", { ...CENTRE, contactDate: "2027-01-18" }],
    [
      "a centre once the pet is found",
      { ...CENTRE, from: { officeType: "welfare", isFound: true } },
    ],
  ])("is not asked about after ringing %s", async (_, call) => {
    expect(cards(await enter(await atPolice(), call))).toEqual([
      `Koban,Brown,${FRI},there`,
    ]);
  });

  test("logged with the clock ahead, still moves to the centre rung since", async () => {
    const log = await logOf(
      match(at("police", "Koban", "2027-01-29"), "Brown"),
      [CENTRE, "Yes", "No date"],
    );
    expect(cards(log)).toEqual(["Shelter,Brown,,there"]);
  });

  test("says so when a match is dated too early to decide its card", async () => {
    const typed = { ...match(CENTRE, "", WED), contactDate: "2027-01-18" };
    const { notice } = await ring(await atPolice(), typed, "Same animal");
    expect(notice).toBe(
      "A later call decides the card: Koban, Go by Fri 22 Jan",
    );
  });

  test.each([
    [0, { notes: "x", goBy: THU }, []],
    [1, { goBy: THU }, []],
    [0, { description: "Tan" }, []],
    [0, { outcome: "spoke" }, ["The card will lose its description, “Brown”."]],
    [
      1,
      { outcome: "spoke" },
      ["The card for “Brown” will then read: Koban, Go by Fri 22 Jan"],
    ],
    [1, { animalId: NEW }, [expect.stringContaining("Koban")]],
    [1, { contactDate: "2027-01-18" }, [expect.stringContaining("Koban")]],
  ])(
    "handed on, changing call %i by %j warns %j",
    async (index, typed, warnings) => {
      const log = await enter(
        await atPolice(),
        match(CENTRE, "", WED),
        "Same animal",
        "Shelter",
      );
      const editing = fill(openEditor(log, fromEntry(log, index)), typed);
      expect(cardWarningsIfSaved(editing, log.offices[index])).toEqual(
        warnings,
      );
    },
  );
});

test("clearing a call's date warns that the earlier one comes back", async () => {
  const log = await rungTwice();
  const editing = fill(openEditor(log, fromEntry(log)), { goBy: null });
  expect(cardWarningsIfSaved(editing, log.offices[0])).toEqual([
    expect.stringContaining("Go by Fri 22 Jan"),
  ]);
});

test.each([
  [
    ["No change", "Not my pet"],
    [`Shelter,Black,${WED},there`, `Shelter,Brown,${FRI},notMine`],
    "spoke",
  ],
  [
    ["Sent elsewhere", "New date", THU],
    [`Shelter,Black,${WED},sent`, `Shelter,Brown,${THU},there`],
    "match",
  ],
  [
    ["New date", FRI, "New date", THU],
    [`Shelter,Brown,${THU},there`, `Shelter,Black,${FRI},there`],
    "match",
  ],
  [
    ["New date", "No date", "New date", "No date"],
    [`Shelter,Black,${WED},there`, `Shelter,Brown,${FRI},there`],
    "match",
  ],
])(
  "of two dogs at one centre the sooner is asked about first: %j",
  async (replies, after, outcome) => {
    const before = await logOf(match(CENTRE, "Brown", FRI), [
      match(CENTRE, "Black", WED),
      "Another",
    ]);
    const log = await enter(before, CENTRE, ...replies);
    expect([cards(log), log.entries[2].outcome]).toEqual([after, outcome]);
  },
);

test("one call can bring a new date for one dog and the arrival of another", async () => {
  const before = await logOf(match(CENTRE, "Brown", FRI), [
    match(POLICE, "Black", WED),
    "Another",
  ]);
  expect(
    cards(await enter(before, CENTRE, "New date", WED, "Yes: Black", THU)),
  ).toEqual([`Shelter,Brown,${WED},there`, `Shelter,Black,${THU},there`]);
});

test("a card taken off Now is offered only at its office, where a new match brings it back", async () => {
  const log = editCard(await logOf(match(CENTRE, "Brown", FRI)), {
    matchStatus: "notMine",
  });
  expect(cards(await enter(log, match(POLICE, "Black")))).toHaveLength(2);
  expect(cards(await enter(log, { from: fromEntry(log), notes: "x" }))).toEqual(
    [`Shelter,Brown,${FRI},notMine`],
  );
  expect(cards(await enter(log, match(CENTRE, ""), "Same animal"))).toEqual([
    `Shelter,Brown,${FRI},there`,
  ]);
});

test.each([
  ["other", ["police", "health", "welfare"]],
  ["police", ["health", "welfare"]],
  ["health", ["welfare"]],
  ["welfare", []],
  ["sent", ["other", "police", "health", "welfare"]],
])("an animal at %s is asked after at %j", async (from, kinds) => {
  const isSent = from === "sent";
  const held = await logOf(
    match(at(isSent ? "welfare" : from, "Holder"), "Brown"),
  );
  const log = isSent ? editCard(held, { matchStatus: "sent" }) : held;
  for (const kind of KINDS) {
    const replies = kinds.includes(kind) ? ["Yes: Brown", THU] : [];
    const after = await enter(
      log,
      { ...at(kind, "Next"), chip: NEW },
      ...replies,
    );
    expect(
      cardsIn(after, TODAY).map(({ office, goBy }) => [office.name, goBy]),
    ).toEqual([kinds.includes(kind) ? ["Next", THU] : ["Holder", null]]);
  }
});

test("a dog that goes from a finder to a vet to a centre is one card", async () => {
  const log = await logOf(
    match(NEIGHBOUR, "Brown", WED),
    [match(at("other", "Vet"), "", THU), "Same animal", "Vet"],
    [CENTRE, "Yes", FRI],
  );
  expect(cards(log)).toEqual([`Shelter,Brown,${FRI},there`]);
});

test("two animals that differ only in their number are told apart in every question", async () => {
  const dog = (referenceNo) => ({
    ...match(CENTRE, "Brown", FRI),
    referenceNo,
  });
  const log = await logOf(dog("D-41"), [dog("D-42"), "Another"]);
  const { asked } = await ring(log, CENTRE, "No change", "New date", THU);
  const third = await ring(log, dog(""), "Same animal: Brown, Reference D-41");
  expect(JSON.stringify([...asked, ...third.asked]).match(/D-\d+/g)).toEqual([
    "D-42",
    "D-41",
    "D-41",
    "D-42",
    "D-41",
  ]);
});

test("a plan edited into a call comes after that day's other calls", async () => {
  const log = await logOf(
    { ...CENTRE, outcome: "notCalled" },
    match(POLICE, "Brown", FRI),
  );
  const called = await enter(
    log,
    { from: fromEntry(log, 0), outcome: "match", goBy: WED },
    "Same",
    "Shelter",
  );
  expect(cards(called)).toEqual([`Shelter,Brown,${WED},there`]);
});

test("what the form no longer shows is not saved by a Yes", async () => {
  const hidden = { goBy: WED, description: "Black", callAgainOn: FRI };
  const log = await logOf(match(POLICE, "", FRI), [
    { ...CENTRE, ...hidden, outcome: "finished" },
    "Yes",
    "No date",
  ]);
  expect(cards(log)).toEqual(["Shelter,,,there"]);
  expect(log.entries[1].callAgainOn).toBeNull();
});

test("No answer, put right to Spoke to them, asks for news", async () => {
  const log = await logOf(match(CENTRE, "Brown", FRI), {
    ...CENTRE,
    outcome: "noAnswer",
  });
  const { log: after } = await ring(
    log,
    { from: fromEntry(log) },
    "New date",
    WED,
  );
  expect(cards(after)).toEqual([`Shelter,Brown,${WED},there`]);
});

test("a closed card says that it comes back, and does, even for an earlier call", async () => {
  const log = editCard(await logOf(match(CENTRE, "Brown")), {
    matchStatus: "done",
  });
  const late = { ...match(CENTRE, ""), contactDate: YESTERDAY };
  const { asked, log: after } = await ring(log, late, "Same animal");
  expect(asked[0].answers[0].detail).toMatch(/It goes back on Now/);
  expect(cards(after)).toEqual(["Shelter,Brown,,there"]);
});

test("a cleared Go by leaves the date that an earlier office gave", async () => {
  const handedOn = await logOf(match(POLICE, "Brown", FRI), [
    CENTRE,
    "Yes",
    WED,
  ]);
  expect(
    editCard(handedOn, { goBy: null }).entries.map(({ goBy }) => goBy),
  ).toEqual([FRI, null]);
});
