// Sets the owner's own text into sentences. `words` is a language's wording,
// whose `grammar` has the patterns that keep such a sentence readable.
import { cleanText } from "./text";

const LAST_MARKS = /[\s.,。、．，]+$/;
const ENDS_IN_MARK = /[.,;!?…。、．，！？]$/;

const pattern = (words, name) => new RegExp(words(`grammar.${name}`), "i");

/** Typed lines as one phrase, without a stop that would double the next. */
export function asClause(typed, words) {
  return cleanText(typed ?? "", { multiline: true })
    .split(/\s*\n\s*/)
    .reduce((clause, line) => {
      const link = ENDS_IN_MARK.test(clause) ? "space" : "comma";
      return clause + words(`grammar.${link}`) + line;
    })
    .replace(LAST_MARKS, "");
}

export const sentence = (words, key, values) =>
  words(key, values).replace(pattern(words, "doubledEnding"), "");

/** "near the park", unless the owner's words already say where: "in front of". */
export function placePhrase(typed, words) {
  const place = asClause(typed, words).replace(pattern(words, "placeTail"), "");
  const position = pattern(words, "position");
  return position.test(place)
    ? place.replace(position, (word) => word.toLowerCase())
    : place && words("grammar.near", { place });
}

export const animalWord = (species, words) =>
  words(`animal.${species ?? "other"}`);

/** One fact as a sentence. Empty, it reads as `placeholder` or is left out. */
export function factSentence(words, key, typed, placeholder = "") {
  const value = asClause(typed, words) || placeholder;
  return value && sentence(words, key, { value });
}

/** Coat, size and marks, in the wording under `scope`. */
export function looksSentences(words, scope, pet, placeholder = "") {
  const coat = asClause(pet.coatColour, words) || placeholder;
  const size = pet.size ? words(`sizeWord.${pet.size}`) : placeholder;
  return [
    coat && size
      ? sentence(words, `${scope}.coatAndSize`, { coat, size })
      : factSentence(words, `${scope}.${coat ? "coat" : "size"}`, coat || size),
    factSentence(words, `${scope}.marks`, pet.marks, placeholder),
  ];
}
