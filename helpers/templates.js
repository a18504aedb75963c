// The post and the poster as the profile fills them. `facts` is the pet with
// `missingAt`. The collar and microchip text is never used: it proves a claim.
import {
  animalWord,
  asClause,
  factSentence,
  looksSentences,
  placePhrase,
  sentence,
} from "./sentences";
import { countCharacters } from "./text";
import { formatMoment, joinLines, joinParts } from "./wording";

export const HEADLINE_LIMIT = 100;

// Each part names the facts that it uses, and writes one line of sentences.
const PARTS = {
  headline: {
    uses: ["species", "name"],
    write(facts, words) {
      const animal = animalWord(facts.species, words);
      const name = asClause(facts.name, words);
      const named = words("template.namedHeadline", { animal, name });
      const fits = name && countCharacters(named) <= HEADLINE_LIMIT;
      return [fits ? named : words("template.headline", { animal })];
    },
  },
  when: {
    uses: ["missingAt"],
    write: ({ missingAt }, words) => [
      words("template.when", { moment: formatMoment(missingAt, words) }),
    ],
  },
  where: {
    uses: ["lostPlace"],
    write({ lostPlace }, words) {
      const place = placePhrase(lostPlace, words);
      return [place && sentence(words, "template.where", { place })];
    },
  },
  looks: {
    uses: ["breed", "coatColour", "size", "marks"],
    write: (facts, words) => [
      factSentence(words, "template.breed", facts.breed),
      ...looksSentences(words, "template", facts),
    ],
  },
  noChasing: { uses: [], write: (_, words) => [words("template.noChasing")] },
  contact: { uses: ["ownerContact"], write: (facts) => [facts.ownerContact] },
};

const { headline, when, where, looks, noChasing, contact } = PARTS;

export const SECTIONS = {
  post: {
    headline: [headline],
    when: [when],
    where: [where],
    description: [looks, noChasing],
    contact: [contact],
  },
  poster: {
    headline: [headline],
    description: [when, where, looks, noChasing],
    contact: [contact],
  },
};

export const sentencesOf = (parts, facts, words) =>
  parts.flatMap((part) => part.write(facts, words));

export function templateOf({ draftType, facts, words }) {
  const textOf = (part) =>
    joinParts(part.write(facts, words), words("grammar.space"));
  return Object.fromEntries(
    Object.entries(SECTIONS[draftType]).map(([name, parts]) => [
      name,
      joinLines(parts.map(textOf)),
    ]),
  );
}
