// Drafts and unsaved forms, from format 1.
import { basisKey, basisOf } from "../../helpers/staleFacts";
import { wordsIn } from "../../helpers/language";
import { parseObject } from "../../helpers/storedForms";
import { templateOf } from "../../helpers/templates";

const DRAFT_TYPES = { Post: "post", Poster: "poster" };

/**
 * Format 1 did not keep the facts behind an edit, so the owner is asked to check
 * each, except a headline that has the pet's name and no other animal.
 */
function withBases(draftType, edits, facts) {
  const upgraded = { ...edits };
  const template = templateOf({ draftType, facts, words: wordsIn("en") });
  for (const [name, text] of Object.entries(template)) {
    if (String(edits[name]).trim() === text) delete upgraded[name];
  }
  const headline = String(upgraded.headline ?? "");
  const animal = /\b(dog|cat)\b/i.exec(headline)?.[0].toLowerCase();
  const isOtherAnimal = animal && animal !== facts.species;
  if (facts.name && headline.includes(facts.name) && !isOtherAnimal) {
    upgraded[basisKey("headline")] = basisOf({ facts });
  }
  return upgraded;
}

/** Resolves to the drafts as they now are, by type. */
export async function upgradeDrafts(db, facts) {
  const drafts = {};
  for (const row of await db.getAllAsync("SELECT * FROM drafts")) {
    drafts[row.kind] = withBases(row.kind, parseObject(row.sections), facts);
    await db.runAsync("UPDATE drafts SET sections = ? WHERE kind = ?", [
      JSON.stringify(drafts[row.kind]),
      row.kind,
    ]);
  }
  return drafts;
}

function upgradedForm(form, { facts, offices, drafts }) {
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
    const edits = withBases(draftType, values ?? {}, facts);
    return { ...form, values: { ...Object.fromEntries(removed), ...edits } };
  }
  return null;
}

export async function upgradeForms(db, stored) {
  const rows = await db.getAllAsync("SELECT * FROM unsavedForms");
  for (const { addedOrder, form } of rows) {
    const upgraded = upgradedForm(parseObject(form), stored);
    if (!upgraded) continue;
    await db.runAsync("UPDATE unsavedForms SET form = ? WHERE addedOrder = ?", [
      JSON.stringify(upgraded),
      addedOrder,
    ]);
  }
}
