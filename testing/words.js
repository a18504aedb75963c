// The catalogues, for tools that drive the app in either language from Node.
const Polyglot = require("node-polyglot");
const languages = require("../content/languages");

const LOCALES = { en: "en-GB", ja: "ja-JP" };

function wordsIn(locale) {
  const polyglot = new Polyglot({ locale, phrases: languages[locale]() });
  return (key, values) => polyglot.t(key, values);
}

/** A language's phrases by their whole key. */
const phrasesIn = (locale) =>
  new Polyglot({ phrases: languages[locale]() }).phrases;

module.exports = { LOCALES, phrasesIn, wordsIn };
