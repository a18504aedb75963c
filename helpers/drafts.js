import { formatMoment } from "./days";
import { countCharacters } from "./text";
import { checkTexts, gatherChecks } from "./forms";
import {
  animalWord,
  asSentence,
  describe,
  looksSentences,
  placeOf,
} from "./script";
import { joinParts } from "./wording";

const HEADLINE = { limit: 100 };
const SECTION = { limit: 500, multiline: true };

export const ruleOfSection = (name) =>
  name === "headline" ? HEADLINE : SECTION;

const NO_CHASING = "Please do not chase. Note the time and place, and tell us.";

/**
 * The sections of a post or a poster, filled from the profile. The collar and
 * microchip text is left out: it is how the owner proves a claim.
 */
export function templateOf(kind, pet, missingAt) {
  const lost = `Lost ${animalWord(pet.species)}`;
  const named = joinParts([lost, pet.name], ": ");
  const headline = countCharacters(named) <= HEADLINE.limit ? named : lost;
  const when = `Missing since ${formatMoment(missingAt)}.`;
  const place = placeOf(pet);
  const where = place && asSentence(`Last seen near ${place}`);
  const looks = joinParts(
    [describe([["breed", pet.breed]]), ...looksSentences(pet)],
    " ",
  );
  const contact = pet.ownerContact;
  const lines = (...parts) => joinParts(parts, "\n");

  return kind === "post"
    ? { headline, when, where, description: lines(looks, NO_CHASING), contact }
    : { headline, description: lines(when, where, looks, NO_CHASING), contact };
}

/** The template with the owner's edits over it. */
export function withEdits(template, edits) {
  return Object.fromEntries(
    Object.entries(template).map(([name, text]) => [name, edits[name] ?? text]),
  );
}

/** Checks the edited sections; the rest keep following the profile. */
export function checkEdits(template, edits) {
  const edited = Object.keys(template).filter((name) => name in edits);
  const rules = Object.fromEntries(
    edited.map((name) => [name, ruleOfSection(name)]),
  );
  return gatherChecks({
    ...checkTexts(edits, rules),
    ...(edits.photo && { photo: { value: edits.photo } }),
  });
}

export function draftText(sections) {
  const texts = Object.values(sections).map((text) => text.trim());
  return joinParts(texts, "\n\n");
}

const MOST_POSTER_LINES = 8;

// Word joiners and no-break spaces keep a phone number on one line.
const keepWhole = (number) =>
  number.replace(/-/g, "-\u2060").replace(/ /g, "\u00a0");

/** Runs many short lines together, as they would shrink past reading. */
export function posterText(text) {
  const lines = text
    .split("\n")
    .map((line) => line.trim().replace(/\d[\d\-() ]{6,17}\d/g, keepWhole))
    .filter(Boolean);
  return lines.join(lines.length > MOST_POSTER_LINES ? " · " : "\n");
}
