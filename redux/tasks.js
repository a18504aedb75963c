import { createSelector } from "@reduxjs/toolkit";
import { taskRows } from "../helpers/timeline/tasks";
import { closingLine } from "../helpers/timeline/taskWording";
import { selectSearchDay, selectToday } from "./clock";
import { selectReachedKinds } from "./contacts";
import { selectCallsToMake, selectMatches, selectOpeningDay } from "./followUp";
import { selectElapsedMinutes, selectPet } from "./search";
import { taskTicks } from "./ticks";

export const selectTasks = createSelector(
  (_, stage) => stage,
  selectPet,
  taskTicks.selectMarks,
  selectSearchDay,
  selectReachedKinds,
  selectOpeningDay,
  (stage, pet, ticks, searchDay, reachedKinds, openingDay) =>
    taskRows(stage, { pet, ticks, searchDay, reachedKinds, openingDay }),
);

export const selectClosingLine = (state) =>
  closingLine({
    matches: selectMatches(state),
    calls: selectCallsToMake(state),
    minutes: selectElapsedMinutes(state),
    today: selectToday(state),
  });
