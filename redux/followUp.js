// What the log means today: who is due, who is not reached, what is pinned.
import { createSelector } from "@reduxjs/toolkit";
import {
  animalsIn,
  forEachKind,
  isAside,
  KINDS,
  officesWithEntries,
} from "../helpers/log/entries";
import {
  byUrgency,
  countWaiting,
  waitsForOpening,
  withFollowUp,
} from "../helpers/log/followUp";
import { nextOpeningDay } from "../helpers/log/officeHours";
import { selectNow, selectToday } from "./clock";
import { selectLog } from "./contacts";
import { selectInJapan, selectRegion } from "./locale";
import { selectIsFound } from "./search";

const openMatchesAt = (office) =>
  animalsIn(office.calls)
    .filter((animal) => !animal.isRuledOut)
    .map((animal) => ({ office, animal }));

/** The day, place and state of the search, on which the log's rules depend. */
export const selectCircumstances = createSelector(
  selectToday,
  selectInJapan,
  selectRegion,
  selectIsFound,
  (today, inJapan, region, isFound) => ({ today, inJapan, region, isFound }),
);

const kindSelectors = forEachKind((officeType) =>
  createSelector(
    createSelector((state) => selectLog(state, officeType), officesWithEntries),
    selectCircumstances,
    (latestFirst, circumstances) => {
      const offices = withFollowUp(latestFirst, circumstances);
      return {
        offices,
        latestDay: latestFirst[0]?.calls[0]?.contactDate,
        callCount: offices.reduce((sum, { calls }) => sum + calls.length, 0),
        matches: circumstances.isFound ? [] : offices.flatMap(openMatchesAt),
        ...countWaiting(offices),
      };
    },
  ),
);

/** One kind's offices by urgency, with their calls, and its totals. */
export const selectKind = (state, officeType) =>
  kindSelectors[officeType](state);

const acrossKinds = (name) =>
  createSelector(
    KINDS.map((officeType) => kindSelectors[officeType]),
    (...kinds) => kinds.flatMap((kind) => kind[name]),
  );

export const selectOffices = acrossKinds("offices");

export const selectWaiting = createSelector(selectOffices, countWaiting);

/** Each `animal` that is not ruled out, with its `office`, soonest first. */
export const selectMatches = createSelector(
  acrossKinds("matches"),
  selectToday,
  (matches, today) => {
    const timeOf = ({ animal }) => Date.parse(animal.goBy ?? today);
    return [...matches].sort(
      (a, b) => isAside(a.office) - isAside(b.office) || timeOf(a) - timeOf(b),
    );
  },
);

export const selectOpeningDay = createSelector(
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
    const waits = (office) => openingDay !== null && waitsForOpening(office);
    return {
      now: due.filter((office) => !waits(office)),
      waiting: due.filter(waits),
      openingDay,
    };
  },
);
