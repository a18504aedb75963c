// A card is one animal, worked out from the Possible match calls about it.
import { ownersNotes } from "./dateNotes";
import { findById, groupsOf, latestFirst } from "./entries";
import { isMatch } from "./outcomes";

export const MATCH_STATUSES = ["there", "sent", "notMine", "done"];

export const isStillThere = ({ matchStatus }) => matchStatus === "there";

export const isSent = ({ matchStatus }) => matchStatus === "sent";

/** An open card is on Now. Any other stays under its office. */
export const isOpen = (card) => isStillThere(card) || isSent(card);

function cardOf(calls, offices) {
  const [latest] = calls;
  const callsThere = calls.filter((call) => call.officeId === latest.officeId);
  const datedIn = callsThere.find((call) => call.goBy);
  const describedIn =
    calls.findLast((call) => call.description) ??
    calls.findLast(ownersNotes) ??
    calls.at(-1);
  return {
    id: latest.animalId,
    office: findById(offices, latest.officeId),
    matchStatus: latest.matchStatus,
    goBy: datedIn?.goBy ?? null,
    datedIn,
    description: describedIn.description,
    describedIn,
    // Both latest first: all its calls, and those to its office.
    calls,
    callsThere,
  };
}

/** Now's order: the soonest first, with no date or a sent animal as today. */
function inOrder(cards, today) {
  const timeOf = (card) =>
    Date.parse(isSent(card) ? today : (card.goBy ?? today));
  return cards.sort((a, b) => isOpen(b) - isOpen(a) || timeOf(a) - timeOf(b));
}

/** Every card: the open ones in Now's order, and then the rest. */
export function cardsIn({ offices, entries }, today) {
  const matches = latestFirst(entries.filter(isMatch));
  const cards = groupsOf(matches, ({ animalId }) => animalId).map((calls) =>
    cardOf(calls, offices),
  );
  return inOrder(cards, today);
}

export function findCard({ offices, entries }, animalId) {
  const calls = entries.filter(
    (entry) => isMatch(entry) && entry.animalId === animalId,
  );
  return calls.length > 0 ? cardOf(latestFirst(calls), offices) : undefined;
}
