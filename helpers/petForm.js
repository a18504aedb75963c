import { addDays } from "date-fns/addDays";
import { dayOf } from "./days";
import { checkTexts, checkYear, gatherChecks } from "./forms";

const PET_TEXT = { limit: 200 };

// In screen order, so that the first error is the highest on the page.
export const PET_RULES = {
  lostPlace: PET_TEXT,
  name: PET_TEXT,
  breed: PET_TEXT,
  coatColour: PET_TEXT,
  marks: { ...PET_TEXT, multiline: true },
  idInfo: PET_TEXT,
  ownerContact: { ...PET_TEXT, multiline: true },
};

export const EMPTY_PET = {
  ...Object.fromEntries(Object.keys(PET_RULES).map((name) => [name, ""])),
  species: null,
  size: null,
};

// 23:30 picked at 00:15 means last night.
function yesterdayOffer(picked, now) {
  if (dayOf(picked) !== dayOf(now)) return undefined;
  return {
    label: "Use this time yesterday",
    change: { missingAt: addDays(picked, -1).toISOString() },
  };
}

export function checkMissingAt(missingAt, now, savedMissingAt) {
  if (!missingAt) return { error: { message: "Enter a date and a time." } };
  const picked = new Date(missingAt);
  // A clock set back must not block editing the rest of the profile.
  if (picked > now && missingAt !== savedMissingAt) {
    const offer = yesterdayOffer(picked, now);
    return { error: { message: "Time cannot be in the future", offer } };
  }
  const error = checkYear(picked);
  return error ? { error } : { value: missingAt };
}

/** Checks Setup and the Pet profile, which edit the same values. */
export function checkPetForm(values, now, savedMissingAt) {
  return gatherChecks({
    missingAt: checkMissingAt(values.missingAt, now, savedMissingAt),
    species: { value: values.species },
    size: { value: values.size },
    ...checkTexts(values, PET_RULES),
  });
}
