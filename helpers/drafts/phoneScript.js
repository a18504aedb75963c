import { isAnyoneElse, referencesOf } from "../log/entries";
import { gotThrough, isMatch } from "../log/outcomes";
import { formatSpokenMoment } from "../wording/format";
import {
  animalWord,
  factSentence,
  looksSentences,
  placePhrase,
  sentence,
} from "./factSentences";

/** Why the owner is ringing an office that has these other `entries`. */
export function purposeOf(office, isFound) {
  if (isAnyoneElse(office)) return { purpose: isFound ? "thanks" : "enquiry" };
  const { entries } = office;
  // A reference that came with a match is that animal's, and not the report's.
  const [referenceNo] = referencesOf({
    entries: entries.filter((entry) => !isMatch(entry)),
  });
  const searching =
    referenceNo || entries.some(gotThrough) ? "followUp" : "report";
  return { purpose: isFound ? "found" : searching, referenceNo };
}

/**
 * The phone script's parts in the language of `words`, each at the same index in
 * every language. `facts` is the pet with `missingAt` and `today`, and may add a
 * `purposeOf`. An empty field reads as `placeholder`, or without one is blank.
 */
export function scriptParts(facts, words, placeholder = "") {
  const { purpose, species, breed } = facts;
  const fact = (name, typed) => factSentence(words, name, typed, placeholder);
  const place = placePhrase(facts.lostPlace || placeholder, words);
  const loss = [
    sentence(words, place ? "script.lostWithPlace" : "script.lost", {
      animal: animalWord(species, words),
      moment: formatSpokenMoment(facts.missingAt, facts.today, words),
      place,
    }),
    // "My pet" does not say what it is. The English template has no such line.
    breed &&
      (species ?? "other") === "other" &&
      words("script.animal", { value: breed }),
  ];
  const isLost = purpose !== "found" && purpose !== "thanks";
  return [
    purpose && words(`script.purposes.${purpose}`),
    factSentence(words, "reference", facts.referenceNo),
    ...(isLost ? loss : []),
    fact("name", facts.name),
    ...(isLost ? looksSentences(words, facts, placeholder) : []),
    fact("contact", facts.ownerContact),
  ];
}

export const scriptSentences = (facts, words) =>
  scriptParts(facts, words).filter(Boolean);

export const scriptText = (facts, words) =>
  scriptSentences(facts, words).join(words("grammar.between"));

/** What offices often ask beyond the script. */
export const extraSentences = (pet, words, placeholder) => [
  factSentence(words, "breed", pet.breed, placeholder),
  factSentence(words, "idInfo", pet.idInfo, placeholder),
];
