// expo-sqlite's async API over a real SQLite file in a temporary folder.
import { Database } from "node-sqlite3-wasm";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

export const disk = {
  folder: null,
  connections: [],
  /** Statements that match fail, as they would on a faulty disk. */
  failing: null,
  /** While set, statements wait for this promise. */
  held: null,
  isLocked: false,

  get file() {
    return path.join(this.folder, "lost-pet-search.db");
  },

  insert() {
    this.folder = fs.mkdtempSync(path.join(os.tmpdir(), "lost-pet-search-"));
    this.failing = null;
    this.held = null;
    this.isLocked = false;
  },

  /** As when the process ends: an open transaction is lost. */
  disconnect() {
    this.connections.splice(0).forEach((connection) => connection.close());
  },

  /** At its worst (expo/expo#46813), a leaked connection keeps the file locked. */
  leakConnections() {
    this.isLocked = this.connections.length > 0;
  },

  eject() {
    this.disconnect();
    fs.rmSync(this.folder, { recursive: true });
  },

  /** Reads or changes the file from outside the app. */
  query(sql, values) {
    const connection = new Database(this.file);
    try {
      return connection.all(sql, values);
    } finally {
      connection.close();
    }
  },

  /** Makes SQLite itself report a full disk once the file needs to grow. */
  setFull(isFull) {
    const pages = isFull ? 1 : 1_000_000;
    this.connections.at(-1).exec(`VACUUM; PRAGMA max_page_count = ${pages}`);
  },

  /** Every byte of the app's files, as text. */
  contents() {
    return fs
      .readdirSync(this.folder, { withFileTypes: true, recursive: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) =>
        fs.readFileSync(path.join(parentPath, name), "utf8"),
      )
      .join("");
  },
};

export async function openDatabaseAsync(name) {
  const connection = new Database(path.join(disk.folder, name));
  disk.connections.push(connection);
  const call = (method) => async (sql, values) => {
    await disk.held;
    if (disk.isLocked) throw new Error("database is locked");
    if (disk.failing?.test(sql)) throw new Error("disk I/O error");
    return connection[method](sql, values);
  };
  return {
    execAsync: call("exec"),
    runAsync: call("run"),
    getFirstAsync: call("get"),
    getAllAsync: call("all"),
    isInTransactionAsync: async () => connection.inTransaction,
    async closeAsync() {
      if (!connection.isOpen) throw new Error("Access to closed resource");
      disk.connections.splice(disk.connections.indexOf(connection), 1);
      connection.close();
    },
  };
}

export async function deleteDatabaseAsync(name) {
  if (disk.connections.length > 0) throw new Error("The database is open");
  fs.rmSync(path.join(disk.folder, name));
}
