import stages from "../../content/stages.json";
import { t } from "../wording/translate";

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Whole minutes from `missingAt` to `now`; 0 if the clock was set back. */
export function elapsedMinutes(missingAt, now) {
  return Math.max(0, Math.floor((now - Date.parse(missingAt)) / MINUTE_MS));
}

export function stageAt(minutes) {
  return stages.find(
    ({ endHour }) => endHour === null || minutes < endHour * 60,
  );
}

export const isLastStage = ({ endHour }) => endHour === null;

export const lastStageStart = (missingAt) =>
  Date.parse(missingAt) + stages.at(-1).startHour * 60 * MINUTE_MS;

/** Null in the last stage, which has no end. */
export function minutesToNextStage(minutes) {
  const { endHour } = stageAt(minutes);
  return endHour === null ? null : endHour * 60 - minutes;
}

export function stagePosition(stage, current) {
  if (stage === current) return "current";
  return stage.index < current.index ? "earlier" : "upcoming";
}

export const stageTitle = ({ index }) => t(`stages.${index}.title`);

/** "3–6 hours, upcoming". */
export const stageLabel = (stage, current) =>
  t(`now.position.${stagePosition(stage, current)}`, {
    stage: stageTitle(stage),
  });

/**
 * Time until something on screen can change: the case's own minute turns the
 * stage, and the wall clock's minute turns the day.
 */
export function msToNextTick(missingAt, now) {
  const untilMinuteOf = (origin) =>
    MINUTE_MS - ((((now - origin) % MINUTE_MS) + MINUTE_MS) % MINUTE_MS);
  return Math.min(
    untilMinuteOf(0),
    untilMinuteOf(missingAt ? Date.parse(missingAt) : 0),
  );
}
