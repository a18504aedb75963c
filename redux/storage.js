import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { causeOf } from "../helpers/app/faults";
import { everythingDeleted, searchRestarted, storageOpened } from "./events";

const { reducer, actions } = createSlice({
  name: "storage",
  // `generation` changes when open screens must forget what they hold.
  initialState: { isOpen: false, fault: null, generation: 0 },
  reducers: {
    failed(state, { payload: fault }) {
      state.fault = fault;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageOpened, (state) => {
        state.isOpen = true;
      })
      .addMatcher(isAnyOf(everythingDeleted, searchRestarted), (state) => {
        state.generation += 1;
      }),
});

export const storageReducer = reducer;

export const selectStorage = (state) => state.storage;

export const loadStorage =
  () =>
  (dispatch, _, { database }) =>
    database.contents.then(
      (contents) => dispatch(storageOpened(contents)),
      (error) => dispatch(actions.failed(causeOf(error))),
    );
