import { createSlice } from "@reduxjs/toolkit";
import {
  insertCase,
  putPet,
  updateMissingAt,
  updateStatus,
} from "../database/write";
import { currentInstant } from "../device/clock";
import { newId } from "../device/ids";
import { EMPTY_PET } from "../helpers/petForm";
import { elapsedMinutes, stageAt } from "../helpers/stages";
import { refreshClock, selectNow } from "./clock";
import { everythingDeleted, storageOpened } from "./events";
import { settleForm } from "./unsavedForms";

const initialState = { activeCase: null, pet: null };

const { reducer, actions } = createSlice({
  name: "search",
  initialState,
  reducers: {
    saved(state, { payload: { caseChange, pet = state.pet } }) {
      state.activeCase = { ...state.activeCase, ...caseChange };
      state.pet = pet;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageOpened, (_, { payload: { activeCase, pet } }) => ({
        activeCase,
        pet,
      }))
      .addCase(everythingDeleted, () => initialState),
});

export const searchReducer = reducer;

export const selectCaseId = (state) => state.search.activeCase?.id;
export const selectHasCase = (state) => state.search.activeCase !== null;
export const selectMissingAt = (state) => state.search.activeCase?.missingAt;
export const selectFoundAt = (state) => state.search.activeCase?.foundAt;
export const selectIsFound = (state) =>
  state.search.activeCase?.status === "found";
export const selectPet = (state) => state.search.pet ?? EMPTY_PET;

/** Stops counting when the pet is found. */
export function selectElapsedMinutes(state) {
  if (!selectHasCase(state)) return 0;
  const end = selectIsFound(state)
    ? Date.parse(selectFoundAt(state))
    : selectNow(state);
  return elapsedMinutes(selectMissingAt(state), end);
}

export const selectStage = (state) => stageAt(selectElapsedMinutes(state));

/** Saves the missing time and the pet, starting the case if there is none. */
export const saveSearch =
  (formKey, { missingAt, ...details }) =>
  async (dispatch, getState) => {
    const newCase = selectHasCase(getState())
      ? null
      : {
          id: newId(),
          missingAt,
          status: "searching",
          foundAt: null,
          createdAt: currentInstant(),
        };
    const pet = { ...details, caseId: newCase?.id ?? selectCaseId(getState()) };

    await dispatch(
      settleForm(formKey, async (db) => {
        await (newCase
          ? insertCase(db, newCase)
          : updateMissingAt(db, missingAt));
        await putPet(db, pet);
      }),
    );
    // A clock up to a minute old would put "1 h ago" in the wrong stage.
    dispatch(refreshClock());
    dispatch(actions.saved({ caseChange: newCase ?? { missingAt }, pet }));
  };

export const setFound =
  (isFound) =>
  async (dispatch, _, { database }) => {
    const caseChange = isFound
      ? { status: "found", foundAt: currentInstant() }
      : { status: "searching", foundAt: null };
    await database.write((db) => updateStatus(db, caseChange));
    dispatch(actions.saved({ caseChange }));
  };
