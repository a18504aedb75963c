// Fakes of the native module on each platform, built from the stores' docs.
// They take the stand-in's settings, so one contract suite can drive all three.
const PLAY_CODES = { cancelled: 1, unavailable: 2, alreadyOwned: 7 };

export function fakeBridge(platform, settings) {
  const listeners = new Set();
  const emit = (event) => [...listeners].forEach((listener) => listener(event));

  const facts = (isPending = false) => ({
    productId: "unlock_all",
    token: "token",
    ...(platform === "ios"
      ? { isVerified: true, isRevoked: false }
      : {
          isPurchased: !isPending,
          isPending,
          isAcknowledged: store.finished.length > 0,
        }),
    ...store.oddities,
  });

  const store = {
    outcome: "purchased",
    originalPurchase: { downloadedAt: 0, isProduction: false },
    isOwned: false,
    finished: [],
    syncs: 0,
    receiptChecks: 0,
    complete() {
      store.isOwned = true;
      emit({ responseCode: 0, purchases: [facts()] });
    },
    ...settings,
  };

  const online =
    (answer) =>
    async (...values) => {
      if (store.outcome === "unavailable") throw new Error("No connection");
      return answer(...values);
    };

  function purchaseOnIos() {
    if (store.outcome === "cancelled") return { result: "userCancelled" };
    if (store.outcome === "pending") return { result: "pending" };
    store.isOwned = true;
    return { result: "success", purchases: [facts()] };
  }

  function purchaseOnAndroid() {
    if (store.isOwned) return PLAY_CODES.alreadyOwned;
    store.isOwned = store.outcome === "purchased";
    store.isPending = store.outcome === "pending";
    const responseCode = PLAY_CODES[store.outcome] ?? 0;
    const purchases = responseCode ? [] : [facts(store.outcome === "pending")];
    setTimeout(() => emit({ responseCode, purchases }));
    return 0;
  }

  const shared = {
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    getPrice: online(() => "¥480"),
    getPurchases: online(() =>
      store.isOwned || store.isPending ? [facts(!store.isOwned)] : [],
    ),
    finish: online((token) => store.finished.push(token)),
  };
  const bridge =
    platform === "ios"
      ? {
          ...shared,
          purchase: online(purchaseOnIos),
          sync: online(() => (store.syncs += 1)),
          // AppTransaction.shared throws until the receipt is refreshed.
          getOriginalPurchase: online(() => {
            store.receiptChecks += 1;
            if (store.hasBadReceipt) throw new Error("No app transaction");
            return store.originalPurchase;
          }),
          refreshOriginalPurchase: online(() => {
            store.hasBadReceipt = false;
            return store.originalPurchase;
          }),
        }
      : {
          ...shared,
          purchase: online(purchaseOnAndroid),
          getOriginalPurchase: online(() => {
            store.receiptChecks += 1;
            return { downloadedAt: store.originalPurchase.downloadedAt };
          }),
        };
  return { bridge, store };
}
