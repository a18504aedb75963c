import { openingLine } from "../log/logWording";
import {
  formatDuration,
  formatNearDay,
  joinLines,
  joinParts,
} from "../wording/format";
import { itemWording, t } from "../wording/translate";
import { isDayOver } from "./hours";
import { minutesToNextStage } from "./stages";

function repeatNote({ task, reopensOn }, today) {
  if (!reopensOn) return t(`now.repeats.${task.repeats}`);
  return reopensOn === today
    ? t("now.opensAgainToday")
    : t("now.opensAgain", { day: formatNearDay(reopensOn, today) });
}

function waitNote({ opensOn, offersPolice }, today) {
  if (!opensOn) return t("now.untilMorning");
  const closed = t(opensOn === today ? "now.closedToday" : "now.closedUntil", {
    day: formatNearDay(opensOn, today),
  });
  return joinParts(
    [closed, offersPolice && t("now.policeOpen")],
    t("grammar.space"),
  );
}

/** The `text`, `how` and `note` of one of tasks.js's rows. */
export function taskWording(row, today) {
  const { task, isTicked, isDone, repeats, mustWait } = row;
  const { text, how } = itemWording(`tasks.${row.wording}`);
  const rhythm = [
    task.afterDays && !isDone && t("now.afterDays", { count: task.afterDays }),
    repeats && repeatNote(row, today),
  ];
  return {
    text,
    how: mustWait ? "" : how,
    note: joinLines([
      joinParts(rhythm, " · "),
      isTicked && !isDone && t("now.awaitingCall"),
      mustWait && !isDone && waitNote(row, today),
    ]),
  };
}

/** Once every task is done: what is left, or only if nothing is, that all is done. */
export function closingLine({ matches, calls, minutes, today, hour }) {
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
  if (left !== null)
    return t("now.allDone", { duration: formatDuration(left) });
  return t(isDayOver(hour) ? "now.allDoneToday" : "now.duskToCome");
}
