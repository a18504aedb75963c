export const PRODUCT_ID = "unlock_all";

export const LOCKED = { unlocked: false, source: "none", checkedAt: null };

/**
 * Whether the app was first downloaded while it cost money. `freeSince` is the
 * instant it became free; unset, nobody paid. A sandbox receipt always looks
 * old, so it never counts.
 */
export function isLegacyBuyer({ downloadedAt, isProduction }, freeSince) {
  return isProduction && downloadedAt < Date.parse(freeSince);
}

/** An unlock is never taken away, and a legacy buyer stays one. */
export function withGrant(cached, source, checkedAt) {
  return {
    unlocked: true,
    source: cached.source === "legacy" ? "legacy" : source,
    checkedAt,
  };
}
