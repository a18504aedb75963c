// What the log means today: who is due, who is not reached, what is pinned.
import { createSelector } from "@reduxjs/toolkit";
import { cardsIn, isOpen } from "../helpers/log/cards";
import {
  forEachKind,
  isAnyoneElse,
  latestFirst,
  officesWithEntries,
  ofKind,
} from "../helpers/log/entries";
import { byUrgency, countWaiting, withFollowUp } from "../helpers/log/followUp";
import { nextOpeningDay } from "../helpers/log/officeHours";
import { isCall } from "../helpers/log/outcomes";
import { createClockSelector, selectNow, selectToday } from "./clock";
import { selectLog } from "./contacts";
import { selectInJapan, selectRegion } from "./locale";
import { selectIsFound } from "./search";
import { selectSightings } from "./sightings";

/** The day, place and state of the search, on which the log's rules depend. */
export const selectCircumstances = createSelector(
  selectToday,
  selectInJapan,
  selectRegion,
  selectIsFound,
  (today, inJapan, region, isFound) => ({ today, inJapan, region, isFound }),
);

/** Every card, until the pet is found. */
export const selectCards = createSelector(
  selectLog,
  selectCircumstances,
  (log, { today, isFound }) => (isFound ? [] : cardsIn(log, today)),
);

/** The cards that are on Now. */
export const selectMatches = createSelector(selectCards, (cards) =>
  cards.filter(isOpen),
);

const selectKinds = createSelector(
  createSelector(selectLog, officesWithEntries),
  createSelector(selectLog, ({ entries }) =>
    latestFirst(entries.filter(isCall)),
  ),
  selectSightings,
  selectMatches,
  selectCircumstances,
  (allOffices, allCalls, sightings, matches, circumstances) =>
    forEachKind((officeType) => {
      const offices = withFollowUp(
        ofKind(allOffices, officeType),
        circumstances,
      );
      const calls = ofKind(allCalls, officeType);
      return {
        offices,
        latestDay: calls[0]?.contactDate,
        callCount: calls.length,
        sightings: ofKind(sightings, officeType),
        matches: matches.filter(
          ({ office }) => office.officeType === officeType,
        ),
        ...countWaiting(offices),
      };
    }),
);

/** One kind's offices by urgency, with their calls, and its totals. */
export const selectKind = (state, officeType) => selectKinds(state)[officeType];

export const selectOffices = createSelector(selectKinds, (kinds) =>
  Object.values(kinds).flatMap(({ offices }) => offices),
);

/** The Contacted card's figures, which leave out Anyone else. */
export const selectWaiting = createSelector(selectOffices, (offices) =>
  countWaiting(offices.filter((office) => !isAnyoneElse(office))),
);

export const selectOpeningDay = createClockSelector(
  selectNow,
  selectInJapan,
  nextOpeningDay,
);

/** The offices to ring `now`, and those `waiting` for `openingDay`. */
export const selectCallsToMake = createSelector(
  selectOffices,
  selectOpeningDay,
  (offices, openingDay) => {
    const due = offices.filter((office) => office.isDue).sort(byUrgency);
    const waits = (office) => openingDay !== null && office.waitsForOpening;
    return {
      now: due.filter((office) => !waits(office)),
      waiting: due.filter(waits),
      openingDay,
    };
  },
);
