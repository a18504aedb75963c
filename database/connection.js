import { openDatabaseAsync } from "expo-sqlite";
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

async function connect() {
  const db = await openDatabaseAsync(FILE_NAME);
  const [{ user_version: version }] = await Promise.all([
    db.getFirstAsync("PRAGMA user_version"),
    db.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON"),
  ]);
  if (version > MIGRATIONS.length) {
    throw new Error(`Format ${version} was written by a newer version`);
  }
  for (let next = version; next < MIGRATIONS.length; next++) {
    await inTransaction(db, () =>
      db.execAsync(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`),
    );
  }
  return db;
}

/**
 * Opens the one connection and starts reading it. `contents` is what was
 * stored at launch. `write` runs changes in order, each in a transaction.
 */
export function openDatabase() {
  const connected = connect();
  let queue = Promise.resolve();

  function enqueue(job) {
    const result = queue.then(() => connected).then(job);
    queue = result.catch(() => {});
    return result;
  }

  return {
    contents: enqueue(readEverything),
    write: (change) => enqueue((db) => inTransaction(db, change)),
    /** Rebuilds the file, leaving no copy of deleted text in its gaps. */
    compact: () => enqueue((db) => db.execAsync("VACUUM")),
  };
}
