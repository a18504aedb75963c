// Drafts and unsaved forms, from format 1.

const DRAFT_TYPES = { Post: "post", Poster: "poster" };
const BASIS = [
  "name",
  "lostPlace",
  "ownerContact",
  "breed",
  "coatColour",
  "marks",
  "species",
  "size",
  "missingAt",
  "language",
];

/**
 * Format 1 did not keep the facts behind an edit, so the owner is asked to check
 * each, except a headline with the pet's name and no number or other animal.
 */
export function withBases(edits, facts) {
  const headline = String(edits.headline ?? "");
  const animal = /\b(dog|cat)\b/i.exec(headline)?.[0].toLowerCase();
  const isCurrent =
    facts.name &&
    headline.includes(facts.name) &&
    !/[\d０-９]/.test(headline) &&
    (!animal || animal === facts.species);
  const headlineBasis = JSON.stringify({ ...facts, language: "en" }, BASIS);
  return isCurrent ? { ...edits, headlineBasis } : edits;
}

export function upgradedForm(form, { facts, offices, drafts }) {
  const { screen, params, values } = form;
  if (params?.next?.name === "Tabs") {
    const name = params.next.params?.params?.screen;
    return { ...form, params: { next: { name } } };
  }
  if (screen === "ContactEditor" && params && !params.id) {
    const { officeType, carried } = params;
    const officeId = offices.find(
      (office) =>
        office.officeType === officeType &&
        office.name === carried?.officeName &&
        office.phone === carried.phone,
    )?.id;
    // The date stands until Call is tapped, as a new call's now does.
    const { contactDate: startedOn, ...typed } = values ?? {};
    return {
      screen,
      params: { officeType, officeId },
      values: { ...typed, startedOn },
    };
  }
  if (facts && (screen === "Post" || screen === "Poster")) {
    // A form now lies over its draft, so what it took out must say so.
    const draftType = DRAFT_TYPES[screen];
    const removed = Object.keys(drafts[draftType] ?? {}).map((n) => [n, null]);
    const edits = withBases(values ?? {}, facts);
    return { ...form, values: { ...Object.fromEntries(removed), ...edits } };
  }
  return null;
}
