// What Save asks about a Possible match: which animal, where it is, and by when.
import { formatDay, joinLines } from "../wording/format";
import { t } from "../wording/translate";
import { cardsIn, findCard, isOpen, isSent, isStillThere } from "./cards";
import {
  animalLabel,
  cardSummary,
  cardText,
  standingLines,
} from "./cardWording";
import { findById, isAnyoneElse, isIdentified, NEW } from "./entries";
import { withEntriesChanged, withEntry, withoutEntry } from "./logChanges";
import { kindTitle, officeOrKindTitle } from "./logWording";
import { isMatch } from "./outcomes";

/** The cards of other calls that a match could be about. */
export function cardsOffered({ log, today }, { id, officeId, animalId }) {
  const isOffered = (card) =>
    card.id === animalId ||
    card.office.id === officeId ||
    (isAnyoneElse(card.office) ? isSent(card) : isOpen(card));
  return cardsIn(withoutEntry(log, id), today).filter(isOffered);
}

export const animalAnswer = (card, today) => ({
  id: card.id,
  label: t("asks.animal.same", { animal: animalLabel(card, today) }),
  detail: joinLines([
    officeOrKindTitle(card.office),
    ...standingLines(card, today),
  ]),
});

/** The log with `entry` as a Possible match about `card`'s animal. */
export function withMatch(log, entry, card, editing) {
  const isStillSent = isSent(card) && card.office.id === entry.officeId;
  const matchStatus = isStillSent ? "sent" : "there";
  return withEntry(log, { ...entry, animalId: card.id, matchStatus }, editing);
}

export const hasMoved = (card, log) =>
  findCard(log, card.id).office.id !== card.office.id;

const dateNote = (key, goBy) => goBy && t(key, { day: formatDay(goBy) });

/** A call that only spoke of an animal elsewhere keeps what was typed about it. */
function asSpokenOf(entry) {
  const { notes, description, goBy } = entry;
  return {
    ...entry,
    outcome: "spoke",
    notes: joinLines([notes, description, dateNote("match.dateGiven", goBy)]),
    description: "",
    goBy: null,
    animalId: null,
    matchStatus: null,
  };
}

function whereIsIt(card, log, entry, today) {
  const answer = (id, office) => ({
    id,
    label: officeOrKindTitle(office),
    detail: joinLines([
      isIdentified(office) && kindTitle(office.officeType),
      t(`asks.where.${id}`),
    ]),
  });
  return {
    scope: "asks.where",
    values: { card: cardText(card, today) },
    answers: [
      answer("here", findById(log.offices, entry.officeId)),
      answer("there", card.office),
    ],
  };
}

function* chooseAnimal(editing, entry) {
  // A saved match has the question as a field.
  if (isMatch(editing.baseline)) return entry.animalId ?? NEW;
  const cards = isAnyoneElse(entry) ? [] : cardsOffered(editing, entry);
  if (cards.length === 0) return NEW;
  return yield {
    scope: "asks.animal",
    answers: [
      ...cards.map((card) => animalAnswer(card, editing.today)),
      { id: NEW, label: t("asks.animal.another") },
    ],
  };
}

/** A call that is logged late may hold older news than a date set on the card since. */
function* decideDate({ today }, log, card, entry) {
  const { office, goBy } = findCard(log, card.id);
  const isInDoubt =
    entry.contactDate < today &&
    office.id === card.office.id &&
    card.goBy &&
    goBy &&
    goBy !== card.goBy;
  if (!isInDoubt) return log;
  const answer = (day, source) => ({
    id: day,
    label: formatDay(day),
    detail: t(`asks.date.${source}`),
  });
  const chosen = yield {
    scope: "asks.date",
    values: { animal: animalLabel(card, today) },
    answers: [answer(card.goBy, "onCard"), answer(goBy, "inCall")],
  };
  if (chosen === goBy) return log;
  return withEntriesChanged(log, ({ id }) => id === entry.id, {
    goBy: null,
    notes: joinLines([entry.notes, dateNote("match.oldDate", goBy)]),
  });
}

/** `log` holds `entry`. Returns as `decideSave` does. */
export function* decideMatch(editing, log, entry, newId) {
  const { today } = editing;
  const animalId = yield* chooseAnimal(editing, entry);
  if (animalId === editing.baseline.animalId) return { log };
  // With the outcome chosen in the dialog, the form showed no "Go by".
  const toOpen = (id) => (isMatch(editing.values) ? [] : [id]);
  const card = findCard(editing.log, animalId);
  if (!card) {
    const match = { ...entry, animalId: newId() };
    return {
      log: withEntry(log, match, editing),
      cardsToOpen: toOpen(match.animalId),
    };
  }

  const joined = withMatch(log, entry, card, editing);
  const isInDoubt = isStillThere(card) && hasMoved(card, joined);
  if (isInDoubt && (yield whereIsIt(card, log, entry, today)) === "there") {
    return {
      log: withEntry(log, asSpokenOf(entry), editing),
      notice: t("match.savedAsSpoke", { name: officeOrKindTitle(card.office) }),
    };
  }
  const now = findCard(joined, card.id);
  return {
    log: yield* decideDate(editing, joined, card, entry),
    cardsToOpen: toOpen(card.id),
    notice:
      now.calls[0].id !== entry.id &&
      t("match.laterDecides", { card: cardSummary(now, today) }),
  };
}
