import { gotThrough } from "./outcomes";
import {
  animalWord,
  factSentence,
  looksSentences,
  placePhrase,
  sentence,
} from "./sentences";
import { formatMoment } from "./wording";

/** Why the owner is ringing an office that has these other `calls`. */
export function purposeOf({ calls, referenceNo }, isFound) {
  const isKnown = Boolean(referenceNo) || calls.some(gotThrough);
  const searching = isKnown ? "followUp" : "report";
  return { purpose: isFound ? "found" : searching, referenceNo };
}

/**
 * The phone script's sentences in the language of `words`. `facts` is the pet
 * with `missingAt`, and during a call with its `purposeOf`. An empty field reads
 * as `placeholder`, or without one is left out.
 */
export function scriptSentences(facts, words, placeholder = "") {
  const { purpose } = facts;
  const isLost = purpose !== "found";
  const place =
    placePhrase(facts.lostPlace, words) || placePhrase(placeholder, words);
  return [
    purpose && words(`script.purposes.${purpose}`),
    factSentence(words, "script.reference", facts.referenceNo),
    isLost &&
      sentence(words, place ? "script.openingWithPlace" : "script.opening", {
        animal: animalWord(facts.species, words),
        moment: formatMoment(facts.missingAt, words),
        place,
      }),
    factSentence(words, "script.name", facts.name, placeholder),
    ...(isLost ? looksSentences(words, "script", facts, placeholder) : []),
    factSentence(words, "script.contact", facts.ownerContact, placeholder),
  ].filter(Boolean);
}

export const scriptText = (facts, words) =>
  scriptSentences(facts, words).join(words("grammar.space"));

/** What offices often ask beyond the script. */
export function extraSentences(pet, words, placeholder) {
  return [
    factSentence(words, "script.breed", pet.breed, placeholder),
    factSentence(words, "script.idInfo", pet.idInfo, placeholder),
  ];
}
