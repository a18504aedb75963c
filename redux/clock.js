import { createSelector, createSlice } from "@reduxjs/toolkit";
import { currentTime } from "../device/clock";
import { dayOf } from "../helpers/timeline/days";
import { searchDayOf } from "../helpers/timeline/tasks";
import { storageOpened } from "./events";

const { reducer, actions } = createSlice({
  name: "clock",
  initialState: 0,
  reducers: { ticked: (_, { payload: now }) => now },
  extraReducers: (builder) =>
    builder.addCase(storageOpened, (_, { payload }) => payload.now),
});

export const clockReducer = reducer;

export const refreshClock = () => actions.ticked(currentTime());

export const selectNow = (state) => state.clock;

// Readers of a day are redrawn when it turns, not every minute.
export const selectToday = createSelector(selectNow, dayOf);
export const selectSearchDay = createSelector(selectNow, searchDayOf);
