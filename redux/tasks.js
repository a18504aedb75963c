import { createSelector } from "@reduxjs/toolkit";
import { inOrder } from "../helpers/timeline/taskOrder";
import { previewRows, taskRows } from "../helpers/timeline/tasks";
import { closingLine } from "../helpers/timeline/taskWording";
import { selectHour, selectSearchDay, selectToday } from "./clock";
import { selectReachedKinds } from "./contacts";
import { selectCallsToMake, selectMatches, selectOpeningDay } from "./followUp";
import {
  selectElapsedMinutes,
  selectMissingAt,
  selectPet,
  selectStage,
} from "./search";
import { selectSightingAge } from "./sightings";
import { taskTicks } from "./ticks";

const selectDaysMissing = (state) =>
  Math.floor(selectElapsedMinutes(state) / (24 * 60));

// None of these changes by the minute, and so the tasks are not redrawn by it.
const selectTaskState = createSelector(
  selectPet,
  selectMissingAt,
  selectDaysMissing,
  taskTicks.selectMarks,
  selectReachedKinds,
  selectSightingAge,
  selectSearchDay,
  selectHour,
  selectOpeningDay,
  (
    pet,
    missingAt,
    daysMissing,
    ticks,
    reachedKinds,
    sighting,
    searchDay,
    hour,
    openingDay,
  ) => ({
    pet,
    missingAt,
    daysMissing,
    ticks,
    reachedKinds,
    sighting,
    searchDay,
    hour,
    openingDay,
  }),
);

/** Now's tasks in order, the done ones among them. */
export const selectTasks = createSelector(
  selectStage,
  selectTaskState,
  (stage, state) => inOrder(taskRows(stage, state), stage, state),
);

export const selectPreview = createSelector(
  (_, stage) => stage,
  selectTaskState,
  (stage, state) => inOrder(previewRows(stage, state), stage, state),
);

export const selectClosingLine = (state) =>
  closingLine({
    matches: selectMatches(state),
    calls: selectCallsToMake(state),
    minutes: selectElapsedMinutes(state),
    today: selectToday(state),
    hour: selectHour(state),
  });
