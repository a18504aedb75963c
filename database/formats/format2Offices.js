// Format 1 stored no offices. Its release worked them out from each call's
// text by the rules here, which must therefore stay as they are.

export const nameKey = (name) =>
  name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, "");

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function numberKey(phone) {
  const isInternational = /^\D*\+/.test(phone);
  if (!isInternational) return `tel:${phone.replace(/\D/g, "")}`;
  const digits = phone
    .replace(/^(\D*\d{1,3}[ )-]*)\( ?0 ?\)/, "$1")
    .replace(/\D/g, "");
  return `tel:+${digits}`.replace(/\+(81|44)0?/, "0");
}

/** The same number is one office; a call without one joins its latest name. */
function groupsAsShown(calls) {
  const keyOfName = new Map();
  const numbered = calls.filter((call) => call.phone);
  for (const [key, group] of groupBy(numbered, (c) => numberKey(c.phone))) {
    for (const { officeName } of group) {
      const name = nameKey(officeName);
      if (name && !keyOfName.has(name)) keyOfName.set(name, key);
    }
  }
  return groupBy(calls, ({ phone, officeName }) => {
    if (phone) return numberKey(phone);
    return keyOfName.get(nameKey(officeName)) ?? `name:${nameKey(officeName)}`;
  }).values();
}

const latest = (calls, field) => calls.find((c) => c[field])?.[field] ?? "";

const officeOf = (calls) => ({
  id: calls.at(-1).id,
  caseId: calls[0].caseId,
  officeType: calls[0].officeType,
  name: latest(calls, "officeName"),
  phone: latest(calls, "phone"),
  callIds: calls.map((call) => call.id),
});

/** Each call's place from the earliest, by id. None dated ahead stays on top. */
export function positionsOf(records, today) {
  const ordered = [];
  for (const record of records) {
    const below = ordered.findLastIndex(
      ({ contactDate }) =>
        contactDate <= record.contactDate || contactDate > today,
    );
    ordered.splice(below + 1, 0, record);
  }
  return new Map(ordered.map(({ id }, index) => [id, index + 1]));
}

export function officesOfFormat1(records) {
  // Latest first; within a day, the one added last.
  const calls = [...records]
    .reverse()
    .sort((a, b) => Date.parse(b.contactDate) - Date.parse(a.contactDate));
  return [...groupBy(calls, (call) => call.officeType).values()].flatMap(
    (ofKind) => [...groupsAsShown(ofKind)].map(officeOf),
  );
}
