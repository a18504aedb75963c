// BillingClient.BillingResponseCode
const OK = 0;
const USER_CANCELED = 1;
const ITEM_ALREADY_OWNED = 7;

async function runPurchaseSheet(bridge, productId) {
  let onUpdate;
  const update = new Promise((resolve) => (onUpdate = resolve));
  const subscription = bridge.addListener("onPurchasesUpdated", onUpdate);
  try {
    const responseCode = await bridge.purchase(productId);
    return responseCode === OK ? await update : { responseCode, purchases: [] };
  } finally {
    subscription.remove();
  }
}

/** How to read Play Billing's side of the bridge. */
export const playStore = {
  isPaid: ({ isPurchased }) => isPurchased,
  // Play refunds a purchase that is not acknowledged within three days.
  needsFinishing: ({ isPurchased, isAcknowledged }) =>
    isPurchased && !isAcknowledged,

  async purchase(bridge, productId) {
    const sheet = await runPurchaseSheet(bridge, productId);
    if (sheet.responseCode === USER_CANCELED) {
      return { purchases: [], otherwise: "cancelled" };
    }
    const purchases =
      sheet.responseCode === ITEM_ALREADY_OWNED
        ? await bridge.getPurchases()
        : sheet.purchases;
    const isPending = purchases.some((purchase) => purchase.isPending);
    return { purchases, otherwise: isPending ? "pending" : undefined };
  },

  // Play's query is already the account's, and it has no sandbox receipt.
  sync: async () => {},
  originalPurchase: async (bridge) => ({
    ...(await bridge.getOriginalPurchase()),
    isProduction: true,
  }),
};
