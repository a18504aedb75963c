import { phoneIdentity } from "./phone";

function nameIdentity(name) {
  return name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, "");
}

// The same few names and numbers repeat through a long log.
function remembered(compute) {
  const results = new Map();
  return (text) => {
    if (!results.has(text)) results.set(text, compute(text));
    return results.get(text);
  };
}

/** Latest date first; within a day, the one added last comes first. */
function latestFirst(callsAsAdded) {
  return [...callsAsAdded].reverse().sort((a, b) => {
    if (a.contactDate === b.contactDate) return 0;
    return a.contactDate < b.contactDate ? 1 : -1;
  });
}

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/**
 * Groups one kind's calls, given in the order they were added, into offices:
 * `{ key, name, phone, referenceNo, calls }`, both levels latest first.
 * The same number is the same office. A call with no number joins the latest
 * office of its name. Calls with neither share one nameless office.
 */
export function groupByOffice(callsAsAdded) {
  const calls = latestFirst(callsAsAdded);
  const numberKey = remembered((phone) => `tel:${phoneIdentity(phone)}`);
  const nameKey = remembered(nameIdentity);

  const officeOfName = new Map();
  const numbered = calls.filter((call) => call.phone);
  for (const [key, group] of groupBy(numbered, (c) => numberKey(c.phone))) {
    for (const call of group) {
      const name = nameKey(call.officeName);
      if (name && !officeOfName.has(name)) officeOfName.set(name, key);
    }
  }

  const groups = groupBy(calls, ({ phone, officeName }) => {
    if (phone) return numberKey(phone);
    const name = nameKey(officeName);
    return officeOfName.get(name) ?? `name:${name}`;
  });

  return Array.from(groups, ([key, group]) => {
    const latest = (field) => group.find((call) => call[field])?.[field] ?? "";
    return {
      key,
      name: latest("officeName"),
      phone: latest("phone"),
      referenceNo: latest("referenceNo"),
      calls: group,
    };
  });
}

export function isIdentified(office) {
  return Boolean(office.name || office.phone);
}

export function officeTitle(office) {
  return office.name || office.phone || "Office not named";
}
