// Writes an invented search to a database file, for benchmarks and pictures.
const { Database } = require("node-sqlite3-wasm");
const fs = require("node:fs");
const path = require("node:path");
const write = require("../database/write");

// Emptied first. It brings the tables, as the app itself made them.
const TEMPLATE = path.join(__dirname, "fixtures/format-5.db");
const HOUR_MS = 3_600_000;
const caseId = "sample";

const TEXTS = {
  en: {
    pet: {
      name: "Mochi",
      breed: "Japanese Bobtail",
      coatColour: "white with ginger patches",
      marks: "Female, 4 years old, short tail",
      idInfo: "Red collar with a bell",
      lostPlace: "Kita Park",
    },
    offices: [
      "Kita health centre",
      "Kita police station",
      "Minami health centre",
      "Prefecture shelter",
    ],
    notes: [
      "Nothing yet. They hold animals for seven days. Extension 214.",
      "Report taken. Bring ID and a carrier to collect.",
      "No match. Ring again tomorrow.",
      "",
    ],
  },
  ja: {
    pet: {
      name: "もち",
      breed: "雑種",
      coatColour: "白に茶色のぶち",
      marks: "メス、4歳、しっぽが短い",
      idInfo: "鈴のついた赤い首輪",
      lostPlace: "北公園の近く",
    },
    offices: ["北区保健所", "北警察署", "南区保健所", "県動物愛護センター"],
    notes: [
      "まだ届いていない。収容は7日間。内線214。",
      "受理済み。引き取りには身分証とキャリーが必要。",
      "該当なし。明日また電話する。",
      "",
    ],
  },
};
const OFFICE_TYPES = ["health", "police", "health", "welfare"];

function logOf(
  { callCount, hoursMissing, now, hasMatch, oldPhones = [] },
  { offices, notes, pet },
) {
  // A long log reaches more offices as well as ringing each more often.
  const length = Math.min(callCount, Math.max(4, Math.ceil(callCount / 12)));
  const known = Array.from({ length }, (_, index) => ({
    id: `office-${index}`,
    caseId,
    officeType: OFFICE_TYPES[index % 4],
    name: index < 4 ? offices[index] : `${offices[index % 4]} ${index}`,
    phone: `03-0123-${4567 + index}`,
    oldPhones,
  }));
  const calls = Array.from({ length: callCount }, (_, index) => {
    const { id: officeId, officeType, phone } = known[index % length];
    const hoursAgo = hoursMissing * (1 - (index + 0.5) / callCount);
    const updatedAt = new Date(now - hoursAgo * HOUR_MS).toISOString();
    const isMatch = hasMatch && index === callCount - 1;
    return {
      ...{
        id: `call-${index}`,
        caseId,
        officeId,
        officeType,
        phone,
        updatedAt,
      },
      contactDate: updatedAt.slice(0, 10),
      position: index + 1,
      animalId: isMatch ? "animal" : null,
      matchStatus: isMatch ? "there" : null,
      description: isMatch ? pet.coatColour : "",
      referenceNo: `${204 + (index % length)}`,
      notes: notes[index % 4].repeat(1 + (index % 7 === 6) * 5),
      outcome: isMatch ? "match" : index % 5 === 2 ? "noAnswer" : "spoke",
    };
  });
  return { offices: known, entries: calls };
}

const sightingOf = ({ seenPlace, callCount }, seenAt) => ({
  ...{ id: "sighting", caseId, officeType: "other", outcome: "sighting" },
  ...{
    phone: "",
    referenceNo: "",
    notes: "",
    description: "",
    seenPlace,
    seenAt,
  },
  contactDate: seenAt.slice(0, 10),
  position: callCount + 1,
  updatedAt: seenAt,
});

/**
 * `search` is `{ now, hoursMissing, callCount }`, and may add `language`,
 * `species`, `name`, `hasMatch`, a sighting's `seenPlace`, each office's `oldPhones`
 * and the `tickedIds` of tasks.
 */
async function writeSampleSearch(file, search) {
  const { now, language = "en", species = "cat", tickedIds = [] } = search;
  const texts = TEXTS[language];
  fs.copyFileSync(TEMPLATE, file);
  const connection = new Database(file);
  const db = {
    runAsync: (sql, values) => connection.run(sql, values),
    execAsync: (sql) => connection.exec(sql),
  };
  const missingAt = new Date(now - search.hoursMissing * HOUR_MS).toJSON();
  const doneAt = new Date(now).toJSON();

  connection.exec("BEGIN; DELETE FROM unsavedForms; DELETE FROM entitlement");
  await write.removeAllButEntitlement(db);
  await write.putCase(db, {
    id: caseId,
    missingAt,
    status: "searching",
    createdAt: missingAt,
  });
  await write.putPet(db, {
    ...texts.pet,
    ...{ caseId, species, size: "small", ownerContact: "090-0123-4567" },
    name: search.name ?? texts.pet.name,
  });
  await write.putLog(db, { offices: [], entries: [] }, logOf(search, texts));
  if (search.seenPlace) {
    const entries = [sightingOf(search, doneAt)];
    await write.putLog(
      db,
      { offices: [], entries: [] },
      { offices: [], entries },
    );
  }
  for (const id of tickedIds) {
    await write.putTaskTick(db, caseId, id, {
      doneAt,
      doneDay: doneAt.slice(0, 10),
    });
  }
  connection.exec("COMMIT");
  connection.close();
}

module.exports = { writeSampleSearch };
