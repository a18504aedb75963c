import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { putDraft } from "../database/write";
import { currentInstant } from "../device/clock";
import { removePhotosExcept } from "../device/photos";
import { everythingDeleted, searchRestarted, storageOpened } from "./events";
import { selectCaseId } from "./search";
import { selectUnsavedForms, commitForm } from "./unsavedForms";

// The post and the poster: what the owner edited, and the poster's photo.
const { reducer, actions } = createSlice({
  name: "drafts",
  initialState: {},
  reducers: {
    changed(state, { payload: { draftType, sections } }) {
      state[draftType] = sections;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageOpened, (_, { payload }) => payload.drafts)
      .addMatcher(isAnyOf(everythingDeleted, searchRestarted), () => ({})),
});

export const draftsReducer = reducer;

const NO_EDITS = {};

export const selectDraft = (state, draftType) =>
  state.drafts[draftType] ?? NO_EDITS;

/** The photo that the poster shows, whether or not it has been saved. */
export function selectPosterPhoto(state) {
  const unsaved = Object.values(selectUnsavedForms(state)).find(
    ({ screen }) => screen === "Poster",
  );
  return { ...selectDraft(state, "poster"), ...unsaved?.values }.photo;
}

/** Stores a draft inside a `commit`. */
export async function writeDraft(db, state, draftType, sections) {
  const caseId = selectCaseId(state);
  const draft = { caseId, draftType, sections, updatedAt: currentInstant() };
  await putDraft(db, draft);
  return [actions.changed(draft)];
}

export const saveDraft = (formKey, draftType, sections) =>
  commitForm(formKey, (db, state) =>
    writeDraft(db, state, draftType, sections),
  );

/** Removes photos that were replaced or discarded. A miss is tried again. */
export const removeUnusedPhotos = () => (_, getState) => {
  const holders = [
    selectDraft(getState(), "poster"),
    ...Object.values(selectUnsavedForms(getState())).map((f) => f.values),
  ];
  return removePhotosExcept(holders.map(({ photo }) => photo)).catch(() => {});
};
