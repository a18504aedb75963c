import stages from "../../content/stages.json";
import { isTicked, searchDayOf, taskRows, tasksFor, tickAt } from "./tasks";
import { taskWording } from "./taskWording";

const SPECIES = ["dog", "cat", "other", null];
const wordsOf = (tasks, species) =>
  JSON.stringify(
    taskRows({ tasks }, { pet: { species }, ticks: {}, reachedKinds: {} }).map(
      taskWording,
    ),
  );

describe.each(SPECIES)("tasks for %s", (species) => {
  const lists = stages.map((stage) => tasksFor(stage, species));

  test("fit the limit of each stage", () => {
    lists.forEach((tasks, index) => {
      const own = tasks.filter(({ untilTicked }) => !untilTicked);
      expect(own.length).toBeLessThanOrEqual(index === 5 ? 13 : 7);
    });
  });

  test("always hold one search and the rule against chasing", () => {
    for (const tasks of lists) {
      expect(tasks.filter(({ id }) => id.includes("search"))).toHaveLength(1);
      expect(wordsOf(tasks, species)).toMatch(
        /(not|never|instead of) (shout or )?chas/,
      );
    }
  });

  test("repeat a job under one id, and make each search and notice new", () => {
    const stagesWith = (id) =>
      lists.flatMap((tasks, index) =>
        tasks.some((task) => task.id === id) ? index : [],
      );
    expect(stagesWith("centres")).toEqual([0, 1, 2, 3, 4, 5]);
    expect(stagesWith("1-describe")).toEqual([1, 2, 3, 4, 5]);
    expect(stagesWith("0-indoors")).toEqual([0, 1, 2, 3, 4]);
    expect(stagesWith("police")).toEqual([1, 2, 3, 4, 5]);
    expect(stagesWith("chip")).toEqual([2, 3, 4, 5]);
    expect(stagesWith("vets")).toEqual([2, 5]);
    expect(stagesWith("town-hall")).toEqual([3, 5]);
    const fresh = lists.flat().filter(({ id }) => /search|word/.test(id));
    expect(new Set(fresh.map(({ id }) => id)).size).toBe(fresh.length);
  });

  test("start with a search that suits a walk, and say not to shout", () => {
    expect(wordsOf([lists[0][0]], species)).toMatch(/"Search .* shout/);
  });

  test("still say in the last stage what matters after a day", () => {
    const lasting =
      species === "cat" ? /way back in.*humane trap/ : /not shout/;
    for (const advice of [lasting, /flyers and posters/, /vets/, /sheds/]) {
      expect(wordsOf(lists[5], species)).toMatch(advice);
    }
  });

  test("print no odds or disputed advice", () => {
    expect(wordsOf(lists.flat(), species)).not.toMatch(
      /%|per ?cent|litter|too late/i,
    );
  });
});

test.each([
  ["Asia/Tokyo", "2027-01-12T23:00", "2027-01-13T03:59:59", true],
  ["Asia/Tokyo", "2027-01-12T23:00", "2027-01-13T04:00", false],
  ["Asia/Tokyo", "2027-01-13T03:59", "2027-01-13T04:00", false],
  ["Asia/Tokyo", "2027-01-13T04:00", "2027-01-14T03:59", true],
  ["Europe/London", "2027-03-27T20:00", "2027-03-28T03:59", true],
  ["Europe/London", "2027-03-27T20:00", "2027-03-28T04:00", false],
  ["Europe/London", "2027-10-30T20:00", "2027-10-31T03:59", true],
])("%s: a daily tick at %s, seen at %s: %s", (zone, tick, seen, isDone) => {
  global.setProcessTimeZone(zone);
  const searchDay = searchDayOf(seen);
  expect(isTicked({ repeats: "daily" }, tickAt(tick), searchDay)).toBe(isDone);
  expect(isTicked({}, tickAt(tick), searchDay)).toBe(true);
});

test.each([
  ["2027-01-19T03:59", true],
  ["2027-01-19T04:00", false],
  ["2027-01-10T12:00", true],
  ["2027-01-02T12:00", false],
])("a weekly tick on 12 January, seen at %s: %s", (seen, isDone) => {
  const tick = tickAt("2027-01-12T12:00");
  expect(isTicked({ repeats: "weekly" }, tick, searchDayOf(seen))).toBe(isDone);
});
