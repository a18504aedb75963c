// Each edited section is stored beside its basis: the public facts and the
// language that it was written under. The owner's text itself is never read.
import { parseObject } from "../forms/checks";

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

export const basisOf = ({ facts }) => JSON.stringify(facts, BASIS);

/** The fields that have changed since the edit, or ["unknown"] without a basis. */
export function changedSince({ facts }, edits, name) {
  const basis = parseObject(edits[basisKey(name)]);
  if (!BASIS.every((field) => field in basis)) return ["unknown"];
  return BASIS.filter((field) => basis[field] !== facts[field]);
}
