import { formatMoment } from "./days";
import { cleanText } from "./text";
import { capitalise, joinParts } from "./wording";

export const NOT_ENTERED = "(not entered)";

export function animalWord(species) {
  return species === "dog" || species === "cat" ? species : "pet";
}

// The owner's own full stop or comma would double the template's.
function asClause(value) {
  return cleanText(value ?? "").replace(/\s*[.,。、．，]+$/, "");
}

/** The lost place, ready to follow the word "near". */
export function placeOf(pet) {
  return asClause(pet.lostPlace).replace(/^near /i, "");
}

/** Ends `text` with exactly one mark. */
export function asSentence(text) {
  return /[!?！？…]$/.test(text) ? text : `${asClause(text)}.`;
}

/** "Coat: brown, size: small." from label and value pairs; "" if all empty. */
export function describe(pairs, placeholder = "") {
  const clauses = pairs.map(([label, value]) => {
    const shown = asClause(value) || placeholder;
    return shown && `${label}: ${shown}`;
  });
  const text = joinParts(clauses);
  return text && capitalise(asSentence(text));
}

/** How the pet looks, as the script, the post and the poster all say it. */
export function looksSentences(pet, placeholder) {
  const coatAndSize = [
    ["coat", pet.coatColour],
    ["size", pet.size],
  ];
  return [
    describe(coatAndSize, placeholder),
    describe([["marks", pet.marks]], placeholder),
  ];
}

/**
 * The phone script's sentences. An empty field reads as `placeholder`, or
 * without one is left out.
 */
export function scriptSentences(pet, missingAt, placeholder = "") {
  const place = placeOf(pet) || placeholder;
  const opening = `My ${animalWord(pet.species)} went missing around ${formatMoment(missingAt)}`;
  return [
    asSentence(joinParts([opening, place], " near ")),
    describe([["name", pet.name]], placeholder),
    ...looksSentences(pet, placeholder),
    describe([["contact", pet.ownerContact]], placeholder),
  ].filter(Boolean);
}

export function scriptText(pet, missingAt) {
  return scriptSentences(pet, missingAt).join(" ");
}

/** What offices often ask beyond the script. */
export function extraSentences(pet) {
  return [
    describe([["breed", pet.breed]], NOT_ENTERED),
    describe([["collar or microchip", pet.idInfo]], NOT_ENTERED),
  ];
}
