// Entry n takes the file from format n to n + 1, and is loaded only if it has
// to. Once released, an entry is never edited: add the next one.
export const MIGRATIONS = [
  (db) => require("./formats/format1").toFormat1(db),
  (db) => require("./formats/format2").toFormat2(db),
  (db, language) => require("./formats/format3").toFormat3(db, language),
];
