import { findById, findPlan, NOT_CALLED, officesWithCalls } from "./callLog";
import { daysSince, earlierDay, noonOf } from "./days";
import { usualNextDay } from "./followUp";
import { checkTexts, checkYear, gatherChecks, refusal } from "./forms";
import { t } from "./language";
import { checkPhone } from "./phone";
import { cleanText } from "./text";
import { joinLines } from "./wording";

export const CONTACT_RULES = {
  officeName: { limit: 100 },
  referenceNo: { limit: 50 },
  notes: { limit: 2000, multiline: true },
};

const FURTHEST_NEXT_DAY = 366;

// Both dates are null until the owner sets them. `startedOn` is the day on
// which they last tapped Call, or else first typed.
export const NEW_CONTACT = {
  id: null,
  officeId: null,
  officeName: "",
  phone: "",
  referenceNo: "",
  notes: "",
  outcome: "spoke",
  nextDay: null,
  contactDate: null,
  startedOn: null,
  isDialled: false,
};

function carriedOver({ id, name, phone, referenceNo }) {
  return { officeId: id, officeName: name, phone, referenceNo };
}

/** The form for the call or plan `id`, or else a new call to `officeId`. */
export function contactValues(log, { id, officeId }) {
  const call = findById(log.calls, id);
  if (call) {
    const names = Object.keys(NEW_CONTACT);
    return Object.fromEntries(names.map((n) => [n, call[n] ?? NEW_CONTACT[n]]));
  }
  const plan = findPlan(log, id);
  if (plan) {
    const { notes, nextDay } = plan;
    const typed = { id, notes, nextDay, outcome: NOT_CALLED };
    return { ...NEW_CONTACT, ...carriedOver(plan), ...typed };
  }
  const office = officeId && findById(officesWithCalls(log), officeId);
  return { ...NEW_CONTACT, id, ...(office && carriedOver(office)) };
}

export function contactDateOf({ contactDate, startedOn, outcome }, today) {
  if (outcome === NOT_CALLED) return today;
  return contactDate ?? earlierDay(startedOn ?? today, today);
}

/** The editor's second date while the owner has not set it; "" for none. */
export function defaultNextDay(values, saved, { officeType, today, inJapan }) {
  const { outcome } = values;
  const contactDate = contactDateOf(values, today);
  if (outcome === "match") {
    return saved.outcome === "match" ? contactDate : today;
  }
  if (!contactDate) return "";
  return usualNextDay({ officeType, contactDate, outcome }, inJapan) ?? "";
}

function checkContactDate(day, today, savedDay) {
  if (!day) return refusal("editor.noDate");
  // Travel can put a saved date in the future; that must not block an edit.
  if (day > today && day !== savedDay) return refusal("editor.futureDate");
  return checkYear(noonOf(day), day);
}

function checkNextDay(values, saved, context) {
  const { outcome, nextDay } = values;
  const contactDate = contactDateOf(values, context.today);
  if (outcome === "finished") return { value: null };
  if (!nextDay) {
    // A match keeps the day that was shown; other dates follow the rule.
    if (outcome !== "match") return { value: null };
    const shown = defaultNextDay(values, saved, context);
    return { value: shown > contactDate ? shown : null };
  }
  const isPlan = outcome === NOT_CALLED;
  const isOverduePlan = isPlan && nextDay === saved.nextDay;
  if (nextDay < contactDate && !isOverduePlan) {
    return refusal(isPlan ? "editor.beforeToday" : "editor.beforeCall");
  }
  return daysSince(contactDate, nextDay) > FURTHEST_NEXT_DAY
    ? refusal("editor.tooFarAhead")
    : { value: nextDay };
}

/** The phone's check, with a one-tap offer for each number in refused text. */
export function checkContactPhone({ phone, notes }, region) {
  const { value, error } = checkPhone(phone, region);
  if (!error) return { value };
  // The pasted text goes to Notes, so that an extension survives.
  const withPasted = joinLines([notes.trimEnd(), cleanText(phone)]);
  const offers = error.numbers.map((number) => ({
    label: t("phone.use", { phone: number }),
    change: { phone: number, notes: withPasted },
  }));
  return { error: { message: error.message, offers } };
}

/**
 * `context` is `{ officeType, today, inJapan, region }`. Errors come in the
 * order of the fields on screen.
 */
export function checkContact(values, saved, context) {
  const { today, region } = context;
  const { officeName, referenceNo, notes } = checkTexts(values, CONTACT_RULES);
  const phone = checkContactPhone(values, region);
  const isBlankPlan =
    values.outcome === NOT_CALLED && officeName.value + phone.value === "";
  return gatherChecks({
    officeId: { value: values.officeId },
    officeName: isBlankPlan ? refusal("editor.blankPlan") : officeName,
    phone,
    notes,
    referenceNo,
    outcome: { value: values.outcome },
    nextDay: checkNextDay(values, saved, context),
    contactDate: checkContactDate(
      contactDateOf(values, today),
      today,
      saved.contactDate,
    ),
  });
}

/**
 * Whether ringing from a saved call goes on in that record. If it is old, holds
 * a match that a new outcome would erase, or its number has been replaced, it
 * gets a new one.
 */
export const mayRedial = (saved, { offices }, today) =>
  saved.contactDate === today &&
  saved.outcome !== "match" &&
  (!saved.phone || findById(offices, saved.officeId)?.phone === saved.phone);

/** The change that turns a plan into a call; none for one that is a call. */
export const withCallMade = ({ outcome }) =>
  outcome === NOT_CALLED ? { outcome: "spoke", nextDay: null } : {};

/** The change for picking a known office. A typed reference is kept. */
export function pickOffice(office, values, offices) {
  const { referenceNo } = values;
  const carried = findById(offices, values.officeId)?.referenceNo;
  const isTyped = referenceNo && referenceNo !== carried;
  return {
    ...carriedOver(office),
    ...(isTyped && { referenceNo }),
    ...(office.calls.length > 0 && withCallMade(values)),
  };
}
