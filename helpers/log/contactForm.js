// The editor's values and their checks. A `draft` is its `values` beside what
// was `saved`, the kind's `log`, and `{ officeType, today, inJapan, region, isFound }`.
import { checkTexts, checkYear, pickEntries, refusal } from "../forms/checks";
import { cleanText, countCharacters } from "../forms/typedText";
import { checkPhone } from "../phone/phoneNumbers";
import { daysSince, earlierDay, noonOf } from "../timeline/days";
import { joinLines } from "../wording/format";
import { t } from "../wording/translate";
import { entriesAt, findById, withEntries } from "./entries";
import { blankOf, CONTACT_RULES, FORM_FIELDS } from "./entryFields";
import { followUpOf } from "./followUp";
import { shownDetails, typeDetail } from "./officeDetails";
import { isCall, isMatch, isPlan, meaningOf } from "./outcomes";

const FURTHEST_NEXT_DAY = 366;

/** The form for the entry `id`, or else for a new call to `officeId`. */
export function contactValues(log, { id, officeId = null }) {
  const entry = findById(log.entries, id);
  if (!entry) return { ...blankOf(FORM_FIELDS), id, officeId };
  const { date } = meaningOf(entry);
  return {
    ...blankOf(FORM_FIELDS),
    ...pickEntries(entry, (name) => name in FORM_FIELDS),
    ...(date && { [date]: entry.nextDay }),
    officeName: null,
    phone: null,
    contactDate: isCall(entry) ? entry.contactDate : null,
  };
}

/** A plan is dated the day it was made, and has no such field. */
export function contactDateOf({ log, saved, values, today }) {
  if (!isPlan(values)) {
    return values.contactDate ?? earlierDay(values.startedOn ?? today, today);
  }
  return isPlan(saved) ? findById(log.entries, saved.id).contactDate : today;
}

/** The next call if the owner sets no date, as the log will show it; "" for none. */
export function suggestedDay(draft, office) {
  const { log, values, officeType } = draft;
  const contactDate = contactDateOf(draft);
  if (!contactDate || isMatch(values)) return "";
  const entries = entriesAt(log, office?.id);
  const earlier = entries
    .slice(entries.findIndex(({ id }) => id === values.id) + 1)
    .filter(
      (entry) =>
        isCall(entry) === isCall(values) && entry.contactDate <= contactDate,
    );
  const entry = { outcome: values.outcome, contactDate };
  return (
    followUpOf(withEntries({ officeType }, [entry, ...earlier]), draft)
      .dueDay ?? ""
  );
}

function checkContactDate(draft) {
  const day = contactDateOf(draft);
  if (!day) return refusal("editor.noDate");
  // Travel can put a saved date in the future; that must not block an edit.
  const isSaved = day === draft.saved.contactDate || isPlan(draft.values);
  if (day > draft.today && !isSaved) return refusal("editor.futureDate");
  return checkYear(noonOf(day), day);
}

function checkNextDay(draft, name) {
  const { values, saved, today, isFound } = draft;
  const day = values[name] || null;
  const isOldPlan = isPlan(values) && day === saved[name];
  if (!day || isFound || isOldPlan) return { value: day };
  const earliest = isPlan(values) ? today : contactDateOf(draft);
  if (day < earliest) {
    return refusal(isPlan(values) ? "editor.beforeToday" : "editor.beforeCall");
  }
  return daysSince(earliest, day) > FURTHEST_NEXT_DAY
    ? refusal("editor.tooFarAhead")
    : { value: day };
}

/** The phone's check, with a one-tap offer for each number in refused text. */
export function checkContactPhone(draft) {
  const pasted = shownDetails(draft).phone;
  const { value, error } = checkPhone(pasted, draft.region);
  if (!error) return { value };
  const offers = error.numbers.map((phone) => ({
    label: t("phone.use", { phone }),
    // The pasted text joins Notes as they then are, so an extension survives.
    change: ({ notes }) => ({
      ...typeDetail(draft, "phone", phone),
      notes: joinLines([notes.trimEnd(), cleanText(pasted)]),
    }),
  }));
  return { error: { message: error.message, offers } };
}

/** The check of each field, in their order on screen. */
export function contactChecks(draft) {
  const { values, saved } = draft;
  const { date } = meaningOf(values);
  // Notes that an earlier release let grow past the limit can still be edited.
  const limit = Math.max(
    CONTACT_RULES.notes.limit,
    countCharacters(saved.notes),
  );
  const { officeName, referenceNo, notes } = checkTexts(
    { ...values, officeName: shownDetails(draft).name },
    { ...CONTACT_RULES, notes: { ...CONTACT_RULES.notes, limit } },
  );
  const phone = checkContactPhone(draft);
  return {
    officeName,
    phone,
    outcome: { value: values.outcome },
    notes,
    ...(date && { [date]: checkNextDay(draft, date) }),
    referenceNo,
    contactDate: checkContactDate(draft),
  };
}
