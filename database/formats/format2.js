// Format 2 stores offices, the day of each tick, and the basis of a draft.
import { upgradedForm, withBases } from "./format2Forms";
import { officesOfFormat1, positionsOf } from "./format2Offices";
import { dayOf, searchDayOf, upgradeDrafts, upgradeForms } from "./frozen";

const NEW_TABLES = `
  CREATE TABLE offices (
    addedOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    caseId TEXT NOT NULL REFERENCES cases,
    officeType TEXT NOT NULL
      CHECK (officeType IN ('health', 'welfare', 'police', 'microchip')),
    name TEXT NOT NULL,
    phone TEXT NOT NULL,
    referenceNo TEXT NOT NULL DEFAULT '',
    notes TEXT NOT NULL DEFAULT '',
    plannedOn TEXT,
    nextDay TEXT
  );

  ALTER TABLE contactRecords RENAME TO oldRecords;
  CREATE TABLE contactRecords (
    addedOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    caseId TEXT NOT NULL REFERENCES cases,
    officeId TEXT NOT NULL REFERENCES offices (id),
    officeType TEXT NOT NULL
      CHECK (officeType IN ('health', 'welfare', 'police', 'microchip')),
    contactDate TEXT NOT NULL,
    position INTEGER NOT NULL,
    officeName TEXT NOT NULL,
    phone TEXT NOT NULL,
    referenceNo TEXT NOT NULL,
    notes TEXT NOT NULL,
    outcome TEXT NOT NULL
      CHECK (outcome IN ('spoke', 'noAnswer', 'match', 'finished')),
    nextDay TEXT,
    isRuledOut INTEGER NOT NULL DEFAULT FALSE,
    updatedAt TEXT NOT NULL
  );

  ALTER TABLE taskTicks ADD COLUMN doneDay TEXT;

  CREATE TABLE preferences (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    scriptLanguage TEXT NOT NULL
  );
`;

const FILL_OFFICES = `
  INSERT INTO offices (id, caseId, officeType, name, phone)
  SELECT value ->> 'id', value ->> 'caseId', value ->> 'officeType',
    value ->> 'name', value ->> 'phone'
  FROM json_each(?)`;

const FILL_RECORDS = `
  INSERT INTO contactRecords (addedOrder, id, caseId, officeId, officeType,
    contactDate, position, officeName, phone, referenceNo, notes, outcome,
    updatedAt)
  SELECT addedOrder, old.id, caseId, value ->> 'officeId', officeType,
    contactDate, value ->> 'position', officeName, phone, referenceNo, notes,
    outcome, updatedAt
  FROM json_each(?) CROSS JOIN oldRecords AS old
    ON old.id = value ->> 'id'`;

// A kind's one checklist tick covered each office that the kind had.
const FINISH = `
  DROP TABLE oldRecords;
  INSERT INTO checklistTicks
  SELECT offices.caseId, 'tell-' || id, done
  FROM offices JOIN checklistTicks ON itemId = 'tell-' || officeType;
  DELETE FROM checklistTicks WHERE itemId IN
    ('tell-health', 'tell-welfare', 'tell-police', 'tell-microchip');
`;

const jobOf = (taskId) =>
  taskId
    .replace(/^(\d-(?:search|seen))-(?:dog|cat)$/, "$1")
    .replace(/^\d-vets$/, "vets")
    .replace(/^\d-next-areas$/, "town-hall");

async function upgradeTicks(db) {
  const ticks = await db.getAllAsync(
    "SELECT * FROM taskTicks WHERE done AND doneAt NOT NULL ORDER BY doneAt",
  );
  // An unticked task keeps its row, or the next step would tick it.
  await db.execAsync("DELETE FROM taskTicks WHERE done");
  // Where tasks now share a job, the latest tick stands.
  for (const { caseId, taskId, doneAt } of ticks) {
    await db.runAsync("REPLACE INTO taskTicks VALUES (?, ?, TRUE, ?, ?)", [
      caseId,
      jobOf(taskId),
      doneAt,
      searchDayOf(doneAt),
    ]);
  }
}

export async function toFormat2(db) {
  const records = await db.getAllAsync(
    "SELECT * FROM contactRecords ORDER BY addedOrder",
  );
  const offices = officesOfFormat1(records);
  const positions = positionsOf(records, dayOf(new Date()));
  const placed = offices.flatMap(({ id: officeId, callIds }) =>
    callIds.map((id) => ({ id, officeId, position: positions.get(id) })),
  );
  await db.execAsync(NEW_TABLES);
  await db.runAsync(FILL_OFFICES, [JSON.stringify(offices)]);
  await db.runAsync(FILL_RECORDS, [JSON.stringify(placed)]);
  await db.execAsync(FINISH);
  await upgradeTicks(db);

  const facts = await db.getFirstAsync("SELECT * FROM pets, cases");
  const drafts = await upgradeDrafts(db, (edits) => withBases(edits, facts));
  await upgradeForms(db, (form) =>
    upgradedForm(form, { facts, offices, drafts }),
  );
}
