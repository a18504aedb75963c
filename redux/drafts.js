import { createSlice } from "@reduxjs/toolkit";
import { putDraft } from "../database/write";
import { currentInstant } from "../device/clock";
import { removePhotosExcept } from "../device/photos";
import { everythingDeleted, storageOpened } from "./events";
import { selectCaseId } from "./search";
import { selectUnsavedForms, settleForm } from "./unsavedForms";

// By kind, only the sections that the owner edited, and the poster's photo.
const { reducer, actions } = createSlice({
  name: "drafts",
  initialState: {},
  reducers: {
    saved(state, { payload: { kind, sections } }) {
      state[kind] = sections;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageOpened, (_, { payload }) => payload.drafts)
      .addCase(everythingDeleted, () => ({})),
});

export const draftsReducer = reducer;

const NO_EDITS = {};

export const selectDraft = (state, kind) => state.drafts[kind] ?? NO_EDITS;

export const saveDraft =
  (formKey, kind, sections) => async (dispatch, getState) => {
    const caseId = selectCaseId(getState());
    const draft = { caseId, kind, sections, updatedAt: currentInstant() };
    await dispatch(settleForm(formKey, (db) => putDraft(db, draft)));
    dispatch(actions.saved(draft));
  };

/** Removes photos that were replaced or discarded. A miss is tried again. */
export const removeUnusedPhotos = () => (_, getState) => {
  const holders = [
    selectDraft(getState(), "poster"),
    ...Object.values(selectUnsavedForms(getState())).map((f) => f.values),
  ];
  return removePhotosExcept(holders.map(({ photo }) => photo)).catch(() => {});
};
