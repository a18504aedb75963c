// What Save does with a `draft`: refuse it, ask, or give what to store.
import { gatherChecks, refusal } from "../forms/checks";
import { contactChecks } from "./contactForm";
import { findById, NEW } from "./entries";
import { officeAfterSave } from "./officeDetails";
import { isMatch, isPlan, meaningOf } from "./outcomes";
import { officeOf } from "./placement";
import {
  animalsOffered,
  changeFor,
  mayPlanAt,
  openQuestions,
  withChange,
} from "./saveQuestions";

function planRefusals(draft, office, { officeName, phone }) {
  if (!office || !isPlan(draft.values)) return {};
  if (!mayPlanAt(draft, office)) return { outcome: refusal("editor.hasCalls") };
  const isBlank = officeName.value === "" && phone.value === "";
  return isBlank ? { officeName: refusal("editor.blankPlan") } : {};
}

/** A call that leaves an office leaves behind the reference that it copied there. */
function referenceAt({ log, saved }, office, referenceNo) {
  const index = log.entries.findIndex(({ id }) => id === saved.id);
  const isCopy = log.entries
    .slice(0, index < 0 ? undefined : index)
    .some(
      (e) => e.officeId === saved.officeId && e.referenceNo === referenceNo,
    );
  return office.id !== saved.officeId && isCopy ? "" : referenceNo;
}

/** The animal that was named; else the entry's own, unless others share that. */
function animalAt(draft, office, entry) {
  if (!isMatch(draft.values)) return { animalId: null, isRuledOut: false };
  const animals = animalsOffered(draft, office);
  const named = findById(animals, draft.values.animalId);
  if (named) return { animalId: named.id, isRuledOut: named.isRuledOut };
  return entry?.animalId && !findById(animals, entry.animalId)
    ? { animalId: entry.animalId, isRuledOut: entry.isRuledOut }
    : { animalId: NEW, isRuledOut: false };
}

function rowsOf(draft, office, clean) {
  const { log, values, officeType } = draft;
  const { officeName, phone, notes, outcome, contactDate } = clean;
  const entry = findById(log.entries, values.id);
  const keepsOwnPhone = Boolean(entry?.isOwnPhone) && entry.phone === phone;
  return {
    office: {
      ...officeAfterSave(draft, { name: officeName, phone }),
      officeType,
    },
    entry: {
      id: values.id,
      officeType,
      officeName,
      phone,
      notes,
      outcome,
      contactDate,
      ...animalAt(draft, office, entry),
      referenceNo: referenceAt(draft, office, clean.referenceNo),
      nextDay: clean[meaningOf(values).date] ?? null,
      isOwnPhone: values.phone !== null || keepsOwnPhone,
    },
  };
}

/** Gives `errors` by field; without any, `questions`; without any, `clean` rows. */
export function decideSave(typed) {
  const office = officeOf(typed);
  // An office that is known without a tap is filled in as if it had one.
  const isUnpicked = office && office.id !== typed.values.officeId;
  const draft = isUnpicked
    ? withChange(typed, changeFor(typed, { officeId: office.id }))
    : typed;
  const checks = contactChecks(draft);
  const { clean, errors } = gatherChecks({
    ...checks,
    ...planRefusals(draft, office, checks),
  });
  if (Object.keys(errors).length > 0) return { errors };
  const questions = openQuestions(draft);
  if (Object.keys(questions).length > 0) return { errors, questions };
  return { errors, clean: rowsOf(draft, office, clean) };
}
