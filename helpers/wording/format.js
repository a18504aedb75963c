import { noonOf } from "../timeline/days";
import { t } from "./translate";

/** Joins the parts that are present. */
export function joinParts(parts, separator = t("grammar.comma")) {
  return parts.filter(Boolean).join(separator);
}

export const joinLines = (parts) => joinParts(parts, "\n");

export const labelled = (label, text) =>
  joinParts([label, text], t("grammar.colon"));

const twoDigits = (number) => String(number).padStart(2, "0");

// Not Intl, whose output follows the phone's calendar and may count by era.
function formatDate(style, date, words, values) {
  return words(`date.${style}`, {
    year: date.getFullYear(),
    month: words(`date.months.${date.getMonth()}`),
    day: date.getDate(),
    weekday: words(`date.weekdays.${date.getDay()}`),
    time: `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`,
    hour: date.getHours(),
    minute: date.getMinutes(),
    ...values,
  });
}

export const formatDay = (day) => formatDate("day", noonOf(day), t);

const isThisYear = (date, today) => today?.startsWith(date.getFullYear());

/** Without the year, if that is this one. */
export function formatNearDay(day, today) {
  const date = noonOf(day);
  return formatDate(isThisYear(date, today) ? "nearDay" : "day", date, t);
}

/** The day and then the time, for the app's own screens. */
export function formatNearMoment(instant, today) {
  const date = new Date(instant);
  return formatDate(isThisYear(date, today) ? "nearStamp" : "stamp", date, t);
}

const momentStyle = (date, today) =>
  isThisYear(date, today) ? "nearMoment" : "moment";

export function formatMoment(instant, today) {
  const date = new Date(instant);
  return formatDate(momentStyle(date, today), date, t);
}

/** With the time as it is said, for what others hear or read. */
export function formatSpokenMoment(instant, today, words) {
  const date = new Date(instant);
  const style = date.getMinutes() ? "spokenTime" : "spokenHour";
  const time = formatDate(style, date, words);
  return formatDate(momentStyle(date, today), date, words, { time });
}

/** "35 min", "2 h 30 min", "3 days 4 h". */
export function formatDuration(totalMinutes) {
  const minutes = totalMinutes % 60;
  const hours = Math.floor(totalMinutes / 60) % 24;
  const count = Math.floor(totalMinutes / (60 * 24));
  if (count) {
    return t(hours ? "duration.daysHours" : "duration.days", { count, hours });
  }
  if (!hours) return t("duration.minutes", { minutes });
  const key = minutes ? "duration.hoursMinutes" : "duration.hours";
  return t(key, { hours, minutes });
}

export function formatDaysAgo(count) {
  if (count === 1) return t("date.yesterday");
  return count <= 0 ? t("date.today") : t("date.daysAgo", { count });
}
