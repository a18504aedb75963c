// A task's `id` is its job, and has one tick across stages and species.
import stages from "../../content/stages.json";
import { dayOf, isFromWrongClock, shiftDay } from "./days";
import { elapsedMinutes, stageAt } from "./stages";

// A search that runs past midnight still belongs to the evening before.
const DAILY_RESET_HOUR = 4;
const DAYS_UNTIL_OPEN = { daily: 1, weekly: 7 };

/** A stage's tasks for one pet. An unset species gets the neutral versions. */
export function tasksFor(stage, species) {
  return stage.tasks.filter(
    ({ versions }) => versions?.includes(species ?? "other") ?? true,
  );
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

const isReached = ({ offices }, reachedKinds) =>
  offices?.every((officeType) => reachedKinds[officeType]);

const isFilled = ({ fills }, pet) => fills?.every((field) => pet[field]);

/** The key of the task's wording, which leaves out what the log or profile shows is done. */
function wordingOf(task, { pet, reachedKinds }, tick) {
  const { id, versions, offices } = task;
  if (versions) return `${id}.${pet.species ?? "other"}`;
  const left = offices?.filter((officeType) => !reachedKinds[officeType]);
  if (left?.length === 0 || isFilled(task, pet))
    return tick ? id : `${id}-done`;
  return left?.length < offices?.length ? `${id}-${left[0]}` : id;
}

/** An `untilTicked` task is left over from an earlier stage, unless it was ticked there. */
function isLeftBehind(task, stage, { ticks, missingAt }) {
  const tick = task.untilTicked && ticks[task.id];
  return (
    Boolean(tick) &&
    stageAt(elapsedMinutes(missingAt, Date.parse(tick.doneAt))).index <
      stage.index
  );
}

/**
 * A stage's tasks as rows, each with its standing `tick`, its `wording`, and the
 * day that its office `opensOn` if that is closed.
 */
export function taskRows(stage, state) {
  const { pet, ticks, searchDay, reachedKinds, openingDay } = state;
  const tasks = tasksFor(stage, pet.species).filter(
    (task) => !isLeftBehind(task, stage, state),
  );
  return tasks.map((task) => {
    const tick = isTicked(task, ticks[task.id], searchDay)
      ? ticks[task.id]
      : null;
    // A report that was ticked by hand is not done until a call gets through.
    const isAwaitingCall = task.needsCall && !isReached(task, reachedKinds);
    const isDone = tick !== null && !isAwaitingCall;
    const opensOn = task.keepsHours && !isDone ? openingDay : null;
    return {
      task,
      tick,
      isDone,
      opensOn,
      wording: wordingOf(task, state, tick),
      offersPolice: Boolean(opensOn && task.needsCall && !reachedKinds.police),
    };
  });
}

function rankOf({ task, opensOn }) {
  if (task.leads) return 0;
  if (!opensOn) return 1;
  return task.needsCall ? 3 : 2;
}

/**
 * Ids of the `open` tasks and of the `done`. One that `leads` is first, and those
 * whose office is closed are last. Otherwise the order is that of stages.json.
 */
export function taskOrder(rows) {
  const idsOf = (some) => some.map(({ task }) => task.id);
  const open = rows.filter((row) => !row.isDone);
  return {
    open: idsOf(open.sort((a, b) => rankOf(a) - rankOf(b))),
    done: idsOf(rows.filter((row) => row.isDone)),
  };
}

/** `{ id, isDone }` for each job that `isDoneBy` one of the two and not the other. */
function ticksChanged(isDoneBy, before, after) {
  const jobs = new Map(
    stages.flatMap(({ tasks }) => tasks.map((task) => [task.id, task])),
  );
  return [...jobs.values()]
    .filter((task) => isDoneBy(task, before) !== isDoneBy(task, after))
    .map((task) => ({ id: task.id, isDone: isDoneBy(task, after) }));
}

/** The ticks that follow a change in which kinds of office are reached. */
export const ticksFollowingLog = (before, after) =>
  ticksChanged(isReached, before, after);

/** The ticks that follow a change of the Pet profile. */
export const ticksFollowingProfile = (before, after) =>
  ticksChanged(isFilled, before, after);
