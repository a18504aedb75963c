// An office has one number to ring, its `phone`, and keeps its `oldPhones`. Only
// the owner's answer replaces one with another.
import { isSameLine } from "../phone/phoneNumbers";
import { formatNearDay } from "../wording/format";
import { t } from "../wording/translate";
import { storedEntry } from "./contactForm";
import { findById, officeWithEntries } from "./entries";
import { withEntriesChanged, withOffice } from "./logChanges";
import { officeOrKindTitle } from "./logWording";

function distinctLines(phones, region) {
  const given = [...new Set(phones.filter(Boolean))];
  return given.filter(
    (phone) =>
      phone === given.find((first) => isSameLine(first, phone, region)),
  );
}

/** Every line that an office or its entries hold, the one to ring first. */
export const numbersOf = ({ phone, oldPhones, entries }, region) =>
  distinctLines(
    [phone, ...entries.map((entry) => entry.phone), ...oldPhones],
    region,
  );

const holdersOf = (phone, { entries }, region) =>
  entries.filter((entry) => isSameLine(entry.phone, phone, region));

/** The log once the office is to be rung on `phone`. `more` join its old numbers. */
export function withNumber(log, officeId, phone, more = []) {
  const office = findById(log.offices, officeId);
  const had = new Set([office.phone, ...office.oldPhones, ...more]);
  const oldPhones = [...had].filter((old) => old && old !== phone);
  return withOffice(log, { ...office, phone, oldPhones });
}

/** Offers each of an office's numbers. `merged` is an office that is joining it. */
export function whichToRing(office, { region, today }, merged) {
  function detailOf(phone) {
    const [holder] = holdersOf(phone, office, region);
    if (phone === office.phone) return t("asks.ring.current");
    if (phone === merged?.phone) return t("asks.ring.merged");
    return holder
      ? t("asks.ring.held", { day: formatNearDay(holder.contactDate, today) })
      : t("asks.ring.replaced");
  }
  return {
    scope: "asks.ring",
    values: { name: officeOrKindTitle(office) },
    role: "button",
    answers: numbersOf(office, region).map((phone) => ({
      id: phone,
      label: phone,
      detail: detailOf(phone),
    })),
  };
}

/** Asks what it means that the entry's number is not its office's. */
function* decideDifference({ region }, log, entry) {
  const office = officeWithEntries(log, entry.officeId);
  const holders = holdersOf(office.phone, office, region);
  const values = {
    name: officeOrKindTitle(office),
    old: office.phone,
    phone: entry.phone || t("asks.number.none"),
    count: holders.length,
  };
  const effects = `asks.number.${entry.phone ? "replacing" : "clearing"}`;
  const answer = (id, effect = id) => ({
    id,
    label: t(`asks.number.${id}`),
    detail: t(`${effects}.${effect}`, values),
  });
  const choice = yield {
    scope: "asks.number",
    values,
    answers: [
      answer("once"),
      answer("fromNow"),
      answer("correct", holders.length > 0 ? "correctAll" : "correct"),
    ],
  };
  if (choice === "once") return log;
  const changed = withNumber(log, office.id, entry.phone);
  return choice === "correct"
    ? withEntriesChanged(changed, (each) => holders.includes(each), {
        phone: entry.phone,
      })
    : changed;
}

/** The office takes in the numbers of one whose last entry has moved to it. */
function* decideMerger(editing, log, entry, merged) {
  const { id, phone } = findById(log.offices, entry.officeId);
  const joined = withNumber(log, id, phone, [
    merged.phone,
    ...merged.oldPhones,
  ]);
  const office = officeWithEntries(joined, id);
  const toRing =
    numbersOf(office, editing.region).length > 1
      ? yield whichToRing(office, editing, merged)
      : phone || entry.phone || merged.phone;
  return withNumber(joined, id, toRing);
}

/** Asks which number to ring, if the entry that has `left` was the last to hold it. */
export function* decideNumberLeft(editing, log, left) {
  const { region } = editing;
  const office = officeWithEntries(log, left.officeId);
  const wasLastHolder =
    office.entries.length > 0 &&
    isSameLine(left.phone, office.phone, region) &&
    holdersOf(office.phone, office, region).length === 0;
  if (!wasLastHolder) return log;
  const question = whichToRing(office, editing);
  if (question.answers.length === 1) {
    if (!findById(log.entries, left.id)) return log;
    // The entry was misfiled, so the only number here may be another office's.
    question.answers.push({ id: "", label: t("asks.ring.none") });
  }
  return withNumber(log, office.id, yield question);
}

function* decideOwnOffice(editing, log, entry) {
  const stored = storedEntry(editing);
  const office = findById(log.offices, entry.officeId);
  if (!office.phone) {
    // Editing an old call's notes must not bring back a number that was cleared.
    const isAsBefore =
      stored?.officeId === office.id && stored.phone === entry.phone;
    return isAsBefore ? log : withNumber(log, office.id, entry.phone);
  }
  const isOnOfficeNumber = ({ phone }) =>
    isSameLine(phone, office.phone, editing.region);
  const isInDoubt =
    !isOnOfficeNumber(entry) && (!stored?.officeId || isOnOfficeNumber(stored));
  return isInDoubt ? yield* decideDifference(editing, log, entry) : log;
}

/** Returns `log`, which holds the entry as it is being saved, with its numbers decided. */
export function* decideNumbers(editing, log, entry) {
  const stored = storedEntry(editing);
  const isMoved = stored?.officeId && stored.officeId !== entry.officeId;
  const { offices } = editing.log;
  if (
    isMoved &&
    findById(offices, entry.officeId) &&
    !findById(log.offices, stored.officeId)
  ) {
    return yield* decideMerger(
      editing,
      log,
      entry,
      findById(offices, stored.officeId),
    );
  }
  const decided = entry.officeId
    ? yield* decideOwnOffice(editing, log, entry)
    : log;
  return isMoved ? yield* decideNumberLeft(editing, decided, stored) : decided;
}
