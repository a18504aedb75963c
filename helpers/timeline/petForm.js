import {
  checkTexts,
  checkYear,
  gatherChecks,
  refusal,
  yesterdayOffers,
} from "../forms/checks";
import { t } from "../wording/translate";

export const SPECIES = ["dog", "cat", "other"];
export const SIZES = ["small", "medium", "large"];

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

/** `foundAt` is given while the pet is found, and the time must precede it. */
export function checkMissingAt(missingAt, { now, baselineMissingAt, foundAt }) {
  if (!missingAt) return refusal("pet.noTime");
  // A clock set back must not block editing the rest of the profile.
  if (missingAt === baselineMissingAt) return { value: missingAt };
  const picked = new Date(missingAt);
  if (picked > now) {
    const check = (instant) => checkMissingAt(instant, { now, foundAt });
    return refusal(
      "pet.futureTime",
      yesterdayOffers("missingAt", missingAt, now, check),
    );
  }
  if (foundAt && picked > new Date(foundAt)) {
    // This offer changes no value: it leads to a new search.
    return refusal("pet.afterFound", [{ label: t("found.again.label") }]);
  }
  return checkYear(picked, missingAt);
}

/** Checks Setup and the Pet profile, which edit the same values. */
export function checkPetForm(values, times) {
  return gatherChecks({
    missingAt: checkMissingAt(values.missingAt, times),
    species: { value: values.species },
    size: { value: values.size },
    ...checkTexts(values, PET_RULES),
  });
}
