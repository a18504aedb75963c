import { mapValues } from "../forms/checks";

/**
 * What the owner fills in for a call or a plan, in the editor's order, which is
 * also that of its errors. The blank form, its checks, its stored copy, the saved
 * row and the query at launch all follow from this list.
 */
export const ENTRY_FIELDS = {
  phone: { kind: "phone" },
  outcome: { kind: "outcome" },
  seenPlace: { kind: "text", limit: 100, ifBlank: "sighting.noPlace" },
  seenAt: { kind: "seenTime" },
  notes: { kind: "text", limit: 2000, multiline: true },
  goBy: { kind: "laterDay" },
  description: { kind: "text", limit: 100, multiline: true },
  animalId: { kind: "id" },
  callAgainOn: { kind: "laterDay" },
  callOn: { kind: "laterDay" },
  referenceNo: { kind: "text", limit: 50 },
  askFor: { kind: "text", limit: 50 },
  contactDate: { kind: "callDay" },
};

export const FORM_FIELDS = {
  id: { kind: "id" },
  // The office that the entry came from, or whose chip was tapped.
  officeId: { kind: "id" },
  officeName: { kind: "text", limit: 100 },
  ...ENTRY_FIELDS,
  // The day on which the owner last tapped Call, or else first typed.
  startedOn: { kind: "day" },
  // Either makes a call worth keeping with nothing typed.
  isDialled: { kind: "flag" },
  isSaveBegun: { kind: "flag" },
};

export const ROW_FIELDS = {
  id: { kind: "id" },
  caseId: { kind: "id" },
  officeId: { kind: "id" },
  officeType: { kind: "id" },
  ...ENTRY_FIELDS,
  position: { kind: "number" },
  matchStatus: { kind: "matchStatus" },
  updatedAt: { kind: "instant" },
};

/** What a card's own screen edits. */
export const CARD_FIELDS = {
  description: ROW_FIELDS.description,
  goBy: ROW_FIELDS.goBy,
  matchStatus: ROW_FIELDS.matchStatus,
};

const BLANKS = { text: "", phone: "", flag: false };

export const blankOf = (fields) =>
  mapValues(fields, ({ kind }) => BLANKS[kind] ?? null);
