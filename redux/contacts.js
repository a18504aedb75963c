// The stored log. What follows from it is in followUp.js.
import { createSelector, createSlice, isAnyOf } from "@reduxjs/toolkit";
import { putLog } from "../database/write";
import { currentInstant, currentTime } from "../device/clock";
import { withCardValues } from "../helpers/log/cardForm";
import { EMPTY_LOG, forEachKind, OFFICE_TYPES } from "../helpers/log/entries";
import { withNumber } from "../helpers/log/officeNumbers";
import { gotThrough, isCall } from "../helpers/log/outcomes";
import { hasFreshLead } from "../helpers/log/sightings";
import { searchOf } from "../helpers/timeline/tasks";
import { ticksFollowingLog } from "../helpers/timeline/taskTicks";
import { refreshClock } from "./clock";
import { commit } from "./commit";
import {
  everythingDeleted,
  recordsDeleted,
  searchRestarted,
  storageOpened,
} from "./events";
import { selectCaseId, selectStage } from "./search";
import { taskTicks } from "./ticks";
import { commitForm } from "./unsavedForms";

// Frozen here, so that Immer does not walk every call to do it.
const logIn = (_, { payload: { offices, entries } }) =>
  Object.freeze({ offices, entries });

const { reducer, actions } = createSlice({
  name: "contacts",
  initialState: EMPTY_LOG,
  reducers: { changed: logIn },
  extraReducers: (builder) =>
    builder
      .addMatcher(isAnyOf(storageOpened, searchRestarted), logIn)
      .addMatcher(isAnyOf(recordsDeleted, everythingDeleted), () => EMPTY_LOG),
});

export const contactsReducer = reducer;

export const selectLog = (state) => state.contacts;

const hasEntry = ({ entries }, officeType, isCounted) =>
  entries.some((entry) => entry.officeType === officeType && isCounted(entry));

const reachedKinds = (log) =>
  forEachKind((officeType) => hasEntry(log, officeType, gotThrough));

export const selectReachedKinds = createSelector(selectLog, reachedKinds);

export const selectContactedCount = createSelector(
  selectLog,
  (log) =>
    OFFICE_TYPES.filter((officeType) => hasEntry(log, officeType, isCall))
      .length,
);

// `putLog` compares rows by identity, so an untouched one must stay the same object.
function stampChanged(before, after, stamp) {
  const untouched = new Set(before);
  return after.map((row) => (untouched.has(row) ? row : { ...row, ...stamp }));
}

/** Stores `change(log)`, with any task's tick that follows it. */
const logChange = (change) => async (db, state) => {
  const before = selectLog(state);
  const after = change(before);
  const caseId = selectCaseId(state);
  const log = {
    offices: stampChanged(before.offices, after.offices, { caseId }),
    entries: stampChanged(before.entries, after.entries, {
      caseId,
      updatedAt: currentInstant(),
    }),
  };
  await putLog(db, before, log);
  const ticks = ticksFollowingLog(selectReachedKinds(state), reachedKinds(log));
  if (hasFreshLead(before, log, currentTime()))
    ticks.push({ id: searchOf(selectStage(state)).id, isDone: false });
  // A clock up to a minute old would show a sighting of "1 h ago" as 59 minutes.
  return [
    refreshClock(),
    actions.changed(log),
    ...(await taskTicks.write(db, state, ticks)),
  ];
};

/** Stores the log that `decideSave` or `decideDelete` made from `before`. */
export const saveLog = (formKey, before, after) =>
  commitForm(
    formKey,
    logChange((log) => {
      // Storing it would undo a slow write that has landed since.
      if (log !== before) throw new Error("The log changed during Save");
      return after;
    }),
  );

export const saveCard = (formKey, animalId, values) =>
  commitForm(
    formKey,
    logChange((log) => withCardValues(log, animalId, values)),
  );

export const chooseNumber = (officeId, phone) =>
  commit(logChange((log) => withNumber(log, officeId, phone)));
