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

export const latestFirst = (calls) =>
  [...calls].sort((a, b) => b.position - a.position);

/**
 * Gives `call`, one of `calls`, its position: by date, then as added. A date
 * that travel or a wrong clock put after `today` never stays above it.
 */
export function withPosition(calls, call, today) {
  const addedBefore = new Set(calls.slice(0, calls.indexOf(call)));
  const isBelow = (other) =>
    other.contactDate === call.contactDate
      ? addedBefore.has(other)
      : other.contactDate < call.contactDate || other.contactDate > today;
  const below = latestFirst(calls.filter((c) => c !== call)).find(isBelow);
  const position = (below?.position ?? 0) + 1;
  return calls.map((each) => {
    if (each === call) return { ...call, position };
    return each.position < position
      ? each
      : { ...each, position: each.position + 1 };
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
