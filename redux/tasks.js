import { createSelector } from "@reduxjs/toolkit";
import { taskRows, tasksFilledBy } from "../helpers/timeline/tasks";
import { closingLine } from "../helpers/timeline/taskWording";
import { selectSearchDay, selectToday } from "./clock";
import { selectReachedKinds } from "./contacts";
import { selectCallsToMake, selectMatches, selectOpeningDay } from "./followUp";
import { selectElapsedMinutes, selectPet, writeSearch } from "./search";
import { taskTicks } from "./ticks";
import { settleForm } from "./unsavedForms";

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

/** Saves the pet, and ticks the tasks that this does. */
export const saveProfile = (formKey, form) =>
  settleForm(formKey, async (db, state) => {
    const actions = await writeSearch(db, state, form);
    const ticks = [...tasksFilledBy(form)].map((id) => ({ id, isDone: true }));
    return [...actions, ...(await taskTicks.write(db, state, ticks))];
  });
