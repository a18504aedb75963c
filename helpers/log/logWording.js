import { isSameLine } from "../phone/phoneNumbers";
import { daysSince } from "../timeline/days";
import { formatNearDay, joinParts } from "../wording/format";
import { t } from "../wording/translate";
import { isAnyoneElse, isIdentified, referencesOf } from "./entries";
import { isUsuallyClosed } from "./officeHours";
import { isUnanswered } from "./outcomes";

export const kindTitle = (officeType) => t(`kinds.${officeType}.title`);

/** Where the wording is that speaks of an office, or for Anyone else of a person or place. */
export const partyScope = (row, key) =>
  `party.${isAnyoneElse(row) ? "person" : "office"}.${key}`;

export const partyWord = (row, key, values) => t(partyScope(row, key), values);

export const officeTitle = (office) =>
  office.name || office.phone || partyWord(office, "nameless");

/** For a place that does not already say the office's kind. */
export const officeOrKindTitle = (office) =>
  isIdentified(office) || isAnyoneElse(office)
    ? officeTitle(office)
    : kindTitle(office.officeType);

export const referenceLine = (referenceNo) =>
  referenceNo && t("call.reference", { referenceNo });

export const referencesLine = (office) =>
  referenceLine(joinParts(referencesOf(office)));

export const askForLine = (askFor) => askFor && t("call.askFor", { askFor });

/** Beside its title, enough to tell an office from another of that name. */
export const officeDetail = ({ name, phone, entries }, today) =>
  name && phone ? phone : formatNearDay(entries[0].contactDate, today);

/** An entry's number, where it is not its office's. */
export const ownNumber = ({ phone }, office, region) =>
  isSameLine(phone, office.phone, region) ? "" : phone;

/** The date that a Possible match call gave, whether or not it is still the card's. */
export const goByGiven = ({ goBy }, today) =>
  goBy && t("call.goBy", { day: formatNearDay(goBy, today) });

export const closedDayHint = (row, day, inJapan) =>
  isUsuallyClosed(row, day, inJapan) && t("editor.usuallyClosed");

/** Who told of a sighting, and on which number. Blank if nobody did. */
export const witnessLine = ({ phone }, witness) =>
  joinParts([witness?.name, phone || witness?.phone]);

function dueLine(
  { dueDay, isDue, isNotReached, isOwnersToday, entries: [latest] },
  today,
) {
  if (!isDue)
    return t("office.nextCall", { day: formatNearDay(dueDay, today) });
  // The owner has tried, so this is never counted overdue.
  if (isUnanswered(latest)) {
    return t("office.noAnswerOn", {
      day: formatNearDay(latest.contactDate, today),
    });
  }
  if (isNotReached && !isOwnersToday) return null;
  const count = daysSince(dueDay, today);
  return t(count ? "office.overdue" : "office.callToday", { count });
}

/** Why an office is to be rung now, or else when. None if it needs nothing. */
export function followUpLines(office, today) {
  if (!office.dueDay) return [];
  return [
    office.isNotReached && t("office.notReached"),
    dueLine(office, today),
  ].filter(Boolean);
}

/** When an office is due if the editor's date stays empty. */
export function emptyDayLine({ dueDay, isDue }, today) {
  if (isDue) return t("editor.ifEmpty.now");
  return dueDay
    ? t("editor.ifEmpty.day", { day: formatNearDay(dueDay, today) })
    : t("editor.ifEmpty.never");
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
