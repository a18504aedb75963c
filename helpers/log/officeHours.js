// When Japan's animal offices usually answer. Holidays apply only `inJapan`.
import { isHoliday } from "japanese-holidays";
import { dayOf, noonOf, shiftDay } from "../timeline/days";
import { isAnyoneElse } from "./entries";

const OPENS_AT_MINUTE = 8 * 60 + 30;
const CLOSES_AT_MINUTE = 17 * 60 + 45;
const NEW_YEAR_BREAK = /-(12-(29|3[01])|01-0[1-3])$/;

export function isClosedDay(day, inJapan) {
  const date = noonOf(day);
  if (date.getDay() === 0 || date.getDay() === 6) return true;
  return inJapan && (NEW_YEAR_BREAK.test(day) || Boolean(isHoliday(date)));
}

/** Vets and finders keep no office hours. */
export const isUsuallyClosed = (row, day, inJapan) =>
  !isAnyoneElse(row) && isClosedDay(day, inJapan);

/** `day` itself, or the first open day after it. */
export function openDayFrom(day, inJapan) {
  return isClosedDay(day, inJapan)
    ? openDayFrom(shiftDay(day, 1), inJapan)
    : day;
}

/** The day on which offices next open, or null while they are open. */
export function nextOpeningDay(now, inJapan) {
  const date = new Date(now);
  const today = dayOf(date);
  const minute = date.getHours() * 60 + date.getMinutes();
  const from = minute < CLOSES_AT_MINUTE ? today : shiftDay(today, 1);
  const day = openDayFrom(from, inJapan);
  return day === today && minute >= OPENS_AT_MINUTE ? null : day;
}
