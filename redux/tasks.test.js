import * as fc from "fast-check";
import tasks from "../content/tasks.json";
import { KINDS } from "../helpers/log/entries";
import { OUTCOMES } from "../helpers/log/outcomes";
import { dayOf, shiftDay } from "../helpers/timeline/days";
import { tickAt } from "../helpers/timeline/taskTicks";
import { openTasks, stateAt } from "../testing/timeline";
import { selectOffices } from "./followUp";
import { selectClosingLine } from "./tasks";

const MINUTE = 60_000;
const IDS = tasks.map(({ id }) => id);
const REACHED = ["spoke", "match", "finished"];
// What a task would say in asking for each report.
const ASKS = {
  health: /(reach|ring|report to) [^.]*health centre|to both/i,
  welfare: /(reach|ring|report to) [^.]*welfare centre|to both/i,
  police: /lost-property|go to the police|police take reports/i,
  microchip: /check the microchip/i,
};

function stateOf({ minute, minutesMissing, species, tickedIds, calls }) {
  // From a Monday in April, through Golden Week.
  const now = Date.parse("2027-04-26T00:00+09:00") + minute * MINUTE;
  const contacts = { offices: [], entries: [] };
  for (const [position, { officeType, outcome, daysAgo }] of calls.entries()) {
    const id = `id-${position}`;
    contacts.offices.push({ id, officeType });
    contacts.entries.push({
      ...{ id, officeId: id, officeType, outcome, position },
      contactDate: shiftDay(dayOf(now), -daysAgo),
      ...(outcome === "match" && { animalId: id, matchStatus: "there" }),
    });
  }
  return stateAt(now, {
    lostAt: now - minutesMissing * MINUTE,
    species,
    ticks: Object.fromEntries(tickedIds.map((id) => [id, tickAt(now)])),
    log: contacts,
  });
}

const search = fc.record({
  minute: fc.nat(16 * 24 * 60),
  minutesMissing: fc.constantFrom(10, 90, 200, 400, 800, 2000),
  species: fc.constantFrom("dog", "cat", "other", null),
  tickedIds: fc.oneof(fc.constant(IDS), fc.subarray(IDS)),
  calls: fc.array(
    fc.record({
      officeType: fc.constantFrom(...KINDS),
      outcome: fc.constantFrom(...OUTCOMES),
      daysAgo: fc.nat(4),
    }),
    { maxLength: 6 },
  ),
});

test("Now says all is done only with no call due, no match open and no dusk to come", () => {
  const said = new Set();
  fc.assert(
    fc.property(search, (given) => {
      const state = stateOf(given);
      const isLeft =
        given.calls.some(({ outcome }) => outcome === "match") ||
        selectOffices(state).some(({ isDue }) => isDue);
      const hour = (given.minute / 60) % 24;
      const isDuskToCome =
        given.minutesMissing > 24 * 60 && hour >= 4 && hour < 21;
      const isAllDone = /all done|rest/i.test(selectClosingLine(state));
      said.add(isAllDone);
      expect(isAllDone).toBe(!isLeft && !isDuskToCome);
    }),
    { numRuns: 500 },
  );
  expect(said.size).toBe(2);
});

test("no open task asks for a report that the log holds", () => {
  fc.assert(
    fc.property(search, (given) => {
      const said = JSON.stringify(openTasks(stateOf(given)));
      for (const { officeType, outcome } of given.calls) {
        if (ASKS[officeType] && REACHED.includes(outcome))
          expect(said).not.toMatch(ASKS[officeType]);
      }
    }),
    { numRuns: 500 },
  );
});
