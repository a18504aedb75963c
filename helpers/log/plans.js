import { countCharacters } from "../forms/typedText";
import { joinLines } from "../wording/format";
import { findById, isIdentified } from "./entries";
import { blankOf, CONTACT_RULES, ROW_FIELDS } from "./entryFields";
import { referenceLine } from "./logWording";
import { isPlan } from "./outcomes";

// A plan's notes and reference go into its office's first call. The call keeps a
// copy of the plan, to give it back if the call turns out to be another office's.

export const planIn = (entry) =>
  entry?.joinedPlan && JSON.parse(entry.joinedPlan);

/** What a plan adds to the notes of an entry that has this reference. */
const notesFrom = (plan, referenceNo) =>
  joinLines([
    plan.notes,
    plan.referenceNo !== referenceNo && referenceLine(plan.referenceNo),
  ]);

/** Joins the plan of `entry`'s office to it, or if that is too full leaves both. */
export function withPlanJoined(entries, { id, officeId }) {
  const plan = entries.find(
    (e) => e.officeId === officeId && isPlan(e) && e.id !== id,
  );
  if (!plan) return entries;
  const entry = findById(entries, id);
  const referenceNo = entry.referenceNo || plan.referenceNo;
  const notes = joinLines([entry.notes, notesFrom(plan, referenceNo)]);
  if (countCharacters(notes) > CONTACT_RULES.notes.limit) return entries;
  const nextDay = entry.nextDay ?? (isPlan(entry) ? plan.nextDay : null);
  const joined = {
    ...entry,
    referenceNo,
    notes,
    nextDay,
    joinedPlan: JSON.stringify(plan),
  };
  return entries
    .filter((e) => e !== plan)
    .map((e) => (e === entry ? joined : e));
}

/** The log and the `entry` that is moving, once `saved` has given back its plan. */
export function withPlanReturned(log, saved, entry) {
  const plan = planIn(saved);
  if (!plan) return [log, entry];
  const added = notesFrom(plan, saved.referenceNo);
  const isPlans = entry.referenceNo === plan.referenceNo;
  return [
    { ...log, entries: [...log.entries, plan] },
    {
      ...entry,
      notes: entry.notes.endsWith(added)
        ? entry.notes.slice(0, entry.notes.length - added.length).trimEnd()
        : entry.notes,
      referenceNo: isPlans ? "" : entry.referenceNo,
    },
  ];
}

/** Notes typed while the entry was being saved, with what its plan added meanwhile. */
export function withPlansNotes(notes, entry) {
  const plan = planIn(entry);
  const added = plan ? notesFrom(plan, entry.referenceNo) : "";
  return notes.includes(added) ? notes : joinLines([notes, added]);
}

/** For a new search: each named or numbered office, as "Not called yet". */
export function asPlans(known, stamp) {
  const offices = known.filter(isIdentified);
  const entries = offices.map(({ id, name, ...shared }) => ({
    ...blankOf(ROW_FIELDS),
    ...shared,
    ...stamp,
    id,
    officeId: id,
    officeName: name,
    outcome: "notCalled",
    isOwnPhone: true,
  }));
  return { offices, entries };
}
