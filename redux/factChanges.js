// How often each fact behind the post and poster has changed.
import { createSlice } from "@reduxjs/toolkit";
import { putFactChange } from "../database/write";
import { factsChanged } from "../helpers/drafts/basis";
import { everythingDeleted, storageOpened } from "./events";

const { reducer, actions } = createSlice({
  name: "factChanges",
  initialState: {},
  reducers: { counted: (state, { payload }) => Object.assign(state, payload) },
  extraReducers: (builder) =>
    builder
      .addCase(storageOpened, (_, { payload }) => payload.factChanges)
      .addCase(everythingDeleted, () => ({})),
});

export const factChangesReducer = reducer;

export const selectFactChanges = (state) => state.factChanges;

/** Counts what differs inside a `commit`, and resolves to the action for it. */
export async function countFactChanges(db, state, before, after) {
  const counts = {};
  for (const fact of factsChanged(before, after)) {
    counts[fact] = (selectFactChanges(state)[fact] ?? 0) + 1;
    await putFactChange(db, fact, counts[fact]);
  }
  return actions.counted(counts);
}
