// An office has one number to ring, its `phone`, and keeps its `oldPhones`. Only
// the owner's answer replaces one with another.
import { isSameLine, lineKey } from "../phone/phoneNumbers";
import { formatNearDay } from "../wording/format";
import { t } from "../wording/translate";
import { storedEntry } from "./contactForm";
import {
  distinctTexts,
  findById,
  groupsOf,
  officeWithEntries,
} from "./entries";
import { withEntriesChanged, withOffice } from "./logChanges";
import { officeOrKindTitle, officeTitle } from "./logWording";

const phonesOf = ({ phone, oldPhones, entries }) => [
  phone,
  ...entries.map((entry) => entry.phone),
  ...oldPhones,
];

/** Every line that an office or its entries hold, the one to ring first. */
export const numbersOf = (office, region) =>
  distinctTexts(phonesOf(office), (phone) => lineKey(phone, region));

export const hasNumber = (office, phone, region) =>
  phonesOf(office).some((own) => isSameLine(own, phone, region));

export const hasOtherNumbers = (office, region) =>
  phonesOf(office).some((own) => own && !isSameLine(own, office.phone, region));

const holdersOf = (phone, { entries }, region) =>
  entries.filter((entry) => isSameLine(entry.phone, phone, region));

/** The log once the office is to be rung on `phone`. `more` join its old numbers. */
export function withNumber(log, officeId, phone, more = []) {
  const office = findById(log.offices, officeId);
  const had = new Set([office.phone, ...office.oldPhones, ...more]);
  const oldPhones = [...had].filter((old) => old && old !== phone);
  return withOffice(log, { ...office, phone, oldPhones });
}

/** Offers each of an office's numbers. The `merged` offices are joining it. */
export function whichToRing(office, { region, today }, merged = []) {
  const latestHolders = new Map(
    groupsOf(office.entries, ({ phone }) => phone)
      .map(([entry]) => [lineKey(entry.phone, region), entry])
      .reverse(),
  );
  function detailOf(phone) {
    const holder = latestHolders.get(lineKey(phone, region));
    const source = merged.find((other) => other.phone === phone);
    if (phone === office.phone) return t("asks.ring.current");
    if (source) return t("asks.ring.merged", { name: officeTitle(source) });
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

/** The office takes in the numbers of the `merged`, whose last entries have moved to it. */
function* decideMerger(editing, log, entry, merged) {
  const { id, phone } = findById(log.offices, entry.officeId);
  const brought = merged.flatMap((other) => [other.phone, ...other.oldPhones]);
  const joined = withNumber(log, id, phone, brought);
  const office = officeWithEntries(joined, id);
  const toRing =
    numbersOf(office, editing.region).length > 1
      ? yield whichToRing(office, editing, merged)
      : phone || entry.phone || merged[0].phone;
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
  const answers = [...question.answers, { id: "", label: t("asks.ring.none") }];
  return withNumber(log, office.id, yield { ...question, answers });
}

function* decideOwnOffice(editing, log, entry) {
  const { region } = editing;
  const stored = storedEntry(editing);
  const office = officeWithEntries(log, entry.officeId);
  const isOn = (phone, row) =>
    phone === row.phone || isSameLine(phone, row.phone, region);
  const wasHere = stored?.officeId === office.id;
  // Editing an old call's notes must not bring back a number that was cleared.
  if (wasHere && isOn(stored.phone, entry)) return log;
  if (!office.phone) return withNumber(log, office.id, entry.phone);
  if (isOn(office.phone, entry)) return log;
  const wasAsked = stored
    ? wasHere && stored.phone && !isOn(office.phone, stored)
    : holdersOf(entry.phone, office, region).length > 1;
  return wasAsked ? log : yield* decideDifference(editing, log, entry);
}

/** Returns `log`, which holds the entry as it is being saved, with its numbers decided. */
export function* decideNumbers(editing, log, entry) {
  const stored = storedEntry(editing);
  const kept = new Set(log.offices.map(({ id }) => id));
  const merged = editing.log.offices.filter(({ id }) => !kept.has(id));
  const decide = merged.length > 0 ? decideMerger : decideOwnOffice;
  const decided = entry.officeId
    ? yield* decide(editing, log, entry, merged)
    : log;
  return stored && stored.officeId !== entry.officeId
    ? yield* decideNumberLeft(editing, decided, stored)
    : decided;
}
