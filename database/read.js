const objectOf = (columns) =>
  `json_object(${columns.split(/\s+/).map((name) => `'${name}', ${name}`)})`;

// One row of JSON, because each query and each row costs a trip to native code.
// Newer SQLite forgets that a subquery gave JSON, hence json() around each.
const EVERYTHING = `SELECT json_object(
  'activeCase', json((
    SELECT ${objectOf("id missingAt status foundAt createdAt")} FROM cases)),
  'pet', json((
    SELECT ${objectOf(`caseId name species breed coatColour size marks idInfo
      lostPlace ownerContact`)} FROM pets)),
  'taskTicks', json((
    SELECT json_group_object(taskId, doneAt) FROM taskTicks WHERE done)),
  'checklistTicks', json((
    SELECT json_group_object(itemId, json('true'))
    FROM checklistTicks WHERE done)),
  'contacts', json((
    SELECT json_group_array(${objectOf(`id caseId officeType contactDate
      officeName phone referenceNo notes outcome updatedAt`)}
      ORDER BY addedOrder)
    FROM contactRecords)),
  'drafts', json((
    SELECT json_group_object(kind, json(sections)) FROM drafts)),
  'unsavedForms', json((
    SELECT json_group_object(formKey, json(form) ORDER BY addedOrder)
    FROM unsavedForms)),
  'entitlement', json((
    SELECT json_object('unlocked', json(iif(unlocked, 'true', 'false')),
      'source', source, 'checkedAt', checkedAt)
    FROM entitlement))
) AS everything`;

/** All that is stored, in the shape that the Redux slices hold it. */
export async function readEverything(db) {
  const { everything } = await db.getFirstAsync(EVERYTHING);
  return JSON.parse(everything);
}
