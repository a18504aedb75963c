/**
 * Runs `change(db, state)` in a transaction. It resolves to the actions that
 * put the same change on screen, which are dispatched once it is stored.
 */
export const commit =
  (change) =>
  (dispatch, getState, { database }) => {
    let actions;
    return database.write(
      async (db) => {
        actions = await change(db, getState());
      },
      () => actions.forEach((action) => dispatch(action)),
    );
  };

/** Resolves once every change so far has been tried. */
export const whenStored =
  () =>
  (_, __, { database }) =>
    database.whenIdle();
