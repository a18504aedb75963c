// Sets the owner's text down as typed. `words` is a language's wording: English
// puts a fact in a sentence, and Japanese after a label on a line of its own.
const ENDS_IN_MARK = /[.,;!?…。、．，！？]$/;

/** Closed as the language closes a fact, unless the owner closed it already. */
export function sentence(words, key, values) {
  const text = words(key, values);
  return ENDS_IN_MARK.test(text) ? text : text + words("grammar.end");
}

/** One fact. Empty, it reads as `placeholder` or is left out. */
export function factSentence(words, name, typed, placeholder = "") {
  const value = typed || placeholder;
  return value && sentence(words, `facts.${name}`, { value });
}

// English adds "near", unless the owner's words begin with one like it.
const OWN_POSITION =
  /^(near|at|in|on|by|from|off|outside|inside|behind|beside|around|opposite|under|between|along|across|next|close|just|somewhere) /i;

export const placePhrase = (place, words) =>
  !place || OWN_POSITION.test(place) ? place : words("grammar.near", { place });

export const animalWord = (species, words) =>
  words(`animal.${species ?? "other"}`);

/** Coat, size and marks. */
export function looksSentences(words, pet, placeholder = "") {
  const coat = pet.coatColour || placeholder;
  const size = pet.size ? words(`sizeWord.${pet.size}`) : placeholder;
  return [
    ...(coat && size && !ENDS_IN_MARK.test(coat)
      ? [sentence(words, "facts.coatAndSize", { coat, size }), ""]
      : [factSentence(words, "coat", coat), factSentence(words, "size", size)]),
    factSentence(words, "marks", pet.marks, placeholder),
  ];
}
