// Drafts and unsaved forms, from format 1. A row that cannot be understood is
// left as it is, for the reader to pass over.
import { basisKey, basisOf, factsUsed } from "../../helpers/drafts";
import { wordsIn } from "../../helpers/language";
import { asClause } from "../../helpers/sentences";
import { parseObject } from "../../helpers/storedForms";
import { templateOf } from "../../helpers/templates";
import { formatMoment } from "../../helpers/wording";

const DRAFT_TYPES = { Post: "post", Poster: "poster" };

/**
 * Format 1 did not keep the facts behind an edit. One that holds all of
 * today's is taken as up to date, and any other is left for the owner to check.
 */
function withBases(draftType, edits, facts) {
  const words = wordsIn("en");
  const asWritten = {
    ...facts,
    species: "",
    missingAt: formatMoment(facts.missingAt, words),
  };
  const upgraded = { ...edits };
  const template = templateOf(draftType, facts, words);
  for (const name of Object.keys(template)) {
    if (typeof edits[name] !== "string") continue;
    const isUpToDate = factsUsed(draftType, name).every((fact) =>
      edits[name].includes(asClause(asWritten[fact], words)),
    );
    if (edits[name].trim() === template[name]) delete upgraded[name];
    else if (isUpToDate) {
      upgraded[basisKey(name)] = basisOf({ draftType, facts }, name);
    }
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
  if (params?.carried) {
    const { officeType, carried } = params;
    const officeId = offices.find(
      (office) =>
        office.officeType === officeType &&
        office.name === carried.officeName &&
        office.phone === carried.phone,
    )?.id;
    return { ...form, params: { officeType, officeId } };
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
