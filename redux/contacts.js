// The stored log. What follows from it is in followUp.js.
import { createSelector, createSlice, isAnyOf } from "@reduxjs/toolkit";
import { putLog } from "../database/write";
import { currentDay, currentInstant } from "../device/clock";
import { newId } from "../device/ids";
import { EMPTY_LOG, forEachKind, OFFICE_TYPES } from "../helpers/log/entries";
import { withEntry, withoutEntry, withRuling } from "../helpers/log/logChanges";
import { gotThrough, isCall } from "../helpers/log/outcomes";
import { tickFollowingLog } from "../helpers/timeline/tasks";
import { commit } from "./commit";
import {
  everythingDeleted,
  recordsDeleted,
  searchRestarted,
  storageOpened,
} from "./events";
import { selectRegion } from "./locale";
import { selectCaseId } from "./search";
import { taskTicks } from "./ticks";
import { settleForm } from "./unsavedForms";

// Frozen here, so that Immer does not walk every call to do it.
const byKind = ({ offices, entries }) =>
  forEachKind((type) => {
    const ofKind = (rows) => rows.filter((row) => row.officeType === type);
    return Object.freeze({
      offices: ofKind(offices),
      entries: ofKind(entries),
    });
  });

const emptyLogs = () => forEachKind(() => EMPTY_LOG);

const { reducer, actions } = createSlice({
  name: "contacts",
  initialState: emptyLogs,
  reducers: {
    changed(state, { payload: { officeType, log } }) {
      state[officeType] = Object.freeze(log);
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isAnyOf(storageOpened, searchRestarted), (_, { payload }) =>
        byKind(payload),
      )
      .addMatcher(isAnyOf(recordsDeleted, everythingDeleted), emptyLogs),
});

export const contactsReducer = reducer;

export const selectLogs = (state) => state.contacts;
export const selectLog = (state, officeType) => state.contacts[officeType];

const reachedKinds = (logs) =>
  forEachKind((type) => logs[type].entries.some(gotThrough));

export const selectReachedKinds = createSelector(selectLogs, reachedKinds);

export const selectContactedCount = (state) =>
  OFFICE_TYPES.filter((type) => selectLog(state, type).entries.some(isCall))
    .length;

/** Stores `change(log, state)`, with the task's tick if that follows it. */
const logChange = (officeType, change) => async (db, state) => {
  const before = selectLog(state, officeType);
  const log = change(before, state);
  await putLog(db, before, log);
  const tick = tickFollowingLog(
    officeType,
    selectReachedKinds(state),
    reachedKinds({ ...selectLogs(state), [officeType]: log }),
  );
  const ticked = tick ? [await taskTicks.write(db, state, tick)] : [];
  return [actions.changed({ officeType, log }), ...ticked];
};

/** Saves the rows that `decideSave` gave. */
export const saveEntry = (formKey, { entry, office }) =>
  settleForm(
    formKey,
    logChange(entry.officeType, (log, state) => {
      const caseId = selectCaseId(state);
      const rows = {
        entry: { ...entry, caseId, updatedAt: currentInstant() },
        office: { ...office, caseId },
      };
      return withEntry(log, rows, {
        newId: newId(),
        today: currentDay(),
        region: selectRegion(state),
      });
    }),
  );

export const deleteEntry = (formKey, { id, officeType }) =>
  settleForm(
    formKey,
    logChange(officeType, (log, state) =>
      withoutEntry(log, id, selectRegion(state)),
    ),
  );

export const ruleOnMatch = (call, isRuledOut) =>
  commit(
    logChange(call.officeType, (log) => withRuling(log, call, isRuledOut)),
  );
