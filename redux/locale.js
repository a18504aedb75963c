import { createSlice } from "@reduxjs/toolkit";
import { putScriptLanguage } from "../database/write";
import { restartApp } from "../device/app";
import { appLanguage, phonePlace } from "../device/locale";
import { declareLanguage } from "../device/pageLanguage";
import { LANGUAGES, setAppLanguage } from "../helpers/wording/translate";
import { commit, whenStored } from "./commit";
import { everythingDeleted, storageOpened } from "./events";
import { countFactChanges } from "./factChanges";

const { reducer, actions } = createSlice({
  name: "locale",
  initialState: { scriptLanguage: null },
  reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) },
  extraReducers: (builder) =>
    builder
      .addCase(storageOpened, (state, { payload: { scriptLanguage } }) => {
        const isKnown = LANGUAGES.includes(scriptLanguage);
        state.scriptLanguage = isKnown ? scriptLanguage : null;
      })
      .addCase(everythingDeleted, (state) => {
        state.scriptLanguage = null;
      }),
});

export const localeReducer = reducer;

export const selectLanguage = (state) => state.locale.language;
export const selectRegion = (state) => state.locale.region;
export const selectInJapan = (state) => state.locale.inJapan;

/** The language of what others hear or read. */
export const selectScriptLanguage = (state) =>
  state.locale.scriptLanguage ?? state.locale.language;

export const refreshLocale = () => (dispatch) => {
  const language = appLanguage();
  setAppLanguage(language);
  declareLanguage(language);
  dispatch(actions.changed({ language, ...phonePlace() }));
};

/** Hermes keeps its first zone until it restarts, while the pickers move on. */
export const followPhone = () => async (dispatch, getState) => {
  const { zone } = getState().locale;
  dispatch(refreshLocale());
  if (getState().locale.zone === zone) return;
  await dispatch(whenStored());
  await restartApp();
};

export const chooseScriptLanguage = (scriptLanguage) =>
  commit(async (db, state) => {
    await putScriptLanguage(db, scriptLanguage);
    const before = { language: selectScriptLanguage(state) };
    return [
      actions.changed({ scriptLanguage }),
      await countFactChanges(db, state, before, { language: scriptLanguage }),
    ];
  });
