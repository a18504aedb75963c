/** Gives the page its voice, and kanji their Japanese forms. */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}
