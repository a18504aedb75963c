// Now's tasks at any moment in Tokyo, through the app's selectors and with no screen.
import { EMPTY_LOG } from "../helpers/log/entries";
import { EMPTY_PET } from "../helpers/timeline/petForm";
import { taskWording } from "../helpers/timeline/taskWording";
import { selectToday } from "../redux/clock";
import { selectTasks } from "../redux/tasks";

export const HOUR = 3_600_000;

export const inTokyo = (local) => Date.parse(`${local}+09:00`);

/** The parts of the store that Now reads. Times are in ms, and `ticks` by id. */
export function stateAt(now, { lostAt, species, ticks = {}, log = EMPTY_LOG }) {
  const missingAt = new Date(lostAt).toISOString();
  return {
    clock: now,
    locale: { inJapan: true },
    search: {
      activeCase: { missingAt, createdAt: missingAt },
      pet: { ...EMPTY_PET, species },
    },
    taskTicks: { stored: ticks, pending: {} },
    contacts: log,
  };
}

/** The open tasks in order, each as `{ id, text, how, note }`. */
export const openTasks = (state) =>
  selectTasks(state)
    .filter(({ isDone }) => !isDone)
    .map((row) => ({
      id: row.task.id,
      ...taskWording(row, selectToday(state)),
    }));
