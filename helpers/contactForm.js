import { noonOf } from "./days";
import { checkTexts, checkYear, gatherChecks } from "./forms";
import { checkPhone } from "./phone";
import { cleanText } from "./text";
import { joinParts } from "./wording";

export const CONTACT_RULES = {
  officeName: { limit: 100 },
  referenceNo: { limit: 50 },
  notes: { limit: 2000, multiline: true },
};

/** `carried` is what `carriedOver` gave for a known office, if any. */
export function newContactValues(today, carried) {
  return {
    contactDate: today,
    officeName: "",
    phone: "",
    referenceNo: "",
    notes: "",
    outcome: "spoke",
    ...carried,
  };
}

export function carriedOver({ name, phone, referenceNo }) {
  return { officeName: name, phone, referenceNo };
}

function checkContactDate(day, today, savedDay) {
  if (!day) return { error: { message: "Enter the date of the call." } };
  // Travel can put a saved date in the future; that must not block an edit.
  if (day > today && day !== savedDay) {
    return { error: { message: "Date cannot be in the future" } };
  }
  const error = checkYear(noonOf(day));
  return error ? { error } : { value: day };
}

/** The phone's check, with a one-tap offer where a number can be picked out. */
export function checkContactPhone({ phone, notes }) {
  const { value, error } = checkPhone(phone);
  if (!error) return { value };
  const offer = error.number && {
    label: `Use ${error.number}`,
    // The pasted text goes to Notes, so that an extension survives.
    change: {
      phone: error.number,
      notes: joinParts([notes.trimEnd(), cleanText(phone)], "\n"),
    },
  };
  return { error: { message: error.message, offer } };
}

/** Errors come in the order of the fields on screen. */
export function checkContact(values, today, savedDay) {
  const { officeName, referenceNo, notes } = checkTexts(values, CONTACT_RULES);
  return gatherChecks({
    contactDate: checkContactDate(values.contactDate, today, savedDay),
    officeName,
    phone: checkContactPhone(values),
    outcome: { value: values.outcome },
    referenceNo,
    notes,
  });
}
