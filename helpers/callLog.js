// One kind's log is `{ offices, calls }`, both in the order they were added.
// An office with no calls is a plan: one that is "Not called yet".
import officeKinds from "../content/offices.json";

export const OFFICE_TYPES = Object.keys(officeKinds);

export const EMPTY_LOG = { offices: [], calls: [] };

export const CALL_OUTCOMES = ["spoke", "noAnswer", "match", "finished"];
export const NOT_CALLED = "notCalled";

export const forEachKind = (valueOf) =>
  Object.fromEntries(OFFICE_TYPES.map((type) => [type, valueOf(type)]));

export const gotThrough = ({ outcome }) => outcome !== "noAnswer";

export const isOpenMatch = ({ outcome, isRuledOut }) =>
  outcome === "match" && !isRuledOut;

export const isIdentified = ({ name, phone }) => Boolean(name || phone);

export const findById = (items, id) => items.find((item) => item.id === id);

export const hasCalls = ({ calls }, officeId) =>
  calls.some((call) => call.officeId === officeId);

export const findPlan = (log, id) =>
  hasCalls(log, id) ? undefined : findById(log.offices, id);

/** The office as a plan for `day`, with nothing else typed. */
export const asPlan = (office, day) => ({
  ...office,
  referenceNo: "",
  notes: "",
  plannedOn: day,
  nextDay: null,
});

/** Latest first; within a day, the one added last comes first. */
export function latestFirst(callsAsAdded) {
  return [...callsAsAdded].reverse().sort((a, b) => {
    if (a.orderDay === b.orderDay) return 0;
    return a.orderDay < b.orderDay ? 1 : -1;
  });
}

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/**
 * Each office with its `calls` and its latest reference. Both levels are
 * latest first, and plans come last.
 */
export function officesWithCalls({ offices, calls }) {
  const groups = groupBy(latestFirst(calls), (call) => call.officeId);
  const byId = new Map(offices.map((office) => [office.id, office]));
  return [...new Set([...groups.keys(), ...byId.keys()])].map((id) => {
    const office = byId.get(id);
    const own = groups.get(id) ?? [];
    const { referenceNo } = own.find((call) => call.referenceNo) ?? office;
    return { ...office, referenceNo, calls: own };
  });
}
