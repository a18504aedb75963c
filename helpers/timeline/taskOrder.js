// The order of tasks.js's rows. Within a rank it is that of content/tasks.json.
import { isNearClosing } from "./hours";
import { speciesOf } from "./tasks";

function firstHourRank({ task }, { pet, hour }) {
  if (task.isSearch) return 0;
  if (task.secondFor?.includes(speciesOf(pet))) return 1;
  if (task.isReport) return isNearClosing(hour) ? 2 : 4;
  return 3;
}

function laterRank({ task }, { ticks, sighting }, newestWeek) {
  if (task.isSearch && sighting === "fresh") return 0;
  if (task.fills || task.isReport || task.isSearch) return 1;
  return task.afterDays === newestWeek && !ticks[task.id] ? 2 : 3;
}

/** What can be done now comes before whatever must wait. */
export function inOrder(rows, stage, state) {
  const newestWeek = Math.max(...rows.map(({ task }) => task.afterDays ?? 0));
  const rankOf = (row) =>
    (stage.index === 0 ? firstHourRank : laterRank)(row, state, newestWeek);
  const waitOf = ({ mustWait }) => (mustWait ? 1 : 0);
  return [...rows].sort(
    (a, b) => waitOf(a) - waitOf(b) || rankOf(a) - rankOf(b),
  );
}
