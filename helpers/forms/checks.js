import { addDays } from "date-fns/addDays";
import { dayOf } from "../timeline/days";
import { t } from "../wording/translate";
import { checkText } from "./typedText";

export const mapValues = (object, valueOf) =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, valueOf(value, name)]),
  );

/** The check of each text field in `rules`, by field name. */
export const checkTexts = (values, rules) =>
  mapValues(rules, (rule, name) => checkText(values[name], rule));

/**
 * Gathers `{ value }` or `{ error }` for each field into `{ clean, errors }`.
 * An error is `{ message, offers }`; an offer is a one-tap `{ label, change }`.
 */
export function gatherChecks(checks) {
  const clean = {};
  const errors = {};
  for (const [name, { value, error }] of Object.entries(checks)) {
    if (error) errors[name] = error;
    else clean[name] = value;
  }
  return { clean, errors };
}

export const refusal = (key, offers) => ({
  error: { message: t(key), offers },
});

/** For a field's `instant` that is later today: 23:30 picked at 00:15 means last night. */
export function yesterdayOffers(name, instant, now, check) {
  if (dayOf(instant) !== dayOf(now)) return [];
  const yesterday = addDays(instant, -1).toISOString();
  if (check(yesterday).error) return [];
  return [{ label: t("pet.useYesterday"), change: { [name]: yesterday } }];
}

// A year before this is a slip, such as "27" or a Japanese era year.
const EARLIEST_YEAR = 2000;

export function checkYear(date, value) {
  return date.getFullYear() >= EARLIEST_YEAR
    ? { value }
    : refusal("form.earlyYear");
}

export const pickEntries = (object, isKept) =>
  Object.fromEntries(Object.entries(object).filter((e) => isKept(...e)));

/** The values that differ from `before`. Null and absent are the same. */
export const changesFrom = (before, values) =>
  pickEntries(values, (name, v) => (v ?? null) !== (before[name] ?? null));

export const isEmpty = (object) => Object.keys(object).length === 0;

export const isObject = (value) => value?.constructor === Object;

/** The object that `json` holds, or an empty one. */
export function parseObject(json) {
  try {
    const parsed = JSON.parse(json);
    return isObject(parsed) ? parsed : {};
  } catch {
    return {};
  }
}
