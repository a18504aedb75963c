// Calls and plans, from format 3.
import { groupBy, nameKey } from "./format2Offices";

const DATE_COLUMNS = { match: "goBy", notCalled: "callOn" };
const NAME_LABELS = { en: "Office name: ", ja: "窓口の名前：" };
const NOTES_ON_CARD = 80;

/** Format 3 showed one animal at two offices as two cards, and so they stay. */
export const animalIdAt = (officeId, animalId) => `${officeId} ${animalId}`;

/** Merges the kinds into one order, by day and then as added, reordering none of them. */
function positionsOf(entries) {
  const ranked = [];
  for (const ofKind of groupBy(entries, (e) => e.officeType).values()) {
    let above = null;
    for (const entry of ofKind.sort((a, b) => b.position - a.position)) {
      const added = String(entry.addedOrder).padStart(12, "0");
      const own = `${entry.contactDate} ${added}`;
      // A wrong clock can date an entry after the next one. It then takes that one's rank.
      above = above !== null && above < own ? above : own;
      ranked.push({ id: entry.id, rank: above });
    }
  }
  ranked.sort((a, b) => (a.rank < b.rank) - (a.rank > b.rank));
  return new Map(ranked.map(({ id }, index) => [id, ranked.length - index]));
}

function startOf(notes) {
  const characters = [...notes.replace(/\s+/g, " ")];
  const end = characters.length > NOTES_ON_CARD ? "…" : "";
  return characters.slice(0, NOTES_ON_CARD).join("") + end;
}

/**
 * A card with no description shows its first notes. Where a name is about to join
 * any of its notes, those first notes become its description, by call id.
 */
function descriptionsOf(entries, ownNameOf) {
  const matches = entries
    .filter(({ outcome }) => outcome === "match")
    .sort((a, b) => a.position - b.position);
  const descriptions = new Map();
  for (const calls of groupBy(matches, (c) =>
    animalIdAt(c.officeId, c.animalId),
  ).values()) {
    const first = calls.find(({ notes }) => notes);
    if (first && calls.some(ownNameOf))
      descriptions.set(first.id, startOf(first.notes));
  }
  return descriptions;
}

export function upgradedEntries({ offices, entries }, language) {
  const officeNames = new Map(
    offices.map(({ id, name }) => [id, nameKey(name)]),
  );
  const ownNameOf = ({ officeId, officeName }) =>
    nameKey(officeName) === officeNames.get(officeId) ? "" : officeName;
  const label = NAME_LABELS[language] ?? NAME_LABELS.en;
  const positions = positionsOf(entries);
  const descriptions = descriptionsOf(entries, ownNameOf);

  return entries.map((entry) => {
    const ownName = ownNameOf(entry);
    return {
      ...entry,
      position: positions.get(entry.id),
      notes: [entry.notes, ownName && label + ownName]
        .filter(Boolean)
        .join("\n"),
      description: descriptions.get(entry.id) ?? "",
      [DATE_COLUMNS[entry.outcome] ?? "callAgainOn"]: entry.nextDay,
      ...(entry.outcome === "match" && {
        animalId: animalIdAt(entry.officeId, entry.animalId),
        matchStatus: entry.isRuledOut ? "notMine" : "there",
      }),
    };
  });
}
