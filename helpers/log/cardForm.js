// A card's own screen: its values, their checks, and the calls that they go to.
import { changesFrom, gatherChecks, mapValues } from "../forms/checks";
import { checkText } from "../forms/typedText";
import { earlierDay } from "../timeline/days";
import { findCard } from "./cards";
import { checkDayFrom } from "./contactForm";
import { findById } from "./entries";
import { CARD_FIELDS } from "./entryFields";
import { withEntriesChanged } from "./logChanges";

export const cardValues = (card) =>
  mapValues(CARD_FIELDS, (_, name) => card[name]);

export function checkCardForm(card, { description, goBy, matchStatus }, today) {
  const earliest = earlierDay(card.calls[0].contactDate, today);
  return gatherChecks({
    description: checkText(description, CARD_FIELDS.description),
    goBy: goBy === card.goBy ? { value: goBy } : checkDayFrom(earliest, goBy),
    matchStatus: { value: matchStatus },
  });
}

/** A cleared value is cleared on every call that the card would fall back on. */
function callsToTake(card, name, value) {
  if (name === "description") return value ? [card.describedIn] : card.calls;
  return value ? [card.calls[0]] : card.callsThere;
}

/** The log once an animal's card holds `values`, which may be only some. */
export function withCardValues(log, animalId, values) {
  const card = findCard(log, animalId);
  let changed = log;
  for (const [name, value] of Object.entries(changesFrom(card, values))) {
    const calls = callsToTake(card, name, value);
    changed = withEntriesChanged(changed, ({ id }) => findById(calls, id), {
      [name]: value,
    });
  }
  return changed;
}
