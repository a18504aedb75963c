import {
  createAction,
  createReducer,
  createSelectorCreator,
  lruMemoize,
} from "@reduxjs/toolkit";
import { currentTime } from "../device/clock";
import { dayOf } from "../helpers/timeline/days";
import { hourOf, searchDayOf } from "../helpers/timeline/hours";

export const refreshClock = createAction("clock/read", () => ({
  payload: currentTime(),
}));

export const clockReducer = createReducer(currentTime, (builder) =>
  builder.addCase(refreshClock, (_, { payload: now }) => now),
);

export const selectNow = (state) => state.clock;

/** `createSelector` for `selectNow`. The default would keep every minute's result. */
export const createClockSelector = createSelectorCreator(lruMemoize);

// Readers of a day are redrawn when it turns, not every minute.
export const selectToday = createClockSelector(selectNow, dayOf);
export const selectSearchDay = createClockSelector(selectNow, searchDayOf);
export const selectHour = createClockSelector(selectNow, hourOf);
