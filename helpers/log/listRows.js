import { isSighting } from "./outcomes";

// A long history is folded, so that one office does not bury the next.
const FOLD_ABOVE = 5;
const SHOWN_WHEN_FOLDED = 3;
const SIGHTINGS = "sightings";

function entryRows(groupId, entries, unfoldedIds, rowOf) {
  const isFolded =
    entries.length > FOLD_ABOVE && !unfoldedIds.includes(groupId);
  const shown = isFolded ? entries.slice(0, SHOWN_WHEN_FOLDED) : entries;
  const foldedCount = entries.length - shown.length;
  return [
    ...shown.map((entry) => ({ key: entry.id, ...rowOf(entry) })),
    ...(isFolded ? [{ key: `more:${groupId}`, groupId, foldedCount }] : []),
  ];
}

/**
 * A kind's list: any sightings under a row that `headsSightings`, then each `office`
 * over its rows. A row has a `card`, a `sighting`, an `entry` or a `foldedCount`.
 */
export function listRows({ offices, cards, sightings }, unfoldedIds) {
  const sightingRows = [
    { key: SIGHTINGS, headsSightings: true },
    ...entryRows(SIGHTINGS, sightings, unfoldedIds, (sighting) => ({
      sighting,
    })),
  ];
  const officeRows = offices.flatMap((office) => [
    { key: `office:${office.id}`, office },
    ...cards
      .filter((card) => card.office.id === office.id)
      .map((card) => ({ key: `card:${card.id}`, card })),
    ...entryRows(
      office.id,
      office.entries.filter((entry) => !isSighting(entry)),
      unfoldedIds,
      (entry) => ({ office, entry }),
    ),
  ]);
  return [...(sightings.length > 0 ? sightingRows : []), ...officeRows];
}
