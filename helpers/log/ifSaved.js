// What the editor can say in advance, by saving the form at `office` on a copy
// of the log. The form may not be valid yet.
import { t } from "../wording/translate";
import { cardWarning } from "./cardWording";
import { contactDateOf, entryOf, storedEntry } from "./contactForm";
import {
  entriesAt,
  findById,
  NEW_OFFICE,
  NOBODY,
  officeWithEntries,
} from "./entries";
import { followUpOf } from "./followUp";
import { withEntry, withOffice } from "./logChanges";
import { officeTitle } from "./logWording";
import { isMatch, isPlan } from "./outcomes";

function logIfSaved(editing, office) {
  const { log, values, officeType, today } = editing;
  const entry = entryOf(editing, {
    ...values,
    officeId: office.id,
    contactDate: contactDateOf(editing) || today,
  });
  return withEntry(withOffice(log, { ...office, officeType }), entry, editing);
}

/** The office's follow-up. `isLatest` says whether this entry decides it. */
export function followUpIfSaved(editing, office) {
  const at = office === NOBODY ? NEW_OFFICE : office;
  const withIt = officeWithEntries(logIfSaved(editing, at), at.id);
  return {
    ...followUpOf(withIt, editing),
    isLatest: withIt.entries[0].id === editing.values.id,
  };
}

/** Says so if a plan's own day will not be the day on which its office is due. */
export function planDayWarning(editing, office) {
  const { values, isFound } = editing;
  const isIgnored =
    isPlan(values) &&
    values.callOn &&
    !isFound &&
    followUpIfSaved(editing, office).dueDay !== values.callOn;
  return isIgnored ? t("editor.planDayIgnored") : null;
}

export function officeWarningIfSaved(editing, office) {
  const { log } = editing;
  const ownId = storedEntry(editing)?.officeId;
  const isEmptied = ownId !== office.id && entriesAt(log, ownId).length === 1;
  return isEmptied
    ? t("editor.officeGoes", {
        name: officeTitle(findById(log.offices, ownId)),
      })
    : null;
}

export function cardWarningsIfSaved(editing, office) {
  const { log, baseline, values, today } = editing;
  if (!isMatch(baseline)) return [];
  const change = {
    before: log,
    after: logIfSaved(editing, office),
    expected: isMatch(values) ? { ...values, goBy: values.goBy || null } : {},
    today,
  };
  return [...new Set([baseline.animalId, values.animalId])]
    .map((animalId) => cardWarning(animalId, change))
    .filter(Boolean);
}
