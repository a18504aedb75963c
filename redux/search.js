import { createSelector, createSlice } from "@reduxjs/toolkit";
import { putCase, putPet, removeChecklistTicks } from "../database/write";
import { currentInstant } from "../device/clock";
import { newId } from "../device/ids";
import { EMPTY_PET } from "../helpers/timeline/petForm";
import { elapsedMinutes, stageAt } from "../helpers/timeline/stages";
import { refreshClock, selectNow, selectToday } from "./clock";
import { commit } from "./commit";
import { everythingDeleted, searchResumed, storageOpened } from "./events";

const initialState = { activeCase: null, pet: null };

const { reducer, actions } = createSlice({
  name: "search",
  initialState,
  reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) },
  extraReducers: (builder) =>
    builder
      .addCase(storageOpened, (_, { payload: { activeCase, pet } }) => ({
        activeCase,
        pet,
      }))
      .addCase(everythingDeleted, () => initialState),
});

export const searchReducer = reducer;

export const selectCase = (state) => state.search.activeCase;
export const selectCaseId = (state) => selectCase(state)?.id;
export const selectHasCase = (state) => selectCase(state) !== null;
export const selectMissingAt = (state) => selectCase(state)?.missingAt;
export const selectFoundAt = (state) => selectCase(state)?.foundAt;
export const selectIsFound = (state) => selectCase(state)?.status === "found";
export const selectPet = (state) => state.search.pet ?? EMPTY_PET;

/** What the script, the post and the poster are filled from. */
export const selectFacts = createSelector(
  selectPet,
  selectMissingAt,
  selectToday,
  (pet, missingAt, today) => ({ ...pet, missingAt, today }),
);

/** Stops counting when the pet is found. */
export function selectElapsedMinutes(state) {
  if (!selectHasCase(state)) return 0;
  const end = selectIsFound(state)
    ? Date.parse(selectFoundAt(state))
    : selectNow(state);
  return elapsedMinutes(selectMissingAt(state), end);
}

export const selectStage = (state) => stageAt(selectElapsedMinutes(state));

const SEARCHING = { status: "searching", foundAt: null };

/** Stores the pet form inside a `commit`. `isFresh` starts the case over. */
export async function writeSearch(db, state, form, isFresh) {
  const { missingAt, ...details } = form;
  const activeCase = {
    ...(selectCase(state) ?? { id: newId() }),
    ...(isFresh && { ...SEARCHING, createdAt: currentInstant() }),
    missingAt,
  };
  const pet = { ...details, caseId: activeCase.id };
  await putCase(db, activeCase);
  await putPet(db, pet);
  // A clock up to a minute old would put "1 h ago" in the wrong stage.
  return [refreshClock(), actions.changed({ activeCase, pet })];
}

async function writeStatus(db, state, status) {
  const activeCase = { ...selectCase(state), ...status };
  await putCase(db, activeCase);
  return actions.changed({ activeCase });
}

export const markFound = () =>
  commit(async (db, state) => [
    await writeStatus(db, state, {
      status: "found",
      foundAt: currentInstant(),
    }),
  ]);

export const resumeSearch = () =>
  commit(async (db, state) => {
    await removeChecklistTicks(db);
    return [await writeStatus(db, state, SEARCHING), searchResumed()];
  });
