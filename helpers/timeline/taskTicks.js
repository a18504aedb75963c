// How long a tick stands, and the ticks that the log and the profile make.
import tasks from "../../content/tasks.json";
import { isFromWrongClock, laterDay, shiftDay } from "./days";
import { searchDayOf } from "./hours";
import { lastStageStart } from "./stages";

const DAYS_UNTIL_OPEN = { daily: 1, weekly: 7 };

/** Its day is fixed now, so that a change of zone cannot move it. */
export const tickAt = (now) => ({
  doneAt: new Date(now).toISOString(),
  doneDay: searchDayOf(now),
});

/** A tick from the first 24 hours lasts until the first 04:00 after them. */
export function reopeningDay({ repeats }, tick, missingAt) {
  const own = shiftDay(tick.doneDay, DAYS_UNTIL_OPEN[repeats]);
  return laterDay(own, shiftDay(searchDayOf(lastStageStart(missingAt)), 1));
}

/** Whether the tick of a task that repeats has run out. */
export const hasReopened = (task, tick, { missingAt, searchDay }) =>
  searchDay >= reopeningDay(task, tick, missingAt) ||
  isFromWrongClock(tick.doneDay, searchDay);

export const isReached = ({ offices }, reachedKinds) =>
  offices?.every((officeType) => reachedKinds[officeType]);

export const isFilled = ({ fills }, pet) => fills?.every((name) => pet[name]);

/** `{ id, isDone }` for each task that `isDoneBy` one of the two and not the other. */
const ticksChanged = (isDoneBy, before, after) =>
  tasks
    .filter((task) => isDoneBy(task, before) !== isDoneBy(task, after))
    .map((task) => ({ id: task.id, isDone: isDoneBy(task, after) }));

/** The ticks that follow a change in which kinds of office are reached. */
export const ticksFollowingLog = (before, after) =>
  ticksChanged(isReached, before, after);

/** The ticks that follow a change of the Pet profile. */
export const ticksFollowingProfile = (before, after) =>
  ticksChanged(isFilled, before, after);
