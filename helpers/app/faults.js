import { t } from "../wording/translate";

// SQLite and the browser give no codes through expo-sqlite, only messages.
const SIGNS = {
  full: /disk is full|SQLITE_FULL|quota|no space/i,
  otherTab: /another open Access Handle|NoModificationAllowed/i,
  newer: /newer version/,
  // SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB, and no others:
  // "malformed JSON" or "no such column" is our mistake, in a healthy file.
  damaged:
    /database disk image is malformed|malformed database schema|file is not a database/,
};

export function causeOf(error) {
  const isCause = (cause) => SIGNS[cause].test(error?.message);
  return Object.keys(SIGNS).find(isCause) ?? "unreadable";
}

export function writeFailureMessage(error) {
  return t(causeOf(error) === "full" ? "write.full" : "write.other");
}
