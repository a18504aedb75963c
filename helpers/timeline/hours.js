// What the local `hour`, 0 to 23, means for the owner's tasks.
import { dayOf, shiftDay } from "./days";

const isBetween = (from, until) => (hour) => hour >= from || hour < until;

// A search that runs past midnight still belongs to the evening before.
const DAILY_RESET_HOUR = 4;
const EVENING_ENDS_HOUR = 21;

/** Too late or too early to call on a neighbour or a shop. */
export const isQuietHour = isBetween(EVENING_ENDS_HOUR, 7);

export const isNight = isBetween(23, 5);

/** Past the latest dusk of the year, with the daily tasks still closed. */
export const isDayOver = isBetween(EVENING_ENDS_HOUR, DAILY_RESET_HOUR);

/** From here on, a call that is put off for an hour may find the office shut. */
export const isNearClosing = (hour) => hour >= 15;

export const hourOf = (instant) => new Date(instant).getHours();

/** The day whose 04:00 most recently passed. */
export function searchDayOf(instant) {
  const day = dayOf(instant);
  return hourOf(instant) < DAILY_RESET_HOUR ? shiftDay(day, -1) : day;
}
