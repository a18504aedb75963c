import { openingLine } from "../log/logWording";
import {
  formatDuration,
  formatNearDay,
  joinLines,
  joinParts,
} from "../wording/format";
import { itemWording, t } from "../wording/translate";
import { minutesToNextStage } from "./stages";
import { reopeningDay } from "./tasks";

function repeatNote({ task, tick }, today) {
  if (!tick) return t(`now.repeats.${task.repeats}`);
  const day = reopeningDay(task, tick);
  return day === today
    ? t("now.opensAgainToday")
    : t("now.opensAgain", { day: formatNearDay(day, today) });
}

/** The `text`, `how` and `note` of one of `taskRows`. */
export function taskWording(row, today) {
  const { task, tick, isDone, opensOn, offersPolice } = row;
  const closed = opensOn && [
    t("now.closed"),
    openingLine(opensOn, today),
    offersPolice && t("now.policeOpen"),
  ];
  const notes = [
    task.repeats && repeatNote(row, today),
    tick && !isDone && t("now.awaitingCall"),
    closed && joinParts(closed, t("grammar.space")),
  ];
  return {
    ...itemWording(`tasks.${row.wording}`),
    note: joinLines(notes),
  };
}

/** Once every task is done: what is left, or only if nothing is, that all is done. */
export function closingLine({ matches, calls, minutes, today }) {
  const { now, waiting, openingDay } = calls;
  if (matches.length > 0) return t("now.left.match");
  if (now.length > 0)
    return t("now.left.calls", { count: now.length + waiting.length });
  if (waiting.length > 0) {
    return t("now.left.waiting", {
      count: waiting.length,
      opening: openingLine(openingDay, today),
    });
  }
  const left = minutesToNextStage(minutes);
  return left === null
    ? t("now.allDoneToday")
    : t("now.allDone", { duration: formatDuration(left) });
}
