import { createSlice } from "@reduxjs/toolkit";
import { putScriptLanguage } from "../database/write";
import { appLanguage, phonePlace } from "../device/locale";
import { declareLanguage } from "../device/pageLanguage";
import { LANGUAGES, setAppLanguage } from "../helpers/wording/translate";
import { commit } from "./commit";
import { everythingDeleted, storageOpened } from "./events";
import { countFactChanges } from "./factChanges";
import { restartApp } from "./restart";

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

export const refreshLocale = () => (dispatch, getState) => {
  const language = appLanguage();
  const place = phonePlace();
  const zoneAtLaunch = getState().locale.zoneAtLaunch ?? place.zone;
  setAppLanguage(language);
  declareLanguage(language);
  dispatch(actions.changed({ language, zoneAtLaunch, ...place }));
};

/** Hermes keeps the zone that it started in, while the pickers follow the phone. */
export const followPhone = () => async (dispatch, getState) => {
  dispatch(refreshLocale());
  const { zone, zoneAtLaunch } = getState().locale;
  // The form that holds back a restart shows why, and the next minute tries again.
  if (zone !== zoneAtLaunch) await dispatch(restartApp()).catch(() => {});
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
