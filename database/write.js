const asStored = (value) =>
  value && typeof value === "object" ? JSON.stringify(value) : value;

// Table and column names come from the code alone; every value is bound.
// Several rows go in one statement, since each is a trip to native code.
function upsert(db, table, ...rows) {
  const columns = Object.keys(rows[0]);
  const slots = `(${columns.map(() => "?")})`;
  return db.runAsync(
    `INSERT INTO ${table} (${columns}) VALUES ${rows.map(() => slots)}
     ON CONFLICT DO UPDATE SET ${columns.map((c) => `${c} = excluded.${c}`)}`,
    rows.flatMap((row) => columns.map((column) => asStored(row[column]))),
  );
}

export const putCase = (db, activeCase) => upsert(db, "cases", activeCase);

export const putPet = (db, pet) => upsert(db, "pets", pet);

export const putTaskTick = (db, caseId, taskId, tick) =>
  upsert(db, "taskTicks", {
    caseId,
    taskId,
    done: Boolean(tick),
    doneAt: tick?.doneAt ?? null,
    doneDay: tick?.doneDay ?? null,
  });

export const putChecklistTick = (db, caseId, itemId, done) =>
  upsert(db, "checklistTicks", { caseId, itemId, done: Boolean(done) });

export const removeChecklistTicks = (db) =>
  db.execAsync("DELETE FROM checklistTicks");

// Well inside SQLite's limit on bound values.
const ROWS_AT_ONCE = 500;

async function putChanged(db, table, before, after) {
  const stored = new Set(before);
  const changed = after.filter((row) => !stored.has(row));
  for (let from = 0; from < changed.length; from += ROWS_AT_ONCE) {
    await upsert(db, table, ...changed.slice(from, from + ROWS_AT_ONCE));
  }
}

async function removeMissing(db, table, before, after) {
  const kept = new Set(after.map(({ id }) => id));
  for (const { id } of before.filter((row) => !kept.has(row.id))) {
    await db.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
  }
}

/**
 * Stores the difference between two logs. Rows are compared by identity, so one
 * that was changed in place is not stored. A call's office must outlast it.
 */
export async function putLog(db, before, after) {
  await putChanged(db, "offices", before.offices, after.offices);
  await putChanged(db, "contactRecords", before.entries, after.entries);
  await removeMissing(db, "contactRecords", before.entries, after.entries);
  await removeMissing(db, "offices", before.offices, after.offices);
}

export const putDraft = (db, { draftType, ...draft }) =>
  upsert(db, "drafts", { ...draft, kind: draftType });

export const removeDrafts = (db) => db.execAsync("DELETE FROM drafts");

export const putFactChange = (db, fact, count) =>
  upsert(db, "factChanges", { fact, count });

export const putUnsavedForm = (db, formKey, form) =>
  upsert(db, "unsavedForms", { formKey, form });

export const removeUnsavedForm = (db, formKey) =>
  db.runAsync("DELETE FROM unsavedForms WHERE formKey = ?", [formKey]);

/** This also takes the rows that could not be read. */
export const removeUnsavedFormsExcept = (db, formKeys) =>
  db.runAsync(
    "DELETE FROM unsavedForms WHERE formKey NOT IN (SELECT value FROM json_each(?))",
    [JSON.stringify(formKeys)],
  );

export const putScriptLanguage = (db, scriptLanguage) =>
  upsert(db, "preferences", { id: 1, scriptLanguage });

export const putEntitlement = (db, entitlement) =>
  upsert(db, "entitlement", { id: 1, ...entitlement });

export const removeRecords = (db) =>
  db.execAsync(`
    DELETE FROM contactRecords;
    DELETE FROM offices;
    DELETE FROM taskTicks;
    DELETE FROM checklistTicks;
  `);

export async function removeAllButEntitlement(db) {
  await removeRecords(db);
  await db.execAsync(`
    DELETE FROM drafts;
    DELETE FROM factChanges;
    DELETE FROM preferences;
    DELETE FROM pets;
    DELETE FROM cases;
  `);
}
