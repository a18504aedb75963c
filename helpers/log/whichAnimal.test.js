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
import { NEW } from "./entries";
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
const descriptionsToOpen = ({ log, cardsToOpen }) =>
  cardsToOpen.map(
    (id) => log.entries.find(({ animalId }) => animalId === id).description,
  );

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
  expect(cards(await remove(log, fromEntry(log, 1)))).toEqual([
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

test("the order is the offices' soonest first, sent as today, then sightings newest first", async () => {
  const log = await logOf(
    match(POLICE, "sent", FRI),
    [match(CENTRE, "later", THU), "Another"],
    match(NEIGHBOUR, "old", TODAY),
    match(NEIGHBOUR, "new"),
    [match(CENTRE, "sooner", WED), "Another"],
  );
  expect(
    cardsIn(editCard(log, { matchStatus: "sent" }), TODAY).map(describeCard),
  ).toEqual(["sent", "sooner", "later", "new", "old"]);
});

describe("a dog at the police", () => {
  const atPolice = () => logOf(match(POLICE, "Brown", FRI));

  test("leaves its date behind when a centre has it", async () => {
    const decided = await ring(await atPolice(), CENTRE, "Yes");
    expect(cards(decided.log)).toEqual(["Shelter,Brown,,there"]);
    expect(descriptionsToOpen(decided)).toEqual(["Brown"]);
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

  test("once sent on, is there again only when another office has it", async () => {
    const sent = editCard(await atPolice(), { matchStatus: "sent" });
    expect(cards(await enter(sent, match(POLICE, ""), "Same"))).toEqual([
      `Koban,Brown,${FRI},sent`,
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
      [CENTRE, "Yes"],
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
    [],
  ],
  [
    ["Sent elsewhere", "New date"],
    [`Shelter,Black,${WED},sent`, `Shelter,Brown,${FRI},there`],
    ["Brown"],
  ],
  [
    ["New date", "New date"],
    [`Shelter,Black,${WED},there`, `Shelter,Brown,${FRI},there`],
    ["Black", "Brown"],
  ],
])(
  "of two dogs at one centre the sooner is asked about first: %j",
  async (replies, after, opened) => {
    const log = await logOf(match(CENTRE, "Brown", FRI), [
      match(CENTRE, "Black", WED),
      "Another",
    ]);
    const decided = await ring(log, CENTRE, ...replies);
    expect([cards(decided.log), descriptionsToOpen(decided)]).toEqual([
      after,
      opened,
    ]);
  },
);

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

test("a sighting is offered to the offices only once it is sent elsewhere", async () => {
  const log = await logOf(match(NEIGHBOUR, "By the river"), NEIGHBOUR, CENTRE);
  const sent = editCard(log, { matchStatus: "sent" });
  expect(cards(await enter(log, match(POLICE, "Black")))).toHaveLength(2);
  expect(cards(await enter(sent, CENTRE, "Yes"))).toEqual([
    "Shelter,By the river,,there",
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

test.each([
  ["Wed", WED],
  ["Fri", FRI],
])(
  "a forgotten call replaces the card's date only if the owner says: %s",
  async (reply, goBy) => {
    const log = editCard(
      await logOf({ ...match(CENTRE, "Brown"), contactDate: "2027-01-15" }),
      { goBy: WED },
    );
    const late = { ...match(CENTRE, "", FRI), contactDate: "2027-01-18" };
    expect(cards(await enter(log, late, "Same", reply))).toEqual([
      `Shelter,Brown,${goBy},there`,
    ]);
  },
);

test("a card that shows its notes calls the date that did not stand an old one", async () => {
  const late = {
    ...match(CENTRE, "", FRI),
    from: { officeType: "welfare", today: WED },
    contactDate: TODAY,
  };
  const log = await logOf(match(CENTRE, "", THU), [late, "Same animal", "Thu"]);
  expect(cards(log)).toEqual([
    `Shelter,Old date (since changed): Fri 22 Jan 2027,${THU},there`,
  ]);
});

test("a date typed before a change of outcome is kept by Yes", async () => {
  const log = await logOf(match(POLICE, "Brown", FRI), [
    { ...CENTRE, goBy: WED },
    "Yes",
  ]);
  expect(cards(log)).toEqual([`Shelter,Brown,${WED},there`]);
});

test("No answer, put right to Spoke to them, asks for news", async () => {
  const log = await logOf(match(CENTRE, "Brown", FRI), {
    ...CENTRE,
    outcome: "noAnswer",
  });
  expect(
    descriptionsToOpen(await ring(log, { from: fromEntry(log) }, "New date")),
  ).toEqual(["Brown"]);
});
