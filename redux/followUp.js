// What the log means today: who is due, who is not reached, what is pinned.
import { createSelector } from "@reduxjs/toolkit";
import {
  forEachKind,
  isOpenMatch,
  OFFICE_TYPES,
  officesWithCalls,
} from "../helpers/callLog";
import {
  byUrgency,
  countWaiting,
  goByDay,
  waitsForOpening,
  withFollowUp,
} from "../helpers/followUp";
import { nextOpeningDay } from "../helpers/officeHours";
import { selectNow, selectToday } from "./clock";
import { selectLog } from "./contacts";
import { selectInJapan } from "./locale";
import { selectIsFound } from "./search";

const kindSelectors = forEachKind((officeType) =>
  createSelector(
    createSelector((state) => selectLog(state, officeType), officesWithCalls),
    selectToday,
    selectInJapan,
    selectIsFound,
    (latestFirst, today, inJapan, isFound) => {
      const offices = withFollowUp(latestFirst, { today, inJapan, isFound });
      return {
        offices,
        latestDay: latestFirst[0]?.calls[0]?.contactDate,
        callCount: offices.reduce((sum, { calls }) => sum + calls.length, 0),
        ...countWaiting(offices),
      };
    },
  ),
);

/** One kind's offices by urgency, with their calls, and its totals. */
export const selectKind = (state, officeType) =>
  kindSelectors[officeType](state);

export const selectOffices = createSelector(
  OFFICE_TYPES.map((officeType) => kindSelectors[officeType]),
  (...kinds) => kinds.flatMap(({ offices }) => offices),
);

export const selectWaiting = createSelector(selectOffices, countWaiting);

/** Each possible match that is not ruled out, soonest first. */
export const selectMatches = createSelector(selectOffices, (offices) =>
  offices
    .flatMap((office) =>
      office.calls.filter(isOpenMatch).map((call) => ({ office, call })),
    )
    .sort((a, b) => Date.parse(goByDay(a.call)) - Date.parse(goByDay(b.call))),
);

const selectOpeningDay = createSelector(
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
