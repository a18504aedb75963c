import officeKinds from "../../content/offices.json";
import { earlierDay, isFromWrongClock, shiftDay } from "../timeline/days";
import { isAnyoneElse } from "./entries";
import { isClosedDay, openDayFrom } from "./officeHours";
import { gotThrough, isUnanswered, meaningOf } from "./outcomes";

/** The day to ring again after a conversation, or null if there is no need. */
export function usualNextDay({ officeType, contactDate }, inJapan) {
  const { followUpDays } = officeKinds[officeType];
  if (followUpDays === null) return null;

  // The holding time may run on while an office is closed, so ring before.
  for (let days = followUpDays; days > 0; days--) {
    const day = shiftDay(contactDate, days);
    if (!isClosedDay(day, inJapan)) return day;
  }
  return openDayFrom(shiftDay(contactDate, followUpDays), inJapan);
}

/** The day that the owner last set, until a call on or after it, or "No need to call again". */
function ownersDayIn(entries) {
  const dayIn = (entry) => entry?.callAgainOn ?? entry?.callOn;
  const index = entries.findIndex((e) => dayIn(e) || !meaningOf(e).due);
  const day = dayIn(entries[index]);
  const since = entries.slice(0, index);
  return day && since.every((e) => e.contactDate < day) ? day : null;
}

/**
 * An office's `dueDay`, whether it `isDue` or `isNotReached`, and whether the call
 * `waitsForOpening` outside the usual hours.
 */
export function followUpOf({ officeType, calls, entries }, { today, inJapan }) {
  const deciding = calls.length > 0 ? calls : [entries[0]];
  const [latest] = deciding;
  const { contactDate } = latest;
  const { due } = meaningOf(latest);
  const isOffice = !isAnyoneElse({ officeType });
  const isNotReached = isOffice && !calls.some(gotThrough);
  const ownersDay = ownersDayIn(deciding);
  // The police take a first report at any hour, and are worth trying again at any.
  const isPolice = officeType === "police";
  const isAlwaysOpen = isPolice && (isNotReached || isUnanswered(latest));
  const on = (dueDay, isDue = dueDay !== null && dueDay <= today) => ({
    dueDay,
    isDue,
    isNotReached,
    isOwnersDay: ownersDay !== null,
    waitsForOpening: !isAlwaysOpen && ownersDay !== today,
  });

  if (ownersDay || !due || !isOffice) return on(ownersDay);
  if (due === "atOnce") {
    const day = earlierDay(contactDate, today);
    return on(isPolice && isNotReached ? day : openDayFrom(day, inJapan), true);
  }
  const day = usualNextDay({ officeType, contactDate }, inJapan);
  // A call dated by a wrong clock may really be old, so the office is due today.
  return on(day && isFromWrongClock(contactDate, today) ? today : day);
}

/** Longest waiting first. Offices that need no call keep their order, last. */
export function byUrgency(a, b) {
  if (isAnyoneElse(a) !== isAnyoneElse(b))
    return isAnyoneElse(a) - isAnyoneElse(b);
  if (a.isDue !== b.isDue) return b.isDue - a.isDue;
  if (a.dueDay === b.dueDay) return b.isNotReached - a.isNotReached;
  if (!a.dueDay || !b.dueDay) return a.dueDay ? -1 : 1;
  return a.dueDay < b.dueDay ? -1 : 1;
}

const NOTHING_DUE = { dueDay: null, isDue: false, isNotReached: false };

/** Adds its follow-up to each of a kind's offices, and sorts them by urgency. */
export const withFollowUp = (offices, when) =>
  offices
    .map((office) => ({
      ...office,
      ...(when.isFound ? NOTHING_DUE : followUpOf(office, when)),
    }))
    .sort(byUrgency);

export function countWaiting(offices) {
  const count = (isCounted) => offices.filter(isCounted).length;
  return {
    notReachedCount: count((office) => office.isNotReached),
    againCount: count((office) => office.isDue && !office.isNotReached),
  };
}
