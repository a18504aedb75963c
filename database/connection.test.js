import fs from "node:fs";
import path from "node:path";
import { disk } from "../testing/phone/sqlite";
import { openDatabase } from "./connection";
import { MIGRATIONS } from "./migrations";
import { putUnsavedForm, removeUnsavedForm } from "./write";

const FORMATS = MIGRATIONS.map((_, index) => index + 1);

// Each fixture was written by the app of its day and is never regenerated.
test.each(FORMATS)("a file in format %i opens whole", async (format) => {
  const fixture = path.join(__dirname, `../testing/fixtures/format-${format}`);
  fs.copyFileSync(`${fixture}.db`, disk.file);
  expect(await openDatabase().contents).toMatchObject(
    JSON.parse(fs.readFileSync(`${fixture}.json`)),
  );
  expect(disk.query("PRAGMA foreign_key_check")).toEqual([]);
  expect(disk.query("PRAGMA user_version")).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test("writes run in order, and one that fails undoes only itself", async () => {
  const database = openDatabase();
  const insert = (key, isFailing) =>
    database.write(async (db) => {
      await db.runAsync("INSERT INTO unsavedForms VALUES (NULL, ?, '{}')", [
        key,
      ]);
      if (isFailing) throw new Error("Failed on purpose");
    });
  await Promise.allSettled([insert("c"), insert("b", true), insert("a")]);
  expect(
    disk.query("SELECT formKey FROM unsavedForms ORDER BY addedOrder"),
  ).toEqual([{ formKey: "c" }, { formKey: "a" }]);
});

test("a deleted row leaves no text behind, with no VACUUM", async () => {
  const database = openDatabase();
  await database.write((db) =>
    putUnsavedForm(db, "key", "PRIVATE ".repeat(900)),
  );
  await database.write((db) => removeUnsavedForm(db, "key"));
  expect(disk.contents()).not.toContain("PRIVATE");
});
