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
  ["other", ["Kita vet", "kita vet", "Kita vets"], "045-012-999"],
].map(([kind, names, start], index) => ({
  kind,
  names,
  phones: [`${start}7`, `${start}8`, `090-0123-000${index}`],
}));

export const pickFrom = (list, number) => list[number % list.length];

export const digitsOf = (phone) => phone.normalize("NFKC").replace(/\D/g, "");

export function createTruth() {
  // By real office: its `name`, the `phone` to ring, and all that it has `had`.
  const offices = new Map();
  // Every call and plan, in the order logged.
  const diary = [];
  // Each animal's `looks`, where it is `at`, its `status`, and the last date that each
  // office `told`. None of this is worked out from the diary.
  const animals = [];

  const entriesAt = (real) =>
    diary
      .filter((entry) => entry.real === real)
      .sort((a, b) => a.day.localeCompare(b.day));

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

  const nextLooks = () => `dog no. ${animals.length + 1}.`;

  function meet(firstCall) {
    animals.push({ looks: nextLooks(), firstCall, told: new Map() });
    return animals.at(-1);
  }

  /** The animal is at `real`, which may have given a date. */
  function hear(animal, real, goBy) {
    Object.assign(animal, { at: real, status: "there" });
    if (goBy) animal.told.set(real, goBy);
  }

  const goByOf = ({ told, at }) => told.get(at) ?? null;

  return {
    ...{ offices, diary, entriesAt, ringOn, numbersAt, promiseAt },
    ...{ animals, nextLooks, meet, hear, goByOf },
  };
}
