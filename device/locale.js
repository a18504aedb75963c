import { getCalendars, getLocales } from "expo-localization";
import { chooseLanguage } from "../helpers/wording/translate";

const JAPAN_ZONES = ["Asia/Tokyo", "Japan"];

export const appLanguage = () =>
  chooseLanguage(getLocales().map(({ languageCode }) => languageCode));

/** The phone's zone, and the country whose numbers it dials. */
export function phonePlace() {
  const zone = getCalendars()[0].timeZone;
  const inJapan = JAPAN_ZONES.includes(zone);
  const region = inJapan ? "JP" : (getLocales()[0].regionCode ?? "JP");
  return { zone, inJapan, region };
}
