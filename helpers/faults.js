import faults from "../content/faults.json";

// SQLite and the browser give no codes through expo-sqlite, only messages.
const SIGNS = {
  full: /disk is full|SQLITE_FULL|quota|no space/i,
  otherTab: /another open Access Handle|NoModificationAllowed/i,
  newer: /newer version/,
};

function faultKind(error) {
  return Object.keys(SIGNS).find((kind) => SIGNS[kind].test(error?.message));
}

export function describeOpenFailure(error) {
  return faults.open[faultKind(error) ?? "unreadable"];
}

export function describeWriteFailure(error) {
  return faultKind(error) === "full" ? faults.write.full : faults.write.other;
}
