import { createSelector, createSlice, isAnyOf, nanoid } from "@reduxjs/toolkit";
import { putChecklistTick, putTaskTick } from "../database/write";
import { currentTime } from "../device/clock";
import { tickAt } from "../helpers/timeline/tasks";
import {
  everythingDeleted,
  recordsDeleted,
  searchRestarted,
  searchResumed,
  storageOpened,
} from "./events";
import { selectCaseId } from "./search";

/**
 * Ticks by id. One shows at once, as `pending` over `saved`, so a failed write
 * falls back to what the database holds however the taps overlapped.
 */
function createTicks({ name, markDone, put, clearedBy }) {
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
        .addMatcher(isAnyOf(...clearedBy), (state) => {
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

  /** Sets each `{ id, isDone }` inside a `commit`, and resolves to their actions. */
  async function write(db, state, changes) {
    const written = [];
    for (const { id, isDone } of changes) {
      const mark = isDone ? markDone() : null;
      await put(db, selectCaseId(state), id, mark);
      written.push(actions.settled({ id, mark, token: null, isSaved: true }));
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
