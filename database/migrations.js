// Entry n takes the file from format n to n + 1, and is loaded only if it has
// to. Once released, an entry is edited only to stop it losing something.
export const MIGRATIONS = [
  (db) => require("./formats/format1").toFormat1(db),
  (db) => require("./formats/format2").toFormat2(db),
  (db, language) => require("./formats/format3").toFormat3(db, language),
  (db, language) => require("./formats/format4").toFormat4(db, language),
  (db) => require("./formats/format5").toFormat5(db),
];
