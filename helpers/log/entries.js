// One kind's log is `{ offices, entries }`, both in the order they were added.
// An entry is a call or a plan, and every office has at least one.
import officeKinds from "../../content/offices.json";
import { isCall, isMatch } from "./outcomes";

export const KINDS = Object.keys(officeKinds);

/** "Anyone else" is logged like the four kinds of office, and counted in none. */
export const isAside = ({ officeType }) =>
  Boolean(officeKinds[officeType].isAside);

export const OFFICE_TYPES = KINDS.filter(
  (officeType) => !isAside({ officeType }),
);

export const EMPTY_LOG = { offices: [], entries: [] };

/** Stands for the id of an office or an animal that the log does not yet hold. */
export const NEW = "new";

export const forEachKind = (valueOf) =>
  Object.fromEntries(KINDS.map((type) => [type, valueOf(type)]));

export const isIdentified = ({ name, phone }) => Boolean(name || phone);

export const findById = (items, id) => items.find((item) => item.id === id);

export const latestFirst = (entries) =>
  [...entries].sort((a, b) => b.position - a.position);

export const entriesAt = ({ entries }, officeId) =>
  latestFirst(entries.filter((entry) => entry.officeId === officeId));

/** The first value that any of the `entries` gives for a field. */
export const firstGiven = (entries, field) =>
  entries.find((entry) => entry[field])?.[field];

function groupBy(items, key) {
  const groups = new Map();
  for (const item of items) {
    if (groups.has(item[key])) groups.get(item[key]).push(item);
    else groups.set(item[key], [item]);
  }
  return [...groups];
}

/** The animals in one office's `entries`, each with its calls, latest first. */
export const animalsIn = (entries) =>
  groupBy(entries.filter(isMatch), "animalId").map(([id, calls]) => ({
    id,
    calls,
    goBy: firstGiven(calls, "nextDay") ?? null,
    notes: firstGiven(calls, "notes") ?? "",
    isRuledOut: calls[0].isRuledOut,
  }));

/** An office with its `entries`, given latest first, and what they hold. */
export const withEntries = (office, entries) => ({
  ...office,
  entries,
  calls: entries.filter(isCall),
  referenceNo: firstGiven(entries, "referenceNo") ?? "",
});

/** Latest first, and so with those that are only planned last. */
export const officesWithEntries = ({ offices, entries }) =>
  groupBy(latestFirst(entries), "officeId").map(([id, own]) =>
    withEntries(findById(offices, id), own),
  );

/** The office, if there is one, with all its entries but the one being edited. */
export const besideEntry = (log, office, entryId) =>
  withEntries(
    office,
    entriesAt(log, office?.id).filter(({ id }) => id !== entryId),
  );
