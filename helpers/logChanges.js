// Each change gives a new log, in which untouched rows are the same objects.
import {
  asPlan,
  findById,
  hasCalls,
  isIdentified,
  NOT_CALLED,
  withPosition,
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
    // A detail that only came along from another office is not this one's.
    const isOrigin = target === origin.office;
    const offered = isOrigin ? typed : origin.changed;
    const detail = (field) =>
      ((isOrigin || isConfirmed) && origin.changed[field]) ||
      target[field] ||
      (offered[field] ?? "");
    return { ...target, name: detail("name"), phone: detail("phone") };
  }
  if (origin.isOnlyEntry && isIdentified(typed)) {
    const { name, phone } = origin.office;
    const known = { name: name || typed.name, phone: phone || typed.phone };
    return { ...origin.office, ...known, ...origin.changed };
  }
  const { caseId, officeType } = entry;
  return asPlan({ id: newOfficeId, caseId, officeType, ...typed }, null);
}

/** A reference that the origin supplied does not follow to another office. */
function referenceAt(office, { referenceNo }, origin, log) {
  // Naming the nameless office is no move, but joining a known one is.
  const source = findById(log.offices, office.id) ? origin.home : origin.office;
  if (!source || source.id === office.id) return referenceNo;
  const earlier = origin.call
    ? log.calls.slice(0, log.calls.indexOf(origin.call))
    : log.calls;
  const suppliers = [
    ...(origin.plan ? [] : [source]),
    ...earlier.filter((call) => call.officeId === source.id),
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
    position: saved?.position,
    isRuledOut: entry.outcome === "match" && Boolean(saved?.isRuledOut),
  };
  return saved?.contactDate === entry.contactDate
    ? put(calls, call)
    : withPosition(put(calls, call), call, today);
}

/** What was typed for a plan moves into its first call, unless it was in view. */
function withPlanned(entry, office, origin) {
  if (origin.plan?.id === office.id) return entry;
  const wasShown = origin.office?.id === office.id;
  return {
    ...entry,
    notes: joinLines([office.notes, entry.notes]),
    referenceNo: entry.referenceNo || (wasShown ? "" : office.referenceNo),
  };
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
        offices: put(log.offices, asPlan(office, null)),
        calls: callsWith(
          log.calls,
          withPlanned(placed, office, origin),
          origin.call,
          today,
        ),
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
