// Owners who sleep and tick at random for five weeks. The rules are written out
// here from the manual, with their own arithmetic for Tokyo's clock.
import * as fc from "fast-check";
import { tickAt } from "../helpers/timeline/taskTicks";
import { HOUR, inTokyo, stateAt } from "../testing/timeline";
import { selectTasks } from "./tasks";

const DAY = 24 * HOUR;
const NEVER = Infinity;
const [CAT, NOT_CAT] = [["cat"], ["dog", "other", null]];

// [id, from hour, until hour, days until it reopens, whom it needs, species]
const JOBS = [
  ["0-search", 0, 1],
  ["1-search", 1, 3],
  ["2-search", 3, 6],
  ["3-search", 6, 12],
  ["4-search", 12, 24],
  ["5-search", 24, NEVER, 1],
  ["0-seen", 0, 1, null, null, NOT_CAT],
  ["0-kit", 0, 1],
  ["0-home", 0, 1],
  ["0-note", 0, 1],
  ["0-indoors", 0, 1, null, null, ["dog"]],
  ["0-indoors", 0, 24, null, null, ["cat", "other", null]],
  ["0-way-in-cat", 0, NEVER, 1, null, CAT],
  ["centres", 0, NEVER, null, "office"],
  ["police", 1, NEVER],
  ["1-describe", 1, NEVER],
  ["1-neighbours", 1, NEVER, 7, "neighbour"],
  ["2-post", 3, NEVER, 1],
  ["vets", 3, 24, 7],
  ["vets", 24, NEVER, 7, "neighbour"],
  ["chip", 3, NEVER],
  ["3-flyers", 6, NEVER, null, "neighbour"],
  ["town-hall", 6, NEVER, null, "office"],
  ["4-posters", 12, NEVER, 7, "neighbour"],
  ["4-cleansing", 12, NEVER, 7, "office"],
  ["5-lists", 24, NEVER, 1],
  ["day3-next-ring", 72, NEVER, null, "office", NOT_CAT],
  ["day3-feeders", 72, NEVER, null, "neighbour", CAT],
  ["day7-adoption", 168, NEVER, 7],
  ["day7-camera", 168, NEVER, null, "neighbour"],
  ["day14-on-file", 336, NEVER, null, "office"],
  ["day28-flyers", 672, NEVER, null, "neighbour"],
  ["day28-quotes", 672, NEVER, null, "neighbour"],
].map(([id, from, until, days, needs, species]) => ({
  id,
  from,
  until,
  days,
  needs,
  species,
}));

// A Monday, with no public holiday in the six weeks that follow.
const MONDAY = inTokyo("2027-05-10T00:00");

function mustWait({ needs }, now) {
  const hour = ((now - MONDAY) % DAY) / HOUR;
  const isWeekend = Math.floor((now - MONDAY) / DAY) % 7 >= 5;
  if (needs === "office") return isWeekend || hour < 8.5 || hour >= 17.75;
  return needs === "neighbour" && (hour >= 21 || hour < 7);
}

const fourOClockAfter = (time, days) =>
  MONDAY +
  4 * HOUR +
  (Math.floor((time - MONDAY - 4 * HOUR) / DAY) + days) * DAY;

const reopensAt = ({ days }, tickedAt, lostAt) =>
  days
    ? Math.max(
        fourOClockAfter(tickedAt, days),
        fourOClockAfter(lostAt + DAY, 1),
      )
    : NEVER;

/** What is wrong with Now's list at one moment. */
function faultsIn(rows, { now, lostAt, species, tickedAt }) {
  const hours = (now - lostAt) / HOUR;
  const jobs = JOBS.filter(
    (job) =>
      job.from <= hours &&
      hours < job.until &&
      (job.species?.includes(species) ?? true),
  );
  const isToDo = (job) =>
    !tickedAt.has(job.id) ||
    now >= reopensAt(job, tickedAt.get(job.id), lostAt);
  const toDo = jobs.filter(isToDo).map(({ id }) => id);
  const ids = rows.map(({ task }) => task.id);
  const unticked = rows
    .filter((row) => !row.isTicked)
    .map(({ task }) => task.id);
  const waits = rows
    .filter((row) => !row.isDone)
    .map(({ task }) =>
      mustWait(jobs.find(({ id }) => id === task.id) ?? {}, now),
    );
  return [
    ...toDo
      .filter((id) => !unticked.includes(id))
      .map((id) => `${id} has vanished`),
    ...unticked
      .filter((id) => !toDo.includes(id))
      .map((id) => `${id} is open out of its time`),
    ...ids
      .filter((id, index) => ids.indexOf(id) < index)
      .map((id) => `${id} is listed twice`),
    ...(/true.*false/.test(waits) ? ["what must wait stands too high"] : []),
  ];
}

const habits = fc.record({
  minute: fc.constantFrom(0, 0, 29, 45),
  bedtime: fc.nat(23),
  sleep: fc.integer({ min: 0, max: 12 }),
  // Hour by hour, which open task is ticked; past the end of the list, none.
  picks: fc.array(fc.nat(30), { minLength: 11, maxLength: 37 }),
});

function liveThrough(
  species,
  hourOfWeek,
  days,
  { minute, bedtime, sleep, picks },
) {
  const lostAt = MONDAY + hourOfWeek * HOUR + minute * 60_000;
  const tickedAt = new Map();
  let ticks = {};
  for (let hour = 0; hour <= days * 24; hour++) {
    const now = lostAt + hour * HOUR;
    const rows = selectTasks(stateAt(now, { lostAt, species, ticks }));
    const faults = faultsIn(rows, { now, lostAt, species, tickedAt });
    if (faults.length > 0) return { hour, faults };
    const isAsleep = (hourOfWeek + hour + 24 - bedtime) % 24 < sleep;
    const picked = rows.filter((row) => !row.isTicked)[
      picks[hour % picks.length]
    ];
    if (isAsleep || !picked) continue;
    tickedAt.set(picked.task.id, now);
    ticks = { ...ticks, [picked.task.id]: tickAt(now) };
  }
  return null;
}

describe.each(["dog", "cat", "other", null])(
  "for %s, Now is right at every hour",
  (species) => {
    test("of the first two days, after a loss at each hour of the week", () => {
      const owners = fc.sample(habits, 7 * 24);
      const faults = owners.map((owner, hour) =>
        liveThrough(species, hour, 2, owner),
      );
      expect(faults.filter(Boolean)).toEqual([]);
    });

    test("of five weeks", () =>
      fc.assert(
        fc.property(fc.nat(7 * 24 - 1), habits, (hourOfWeek, owner) => {
          expect(liveThrough(species, hourOfWeek, 35, owner)).toBeNull();
        }),
        { numRuns: 12, endOnFailure: true },
      ));
  },
);
