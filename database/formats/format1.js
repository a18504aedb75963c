const TABLES = `
  CREATE TABLE cases (
    id TEXT PRIMARY KEY,
    missingAt TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('searching', 'found')),
    foundAt TEXT,
    createdAt TEXT NOT NULL
  );
  CREATE UNIQUE INDEX onlyOneCase ON cases ((TRUE));

  CREATE TABLE pets (
    caseId TEXT PRIMARY KEY REFERENCES cases,
    name TEXT NOT NULL,
    species TEXT CHECK (species IN ('dog', 'cat', 'other')),
    breed TEXT NOT NULL,
    coatColour TEXT NOT NULL,
    size TEXT CHECK (size IN ('small', 'medium', 'large')),
    marks TEXT NOT NULL,
    idInfo TEXT NOT NULL,
    lostPlace TEXT NOT NULL,
    ownerContact TEXT NOT NULL
  );

  CREATE TABLE taskTicks (
    caseId TEXT NOT NULL REFERENCES cases,
    taskId TEXT NOT NULL,
    done INTEGER NOT NULL,
    doneAt TEXT,
    PRIMARY KEY (caseId, taskId)
  );

  CREATE TABLE checklistTicks (
    caseId TEXT NOT NULL REFERENCES cases,
    itemId TEXT NOT NULL,
    done INTEGER NOT NULL,
    PRIMARY KEY (caseId, itemId)
  );

  CREATE TABLE contactRecords (
    addedOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    caseId TEXT NOT NULL REFERENCES cases,
    officeType TEXT NOT NULL
      CHECK (officeType IN ('health', 'welfare', 'police', 'microchip')),
    contactDate TEXT NOT NULL,
    officeName TEXT NOT NULL,
    phone TEXT NOT NULL,
    referenceNo TEXT NOT NULL,
    notes TEXT NOT NULL,
    outcome TEXT NOT NULL CHECK (outcome IN ('spoke', 'noAnswer', 'finished')),
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE drafts (
    caseId TEXT NOT NULL REFERENCES cases,
    kind TEXT NOT NULL CHECK (kind IN ('post', 'poster')),
    sections TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (caseId, kind)
  );

  CREATE TABLE unsavedForms (
    addedOrder INTEGER PRIMARY KEY,
    formKey TEXT NOT NULL UNIQUE,
    form TEXT NOT NULL
  );

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    unlocked INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('purchase', 'legacy', 'none')),
    checkedAt TEXT NOT NULL
  );
  `;

export const toFormat1 = (db) => db.execAsync(TABLES);
