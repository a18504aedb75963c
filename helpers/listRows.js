// A long history is folded, so that one office does not bury the next.
const FOLD_ABOVE = 5;
const SHOWN_WHEN_FOLDED = 3;

/** A kind's list: each `office`, then a row with each `call` or a `foldedCount`. */
export function listRows(offices, unfoldedIds) {
  return offices.flatMap((office) => {
    const { id, calls } = office;
    const isFolded = calls.length > FOLD_ABOVE && !unfoldedIds.includes(id);
    const shown = isFolded ? calls.slice(0, SHOWN_WHEN_FOLDED) : calls;
    const foldedCount = calls.length - shown.length;
    return [
      { key: `office:${id}`, office },
      ...shown.map((call) => ({ key: call.id, office, call })),
      ...(isFolded ? [{ key: `more:${id}`, office, foldedCount }] : []),
    ];
  });
}
