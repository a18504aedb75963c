import { createSelector, createSlice, isAnyOf, nanoid } from "@reduxjs/toolkit";
import { putChecklistTick, putTaskTick } from "../database/write";
import { currentTime } from "../device/clock";
import { tickAt } from "../helpers/timeline/taskTicks";
import {
  everythingDeleted,
  recordsDeleted,
  searchRestarted,
  searchResumed,
  storageOpened,
} from "./events";
import { selectCaseId } from "./search";

/**
 * Ticks by id. One shows at once, as `pending` over `stored`, so a failed write
 * falls back to what the database holds however the taps overlapped.
 */
function createTicks({ name, markDone, put, clearedBy }) {
  const { reducer, actions } = createSlice({
    name,
    initialState: { stored: {}, pending: {} },
    reducers: {
      started(state, { payload: tick }) {
        state.pending[tick.id] = tick;
      },
      finished(state, { payload: { id, mark, token, isStored } }) {
        if (state.pending[id]?.token === token) delete state.pending[id];
        if (!isStored) return;
        if (mark) state.stored[id] = mark;
        else delete state.stored[id];
      },
    },
    extraReducers: (builder) =>
      builder
        .addCase(storageOpened, (state, { payload }) => {
          state.stored = payload[name];
        })
        .addMatcher(isAnyOf(...clearedBy), (state) => {
          state.stored = {};
        }),
  });

  const selectMarks = createSelector(
    (state) => state[name],
    ({ stored, pending }) => ({
      ...stored,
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
      let isStored = false;
      try {
        await database.write((db) => put(db, caseId, id, tick.mark));
        isStored = true;
      } finally {
        dispatch(actions.finished({ ...tick, isStored }));
      }
    };

  /** Sets each `{ id, isDone }` inside a `commit`, and resolves to their actions. */
  async function write(db, state, changes) {
    const written = [];
    for (const { id, isDone } of changes) {
      const mark = isDone ? markDone() : null;
      await put(db, selectCaseId(state), id, mark);
      written.push(actions.finished({ id, mark, token: null, isStored: true }));
    }
    return written;
  }

  return { reducer, selectMarks, set, write };
}

const ERASURES = [recordsDeleted, everythingDeleted, searchRestarted];

export const taskTicks = createTicks({
  name: "taskTicks",
  markDone: () => tickAt(currentTime()),
  clearedBy: ERASURES,
  put: putTaskTick,
});

export const checklistTicks = createTicks({
  name: "checklistTicks",
  markDone: () => true,
  clearedBy: [...ERASURES, searchResumed],
  put: putChecklistTick,
});
