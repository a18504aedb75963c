import { createSelector, createSlice, isAnyOf } from "@reduxjs/toolkit";
import officeKinds from "../content/offices.json";
import { putContact, removeContact } from "../database/write";
import { currentInstant } from "../device/clock";
import { newId } from "../device/ids";
import { daysSince } from "../helpers/days";
import { withFollowUp } from "../helpers/followUp";
import { groupByOffice } from "../helpers/offices";
import { selectToday } from "./clock";
import { everythingDeleted, recordsDeleted, storageOpened } from "./events";
import { selectCaseId, selectIsFound } from "./search";
import { settleForm } from "./unsavedForms";

export const OFFICE_TYPES = Object.keys(officeKinds);

const forEachKind = (valueOf) =>
  Object.fromEntries(OFFICE_TYPES.map((type) => [type, valueOf(type)]));

// Each kind's records in the order they were added.
const byKind = (records) =>
  forEachKind((type) => records.filter((each) => each.officeType === type));

const { reducer, actions } = createSlice({
  name: "contacts",
  initialState: byKind([]),
  reducers: {
    kindChanged(state, { payload: { officeType, records } }) {
      state[officeType] = records;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageOpened, (_, { payload }) => byKind(payload.contacts))
      .addMatcher(isAnyOf(recordsDeleted, everythingDeleted), () => byKind([])),
});

export const contactsReducer = reducer;

const selectRecords = (state, officeType) => state.contacts[officeType];

export const selectContact = (state, officeType, id) =>
  selectRecords(state, officeType).find((record) => record.id === id);

const kindSelectors = forEachKind((officeType) =>
  createSelector(
    createSelector((state) => selectRecords(state, officeType), groupByOffice),
    selectToday,
    selectIsFound,
    (groups, today, isFound) => {
      const offices = withFollowUp(groups, { today, isFound });
      const latestDay = offices[0]?.calls[0].contactDate;
      return {
        offices,
        latestDay,
        daysAgo: latestDay && daysSince(latestDay, today),
        callCount: offices.reduce((sum, { calls }) => sum + calls.length, 0),
        dueCount: offices.filter((office) => office.isDue).length,
      };
    },
  ),
);

/** One kind's offices with their calls and follow-up, and its totals. */
export const selectKind = (state, officeType) =>
  kindSelectors[officeType](state);

export const selectContactedCount = (state) =>
  OFFICE_TYPES.filter((type) => selectRecords(state, type).length > 0).length;

export const selectDueCount = (state) =>
  OFFICE_TYPES.reduce((sum, type) => sum + selectKind(state, type).dueCount, 0);

const changeRecords = (officeType, change) => (dispatch, getState) => {
  const records = change(selectRecords(getState(), officeType));
  dispatch(actions.kindChanged({ officeType, records }));
};

/** Without an `id` the call is a new record. An edit keeps its place. */
export const saveContact =
  (formKey, { id, ...fields }) =>
  async (dispatch, getState) => {
    const record = {
      ...fields,
      id: id ?? newId(),
      caseId: selectCaseId(getState()),
      updatedAt: currentInstant(),
    };
    await dispatch(settleForm(formKey, (db) => putContact(db, record)));
    dispatch(
      changeRecords(record.officeType, (records) =>
        id
          ? records.map((each) => (each.id === id ? record : each))
          : [...records, record],
      ),
    );
  };

export const deleteContact =
  (formKey, { id, officeType }) =>
  async (dispatch) => {
    await dispatch(settleForm(formKey, (db) => removeContact(db, id)));
    dispatch(
      changeRecords(officeType, (records) =>
        records.filter((record) => record.id !== id),
      ),
    );
  };
