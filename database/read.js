import { readDraft, readForm } from "../helpers/forms/storedForms";
import { ROW_FIELDS } from "../helpers/log/entryFields";

const columnsOf = (names) => names.split(/\s+/).map((n) => `'${n}', ${n}`);
const objectOf = (names) => `json_object(${columnsOf(names)})`;
const flag = (name) => `'${name}', json(iif(${name}, 'true', 'false'))`;
const ENTRY = objectOf(Object.keys(ROW_FIELDS).join(" "));
const OFFICE = `json_object(${columnsOf("id caseId officeType name phone")},
  'oldPhones', json(oldPhones))`;

// One row of JSON, because each query and each row costs a trip to native code.
// Newer SQLite forgets that a subquery gave JSON, hence json() around each.
// Drafts and forms come as text, so that a broken one cannot fail the query.
const EVERYTHING = `SELECT json_object(
  'activeCase', json((
    SELECT ${objectOf("id missingAt status foundAt createdAt")} FROM cases)),
  'pet', json((
    SELECT ${objectOf(`caseId name species breed coatColour size marks idInfo
      lostPlace ownerContact`)} FROM pets)),
  'taskTicks', json((
    SELECT json_group_object(taskId, ${objectOf("doneAt doneDay")})
    FROM taskTicks WHERE done)),
  'checklistTicks', json((
    SELECT json_group_object(itemId, json('true'))
    FROM checklistTicks WHERE done)),
  'offices', json((
    SELECT json_group_array(${OFFICE} ORDER BY addedOrder)
    FROM offices)),
  'entries', json((
    SELECT json_group_array(${ENTRY} ORDER BY addedOrder)
    FROM contactRecords)),
  'drafts', json((
    SELECT json_group_array(json_array(kind, CAST(sections AS TEXT)))
    FROM drafts)),
  'factChanges', json((SELECT json_group_object(fact, count) FROM factChanges)),
  'unsavedForms', json((
    SELECT json_group_array(json_array(formKey, CAST(form AS TEXT))
      ORDER BY addedOrder)
    FROM unsavedForms)),
  'scriptLanguage', (SELECT scriptLanguage FROM preferences),
  'entitlement', json((
    SELECT json_object(${flag("unlocked")}, ${columnsOf("source checkedAt")})
    FROM entitlement))
) AS everything`;

/** All that is stored, in the shape that the Redux slices take it. */
export async function readEverything(db) {
  const stored = JSON.parse((await db.getFirstAsync(EVERYTHING)).everything);
  return {
    ...stored,
    drafts: Object.fromEntries(
      stored.drafts.map(([type, json]) => [type, readDraft(type, json)]),
    ),
    unsavedForms: Object.fromEntries(
      stored.unsavedForms
        .map(([formKey, json]) => [formKey, readForm(json, stored)])
        .filter(([, form]) => form),
    ),
  };
}
