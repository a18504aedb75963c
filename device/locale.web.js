// Not expo-localization, which in a browser starts Intl's formatters for details
// that the app never uses, and so adds a tenth to launch.
const JAPAN_ZONE_NAME = /\(.*(Jap|JST|日本)/;

export function phoneLocale() {
  const tags = navigator.languages;
  const inJapan = JAPAN_ZONE_NAME.test(new Date().toString());
  return {
    languages: tags.map((tag) => tag.split("-")[0]),
    inJapan,
    region: inJapan ? "JP" : (/-([A-Z]{2})\b/.exec(tags[0])?.[1] ?? "JP"),
  };
}

/** Gives the page its voice, and kanji their Japanese forms. */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}
