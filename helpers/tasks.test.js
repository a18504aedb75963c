import stages from "../content/stages.json";
import { isTaskDone, searchDayOf, tasksFor } from "./tasks";

describe.each(["dog", "cat", "other", null])("tasks for %s", (species) => {
  const lists = stages.map((stage) => tasksFor(stage, species));

  test("fit the limit of each stage", () => {
    lists.forEach((tasks, index) => {
      expect(tasks.length).toBeLessThanOrEqual(index === 5 ? 10 : 7);
    });
  });

  test("always hold one search and the rule against chasing", () => {
    for (const tasks of lists) {
      expect(tasks.filter(({ id }) => id.includes("search"))).toHaveLength(1);
      expect(JSON.stringify(tasks)).toMatch(/(not|never|instead of) chas/);
    }
  });

  test("repeat the office tasks, and no others, under one id", () => {
    const stagesWith = (id) =>
      lists.flatMap((tasks, index) =>
        tasks.some((task) => task.id === id) ? index : [],
      );
    expect(stagesWith("centres")).toEqual([0, 1, 2, 3, 4, 5]);
    expect(stagesWith("police")).toEqual([1, 2, 3, 4, 5]);
    expect(stagesWith("chip")).toEqual([2, 3, 4, 5]);
    const others = lists.flat().filter((task) => !task.offices);
    expect(new Set(others.map(({ id }) => id)).size).toBe(others.length);
  });
});

test("no task prints odds or disputed advice", () => {
  expect(JSON.stringify(stages)).not.toMatch(/%|per ?cent|litter|too late/i);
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
  const doneAt = new Date(tick).toISOString();
  const searchDay = searchDayOf(seen);
  expect(isTaskDone({ daily: true }, doneAt, searchDay)).toBe(isDone);
  expect(isTaskDone({}, doneAt, searchDay)).toBe(true);
});
