// What Save asks of a `draft`. Answers are labels by id, in the order offered.
import { labelsOf, t } from "../wording/translate";
import {
  animalsIn,
  besideEntry,
  findById,
  NEW,
  officesWithEntries,
} from "./entries";
import { animalLabel, officeLabel } from "./logWording";
import { isCall, isMatch, isPlan, OUTCOMES } from "./outcomes";
import { officeOf, pickOffice } from "./placement";

export const withChange = (draft, change) => ({
  ...draft,
  values: { ...draft.values, ...change },
});

/** "Not called yet" is only for an office with no other call, or its own old note. */
export function mayPlanAt(draft, office) {
  const isOwnNote = isPlan(draft.saved) && draft.saved.officeId === office?.id;
  return (
    !office ||
    isOwnNote ||
    besideEntry(draft.log, office, draft.saved.id).calls.length === 0
  );
}

export function outcomeAnswers(draft, office) {
  const mayPlan = isPlan(draft.values) || mayPlanAt(draft, office);
  return labelsOf(
    "outcome",
    OUTCOMES.filter((outcome) => mayPlan || isCall({ outcome })),
  );
}

/** The kind's offices, the one that the entry came from first. */
export function officesOffered({ log, saved }) {
  const isOrigin = ({ id }) => id === saved.officeId;
  return officesWithEntries(log).sort((a, b) => isOrigin(b) - isOrigin(a));
}

/** The animals at the office that this match may be about: open, or its own. */
export const animalsOffered = (draft, office) =>
  animalsIn(besideEntry(draft.log, office, draft.saved.id).entries).filter(
    ({ id, isRuledOut }) => !isRuledOut || id === draft.saved.animalId,
  );

const answersFrom = ({ today }, items, labelOf, last) =>
  Object.fromEntries([
    ...items.map((item) => [item.id, labelOf(item, today)]),
    [NEW, last],
  ]);

export const animalAnswers = (draft, animals) =>
  answersFrom(draft, animals, animalLabel, t("editor.anotherAnimal"));

/** A saved match that stays at its office has been answered for already. */
function isAnimalKnown({ values, saved }, office, animals) {
  const isAsSaved =
    isMatch(saved) &&
    saved.officeId === office.id &&
    saved.animalId === values.animalId;
  return (
    animals.length === 0 ||
    isAsSaved ||
    values.animalId === NEW ||
    Boolean(findById(animals, values.animalId))
  );
}

/** The answers on offer for each question that is still open, by its field. */
export function openQuestions(draft) {
  const office = officeOf(draft);
  const animals =
    office && isMatch(draft.values) && animalsOffered(draft, office);
  return {
    ...(!draft.values.outcome && { outcome: outcomeAnswers(draft, office) }),
    ...(!office && {
      officeId: answersFrom(
        draft,
        officesOffered(draft),
        officeLabel,
        t("editor.newOffice"),
      ),
    }),
    ...(animals &&
      !isAnimalKnown(draft, office, animals) && {
        animalId: animalAnswers(draft, animals),
      }),
  };
}

/** The change to the form for `answers`, which are ids by field. */
export const changeFor = ({ values }, { officeId, ...answers }) => ({
  ...answers,
  ...(officeId && pickOffice(values, officeId)),
  // The answer saves at once, so it must not refill a number that was cleared.
  ...(officeId === values.officeId && { phone: values.phone }),
});
