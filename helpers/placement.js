// Which office an entry belongs to. An entry is what the contact editor saves:
// a call or a plan, whose `officeId` is the office that it was opened from.
import { findById, findPlan, isIdentified } from "./callLog";
import { lineOf } from "./phone";
import { nameKey } from "./text";

const FIELDS = ["name", "phone"];
const NO_DETAILS = { name: "", phone: "" };

export const detailsOf = ({ officeName, phone }) => ({
  name: officeName,
  phone,
});

/**
 * Where an entry came from: its saved `call` or `plan`, its `home` (which is its
 * `office` if named or numbered), whether it `isOnlyEntry` there, and the
 * details `changed` since.
 */
export function originOf(log, entry) {
  const call = findById(log.calls, entry.id);
  const plan = call ? undefined : findPlan(log, entry.id);
  const home = plan ?? findById(log.offices, (call ?? entry).officeId);
  const office = home && isIdentified(home) ? home : undefined;
  const isShared = log.calls.some(
    (other) => other !== call && other.officeId === office?.id,
  );
  const before = call ? detailsOf(call) : (office ?? NO_DETAILS);
  const typed = Object.entries(detailsOf(entry));
  return {
    call,
    plan,
    home,
    office,
    isOnlyEntry: Boolean(office && (call || plan)) && !isShared,
    changed: Object.fromEntries(
      typed.filter(([field, text]) => text !== before[field]),
    ),
  };
}

/**
 * Gives `{ office, isCertain }`. With no office, the entry gets its own. If it
 * is not certain, the owner is asked whether this is the same office.
 */
export function placeEntry(log, entry, region) {
  const typed = detailsOf(entry);
  const certain = (office) => ({ office, isCertain: true });
  const ask = (office) => ({ office, isCertain: false });
  if (!isIdentified(typed)) {
    return certain(log.offices.find((office) => !isIdentified(office)));
  }

  const keyOf = { name: nameKey, phone: (phone) => lineOf(phone, region) };
  const typedKey = {
    name: keyOf.name(typed.name),
    phone: keyOf.phone(typed.phone),
  };
  const isFilled = (office, field) => typed[field] && office[field];
  const agrees = (office, field) =>
    isFilled(office, field) &&
    (typed[field] === office[field] ||
      typedKey[field] === keyOf[field](office[field]));
  const differs = (office, field) =>
    isFilled(office, field) && !agrees(office, field);
  // A shared name says more than a shared switchboard.
  const score = (office) =>
    2 * Boolean(agrees(office, "name")) + Boolean(agrees(office, "phone"));
  const matchesOn = (fields) =>
    log.offices
      .filter((office) => fields.some((field) => agrees(office, field)))
      .sort((a, b) => score(b) - score(a));

  const origin = originOf(log, entry);
  if (origin.office) {
    const differing = Object.keys(origin.changed).filter((field) =>
      differs(origin.office, field),
    );
    const [other] = matchesOn(differing);
    if (other) return ask(other);
    if (origin.isOnlyEntry) return certain(undefined);
    return differing.length > 0 ? ask(origin.office) : certain(origin.office);
  }

  const matches = matchesOn(FIELDS);
  const agreeing = matches.filter(
    (office) => !FIELDS.some((field) => differs(office, field)),
  );
  // An office that agrees in full outranks those that only lack a detail.
  const exact = agreeing.filter((office) =>
    FIELDS.every((field) => !typed[field] || office[field]),
  );
  const fitting = exact.length > 0 ? exact : agreeing;
  if (fitting.length === 1) return certain(fitting[0]);
  const best = fitting[0] ?? matches[0];
  return best ? ask(best) : certain(undefined);
}
