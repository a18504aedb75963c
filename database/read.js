const byKey = (rows, key, valueOf) =>
  Object.fromEntries(rows.map((row) => [row[key], valueOf(row)]));

/** All that is stored, in the shape that the Redux slices hold it. */
export async function readEverything(db) {
  const [
    [activeCase = null],
    [pet = null],
    taskTicks,
    checklistTicks,
    contacts,
    drafts,
    unsavedForms,
    [entitlement = null],
  ] = await Promise.all(
    [
      "SELECT * FROM cases",
      "SELECT * FROM pets",
      "SELECT taskId, doneAt FROM taskTicks WHERE done",
      "SELECT itemId FROM checklistTicks WHERE done",
      `SELECT id, caseId, officeType, contactDate, officeName, phone,
         referenceNo, notes, outcome, updatedAt
       FROM contactRecords ORDER BY addedOrder`,
      "SELECT kind, sections FROM drafts",
      "SELECT formKey, form FROM unsavedForms ORDER BY addedOrder",
      "SELECT unlocked, source, checkedAt FROM entitlement",
    ].map((query) => db.getAllAsync(query)),
  );

  return {
    activeCase,
    pet,
    taskTicks: byKey(taskTicks, "taskId", (row) => row.doneAt),
    checklistTicks: byKey(checklistTicks, "itemId", () => true),
    contacts,
    drafts: byKey(drafts, "kind", (row) => JSON.parse(row.sections)),
    unsavedForms: byKey(unsavedForms, "formKey", (row) => JSON.parse(row.form)),
    entitlement: entitlement && {
      ...entitlement,
      unlocked: Boolean(entitlement.unlocked),
    },
  };
}
