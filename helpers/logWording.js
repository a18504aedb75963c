import { isIdentified } from "./callLog";
import { daysSince } from "./days";
import { goByDay } from "./followUp";
import { t } from "./language";
import { formatDay, formatNearDay, joinLines, joinParts } from "./wording";

export const kindTitle = (officeType) => t(`kinds.${officeType}.title`);

export const officeTitle = ({ name, phone }) =>
  name || phone || t("office.nameless");

/** For a place that does not already say the office's kind. */
export const officeOrKindTitle = (office) =>
  isIdentified(office) ? officeTitle(office) : kindTitle(office.officeType);

export const referenceLine = (referenceNo) =>
  referenceNo && t("call.reference", { referenceNo });

export function outcomeLine(call) {
  if (call.outcome !== "match") return t(`outcome.${call.outcome}`);
  return call.isRuledOut
    ? t("match.ruledOut")
    : t("match.withDay", { day: formatNearDay(goByDay(call)) });
}

/** Why an office is to be rung now, or else when; null if it needs nothing. */
export function followUpLine({ dueDay, isDue, isNotReached }, today) {
  if (!dueDay) return null;
  const notReached = isNotReached && t("office.notReached");
  if (!isDue) {
    const next = t("office.nextCall", { day: formatNearDay(dueDay) });
    return joinParts([notReached, next], " · ");
  }
  const count = daysSince(dueDay, today);
  return (
    notReached || t(count ? "office.overdue" : "office.callToday", { count })
  );
}

export function waitingLine({ notReachedCount, againCount }) {
  return joinParts([
    notReachedCount && t("contacts.notReached", { count: notReachedCount }),
    againCount && t("contacts.toCallAgain", { count: againCount }),
  ]);
}

const indented = (text) => text && text.replace(/^/gm, "  ");

function callText(call, office) {
  const line = joinParts([
    formatDay(call.contactDate),
    outcomeLine(call),
    call.officeName !== office.name && call.officeName,
    call.referenceNo !== office.referenceNo && referenceLine(call.referenceNo),
  ]);
  return joinLines([`- ${line}`, indented(call.notes)]);
}

function officeText(office) {
  const { officeType, name, phone, calls, dueDay } = office;
  return joinLines([
    joinParts([kindTitle(officeType), name], t("grammar.colon")),
    phone,
    referenceLine(office.referenceNo),
    calls.length === 0 && t("outcome.notCalled"),
    office.notes,
    ...calls.map((call) => callText(call, office)),
    dueDay && t("office.nextCall", { day: formatDay(dueDay) }),
  ]);
}

/** The whole log as plain text, from every office with its follow-up. */
export function logText(offices) {
  return [t("contacts.logTitle"), ...offices.map(officeText)].join("\n\n");
}
