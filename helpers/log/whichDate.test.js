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
import { setAppLanguage } from "../wording/translate";
import { withCardValues } from "./cardForm";
import { cardsIn } from "./cards";
import { describe as describeCard } from "./cardWording";
import { decideDelete } from "./decideSave";
import { NEW } from "./entries";

const [SUN, MON] = ["2027-01-17", "2027-01-18"];
const [WED, THU, FRI] = ["2027-01-20", "2027-01-21", "2027-01-22"];
const on = (today, officeType = "welfare") => ({
  from: { officeType, today },
  officeName: officeType,
});
const match = (day, goBy, more) => ({
  ...on(day),
  outcome: "match",
  goBy,
  ...more,
});
const again = (...given) => [match(...given), "Same animal"];

const datesOf = (log) => cardsIn(log, TODAY).map(({ goBy }) => goBy);
const onScreen = (log, goBy) =>
  withCardValues(log, log.entries[0].animalId, { goBy });
const correct = (log, index, typed, ...replies) =>
  enter(log, { from: fromEntry(log, index), ...typed }, ...replies);

test("a new date belongs to the call that brought it, so a duplicate can go", async () => {
  const log = await logOf(match(MON, FRI), again(MON, FRI), [
    on(TODAY),
    "New date",
    WED,
  ]);
  expect(log.entries.map(({ goBy }) => goBy)).toEqual([FRI, FRI, WED]);
  expect(datesOf(await remove(log, fromEntry(log, 1)))).toEqual([WED]);
});

test.each([
  [FRI, "Wed", WED],
  [FRI, "Fri", FRI],
  [null, "Wed", WED],
  [null, "No date", null],
])(
  "deleting the call that holds the card's date, over %s, keeps the one chosen: %s",
  async (first, reply, goBy) => {
    const log = onScreen(
      await logOf(match(MON, first), again(MON, first)),
      WED,
    );
    expect(datesOf(await remove(log, fromEntry(log), reply))).toEqual([goBy]);
  },
);

test("two dogs that were joined by mistake each have their own date once parted", async () => {
  const log = await logOf(
    match(MON, THU, { description: "Brown" }),
    again(MON, FRI, { description: "Black" }),
    [on(TODAY), "New date", WED],
  );
  const parted = await correct(log, 1, { animalId: NEW });
  expect(
    cardsIn(parted, TODAY).map((card) => [card.description, card.goBy]),
  ).toEqual([
    ["Brown", WED],
    ["Black", FRI],
  ]);
});

test.each([null, WED])(
  "yesterday's police call, with the date %s, leaves the centre's date",
  async (goBy) => {
    const log = await logOf(match(SUN, FRI), again(TODAY, null), [
      { ...match(TODAY, goBy), ...on(TODAY, "police"), contactDate: MON },
      "Same animal",
    ]);
    expect(datesOf(log)).toEqual([FRI]);
  },
);

describe.each([
  ["Wed", WED],
  ["Fri", FRI],
])("the card has the date chosen, %s", (reply, goBy) => {
  test.each([
    ["its latest", SUN],
    ["not its latest", TODAY],
  ])("for a call logged late that is %s", async (_, cardDay) => {
    const late = match(TODAY, FRI, { contactDate: MON });
    const log = await logOf(match(cardDay, WED), [late, "Same animal", reply]);
    expect(datesOf(log)).toEqual([goBy]);
    expect(describeCard(cardsIn(log, TODAY)[0])).toBe("");
  });

  test("for a late call that brings it through New date", async () => {
    const late = { ...on(TODAY), contactDate: MON };
    expect(
      datesOf(await logOf(match(SUN, WED), [late, "New date", FRI, reply])),
    ).toEqual([goBy]);
  });

  test("for a call whose day is corrected", async () => {
    const log = await logOf(match(MON, WED), again(TODAY, FRI));
    expect(datesOf(await correct(log, 1, { contactDate: MON }, reply))).toEqual(
      [goBy],
    );
  });

  test("for a date corrected in a call that is not the latest", async () => {
    const log = await logOf(match(MON, THU), again(TODAY, FRI));
    expect(datesOf(await correct(log, 0, { goBy: WED }, reply))).toEqual([
      goBy,
    ]);
  });

  test("for two cards that are joined", async () => {
    const log = await logOf(match(MON, WED), [match(TODAY, FRI), "Another"]);
    const { animalId } = log.entries[1];
    expect(datesOf(await correct(log, 0, { animalId }, reply))).toEqual([goBy]);
  });
});

test.each([
  [0, { notes: "Cage 4" }, FRI],
  [1, { goBy: THU }, THU],
  [0, { goBy: FRI }, FRI],
])("correcting call %i by %j asks nothing", async (index, typed, goBy) => {
  const log = await logOf(match(MON, WED), again(TODAY, FRI));
  expect(datesOf(await correct(log, index, typed))).toEqual([goBy]);
});

test.each(["goBy", "callAgainOn"])(
  "moving a call past its own %s is refused",
  async (name) => {
    const log = await logOf(match(SUN, null, { [name]: SUN }));
    const { errors } = await save(
      fill(openEditor(log, fromEntry(log)), { contactDate: MON }),
    );
    expect(errors).toEqual({
      [name]: { message: "This date cannot be before the call." },
    });
  },
);

test("a date that does not stand is kept in its call's notes, and describes nothing", async () => {
  const late = match(TODAY, FRI, { contactDate: SUN });
  const log = await logOf(match(MON, WED), [late, "Same animal", "Fri"]);
  expect(log.entries[0].notes).toBe(
    "Old date (since changed): Wed 20 Jan 2027",
  );
  setAppLanguage("ja");
  expect(describeCard(cardsIn(log, TODAY)[0])).toBe("");
});

test("deleting a wrong Yes gives the card back to its office with that office's date", async () => {
  const atPolice = { ...match(MON, WED), ...on(MON, "police") };
  const log = await logOf(atPolice, [on(TODAY), "Yes", FRI]);
  expect(datesOf(await remove(log, fromEntry(log)))).toEqual([WED]);
});

test("a call logged late asks which date stands for each animal", async () => {
  const log = await logOf(
    match(TODAY, WED),
    [match(TODAY, THU), "Another"],
    [
      { ...on(TODAY), contactDate: MON },
      "New date",
      FRI,
      "New date",
      FRI,
      "Thu",
      "Wed",
    ],
  );
  expect(datesOf(log)).toEqual([WED, THU]);
});

test("of two animals, the call is about the one whose date it brought", async () => {
  const log = await logOf(
    match(MON, WED),
    [match(MON, THU), "Another"],
    [on(TODAY), "New date", "No date", "New date", FRI],
  );
  expect(log.entries.map(({ goBy }) => goBy)).toEqual([WED, THU, FRI]);
});

test("once the pet is found, Delete says which date comes back", async () => {
  const log = await logOf(match(MON, FRI), again(TODAY, WED));
  const { value } = decideDelete(
    openEditor(log, { ...fromEntry(log), isFound: true }),
  ).next();
  expect(value.values.warning).toMatch(/Go by Fri 22 Jan/);
});
