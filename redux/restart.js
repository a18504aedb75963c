import { putUnsavedForm } from "../database/write";
import { reloadApp } from "../device/app";
import { commit } from "./commit";
import { selectUnsavedForms } from "./unsavedForms";

/** Stores every open form again, since its last copy may have failed. */
const storeForms = () => async (dispatch, getState) => {
  const forms = selectUnsavedForms(getState());
  for (const formKey of Object.keys(forms)) {
    await dispatch(
      commit(async (db, state) => {
        const form = selectUnsavedForms(state)[formKey];
        if (form) await putUnsavedForm(db, formKey, form);
        return [];
      }),
    );
  }
  if (selectUnsavedForms(getState()) !== forms) await dispatch(storeForms());
};

/**
 * The only way to restart. Android can leak a connection that is left open, with
 * its lock (expo/expo#46813). It rejects, and the app goes on, if a form cannot be
 * stored.
 */
export const restartApp =
  () =>
  async (dispatch, _, { database }) => {
    await database.whenIdle();
    await dispatch(storeForms());
    await database.close();
    await reloadApp();
  };
