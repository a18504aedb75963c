import { createAction } from "@reduxjs/toolkit";

// Events that several slices answer.
export const storageOpened = createAction("storage/opened");
export const recordsDeleted = createAction("storage/recordsDeleted");
export const everythingDeleted = createAction("storage/everythingDeleted");
export const searchResumed = createAction("search/resumed");
export const searchRestarted = createAction("search/restarted");
