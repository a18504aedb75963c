// Every field of a call, with its kind. The editor's blank form, the check of a
// stored form and the query at launch all follow from these.
import { mapValues } from "../forms/checks";

const IN_BOTH = {
  id: "textOrNull",
  officeId: "textOrNull",
  // In a form, these two are null until they are typed.
  officeName: "textOrNull",
  phone: "textOrNull",
  referenceNo: "text",
  notes: "text",
  outcome: "outcome",
  contactDate: "day",
  animalId: "textOrNull",
};

export const FORM_FIELDS = {
  ...IN_BOTH,
  // Each outcome's date has its own place, so a change of mind erases none.
  callAgainOn: "day",
  goBy: "day",
  callOn: "day",
  // The day on which the owner last tapped Call, or else first typed.
  startedOn: "day",
  isDialled: "flag",
  // Typed since the office was last picked.
  isNameFresh: "flag",
  isPhoneFresh: "flag",
};

export const ROW_FIELDS = {
  ...IN_BOTH,
  caseId: "text",
  officeType: "text",
  position: "number",
  nextDay: "day",
  isRuledOut: "flag",
  // Typed in this entry, and not filled in from its office.
  isOwnPhone: "flag",
  // JSON of the plan that went into this entry.
  joinedPlan: "textOrNull",
  updatedAt: "text",
};

const BLANKS = { text: "", flag: false, number: 0 };

export const blankOf = (fields) =>
  mapValues(fields, (kind) => BLANKS[kind] ?? null);

export const CONTACT_RULES = {
  officeName: { limit: 100 },
  referenceNo: { limit: 50 },
  notes: { limit: 2000, multiline: true },
};
