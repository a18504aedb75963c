import stages from "../../content/stages.json";
import { selectPreview } from "../../redux/tasks";
import { HOUR, inTokyo, openTasks, stateAt } from "../../testing/timeline";
import { tickAt } from "./taskTicks";
import { taskWording } from "./taskWording";

// A Tuesday.
const EVENING = inTokyo("2027-01-12T19:00");

const tasksAt = (local, search) =>
  openTasks(stateAt(inTokyo(local), { lostAt: EVENING, ...search }));
const idsAt = (...given) => tasksAt(...given).map(({ id }) => id);
const find = (tasks, id) => tasks.find((task) => task.id === id);

describe.each(["dog", "cat", "other", null])(
  "what each stage brings for %s",
  (species) => {
    const state = stateAt(EVENING, { lostAt: EVENING, species });
    const previews = stages.map((stage) =>
      selectPreview(state, stage).map((row) => ({
        id: row.task.id,
        words: Object.values(taskWording(row)).join(". "),
      })),
    );
    const searches = previews.map(
      (tasks, index) => find(tasks, `${index}-search`).words,
    );
    const everything = previews.flat().map(({ words }) => words);

    test("fits its limit, and no job is brought twice", () => {
      previews.forEach((tasks, index) =>
        expect(tasks.length).toBeLessThanOrEqual(index === 5 ? 8 : 7),
      );
      const ids = previews.flat().map(({ id }) => id);
      expect(ids).toEqual([...new Set(ids)]);
    });

    test("searches where the pet got away, with no sighting, home or knocking on doors", () => {
      for (const words of searches) {
        expect(words).toMatch(/got away|the way your dog ran/);
        expect(words).not.toMatch(
          /sighting|seen|home|house|neighbour|shop|their own/i,
        );
      }
    });

    test("says in each stage not to chase, and only once not to send money", () => {
      for (const tasks of previews)
        expect(JSON.stringify(tasks)).toMatch(/(not|never) chase/);
      expect(
        everything.filter((words) => /send money/.test(words)),
      ).toHaveLength(1);
    });

    test("says when each later week's task joins", () => {
      const days = previews[5].flatMap(
        ({ words }) => /New after (\d+) days/.exec(words)?.[1] ?? [],
      );
      expect([...new Set(days)].sort((a, b) => a - b)).toEqual([
        "3",
        "7",
        "14",
        "28",
      ]);
    });

    test("prints no odds or disputed advice", () => {
      expect(everything.join()).not.toMatch(/%|per ?cent|litter|too late/i);
    });
  },
);

test.each([
  ["dog", "07:00", ["0-search", "0-seen", "0-kit"]],
  ["cat", "14:29", ["0-search", "0-indoors", "0-kit"]],
  ["dog", "14:30", ["0-search", "0-seen", "centres"]],
  ["cat", "17:00", ["0-search", "0-indoors", "centres"]],
  ["cat", "17:15", ["0-search", "0-indoors", "0-kit"]],
])("half an hour after a %s is lost at %s", (species, time, first) => {
  const lostAt = inTokyo(`2027-01-12T${time}`);
  const tasks = openTasks(stateAt(lostAt + HOUR / 2, { lostAt, species }));
  expect(tasks.slice(0, 3).map(({ id }) => id)).toEqual(first);
});

test("a dog lost at 19:00 still has the night's jobs at 09:00, but not Check indoors", () => {
  expect(idsAt("2027-01-13T09:00", { species: "dog" })).toEqual([
    ...["1-describe", "centres", "police", "4-search", "vets", "2-post"],
    ...[
      "1-neighbours",
      "chip",
      "town-hall",
      "3-flyers",
      "4-posters",
      "4-cleansing",
    ],
  ]);
});

test("at 02:00 neighbours, shops and offices wait, and say until when", () => {
  const tasks = tasksAt("2027-01-13T02:00", { species: "cat" });
  expect(tasks.map(({ id }) => id)).toEqual([
    ...["1-describe", "police", "3-search", "0-indoors", "0-way-in-cat"],
    ...["vets", "2-post", "chip"],
    ...["centres", "1-neighbours", "town-hall", "3-flyers"],
  ]);
  expect(find(tasks, "3-search").text).toMatch(/with company/);
  expect(find(tasks, "3-flyers")).toMatchObject({
    how: "",
    note: "Leave this until 07:00.",
  });
  expect(find(tasks, "town-hall")).toMatchObject({
    how: "",
    note: "Usually closed until 08:30.",
  });
});

test.each([
  ["dog", "2027-01-15T18:59", ["vets", "5-lists"]],
  ["dog", "2027-01-18T10:00", ["day3-next-ring", "vets"]],
  ["cat", "2027-01-15T19:00", ["day3-feeders", "0-way-in-cat"]],
  ["cat", "2027-01-20T10:00", ["day7-adoption", "day7-camera"]],
  ["dog", "2027-02-04T10:00", ["day14-on-file", "vets"]],
  ["dog", "2027-02-16T10:00", ["day28-flyers", "day28-quotes"]],
])("for a %s on %s the search is followed by %j", (species, local, next) => {
  const ids = idsAt(local, { species });
  expect(ids.slice(ids.indexOf("5-search") + 1).slice(0, 2)).toEqual(next);
});

test("a week's task leads only until it is first ticked, and the cleansing office comes round again", () => {
  const tick = tickAt(inTokyo("2027-01-19T20:00"));
  const ticks = { "day7-adoption": tick, "4-cleansing": tick };
  const ids = idsAt("2027-01-26T10:00", { species: "dog", ticks });
  expect(ids.slice(3, 10)).toEqual([
    ...["5-search", "day7-camera", "vets", "5-lists", "2-post"],
    ...["day3-next-ring", "day7-adoption"],
  ]);
  expect(ids.at(-1)).toBe("4-cleansing");
});
