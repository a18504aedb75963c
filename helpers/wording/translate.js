import Polyglot from "node-polyglot";
import catalogues from "../../content/languages";

export const LANGUAGES = Object.keys(catalogues);

/** The first of the phone's languages that the app speaks. */
export function chooseLanguage(preferred) {
  return preferred.find((code) => LANGUAGES.includes(code)) ?? LANGUAGES[0];
}

const translators = new Map();

/** Gives `words(key, values)`, where a `count` also chooses the plural form. */
export function wordsIn(locale) {
  if (!translators.has(locale)) {
    const polyglot = new Polyglot({ locale, phrases: catalogues[locale]() });
    translators.set(locale, (key, values) =>
      polyglot.t(key, { ...values, smart_count: values?.count }),
    );
  }
  return translators.get(locale);
}

let appLanguage = LANGUAGES[0];

export function setAppLanguage(language) {
  appLanguage = language;
}

export const isAppLanguage = (language) => language === appLanguage;

/** Wording in the app's language. Call it when drawing, never at load. */
export const t = (key, values) => wordsIn(appLanguage)(key, values);

/** Labels by value, for a group of choices whose wording is under `scope`. */
export const labelsOf = (scope, values) =>
  Object.fromEntries(values.map((value) => [value, t(`${scope}.${value}`)]));

/** What a task or a checklist item under `scope` asks for, and how to do it. */
export const itemWording = (scope) => ({
  text: t(`${scope}.text`),
  how: t(`${scope}.how`),
});
