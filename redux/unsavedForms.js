// An open form is copied to the database as it changes, so that it comes back
// if the system kills the app during a call. A form is
// `{ screen, params, values }`, and is no record until it is saved.
import { createSlice } from "@reduxjs/toolkit";
import { putUnsavedForm, removeUnsavedForm } from "../database/write";
import { commit } from "./commit";
import { storageOpened } from "./events";

const { reducer, actions } = createSlice({
  name: "unsavedForms",
  initialState: {},
  reducers: {
    kept(state, { payload: { formKey, form } }) {
      state[formKey] = form;
    },
    forgotten(state, { payload: formKeys }) {
      for (const formKey of formKeys) delete state[formKey];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(storageOpened, (_, { payload }) => payload.unsavedForms),
});

export const unsavedFormsReducer = reducer;

export const selectUnsavedForms = (state) => state.unsavedForms;

/** Queues a copy of a form. It is skipped if a newer one is queued before its turn. */
export const keepForm = (formKey, form) => (dispatch) => {
  dispatch(actions.kept({ formKey, form }));
  return dispatch(
    commit(async (db, state) => {
      const isLatest = selectUnsavedForms(state)[formKey] === form;
      if (isLatest) await putUnsavedForm(db, formKey, form);
      return [];
    }),
  );
};

/** Clears forms in the same `commit` as `change`, which replaces them. */
export const commitForms = (formKeys, change) => (dispatch, getState) => {
  const before = selectUnsavedForms(getState());
  // A form typed in again meanwhile has a newer write on its way.
  const isUntouched = (formKey) =>
    selectUnsavedForms(getState())[formKey] === before[formKey];
  const forgetUntouched = () =>
    dispatch(actions.forgotten(formKeys.filter(isUntouched)));
  return dispatch(
    commit(async (db, state) => {
      const changes = (await change?.(db, state)) ?? [];
      for (const formKey of formKeys) await removeUnsavedForm(db, formKey);
      return [forgetUntouched, ...changes];
    }),
  );
};

export const commitForm = (formKey, change) => commitForms([formKey], change);

/** Forgets a form even if its row cannot be removed, so it does not come back. */
export const discardForm = (formKey) => (dispatch) =>
  dispatch(commitForm(formKey)).finally(() =>
    dispatch(actions.forgotten([formKey])),
  );
