import { createSelector, createSlice, isAnyOf, nanoid } from "@reduxjs/toolkit";
import { putChecklistTick, putTaskTick } from "../database/write";
import { currentInstant } from "../device/clock";
import { everythingDeleted, recordsDeleted, storageOpened } from "./events";
import { selectCaseId } from "./search";

/**
 * Ticks by id. One shows at once, as `pending` over `saved`, so a failed write
 * falls back to what the database holds however the taps overlapped.
 */
function createTicks({ name, markDone, put }) {
  const { reducer, actions } = createSlice({
    name,
    initialState: { saved: {}, pending: {} },
    reducers: {
      started(state, { payload: tick }) {
        state.pending[tick.id] = tick;
      },
      settled(state, { payload: { id, mark, token, isSaved } }) {
        if (state.pending[id]?.token === token) delete state.pending[id];
        if (!isSaved) return;
        if (mark) state.saved[id] = mark;
        else delete state.saved[id];
      },
    },
    extraReducers: (builder) =>
      builder
        .addCase(storageOpened, (state, { payload }) => {
          state.saved = payload[name];
        })
        .addMatcher(isAnyOf(recordsDeleted, everythingDeleted), (state) => {
          state.saved = {};
        }),
  });

  const selectMarks = createSelector(
    (state) => state[name],
    ({ saved, pending }) => ({
      ...saved,
      ...Object.fromEntries(
        Object.values(pending).map(({ id, mark }) => [id, mark]),
      ),
    }),
  );

  const set =
    (id, isDone) =>
    async (dispatch, getState, { database }) => {
      const caseId = selectCaseId(getState());
      const tick = { id, mark: isDone ? markDone() : null, token: nanoid() };
      dispatch(actions.started(tick));
      let isSaved = false;
      try {
        await database.write((db) => put(db, caseId, id, tick.mark));
        isSaved = true;
      } finally {
        dispatch(actions.settled({ ...tick, isSaved }));
      }
    };

  return { reducer, selectMarks, set };
}

export const taskTicks = createTicks({
  name: "taskTicks",
  markDone: currentInstant,
  put: putTaskTick,
});

export const checklistTicks = createTicks({
  name: "checklistTicks",
  markDone: () => true,
  put: putChecklistTick,
});
