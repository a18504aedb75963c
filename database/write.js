// Table and column names come from the code alone; every value is bound.
function upsert(db, table, row) {
  const columns = Object.keys(row);
  return db.runAsync(
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => "?")})
     ON CONFLICT DO UPDATE SET ${columns.map((c) => `${c} = excluded.${c}`)}`,
    Object.values(row),
  );
}

export const insertCase = (db, { id, missingAt, status, createdAt }) =>
  db.runAsync(
    "INSERT INTO cases (id, missingAt, status, createdAt) VALUES (?, ?, ?, ?)",
    [id, missingAt, status, createdAt],
  );

export const updateMissingAt = (db, missingAt) =>
  db.runAsync("UPDATE cases SET missingAt = ?", [missingAt]);

export const updateStatus = (db, { status, foundAt }) =>
  db.runAsync("UPDATE cases SET status = ?, foundAt = ?", [status, foundAt]);

export const putPet = (db, pet) => upsert(db, "pets", pet);

export const putTaskTick = (db, caseId, taskId, doneAt) =>
  upsert(db, "taskTicks", { caseId, taskId, done: doneAt !== null, doneAt });

export const putChecklistTick = (db, caseId, itemId, done) =>
  upsert(db, "checklistTicks", { caseId, itemId, done: Boolean(done) });

export const putContact = (db, record) => upsert(db, "contactRecords", record);

export const removeContact = (db, id) =>
  db.runAsync("DELETE FROM contactRecords WHERE id = ?", [id]);

export const putDraft = (db, { sections, ...draft }) =>
  upsert(db, "drafts", { ...draft, sections: JSON.stringify(sections) });

export const putUnsavedForm = (db, formKey, form) =>
  upsert(db, "unsavedForms", { formKey, form: JSON.stringify(form) });

export const removeUnsavedForm = (db, formKey) =>
  db.runAsync("DELETE FROM unsavedForms WHERE formKey = ?", [formKey]);

export const putEntitlement = (db, entitlement) =>
  upsert(db, "entitlement", { id: 1, ...entitlement });

export const removeRecords = (db) =>
  db.execAsync(`
    DELETE FROM contactRecords;
    DELETE FROM taskTicks;
    DELETE FROM checklistTicks;
  `);

export async function removeAllButEntitlement(db) {
  await removeRecords(db);
  await db.execAsync(`
    DELETE FROM drafts;
    DELETE FROM pets;
    DELETE FROM cases;
  `);
}
