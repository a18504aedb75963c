// Writes an invented search to a database file, for benchmarks and pictures.
const { Database } = require("node-sqlite3-wasm");
const { MIGRATIONS } = require("../database/migrations");
const { insertCase, putContact, putPet } = require("../database/write");

const HOUR_MS = 3_600_000;
const caseId = "sample";

const PET = {
  caseId,
  name: "Mochi",
  species: "cat",
  breed: "Japanese Bobtail",
  coatColour: "white with ginger patches",
  size: "small",
  marks: "Female, 4 years old, short tail",
  idInfo: "Red collar with a bell",
  lostPlace: "Kita Park",
  ownerContact: "090-0123-4567",
};
const OFFICES = [
  ["health", "Kita health centre"],
  ["police", "Kita police station"],
  ["health", "南保健所"],
  ["welfare", "Animal welfare centre"],
];
const NOTES = [
  "Nothing yet. They hold animals for seven days.",
  "Report taken. Bring ID and a carrier to collect.",
  "該当なし。明日また電話する。",
  "",
];

function callAt(index, { callCount, hoursMissing, now }) {
  // A long log reaches more offices as well as ringing each more often.
  const office = index % Math.max(OFFICES.length, Math.ceil(callCount / 12));
  const [officeType, name] = OFFICES[office % OFFICES.length];
  const at = new Date(
    now - hoursMissing * HOUR_MS * (1 - (index + 0.5) / callCount),
  );
  return {
    id: `call-${index}`,
    caseId,
    officeType,
    contactDate: at.toISOString().slice(0, 10),
    officeName: office < OFFICES.length ? name : `${name} ${office}`,
    phone: `03-0123-${4567 + office}`,
    referenceNo: `A-${204 + office}`,
    notes: NOTES[index % NOTES.length].repeat(1 + (index % 7 === 6) * 5),
    outcome: index % 5 === 4 ? "noAnswer" : "spoke",
    updatedAt: at.toISOString(),
  };
}

/** `search` is `{ now, hoursMissing, callCount }`. */
function writeSampleSearch(file, search) {
  const connection = new Database(file);
  const db = { runAsync: (sql, values) => connection.run(sql, values) };
  const missingAt = new Date(
    search.now - search.hoursMissing * HOUR_MS,
  ).toJSON();
  connection.exec(`BEGIN; ${MIGRATIONS.join(";")}`);
  insertCase(db, {
    id: caseId,
    missingAt,
    status: "searching",
    createdAt: missingAt,
  });
  putPet(db, PET);
  for (let index = 0; index < search.callCount; index++) {
    putContact(db, callAt(index, search));
  }
  connection.exec(`PRAGMA user_version = ${MIGRATIONS.length}; COMMIT`);
  connection.close();
}

module.exports = { writeSampleSearch };
