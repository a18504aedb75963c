// What the simulated owner knows, kept without the app's log or its rules.

// Each name is spelt rightly, loosely and wrongly. Each office has a main line, a
// misprint of it and a mobile; the first two offices share a switchboard.
export const REAL_OFFICES = [
  ["health", ["北保健所", "北 保健所", "北保険所"], "03-0123-456"],
  ["health", ["南保健所", "南　保健所", "南保建所"], "03-0123-456"],
  ["welfare", ["St Mary's", "ST MARY'S", "St Mary’s"], "06-0123-456"],
  ["police", ["茅ヶ崎警察署", "茅ヶ崎 警察署", "茅ヶ崎署"], "0467-01-234"],
  ["police", ["駅前交番", "駅前 交番", "北口交番"], "0467-01-999"],
  ["other", ["Next door", "next door", "Next dor"], "045-012-345"],
].map(([kind, names, start], index) => ({
  kind,
  names,
  phones: [`${start}7`, `${start}8`, `090-0123-000${index}`],
}));

export const digitsOf = (phone) => phone.normalize("NFKC").replace(/\D/g, "");

export function createTruth() {
  // By real office: its `name`, the `phone` to ring, and all that it has `had`.
  const offices = new Map();
  // Every call and plan, earliest first.
  const diary = [];

  const entriesAt = (real) => diary.filter((entry) => entry.real === real);

  function ringOn(real, phone) {
    const office = offices.get(real);
    office.phone = phone;
    office.had.push(phone);
  }

  function numbersAt(real) {
    const held = entriesAt(real).map(({ phone }) => phone);
    return [...new Set([...offices.get(real).had, ...held].filter(Boolean))];
  }

  /** The day that an office gave, until a call keeps the promise or ends it. */
  function promiseAt(real) {
    const own = entriesAt(real);
    const isPlan = ({ outcome }) => outcome === "notCalled";
    let planned = own.findLast(isPlan)?.promised ?? null;
    let promised = null;
    for (const call of own.filter((entry) => !isPlan(entry))) {
      const gotThrough = call.outcome !== "noAnswer";
      if (gotThrough) planned = null;
      if (call.outcome === "finished" || (gotThrough && call.day >= promised))
        promised = null;
      promised = call.promised ?? promised;
    }
    return promised ?? planned;
  }

  /** By name: where each animal is `at`, its `goBy`, `description` and `status`. */
  function animals() {
    const known = new Map();
    for (const entry of diary.filter(({ animal }) => animal)) {
      const before = known.get(entry.animal);
      known.set(entry.animal, {
        name: entry.animal,
        at: entry.real,
        goBy: entry.goBy ?? (before?.at === entry.real ? before.goBy : null),
        description: before?.description || entry.description,
        status: entry.status,
        lastHeard: entry,
      });
    }
    return known;
  }

  return { offices, diary, entriesAt, ringOn, numbersAt, promiseAt, animals };
}
