import { createSelector } from "@reduxjs/toolkit";
import { isAwaitingCall, isTicked, tasksFor } from "../helpers/tasks";
import { selectSearchDay } from "./clock";
import { selectReachedKinds } from "./contacts";
import { selectPet } from "./search";
import { taskTicks } from "./ticks";

export const selectSpecies = (state) => selectPet(state).species;

/** A stage's tasks, each as `{ task, tick, isDone }`. A lapsed tick is null. */
export const selectTasks = createSelector(
  (_, stage) => stage,
  selectSpecies,
  taskTicks.selectMarks,
  selectSearchDay,
  selectReachedKinds,
  (stage, species, ticks, searchDay, reachedKinds) =>
    tasksFor(stage, species).map((task) => {
      const isStanding = isTicked(task, ticks[task.id], searchDay);
      return {
        task,
        tick: isStanding ? ticks[task.id] : null,
        isDone: isStanding && !isAwaitingCall(task, reachedKinds),
      };
    }),
);
