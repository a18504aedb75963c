// A task's `id` is its job, and has one tick across stages and species.
import stages from "../content/stages.json";
import { dayOf, isFromWrongClock, shiftDay } from "./days";
import { itemWording } from "./language";

// A search that runs past midnight still belongs to the evening before.
const DAILY_RESET_HOUR = 4;
const DAYS_UNTIL_OPEN = { daily: 1, weekly: 7 };

/** A stage's tasks for one pet. An unset species gets the neutral versions. */
export function tasksFor(stage, species) {
  return stage.tasks.filter(
    ({ versions }) => versions?.includes(species ?? "other") ?? true,
  );
}

export function taskWording({ id, wording = id, versions }, species) {
  const version = versions ? `.${species ?? "other"}` : "";
  return itemWording(`tasks.${wording}${version}`);
}

/** The day whose 04:00 most recently passed. */
export function searchDayOf(instant) {
  const date = new Date(instant);
  const day = dayOf(date);
  return date.getHours() < DAILY_RESET_HOUR ? shiftDay(day, -1) : day;
}

/** Its day is fixed now, so that a change of zone cannot move it. */
export const tickAt = (now) => ({
  doneAt: new Date(now).toISOString(),
  doneDay: searchDayOf(now),
});

export const reopeningDay = ({ repeats }, tick) =>
  shiftDay(tick.doneDay, DAYS_UNTIL_OPEN[repeats]);

export function isTicked(task, tick, searchDay) {
  if (!tick || !task.repeats) return Boolean(tick);
  return (
    searchDay < reopeningDay(task, tick) &&
    !isFromWrongClock(tick.doneDay, searchDay)
  );
}

const allReached = (offices, reachedKinds) =>
  offices.every((officeType) => reachedKinds[officeType]);

/** A report that was ticked by hand is not done until a call gets through. */
export const isAwaitingCall = (task, reachedKinds) =>
  Boolean(task.needsCall) && !allReached(task.offices, reachedKinds);

/**
 * How the tick of the task for one kind of office follows a change in which
 * kinds are reached: `{ id, isDone }`, or null if it stays.
 */
export function tickFollowingLog(officeType, reachedBefore, reachedAfter) {
  const { id, offices = [] } =
    stages.at(-1).tasks.find((task) => task.offices?.includes(officeType)) ??
    {};
  const wasDone = allReached(offices, reachedBefore);
  const isDone = allReached(offices, reachedAfter);
  return wasDone === isDone ? null : { id, isDone };
}
