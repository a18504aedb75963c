// The log is `{ offices, entries }`, both in the order they were added. An entry
// is a call or a plan, and every office has at least one. Only a sighting with no
// witness has a null `officeId`.
import officeKinds from "../../content/offices.json";
import { nameKey } from "../forms/typedText";
import { isCall, isPlan } from "./outcomes";

export const KINDS = Object.keys(officeKinds);

/** "Anyone else" is logged like the four kinds of office, and counted in none. */
export const isAnyoneElse = ({ officeType }) =>
  Boolean(officeKinds[officeType].isAnyoneElse);

export const OFFICE_TYPES = KINDS.filter(
  (officeType) => !isAnyoneElse({ officeType }),
);

export const EMPTY_LOG = { offices: [], entries: [] };

/** Stands for the id of an office or an animal that the log does not yet hold. */
export const NEW = "new";

/** Stands for an office that the log does not yet hold. */
export const NEW_OFFICE = { id: NEW, name: "", phone: "", oldPhones: [] };

/** Stands for the office of a sighting that has none. */
export const NOBODY = { ...NEW_OFFICE, id: null };

export const forEachKind = (valueOf) =>
  Object.fromEntries(KINDS.map((type) => [type, valueOf(type)]));

export const ofKind = (rows, officeType) =>
  rows.filter((row) => row.officeType === officeType);

export const isIdentified = ({ name, phone }) => Boolean(name || phone);

export const findById = (items, id) => items.find((item) => item.id === id);

/** Lists of the items that share a key, in the order first met. */
export function groupsOf(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** The first of the texts that share a key, blanks aside. */
export const distinctTexts = (texts, keyOf) =>
  groupsOf(new Set(texts.filter(Boolean)), keyOf).map(([first]) => first);

/** The calls, latest first, and then the plans likewise. */
export function latestFirst(entries) {
  const sorted = [...entries].sort((a, b) => b.position - a.position);
  return [...sorted.filter(isCall), ...sorted.filter(isPlan)];
}

export const entriesAt = ({ entries }, officeId) =>
  officeId
    ? latestFirst(entries.filter((entry) => entry.officeId === officeId))
    : [];

/** An office with its `entries`, given latest first, and the `calls` among them. */
export const withEntries = (office, entries) => ({
  ...office,
  entries,
  calls: entries.filter(isCall),
});

export const officeWithEntries = (log, officeId) =>
  withEntries(findById(log.offices, officeId), entriesAt(log, officeId));

/** The one called last comes first, and those that are only planned last. */
export const officesWithEntries = ({ offices, entries }) =>
  groupsOf(latestFirst(entries), ({ officeId }) => officeId)
    .filter(([{ officeId }]) => officeId !== null)
    .map((own) => withEntries(findById(offices, own[0].officeId), own));

/** Every different reference that an office has given, earliest first. */
export const referencesOf = ({ entries }) =>
  distinctTexts(
    entries.map(({ referenceNo }) => referenceNo).reverse(),
    nameKey,
  );

/** Every different extension or person in some `entries`, given latest first. */
export const askForsIn = (entries) =>
  distinctTexts(
    entries.map(({ askFor }) => askFor),
    nameKey,
  );
