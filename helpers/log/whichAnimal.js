// What Save asks about possible matches. Each step takes the `log` with `entry`
// saved in it, and returns what `decideSave` does.
import officeKinds from "../../content/offices.json";
import { formatDay, joinLines } from "../wording/format";
import { t } from "../wording/translate";
import { withCardValues } from "./cardForm";
import { cardsIn, findCard, isOpen, isSent, isStillThere } from "./cards";
import {
  animalLabel,
  cardSummary,
  cardText,
  standingLines,
} from "./cardWording";
import { findById, isAside, NEW } from "./entries";
import { withEntry, withoutEntry } from "./logChanges";
import { officeOrKindTitle } from "./logWording";
import { gotThrough, isCall, isMatch } from "./outcomes";

/** The cards of other calls that a match could be about. */
export function cardsOffered({ log, today }, { id, officeId, animalId }) {
  const isOffered = (card) =>
    card.id === animalId ||
    card.office.id === officeId ||
    (isAside(card.office) ? isSent(card) : isOpen(card));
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
function withMatch(log, entry, card, today) {
  const isStillSent = isSent(card) && card.office.id === entry.officeId;
  const matchStatus = isStillSent ? "sent" : "there";
  return withEntry(
    log,
    { ...entry, outcome: "match", animalId: card.id, matchStatus },
    today,
  );
}

const hasMoved = (card, log) =>
  findCard(log, card.id).office.id !== card.office.id;

/** A call that only spoke of an animal elsewhere keeps what was typed about it. */
function asSpokenOf(entry) {
  const { notes, description, goBy } = entry;
  return {
    ...entry,
    outcome: "spoke",
    notes: joinLines([
      notes,
      description,
      goBy && t("match.goBy", { day: formatDay(goBy) }),
    ]),
    description: "",
    goBy: null,
    animalId: null,
    matchStatus: null,
  };
}

function whereIsIt(card, log, entry, today) {
  const here = officeOrKindTitle(findById(log.offices, entry.officeId));
  const there = officeOrKindTitle(card.office);
  return {
    scope: "asks.where",
    values: { card: cardText(card, today) },
    answers: [
      { id: "here", label: here, detail: t("asks.where.here") },
      { id: "there", label: there, detail: t("asks.where.there") },
    ],
  };
}

function* chooseAnimal(editing, entry) {
  // A saved match has the question as a field.
  if (isMatch(editing.saved)) return entry.animalId ?? NEW;
  const cards = isAside(entry) ? [] : cardsOffered(editing, entry);
  if (cards.length === 0) return NEW;
  return yield {
    scope: "asks.animal",
    answers: [
      ...cards.map((card) => animalAnswer(card, editing.today)),
      { id: NEW, label: t("asks.animal.another") },
    ],
  };
}

function* settleMatch(editing, log, entry, newId) {
  const { today } = editing;
  const animalId = yield* chooseAnimal(editing, entry);
  if (animalId === editing.saved.animalId) return { log };
  // With the outcome chosen in the dialog, the form showed no "Go by".
  const toOpen = (id) => (isMatch(editing.values) ? [] : [id]);
  const card = findCard(editing.log, animalId);
  if (!card) {
    const match = { ...entry, animalId: newId() };
    return {
      log: withEntry(log, match, today),
      cardsToOpen: toOpen(match.animalId),
    };
  }

  const joined = withMatch(log, entry, card, today);
  const isInDoubt = isStillThere(card) && hasMoved(card, joined);
  if (isInDoubt && (yield whereIsIt(card, log, entry, today)) === "there") {
    return {
      log: withEntry(log, asSpokenOf(entry), today),
      notice: t("match.savedAsSpoke", { name: officeOrKindTitle(card.office) }),
    };
  }
  const now = findCard(joined, card.id);
  return {
    log: joined,
    cardsToOpen: toOpen(card.id),
    notice:
      now.calls[0].id !== entry.id &&
      t("match.laterDecides", { card: cardSummary(now, today) }),
  };
}

const anyNews = (card, today) => ({
  scope: "asks.news",
  values: { card: cardText(card, today) },
  answers: [
    { id: "none", label: t("asks.news.none") },
    { id: "date", label: t("asks.news.date") },
    { id: "sent", label: t("matchStatus.sent") },
    { id: "notMine", label: t("matchStatus.notMine") },
  ],
});

const isItHere = (card, office, today) => ({
  scope: "asks.here",
  values: { card: cardText(card, today) },
  answers: [
    {
      id: "yes",
      label: t("asks.here.isHere", { name: officeOrKindTitle(office) }),
    },
    { id: "no", label: t("asks.here.isNot") },
  ],
});

function mayHaveComeTo(office, card) {
  const isOnItsWay =
    isSent(card) ||
    (isOpen(card) && officeKinds[card.office.officeType].handsOn);
  return (
    officeKinds[office.officeType].takesIn &&
    card.office.id !== office.id &&
    isOnItsWay
  );
}

function* settleNews({ today }, log, entry) {
  const office = findById(log.offices, entry.officeId);
  const cards = cardsIn(log, today);
  const needingDate = [];
  let settled = log;
  let notice;

  for (const card of cards) {
    if (!isStillThere(card) || card.office.id !== office.id) continue;
    const news = yield anyNews(card, today);
    if (news === "date") needingDate.push(card);
    if (news === "sent" || news === "notMine") {
      settled = withCardValues(settled, card.id, { matchStatus: news });
    }
    if (news === "notMine")
      notice = t("match.takenOff", { name: officeOrKindTitle(office) });
  }

  for (const card of cards.filter((each) => mayHaveComeTo(office, each))) {
    const joined = withMatch(settled, entry, card, today);
    // A call from before the card's latest cannot say where it is now.
    if (!hasMoved(card, joined)) continue;
    if ((yield isItHere(card, office, today)) === "yes") {
      settled = joined;
      needingDate.push(card);
      break;
    }
  }

  const cardsToOpen = cards
    .filter((card) => needingDate.includes(card))
    .map(({ id }) => id);
  return { log: settled, cardsToOpen, notice };
}

export function* settleAnimals(editing, log, entry, newId) {
  if (isMatch(entry)) return yield* settleMatch(editing, log, entry, newId);
  const mayBringNews =
    !isCall(editing.saved) &&
    gotThrough(entry) &&
    !isAside(entry) &&
    !editing.isFound;
  return mayBringNews ? yield* settleNews(editing, log, entry) : { log };
}
