// A long history is folded, so that one office does not bury the next.
const FOLD_ABOVE = 5;
const SHOWN_WHEN_FOLDED = 3;

/** A kind's list: each `office`, then rows with a `card`, an `entry` or a `foldedCount`. */
export function listRows(offices, cards, unfoldedIds) {
  return offices.flatMap((office) => {
    const { id, entries } = office;
    const isFolded = entries.length > FOLD_ABOVE && !unfoldedIds.includes(id);
    const shown = isFolded ? entries.slice(0, SHOWN_WHEN_FOLDED) : entries;
    const foldedCount = entries.length - shown.length;
    return [
      { key: `office:${id}`, office },
      ...cards
        .filter((card) => card.office.id === id)
        .map((card) => ({ key: `card:${card.id}`, card })),
      ...shown.map((entry) => ({ key: entry.id, office, entry })),
      ...(isFolded ? [{ key: `more:${id}`, office, foldedCount }] : []),
    ];
  });
}
