// "Copy the log": plain text for a partner's chat.
import { extraSentences, scriptSentences } from "../drafts/phoneScript";
import {
  formatDay,
  formatMoment,
  formatNearMoment,
  joinLines,
  joinParts,
  labelled,
} from "../wording/format";
import { t } from "../wording/translate";
import { isOpen } from "./cards";
import { animalLabel, cardText, standingLine } from "./cardWording";
import { findById, referencesOf } from "./entries";
import { ENTRY_FIELDS } from "./entryFields";
import { dayToRing } from "./followUp";
import {
  kindTitle,
  ownNumber,
  referenceLine,
  referencesLine,
  witnessLine,
} from "./logWording";
import { isCall, isSighting } from "./outcomes";

const indented = (text) => text && text.replace(/^/gm, "  ");

// These have their own places, and a plan's day is its office's next call for as
// long as it counts. Any other field is labelled.
const PLACED_FIELDS = [
  "contactDate",
  "outcome",
  "phone",
  "referenceNo",
  "notes",
  "animalId",
  "callOn",
  "seenPlace",
  "seenAt",
];

const otherLines = (entry) =>
  Object.entries(ENTRY_FIELDS)
    .filter(([name]) => entry[name] && !PLACED_FIELDS.includes(name))
    .map(([name, { kind }]) =>
      labelled(
        t(`editor.fields.${name}`),
        kind === "laterDay" ? formatDay(entry[name]) : entry[name],
      ),
    );

function entryTexts(office, { region }) {
  const hasOneReference = referencesOf(office).length === 1;
  return office.entries.map((entry, index) => {
    if (isSighting(entry)) return null;
    const day = formatDay(entry.contactDate);
    const isOldPlan = !isCall(entry) && index > 0;
    const line = joinParts([
      isCall(entry) && day,
      isOldPlan ? t("call.planned") : t(`outcome.${entry.outcome}`),
      ownNumber(entry, office, region),
      !hasOneReference && referenceLine(entry.referenceNo),
    ]);
    return joinLines([
      `- ${line}`,
      indented(joinLines([...otherLines(entry), entry.notes])),
    ]);
  });
}

function sightingText(sighting, offices) {
  const { seenAt, seenPlace, officeId, referenceNo, notes } = sighting;
  const details = [
    witnessLine(sighting, findById(offices, officeId)),
    labelled(t("editor.fields.contactDate"), formatDay(sighting.contactDate)),
    referenceLine(referenceNo),
    ...otherLines(sighting),
    notes,
  ];
  return joinLines([
    `- ${joinParts([formatNearMoment(seenAt), seenPlace])}`,
    indented(joinLines(details)),
  ]);
}

function officeText(office, cards, circumstances) {
  const { today } = circumstances;
  const { id, officeType, name, phone } = office;
  const nextDay = dayToRing(office, circumstances);
  const cardLine = (card) =>
    labelled(
      t("outcome.match"),
      joinParts([animalLabel(card, today), standingLine(card, today)]),
    );
  return joinLines([
    labelled(kindTitle(officeType), name),
    phone,
    referencesLine(office),
    nextDay && t("office.nextCall", { day: formatDay(nextDay) }),
    ...cards.filter((card) => card.office.id === id).map(cardLine),
    ...entryTexts(office, circumstances),
  ]);
}

/** The pet, the open matches, the sightings, then every office with all that its entries hold. */
export function logText(
  { facts, foundAt, offices, cards, sightings },
  circumstances,
) {
  const { today } = circumstances;
  const pet = joinLines([
    ...scriptSentences(facts, t),
    ...extraSentences(facts, t),
    foundAt
      ? t("contacts.foundAt", { moment: formatMoment(foundAt, today) })
      : t("contacts.stillMissing"),
  ]);
  const matches = cards
    .filter(isOpen)
    .map((card) => joinLines([cardText(card, today), card.office.phone]));
  const seen = sightings.map((sighting) => sightingText(sighting, offices));
  return [
    pet,
    ...matches,
    ...(seen.length > 0 ? [joinLines([t("sighting.all"), ...seen])] : []),
    ...offices.map((office) => officeText(office, cards, circumstances)),
  ].join("\n\n");
}
