// A "day" is a local calendar day written YYYY-MM-DD. Intl is avoided: its
// output follows the phone's calendar, which may count years by Japanese era.
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { lightFormat } from "date-fns/lightFormat";

export function dayOf(instant) {
  return lightFormat(instant, "yyyy-MM-dd");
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

export function formatDay(day) {
  return format(noonOf(day), "EEE d MMM yyyy");
}

export function formatMoment(instant) {
  return format(new Date(instant), "HH:mm 'on' EEE d MMM yyyy");
}
