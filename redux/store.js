import { configureStore } from "@reduxjs/toolkit";
import { clockReducer } from "./clock";
import { contactsReducer } from "./contacts";
import { draftsReducer } from "./drafts";
import { approvalReducer, entitlementReducer } from "./entitlement";
import { factChangesReducer } from "./factChanges";
import { localeReducer, refreshLocale } from "./locale";
import { searchReducer } from "./search";
import { loadStorage, storageReducer } from "./storage";
import { checklistTicks, taskTicks } from "./ticks";
import { unsavedFormsReducer } from "./unsavedForms";

/** Thunks get `services` (`database`, `billing`, `freeSince`) as `extra`. */
export function createAppStore(services) {
  const store = configureStore({
    reducer: {
      storage: storageReducer,
      clock: clockReducer,
      locale: localeReducer,
      search: searchReducer,
      taskTicks: taskTicks.reducer,
      checklistTicks: checklistTicks.reducer,
      contacts: contactsReducer,
      drafts: draftsReducer,
      factChanges: factChangesReducer,
      entitlement: entitlementReducer,
      approval: approvalReducer,
      unsavedForms: unsavedFormsReducer,
    },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // Both walk the whole contact log on every action in development.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: __DEV__,
  });
  store.dispatch(refreshLocale());
  store.dispatch(loadStorage());
  return store;
}
