// What Save and Delete do. Each yields the questions that it must ask, for
// `askInTurn`, and returns what to store.
import { gatherChecks, isEmpty, refusal } from "../forms/checks";
import { t } from "../wording/translate";
import { decideNews } from "./animalNews";
import { cardWarning } from "./cardWording";
import { checkContactForm, entryOf, storedEntry } from "./contactForm";
import { entriesAt, isIdentified, NEW } from "./entries";
import { withEntry, withOffice, withoutEntry } from "./logChanges";
import { decideNumberLeft, decideNumbers } from "./officeNumbers";
import { isCall, isMatch, isPlan, OUTCOMES } from "./outcomes";
import { decideMatch } from "./whichAnimal";
import { knownOffice, decideOffice } from "./whichOffice";

/** "Not called yet" is for an office with no other call. A saved plan stays one. */
const mayPlanAt = ({ log, baseline }, office) =>
  isPlan(baseline) ||
  !entriesAt(log, office?.id).some(
    (entry) => isCall(entry) && entry.id !== baseline.id,
  );

export const outcomesOffered = (editing, office) =>
  isPlan(editing.values) || mayPlanAt(editing, office)
    ? OUTCOMES
    : OUTCOMES.filter((outcome) => isCall({ outcome }));

const howDidItGo = (editing) => ({
  scope: "asks.outcome",
  answers: outcomesOffered(editing, knownOffice(editing)).map((id) => ({
    id,
    label: t(`outcome.${id}`),
  })),
});

function checkPlan(editing, office, phone) {
  if (!mayPlanAt(editing, office))
    return { outcome: refusal("editor.hasCalls") };
  return isIdentified({ name: office.name, phone })
    ? {}
    : { officeName: refusal("editor.blankPlan") };
}

/**
 * Returns `errors` by field, or else the new `log`. With that may come a `notice`
 * for the owner, and the ids of `cardsToOpen` for their date.
 */
export function* decideSave(typed, newId) {
  const { clean, errors } = checkContactForm(typed);
  if (!isEmpty(errors)) return { errors };
  const editing = { ...typed, values: clean };
  const { officeType } = editing;

  const outcome = clean.outcome ?? (yield howDidItGo(editing));
  const { office, phone: given } = yield* decideOffice(editing);
  const phone = storedEntry(editing) ? given : given || office.phone;
  const refusals = isPlan({ outcome }) ? checkPlan(editing, office, phone) : {};
  if (!isEmpty(refusals)) return { errors: gatherChecks(refusals).errors };

  const officeId = office.id === NEW ? newId() : office.id;
  // An answer can set the outcome, whose fields the form may already hold.
  function entryAs(anOutcome) {
    const values = { ...typed.values, outcome: anOutcome };
    return entryOf(editing, {
      ...checkContactForm({ ...typed, values }).clean,
      officeId,
      phone,
    });
  }
  const entry = entryAs(outcome);
  const placed = withEntry(
    withOffice(editing.log, { ...office, id: officeId, officeType }),
    entry,
    editing,
  );
  const numbered = yield* decideNumbers(editing, placed, entry);
  return isMatch(entry)
    ? yield* decideMatch(editing, numbered, entry, newId)
    : yield* decideNews(editing, numbered, entry, entryAs("match"));
}

/** Returns the new `log`. */
export function* decideDelete(editing) {
  const { log: before, today } = editing;
  const entry = storedEntry(editing);
  const after = withoutEntry(before, entry.id);
  const isLast = entriesAt(after, entry.officeId).length === 0;
  yield {
    scope: `editor.${isLast ? "removeLast" : "remove"}.${isPlan(entry) ? "plan" : "call"}`,
    values: {
      warning: cardWarning(entry.animalId, { before, after, today }) ?? "",
    },
  };
  return { log: yield* decideNumberLeft(editing, after, entry) };
}
