import { extraSentences, scriptSentences } from "../drafts/phoneScript";
import { excerpt, nameKey } from "../forms/typedText";
import { digitsOf } from "../phone/pastedNumbers";
import { daysSince } from "../timeline/days";
import {
  formatDay,
  formatNearDay,
  joinLines,
  joinParts,
} from "../wording/format";
import { t } from "../wording/translate";
import { isAside, isIdentified } from "./entries";
import { isClosedDay } from "./officeHours";
import { isMatch, isPlan } from "./outcomes";

export const kindTitle = (officeType) => t(`kinds.${officeType}.title`);

export const officeTitle = ({ name, phone }) =>
  name || phone || t("office.nameless");

/** For a place that does not already say the office's kind. */
export const officeOrKindTitle = (office) =>
  isIdentified(office) ? officeTitle(office) : kindTitle(office.officeType);

export const referenceLine = (referenceNo) =>
  referenceNo && t("call.reference", { referenceNo });

/** Enough to tell an office from another of its name. */
export function officeLabel(office, today) {
  const { name, phone, entries } = office;
  return joinLines([
    officeTitle(office),
    phone ? name && phone : formatNearDay(entries[0].contactDate, today),
  ]);
}

export function animalLabel({ calls }, today) {
  const notes = joinParts(
    calls.map((call) => call.notes),
    " · ",
  );
  return t("editor.sameAnimal", {
    animal:
      excerpt(notes, 80) ||
      t("match.loggedOn", { day: formatNearDay(calls[0].contactDate, today) }),
  });
}

export function outcomeLine(entry, today) {
  if (entry.isRuledOut) return t("match.ruledOut");
  return isMatch(entry) && entry.nextDay
    ? t("match.withDay", { day: formatNearDay(entry.nextDay, today) })
    : t(`outcome.${entry.outcome}`);
}

export function goByLine(goBy, today) {
  if (!goBy) return t("match.goToday");
  if (goBy === today) return t("match.lastDay");
  return t(goBy > today ? "match.goBy" : "match.pastDay", {
    day: formatNearDay(goBy, today),
  });
}

/** A last day on which the office is shut leaves less time than it seems to. */
export const closedThenLine = ({ office, animal }, { today, inJapan }) =>
  animal.goBy > today &&
  !isAside(office) &&
  isClosedDay(animal.goBy, inJapan) &&
  t("match.closedThen");

/** The name and number that an entry holds, where they are not its office's. */
export const ownDetails = ({ officeName, phone }, office) =>
  joinParts([
    nameKey(officeName) !== nameKey(office.name) && officeName,
    digitsOf(phone) !== digitsOf(office.phone) && phone,
  ]);

/** Why an office is to be rung now, or else when; null if it needs nothing. */
export function followUpLine({ dueDay, isNotReached }, today) {
  if (!dueDay) return null;
  const notReached = isNotReached && t("office.notReached");
  if (dueDay > today) {
    const next = t("office.nextCall", { day: formatNearDay(dueDay, today) });
    return joinParts([notReached, next], " · ");
  }
  const count = daysSince(dueDay, today);
  return (
    notReached || t(count ? "office.overdue" : "office.callToday", { count })
  );
}

export const openingLine = (day, today) =>
  t(day === today ? "calls.opensToday" : "calls.opensOn", {
    day: formatNearDay(day, today),
  });

export function waitingLine({ notReachedCount, againCount, matches }) {
  return joinParts([
    matches?.length && t("match.open", { count: matches.length }),
    notReachedCount && t("contacts.notReached", { count: notReachedCount }),
    againCount && t("contacts.toCallAgain", { count: againCount }),
  ]);
}

const indented = (text) => text && text.replace(/^/gm, "  ");

function entryText(entry, office, today) {
  const line = joinParts([
    !isPlan(entry) && formatDay(entry.contactDate),
    outcomeLine(entry, today),
    ownDetails(entry, office),
    entry.referenceNo !== office.referenceNo &&
      referenceLine(entry.referenceNo),
  ]);
  return joinLines([`- ${line}`, indented(entry.notes)]);
}

function officeText(office, today) {
  const { officeType, name, phone, entries, dueDay } = office;
  return joinLines([
    joinParts([kindTitle(officeType), name], t("grammar.colon")),
    phone,
    referenceLine(office.referenceNo),
    dueDay && t("office.nextCall", { day: formatDay(dueDay) }),
    ...entries.map((entry) => entryText(entry, office, today)),
  ]);
}

/** The pet, then every office with its follow-up, as plain text. */
export function logText(facts, offices) {
  const pet = joinLines([
    ...scriptSentences(facts, t),
    ...extraSentences(facts, t),
  ]);
  return [pet, ...offices.map((o) => officeText(o, facts.today))].join("\n\n");
}
