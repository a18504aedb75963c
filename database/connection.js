import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { MIGRATIONS } from "./migrations";
import { readEverything } from "./read";

const FILE_NAME = "lost-pet-search.db";

// Not withTransactionAsync: SQLite rolls back by itself on a full disk, and
// that helper's own ROLLBACK then fails and hides the cause.
async function inTransaction(db, change) {
  await db.execAsync("BEGIN IMMEDIATE");
  try {
    await change(db);
    await db.execAsync("COMMIT");
  } catch (error) {
    if (await db.isInTransactionAsync()) await db.execAsync("ROLLBACK");
    throw error;
  }
}

async function prepare(db, language) {
  const [{ user_version: version }] = await Promise.all([
    db.getFirstAsync("PRAGMA user_version"),
    db.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON"),
  ]);
  if (version > MIGRATIONS.length) {
    throw new Error(`Format ${version} was written by a newer version`);
  }
  if (version === MIGRATIONS.length) return db;
  // All the steps or none, so that a failure leaves the file as its release wrote it.
  await inTransaction(db, async () => {
    for (const migrate of MIGRATIONS.slice(version))
      await migrate(db, language);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
  // Gives back the space of dropped columns. A full disk may skip it.
  if (version > 0) await db.execAsync("VACUUM").catch(() => {});
  return db;
}

/** Opens the one connection and starts reading it. `language` is the app's. */
export function openDatabase(language) {
  const opened = openDatabaseAsync(FILE_NAME);
  const prepared = opened.then((db) => prepare(db, language));
  let queue = Promise.resolve();

  function enqueue(job) {
    const result = queue.then(() => prepared).then(job);
    queue = result.catch(() => {});
    return result;
  }

  let closed;
  function close() {
    // A file that will not open or close must not stop the restart that may mend it.
    closed ??= queue
      .then(() => opened)
      .then((db) => db.closeAsync())
      .catch(() => {});
    queue = closed;
    return closed;
  }

  return {
    /** What was stored at launch. */
    contents: enqueue(readEverything),
    /**
     * Runs changes in order, each in a transaction. `onWritten` runs before the
     * next one starts, so that each change builds on the state the last left.
     */
    write: (change, onWritten) =>
      enqueue(async (db) => {
        await inTransaction(db, change);
        onWritten?.();
      }),
    whenIdle: () => queue,
    /** Closes the connection once the queue has drained. Later writes fail. */
    close,
    /** Rebuilds the file, leaving no copy of deleted text in its gaps. */
    compact: () => enqueue((db) => db.execAsync("VACUUM")),
    /** Deletes a file that cannot be read. The app must then start again. */
    async destroy() {
      await close();
      await deleteDatabaseAsync(FILE_NAME);
    },
  };
}
