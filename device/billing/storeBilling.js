import { PRODUCT_ID } from "../../helpers/app/entitlement";
import { mapValues } from "../../helpers/forms/checks";
import { appStore } from "./appStore";
import { playStore } from "./playStore";

const unavailable = () => Promise.reject("unavailable");

/**
 * Billing over the native bridge. Whatever goes wrong, a missing bridge
 * included, a call rejects with "unavailable".
 */
export function createStoreBilling(bridge, platform) {
  const store = platform === "ios" ? appStore : playStore;

  /** Finishes what needs it, and gives the purchases that are paid for. */
  function takePaid(purchases) {
    const ours = purchases.filter(({ productId }) => productId === PRODUCT_ID);
    for (const { token } of ours.filter(store.needsFinishing)) {
      // The owner has paid either way; the next check tries again.
      bridge.finish(token).catch(() => {});
    }
    return ours.filter(store.isPaid).map(({ productId }) => ({ productId }));
  }

  async function getProduct() {
    const priceString = await bridge.getPrice(PRODUCT_ID);
    return priceString ? { id: PRODUCT_ID, priceString } : unavailable();
  }

  async function buy() {
    const { purchases, otherwise } = await store.purchase(bridge, PRODUCT_ID);
    if (takePaid(purchases).length > 0) return "purchased";
    return otherwise ?? unavailable();
  }

  // Syncing can ask the owner to sign in, so only their own tap does it.
  async function restore({ isFromTap = false } = {}) {
    const [sync] = await Promise.allSettled([isFromTap && store.sync(bridge)]);
    const purchases = await bridge.getPurchases();
    // Play lists a payment that is still pending, and StoreKit does not.
    const pending = purchases.filter(
      (p) => p.productId === PRODUCT_ID && p.isPending,
    );
    const held = [...takePaid(purchases), ...pending];
    return held.length === 0 && sync.status === "rejected"
      ? unavailable()
      : held;
  }

  const getOriginalPurchase = async ({ isFromTap = false } = {}) =>
    store.originalPurchase(bridge, isFromTap);

  return {
    ...mapValues(
      { getProduct, buy, restore, getOriginalPurchase },
      (call) => (options) => call(options).catch(unavailable),
    ),
    onPurchase(listener) {
      const subscription = bridge?.addListener(
        "onPurchasesUpdated",
        ({ purchases }) => takePaid(purchases).length > 0 && listener(),
      );
      return () => subscription?.remove();
    },
  };
}
