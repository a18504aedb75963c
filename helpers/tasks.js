import { dayOf, shiftDay } from "./days";

// A search that runs past midnight still belongs to the evening before.
const DAILY_RESET_HOUR = 4;

/** A stage's tasks for one pet. An unset species gets the neutral versions. */
export function tasksFor(stage, species) {
  return stage.tasks.filter(
    (task) => !task.species || task.species === (species ?? "other"),
  );
}

/** The day whose 04:00 most recently passed. */
export function searchDayOf(instant) {
  const date = new Date(instant);
  const day = dayOf(date);
  return date.getHours() < DAILY_RESET_HOUR ? shiftDay(day, -1) : day;
}

export function isTaskDone(task, doneAt, searchDay) {
  if (!doneAt) return false;
  return !task.daily || searchDayOf(doneAt) >= searchDay;
}
