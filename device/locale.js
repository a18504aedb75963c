import { getCalendars, getLocales } from "expo-localization";

const JAPAN_ZONES = ["Asia/Tokyo", "Japan"];

/** The phone's languages in order, and the country whose numbers it dials. */
export function phoneLocale() {
  const locales = getLocales();
  const inJapan = JAPAN_ZONES.includes(getCalendars()[0].timeZone);
  return {
    languages: locales.map(({ languageCode }) => languageCode),
    inJapan,
    region: inJapan ? "JP" : (locales[0].regionCode ?? "JP"),
  };
}

/** A phone knows the app's language already, from app.config.js. */
export function declareLanguage() {}
