// Shared by released steps, and so never edited. The app has rules of the same
// names, which are free to change.

const twoDigits = (number) => String(number).padStart(2, "0");

export const dayOf = (date) =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

/** The day whose 04:00 most recently passed. */
export function searchDayOf(instant) {
  const date = new Date(instant);
  if (date.getHours() < 4) date.setHours(-12);
  return dayOf(date);
}

/** The object that `json` holds, or an empty one. */
export function parseObject(json) {
  try {
    const parsed = JSON.parse(json);
    return parsed?.constructor === Object ? parsed : {};
  } catch {
    return {};
  }
}

/** Replaces each unsaved form for which `upgraded` gives another. */
export async function upgradeForms(db, upgraded) {
  for (const row of await db.getAllAsync("SELECT * FROM unsavedForms")) {
    const form = upgraded(parseObject(row.form));
    if (!form) continue;
    await db.runAsync("UPDATE unsavedForms SET form = ? WHERE addedOrder = ?", [
      JSON.stringify(form),
      row.addedOrder,
    ]);
  }
}

/** Replaces each draft's sections, and resolves to them by type. */
export async function upgradeDrafts(db, upgraded) {
  const drafts = {};
  for (const row of await db.getAllAsync("SELECT * FROM drafts")) {
    drafts[row.kind] = upgraded(parseObject(row.sections));
    await db.runAsync("UPDATE drafts SET sections = ? WHERE kind = ?", [
      JSON.stringify(drafts[row.kind]),
      row.kind,
    ]);
  }
  return drafts;
}
