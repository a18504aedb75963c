import { createSelector } from "@reduxjs/toolkit";
import { taskRows } from "../helpers/timeline/tasks";
import { closingLine } from "../helpers/timeline/taskWording";
import { selectSearchDay, selectToday } from "./clock";
import { selectReachedKinds } from "./contacts";
import { selectCallsToMake, selectMatches, selectOpeningDay } from "./followUp";
import { selectElapsedMinutes, selectMissingAt, selectPet } from "./search";
import { taskTicks } from "./ticks";

export const selectTasks = createSelector(
  (_, stage) => stage,
  selectPet,
  selectMissingAt,
  taskTicks.selectMarks,
  selectSearchDay,
  selectReachedKinds,
  selectOpeningDay,
  (stage, pet, missingAt, ticks, searchDay, reachedKinds, openingDay) =>
    taskRows(stage, {
      pet,
      missingAt,
      ticks,
      searchDay,
      reachedKinds,
      openingDay,
    }),
);

export const selectClosingLine = (state) =>
  closingLine({
    matches: selectMatches(state),
    calls: selectCallsToMake(state),
    minutes: selectElapsedMinutes(state),
    today: selectToday(state),
  });
