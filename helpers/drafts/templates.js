// The post and the poster as the profile fills them. The collar and microchip
// text is never used: it proves a claim.
import { mapValues } from "../forms/checks";
import { countCharacters } from "../forms/typedText";
import { formatSpokenMoment, joinLines, joinParts } from "../wording/format";
import {
  animalWord,
  factSentence,
  looksSentences,
  placePhrase,
  sentence,
} from "./factSentences";

export const HEADLINE_LIMIT = 100;

// The parts that fill each section, a line each.
export const SECTIONS = {
  post: {
    headline: ["headline"],
    when: ["when"],
    where: ["where"],
    description: ["name", "looks", "noChasing"],
    contact: ["labelledContact"],
  },
  poster: {
    headline: ["headline"],
    description: ["name", "when", "where", "looks", "noChasing"],
    contact: ["contact"],
  },
};

export function templateOf(draftType, facts, words) {
  const { name, missingAt, today } = facts;
  const animal = animalWord(facts.species, words);
  const plain = words("template.headline", { animal });
  const named = words("template.namedHeadline", { animal, name });
  const headline =
    name && countCharacters(named) <= HEADLINE_LIMIT ? named : plain;
  const place = placePhrase(facts.lostPlace, words);
  const looks = [
    factSentence(words, "breed", facts.breed),
    ...looksSentences(words, facts),
  ];
  const parts = {
    headline,
    name: headline === plain && factSentence(words, "name", name),
    when: words("template.when", {
      moment: formatSpokenMoment(missingAt, today, words),
    }),
    where: place && sentence(words, "template.where", { place }),
    looks: joinParts(looks, words("grammar.between")),
    noChasing: words("template.noChasing"),
    contact: facts.ownerContact,
    labelledContact:
      facts.ownerContact &&
      words("template.contact", { value: facts.ownerContact }),
  };
  return mapValues(SECTIONS[draftType], (names) =>
    joinLines(names.map((part) => parts[part])),
  );
}
