import officeKinds from "../content/offices.json";
import { gotThrough, isIdentified, NOT_CALLED } from "./callLog";
import { earlierDay, isFromWrongClock, shiftDay } from "./days";
import { isClosedDay, openDayFrom } from "./officeHours";

/** The day to ring again by the app's own rule, or null if there is no need. */
export function usualNextDay({ officeType, contactDate, outcome }, inJapan) {
  if (outcome === "noAnswer" || outcome === NOT_CALLED) return contactDate;
  const { followUpDays } = officeKinds[officeType];
  if (outcome === "finished" || followUpDays === null) return null;

  // The holding time may run on while an office is closed, so ring before.
  for (let days = followUpDays; days > 0; days--) {
    const day = shiftDay(contactDate, days);
    if (!isClosedDay(day, inJapan)) return day;
  }
  return openDayFrom(shiftDay(contactDate, followUpDays), inJapan);
}

export const goByDay = (match) => match.nextDay ?? match.contactDate;

function nextCallOf(office, { today, inJapan }) {
  const call = office.calls[0] ?? {
    ...office,
    outcome: NOT_CALLED,
    contactDate: office.plannedOn,
  };
  // A match's own date is for the visit.
  if (call.nextDay && call.outcome !== "match") {
    return { dueDay: call.nextDay, isOwnersDay: true };
  }
  const day = usualNextDay(call, inJapan);
  // "The same day" is today at the latest, and an unknown day is not waited on.
  const isAtOnce =
    day === call.contactDate || isFromWrongClock(call.contactDate, today);
  const dueDay = day && isAtOnce ? earlierDay(day, today) : day;
  return { dueDay, isOwnersDay: false };
}

/** Longest waiting first. Offices that need no call keep their order, last. */
export function byUrgency(a, b) {
  if (a.dueDay === b.dueDay) return b.isNotReached - a.isNotReached;
  if (!a.dueDay || !b.dueDay) return a.dueDay ? -1 : 1;
  return a.dueDay < b.dueDay ? -1 : 1;
}

/**
 * Adds `dueDay`, `isDue`, `isNotReached` and `isOwnersDay` to one kind's
 * offices, given latest first, and sorts them by urgency.
 */
export function withFollowUp(offices, { today, inJapan, isFound }) {
  return offices
    .map((office, index) => {
      // A nameless call may have been to any of the offices rung since.
      const isFollowed = !isFound && (index === 0 || isIdentified(office));
      const next = isFollowed
        ? nextCallOf(office, { today, inJapan })
        : { dueDay: null, isOwnersDay: false };
      return {
        ...office,
        ...next,
        isDue: next.dueDay !== null && next.dueDay <= today,
        isNotReached: isFollowed && !office.calls.some(gotThrough),
      };
    })
    .sort(byUrgency);
}

export function countWaiting(offices) {
  const count = (isCounted) => offices.filter(isCounted).length;
  return {
    notReachedCount: count((office) => office.isNotReached),
    againCount: count((office) => office.isDue && !office.isNotReached),
  };
}

/** Police take a first report at any hour, and an office's word stands. */
export const waitsForOpening = ({ officeType, isNotReached, isOwnersDay }) =>
  !isOwnersDay && !(officeType === "police" && isNotReached);
