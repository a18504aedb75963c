const OUTCOMES = { userCancelled: "cancelled", pending: "pending" };

/** How to read StoreKit 2's side of the bridge. */
export const appStore = {
  isPaid: ({ isVerified, isRevoked }) => isVerified && !isRevoked,
  // Finishing twice is harmless, and StoreKit does not say which are finished.
  needsFinishing: ({ isVerified }) => isVerified,

  async purchase(bridge, productId) {
    const { result, purchases = [] } = await bridge.purchase(productId);
    return { purchases, otherwise: OUTCOMES[result] };
  },

  sync: (bridge) => bridge.sync(),
  // Refreshing a failing receipt asks the owner to sign in, so it needs a tap.
  originalPurchase: (bridge, isFromTap) =>
    bridge
      .getOriginalPurchase()
      .catch((error) =>
        isFromTap ? bridge.refreshOriginalPurchase() : Promise.reject(error),
      ),
};
