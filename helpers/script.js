import {
  animalWord,
  factSentence,
  looksSentences,
  placePhrase,
  sentence,
} from "./sentences";
import { formatMoment } from "./wording";

/**
 * The phone script's sentences in the language of `words`. An empty field reads
 * as `placeholder`, or without one is left out.
 */
export function scriptSentences(pet, missingAt, words, placeholder = "") {
  const place =
    placePhrase(pet.lostPlace, words) || placePhrase(placeholder, words);
  return [
    sentence(words, place ? "script.openingWithPlace" : "script.opening", {
      animal: animalWord(pet.species, words),
      moment: formatMoment(missingAt, words),
      place,
    }),
    factSentence(words, "script.name", pet.name, placeholder),
    ...looksSentences(words, "script", pet, placeholder),
    factSentence(words, "script.contact", pet.ownerContact, placeholder),
  ].filter(Boolean);
}

export function scriptText(pet, missingAt, words) {
  return scriptSentences(pet, missingAt, words).join(words("grammar.space"));
}

/** What offices often ask beyond the script. */
export function extraSentences(pet, words, placeholder) {
  return [
    factSentence(words, "script.breed", pet.breed, placeholder),
    factSentence(words, "script.idInfo", pet.idInfo, placeholder),
  ];
}
