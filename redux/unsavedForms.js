// An open form is copied to the database as it changes, so that it comes back
// if the system kills the app during a call. A form is
// `{ screen, params, values }`, and is no record until it is saved.
import { createSlice } from "@reduxjs/toolkit";
import { putUnsavedForm, removeUnsavedForm } from "../database/write";
import { commit } from "./commit";
import { storageOpened } from "./events";

const WRITE_DELAY_MS = 300;

const { reducer, actions } = createSlice({
  name: "unsavedForms",
  initialState: {},
  reducers: {
    kept(state, { payload: { formKey, form } }) {
      state[formKey] = form;
    },
    settled(state, { payload: formKeys }) {
      for (const formKey of formKeys) delete state[formKey];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(storageOpened, (_, { payload }) => payload.unsavedForms),
});

export const unsavedFormsReducer = reducer;

export const selectUnsavedForms = (state) => state.unsavedForms;

/** Writes the form soon. Steady typing does not put the write off. */
export const keepForm =
  (formKey, form, onFailure) =>
  (dispatch, _, { pendingForms }) => {
    const timer =
      pendingForms.get(formKey)?.timer ??
      setTimeout(() => dispatch(flushForms()), WRITE_DELAY_MS);
    pendingForms.set(formKey, { form, onFailure, timer });
    dispatch(actions.kept({ formKey, form }));
  };

function cancelPending(pendingForms, formKey) {
  clearTimeout(pendingForms.get(formKey)?.timer);
  pendingForms.delete(formKey);
}

export const flushForms =
  () =>
  (_, __, { database, pendingForms }) =>
    Promise.all(
      [...pendingForms].map(([formKey, { form, onFailure }]) => {
        cancelPending(pendingForms, formKey);
        return database
          .write((db) => putUnsavedForm(db, formKey, form))
          .catch(onFailure);
      }),
    );

/** Clears forms in the same `commit` as `change`, which replaces them. */
export const settleForms =
  (formKeys, change) =>
  async (dispatch, getState, { pendingForms }) => {
    const before = selectUnsavedForms(getState());
    const cancelled = [...pendingForms].filter(([k]) => formKeys.includes(k));
    formKeys.forEach((formKey) => cancelPending(pendingForms, formKey));
    // A form typed in again meanwhile has a newer write on its way.
    const isUntouched = (formKey) =>
      selectUnsavedForms(getState())[formKey] === before[formKey];
    const settleUntouched = () =>
      dispatch(actions.settled(formKeys.filter(isUntouched)));
    try {
      await dispatch(
        commit(async (db, state) => {
          const changes = (await change?.(db, state)) ?? [];
          for (const formKey of formKeys) await removeUnsavedForm(db, formKey);
          return [settleUntouched, ...changes];
        }),
      );
    } catch (error) {
      for (const [formKey, { form, onFailure }] of cancelled) {
        if (isUntouched(formKey)) dispatch(keepForm(formKey, form, onFailure));
      }
      throw error;
    }
  };

export const settleForm = (formKey, change) => settleForms([formKey], change);

/** Forgets a form even if its row cannot be removed, so it does not come back. */
export const discardForm =
  (formKey) =>
  (dispatch, _, { pendingForms }) =>
    dispatch(settleForm(formKey)).catch((error) => {
      cancelPending(pendingForms, formKey);
      dispatch(actions.settled([formKey]));
      throw error;
    });
