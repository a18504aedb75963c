import { checkText } from "./text";

/** The check of each text field in `rules`, by field name. */
export function checkTexts(values, rules) {
  return Object.fromEntries(
    Object.entries(rules).map(([name, rule]) => [
      name,
      checkText(values[name], rule),
    ]),
  );
}

/**
 * Gathers `{ value }` or `{ error }` for each field into `{ clean, errors }`.
 * An error is `{ message, offer }`; an offer is a one-tap `{ label, change }`.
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

// A year before this is a slip, such as "27" or a Japanese era year.
const EARLIEST_YEAR = 2000;

export function checkYear(date) {
  return date.getFullYear() >= EARLIEST_YEAR
    ? null
    : { message: `Check the year. It must be ${EARLIEST_YEAR} or later.` };
}
