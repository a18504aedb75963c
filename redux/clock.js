import { createAction, createReducer, createSelector } from "@reduxjs/toolkit";
import { currentTime } from "../device/clock";
import { dayOf } from "../helpers/timeline/days";
import { searchDayOf } from "../helpers/timeline/tasks";

export const refreshClock = createAction("clock/read", () => ({
  payload: currentTime(),
}));

export const clockReducer = createReducer(currentTime, (builder) =>
  builder.addCase(refreshClock, (_, { payload: now }) => now),
);

export const selectNow = (state) => state.clock;

// Readers of a day are redrawn when it turns, not every minute.
export const selectToday = createSelector(selectNow, dayOf);
export const selectSearchDay = createSelector(selectNow, searchDayOf);
