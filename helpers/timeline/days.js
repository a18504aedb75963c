// A "day" is a local calendar day written YYYY-MM-DD, so days sort as text.
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";

export function dayOf(instant) {
  return formatISO(instant, { representation: "date" });
}

/** Noon, because a clock change can skip midnight. */
export function noonOf(day) {
  return new Date(`${day}T12:00:00`);
}

export function shiftDay(day, days) {
  return dayOf(addDays(noonOf(day), days));
}

/** Calendar days from `day` to `today`; negative if `day` is still to come. */
export function daysSince(day, today) {
  return differenceInCalendarDays(noonOf(today), noonOf(day));
}

// No two zones are further apart, so a later day came from a wrong clock.
const MOST_DAYS_TRAVELLED = 2;

export const isFromWrongClock = (day, today) =>
  day > today && daysSince(today, day) > MOST_DAYS_TRAVELLED;

export const earlierDay = (a, b) => (a < b ? a : b);

export const laterDay = (a, b) => (a > b ? a : b);
