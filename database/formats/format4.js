// Format 4 stores an office's name once, with its old numbers. Each of an entry's
// dates has its own column, and one order runs through every kind, since an
// animal now moves between offices. It also counts the changes to each public fact.
import { upgradedEntries } from "./format4Entries";
import { upgradedForm } from "./format4Forms";
import { upgradeForms } from "./frozen";

// Outcomes have no CHECK, so that a new one needs no rebuild of the table.
const NEW_TABLES = `
  ALTER TABLE offices ADD COLUMN oldPhones TEXT NOT NULL DEFAULT '[]';

  DROP TABLE contactRecords;
  CREATE TABLE contactRecords (
    addedOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    caseId TEXT NOT NULL REFERENCES cases,
    officeId TEXT NOT NULL REFERENCES offices (id),
    officeType TEXT NOT NULL,
    contactDate TEXT NOT NULL,
    position INTEGER NOT NULL,
    phone TEXT NOT NULL,
    referenceNo TEXT NOT NULL,
    notes TEXT NOT NULL,
    outcome TEXT NOT NULL,
    callAgainOn TEXT,
    callOn TEXT,
    animalId TEXT,
    goBy TEXT,
    description TEXT NOT NULL,
    matchStatus TEXT,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE factChanges (
    fact TEXT PRIMARY KEY,
    count INTEGER NOT NULL
  );
`;

const KEPT_COLUMNS = `addedOrder, id, caseId, officeId, officeType, contactDate,
  position, phone, referenceNo, notes, outcome, animalId, updatedAt`;

// Not joinedPlan, which can run to megabytes and whose words the calls hold.
const OLD_ENTRIES = `
  SELECT ${KEPT_COLUMNS}, officeName, isOwnPhone, nextDay, isRuledOut,
    iif(json_valid(joinedPlan), joinedPlan ->> 'officeName', NULL) AS planName,
    iif(json_valid(joinedPlan), joinedPlan ->> 'phone', NULL) AS planPhone
  FROM contactRecords ORDER BY addedOrder`;

const COLUMNS = `${KEPT_COLUMNS}, callAgainOn, callOn, goBy, description, matchStatus`;

const FILL_ENTRIES = `
  INSERT INTO contactRecords (${COLUMNS})
  SELECT ${COLUMNS.replace(/\w+/g, "value ->> '$&'")} FROM json_each(?)`;

export async function toFormat4(db, language) {
  const offices = await db.getAllAsync("SELECT * FROM offices");
  const entries = await db.getAllAsync(OLD_ENTRIES);
  await db.execAsync(NEW_TABLES);
  await db.runAsync(FILL_ENTRIES, [
    JSON.stringify(upgradedEntries({ offices, entries }, language)),
  ]);
  await upgradeForms(db, (form) => upgradedForm(form, { offices, entries }));
}
