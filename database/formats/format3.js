// Format 3 stores a plan as an entry, links the calls about one animal, adds
// "Anyone else", keeps in a form only the name and number that were typed, and
// adds the language to a draft's basis.
import { upgradedForm, withLanguage } from "./format3Forms";
import { searchDayOf, upgradeDrafts, upgradeForms } from "./frozen";

const OFFICE_TYPE = `officeType TEXT NOT NULL CHECK (officeType IN
  ('health', 'welfare', 'police', 'microchip', 'other'))`;

const NEW_TABLES = `
  ALTER TABLE offices RENAME TO oldOffices;
  CREATE TABLE offices (
    addedOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    caseId TEXT NOT NULL REFERENCES cases,
    ${OFFICE_TYPE},
    name TEXT NOT NULL,
    phone TEXT NOT NULL
  );

  ALTER TABLE contactRecords RENAME TO oldRecords;
  CREATE TABLE contactRecords (
    addedOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    caseId TEXT NOT NULL REFERENCES cases,
    officeId TEXT NOT NULL REFERENCES offices (id),
    ${OFFICE_TYPE},
    contactDate TEXT NOT NULL,
    position INTEGER NOT NULL,
    officeName TEXT NOT NULL,
    phone TEXT NOT NULL,
    isOwnPhone INTEGER NOT NULL,
    referenceNo TEXT NOT NULL,
    notes TEXT NOT NULL,
    outcome TEXT NOT NULL CHECK (outcome IN
      ('spoke', 'noAnswer', 'match', 'finished', 'notCalled')),
    nextDay TEXT,
    animalId TEXT,
    isRuledOut INTEGER NOT NULL,
    joinedPlan TEXT,
    updatedAt TEXT NOT NULL
  );
`;

// Each match stays an animal of its own, and a plan keeps its office's id, by
// which an unsaved form knows it. A number is its first holder's own.
const FILL_TABLES = `
  INSERT INTO offices
  SELECT addedOrder, id, caseId, officeType, name, phone FROM oldOffices;

  INSERT INTO contactRecords
  SELECT addedOrder, id, caseId, officeId, officeType, contactDate, position,
    officeName, phone,
    addedOrder = min(addedOrder) OVER (PARTITION BY officeId, phone),
    referenceNo, notes, outcome, nextDay, iif(outcome = 'match', id, NULL),
    isRuledOut, NULL, updatedAt
  FROM oldRecords;

  INSERT INTO contactRecords
  SELECT NULL, old.id, caseId, old.id, officeType,
    coalesce(plannedOn, date(createdAt)), 0, name, phone, TRUE, referenceNo,
    notes, 'notCalled', nextDay, NULL, FALSE, NULL, createdAt
  FROM oldOffices AS old JOIN cases ON cases.id = caseId
  WHERE old.id NOT IN (SELECT officeId FROM oldRecords)
  ORDER BY addedOrder;

  DROP TABLE oldRecords;
  DROP TABLE oldOffices;
`;

const reached = (officeType) => `EXISTS (SELECT * FROM contactRecords
  WHERE officeType = '${officeType}' AND outcome NOT IN ('noAnswer', 'notCalled'))`;

const DONE_WHEN = {
  centres: `${reached("health")} AND ${reached("welfare")}`,
  police: reached("police"),
  chip: reached("microchip"),
  "0-note": "lostPlace != ''",
  "1-describe": "coatColour != '' AND ownerContact != ''",
};

/** A task that the owner unticked has a row already, and so stays open. */
async function tickWhatIsDone(db) {
  const now = new Date();
  for (const [taskId, isDone] of Object.entries(DONE_WHEN)) {
    await db.runAsync(
      `INSERT OR IGNORE INTO taskTicks SELECT caseId, ?, TRUE, ?, ? FROM pets WHERE ${isDone}`,
      [taskId, now.toISOString(), searchDayOf(now)],
    );
  }
}

export async function toFormat3(db, appLanguage) {
  await db.execAsync(NEW_TABLES + FILL_TABLES);
  await tickWhatIsDone(db);
  const offices = await db.getAllAsync("SELECT * FROM offices");
  const entries = await db.getAllAsync("SELECT * FROM contactRecords");
  const preferences = await db.getFirstAsync("SELECT * FROM preferences");
  const language = preferences?.scriptLanguage ?? appLanguage;
  await upgradeDrafts(db, (edits) => withLanguage(edits, language));
  await upgradeForms(db, (form) =>
    upgradedForm(form, { offices, entries, language }),
  );
}
