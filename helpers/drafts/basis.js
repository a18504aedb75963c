// Each edited section is stored beside its basis: the public facts and the
// language that it was written under, and how often each had then changed, so that
// changing one back does not hide it. The owner's text itself is never read.
import { parseObject, pickEntries } from "../forms/checks";

const BASIS = [
  "name",
  "species",
  "breed",
  "coatColour",
  "size",
  "marks",
  "missingAt",
  "lostPlace",
  "ownerContact",
  "language",
];

export const basisKey = (name) => `${name}Basis`;

export const basisOf = ({ facts, changeCounts }) =>
  JSON.stringify({
    ...pickEntries(facts, (fact) => BASIS.includes(fact)),
    changeCounts,
  });

/** The public facts among `after` that differ from `before`. */
export const factsChanged = (before, after) =>
  BASIS.filter((fact) => fact in after && after[fact] !== before[fact]);

/** The facts that have changed since the edit, or ["unknown"] without a basis. */
export function changedSince({ facts, changeCounts }, edits, name) {
  const basis = parseObject(edits[basisKey(name)]);
  if (!BASIS.every((fact) => fact in basis)) return ["unknown"];
  return BASIS.filter(
    (fact) =>
      basis[fact] !== facts[fact] ||
      basis.changeCounts?.[fact] !== changeCounts[fact],
  );
}
