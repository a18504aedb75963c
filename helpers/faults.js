import { t } from "./language";

// SQLite and the browser give no codes through expo-sqlite, only messages.
const SIGNS = {
  full: /disk is full|SQLITE_FULL|quota|no space/i,
  otherTab: /another open Access Handle|NoModificationAllowed/i,
  newer: /newer version/,
  damaged:
    /malformed|corrupt|not a database|no such (table|column)|constraint/i,
};

export function causeOf(error) {
  const isCause = (cause) => SIGNS[cause].test(error?.message);
  return Object.keys(SIGNS).find(isCause) ?? "unreadable";
}

export function writeFailureMessage(error) {
  return t(causeOf(error) === "full" ? "write.full" : "write.other");
}
