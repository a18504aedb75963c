// Each change gives a new log, in which untouched rows are the same objects.
import { findById, isIdentified, latestFirst, NEW } from "./entries";
import { blankOf, ROW_FIELDS } from "./entryFields";
import { officesWithout } from "./officeDetails";
import { isPlan } from "./outcomes";

const put = (items, item) =>
  findById(items, item.id)
    ? items.map((each) => (each.id === item.id ? item : each))
    : [...items, item];

const changeWhere = (entries, isChanged, change) =>
  entries.map((entry) => (isChanged(entry) ? { ...entry, ...change } : entry));

/**
 * Gives `call`, one of `entries`, its position: by date, then as added. A date
 * that travel or a wrong clock put after `today` never stays above it.
 */
function withPosition(entries, call, today) {
  const addedBefore = new Set(entries.slice(0, entries.indexOf(call)));
  const isBelow = (other) =>
    other.contactDate === call.contactDate
      ? addedBefore.has(other)
      : other.contactDate < call.contactDate || other.contactDate > today;
  const below = latestFirst(entries.filter((e) => e !== call)).find(isBelow);
  const position = (below?.position ?? 0) + 1;
  return entries.map((each) => {
    if (each === call) return { ...call, position };
    return each.position < position
      ? each
      : { ...each, position: each.position + 1 };
  });
}

/** Calls from earlier releases hold copies of their office's reference. */
function withCopiesCorrected(entries, saved, { officeId, referenceNo }) {
  const old = saved?.referenceNo;
  if (!old || !referenceNo || old === referenceNo) return entries;
  const isCopy = (e) => e.officeId === officeId && e.referenceNo === old;
  return changeWhere(entries, isCopy, { referenceNo });
}

/** Stores what `decideSave` gave. `newId` goes to a new office or animal. */
export function withEntry(before, decided, { newId, today, region }) {
  const idOf = (id) => (id === NEW ? newId : id);
  const saved = findById(before.entries, decided.entry.id);
  const office = { ...decided.office, id: idOf(decided.office.id) };
  const isMoved = saved && saved.officeId !== office.id;
  const [log, typed] = [before, decided.entry];
  const isInPlace = saved?.contactDate === typed.contactDate && !isPlan(typed);
  const entry = {
    ...typed,
    officeId: office.id,
    animalId: idOf(typed.animalId),
    // Plans lie beneath every call, at 0.
    position: isInPlace ? saved.position : 0,
    joinedPlan: null,
  };
  const entries = put(
    isMoved ? log.entries : withCopiesCorrected(log.entries, saved, entry),
    entry,
  );
  const isPlaced = entry.position > 0 || isPlan(entry);
  return {
    offices: put(
      isMoved ? officesWithout(log, saved, region) : log.offices,
      office,
    ),
    entries: isPlaced ? entries : withPosition(entries, entry, today),
  };
}

export const withoutEntry = (log, id, region) => ({
  offices: officesWithout(log, findById(log.entries, id), region),
  entries: log.entries.filter((entry) => entry.id !== id),
});

/** "Not my pet", or its undoing, for every call about the same animal as `call`. */
export const withRuling = (log, call, isRuledOut) => ({
  ...log,
  entries: changeWhere(
    log.entries,
    (e) => e.officeId === call.officeId && e.animalId === call.animalId,
    { isRuledOut },
  ),
});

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
