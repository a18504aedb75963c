// Each change gives a new log, in which untouched rows are the same objects.
import {
  asPlan,
  findById,
  hasCalls,
  isIdentified,
  NOT_CALLED,
} from "./callLog";
import { detailsOf, originOf } from "./placement";
import { joinLines } from "./wording";

const put = (items, item) =>
  findById(items, item.id)
    ? items.map((each) => (each.id === item.id ? item : each))
    : [...items, item];

/** An office goes with its last call. */
function withoutIfEmpty(log, officeId) {
  if (hasCalls(log, officeId)) return log;
  return { ...log, offices: log.offices.filter(({ id }) => id !== officeId) };
}

/** The office that takes the entry, with the name and number it now has. */
function officeTaking(entry, origin, { target, isConfirmed, newOfficeId }) {
  const typed = detailsOf(entry);
  if (target) {
    const renames = isConfirmed || target === origin.office;
    const detail = (field) =>
      (renames && origin.changed[field]) || target[field] || typed[field];
    return { ...target, name: detail("name"), phone: detail("phone") };
  }
  if (origin.isOnlyEntry && isIdentified(typed)) {
    return { ...origin.office, ...origin.changed };
  }
  const { caseId, officeType } = entry;
  return asPlan({ id: newOfficeId, caseId, officeType, ...typed }, null);
}

/** A reference that the origin supplied does not follow to another office. */
function referenceAt(office, { referenceNo }, origin, { calls }) {
  if (!origin.office || origin.office.id === office.id) return referenceNo;
  const earlier = origin.call
    ? calls.slice(0, calls.indexOf(origin.call))
    : calls;
  const suppliers = [
    ...(origin.plan ? [] : [origin.office]),
    ...earlier.filter((call) => call.officeId === origin.office.id),
  ];
  const isCarried = suppliers.some((s) => s.referenceNo === referenceNo);
  return isCarried ? "" : referenceNo;
}

function planAt(office, entry, isOwn) {
  const kept = isOwn ? asPlan(office, null) : office;
  return {
    ...office,
    referenceNo: entry.referenceNo || kept.referenceNo,
    notes: joinLines([kept.notes, entry.notes]),
    plannedOn: office.plannedOn ?? entry.contactDate,
    nextDay: entry.nextDay ?? kept.nextDay,
  };
}

function callsWith(calls, entry, saved, today) {
  const call = {
    ...entry,
    orderDay:
      saved?.contactDate === entry.contactDate
        ? saved.orderDay
        : entry.contactDate,
    isRuledOut: entry.outcome === "match" && Boolean(saved?.isRuledOut),
  };
  // Travel or a wrong clock must not leave a call above those made since.
  const notAhead = (each) =>
    each.orderDay > today ? { ...each, orderDay: today } : each;
  return put(calls, call).map(notAhead);
}

/**
 * Saves an entry in the office `officeId`, or without one in its own.
 * `isConfirmed` means that the owner answered "Same office".
 */
export function withEntry(log, entry, { officeId, isConfirmed, newId, today }) {
  const origin = originOf(log, entry);
  const isPlan = entry.outcome === NOT_CALLED;
  const office = officeTaking(entry, origin, {
    target: findById(log.offices, officeId),
    isConfirmed,
    newOfficeId: isPlan ? entry.id : newId,
  });
  const placed = {
    ...entry,
    officeId: office.id,
    referenceNo: referenceAt(office, entry, origin, log),
  };
  const isOwnPlan = origin.plan?.id === office.id;

  const next = isPlan
    ? { ...log, offices: put(log.offices, planAt(office, placed, isOwnPlan)) }
    : {
        // What a plan held has moved into the call that it became.
        offices: put(log.offices, isOwnPlan ? asPlan(office, null) : office),
        calls: callsWith(log.calls, placed, origin.call, today),
      };
  const left = origin.call?.officeId ?? origin.plan?.id;
  return left === office.id ? next : withoutIfEmpty(next, left);
}

/** Removes the call, or the plan, that has this id. */
export function withoutEntry(log, id) {
  const call = findById(log.calls, id);
  const calls = log.calls.filter((each) => each !== call);
  return withoutIfEmpty({ ...log, calls }, call?.officeId ?? id);
}

export const withMatchRuledOut = (log, id) => ({
  ...log,
  calls: log.calls.map((call) =>
    call.id === id ? { ...call, isRuledOut: true } : call,
  ),
});
