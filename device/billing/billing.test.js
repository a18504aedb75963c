import { isLegacyBuyer } from "../../helpers/app/entitlement";
import { fakeBridge } from "../../testing/phone/bridge";
import { createStandInBilling } from "./standIn";
import { createStoreBilling } from "./storeBilling";
import { openBilling } from ".";

const OWNED = [{ productId: "unlock_all" }];
const CALLS = ["getProduct", "buy", "restore", "getOriginalPurchase"];

function real(platform, settings) {
  const { bridge, store } = fakeBridge(platform, settings);
  return { billing: createStoreBilling(bridge, platform), bridge, store };
}

function standIn(settings) {
  const billing = createStandInBilling(settings);
  return { billing, store: billing.testStore };
}

describe.each([
  ["the stand-in", standIn],
  ["the App Store", (settings) => real("ios", settings)],
  ["Google Play", (settings) => real("android", settings)],
])("the Billing contract on %s", (_, open) => {
  test("gives the product and its price", async () => {
    expect(await open().billing.getProduct()).toEqual({
      id: "unlock_all",
      priceString: expect.stringMatching(/^¥\d/),
    });
  });

  test.each([
    ["purchased", OWNED],
    ["cancelled", []],
    ["pending", []],
  ])("a %s purchase leaves %j to restore", async (outcome, owned) => {
    const { billing } = open({ outcome });
    expect(await billing.buy()).toBe(outcome);
    const held = await billing.restore({ isFromTap: true });
    expect(held.filter(({ isPending }) => !isPending)).toEqual(owned);
  });

  test("buying what is already owned succeeds", async () => {
    expect(await open({ isOwned: true }).billing.buy()).toBe("purchased");
  });

  test.each(CALLS)("%s rejects when unreachable", async (call) => {
    const { billing } = open({ outcome: "unavailable" });
    await expect(billing[call]()).rejects.toBe("unavailable");
  });

  test("reports a purchase that completes later, until unsubscribed", async () => {
    const { billing, store } = open({ outcome: "pending" });
    const listener = jest.fn();
    const stop = billing.onPurchase(listener);
    await billing.buy();
    expect(listener).not.toHaveBeenCalled();
    store.complete();
    stop();
    store.complete();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("gives the original download", async () => {
    const originalPurchase = { downloadedAt: 1234, isProduction: true };
    const { billing } = open({ originalPurchase });
    expect(await billing.getOriginalPurchase()).toEqual(originalPurchase);
  });
});

describe.each(["ios", "android"])("the real Billing on %s", (platform) => {
  test("finishes a purchase, however it arrives, but not a pending one", async () => {
    const bought = real(platform);
    await bought.billing.buy();
    const whileClosed = real(platform, { isOwned: true });
    await whileClosed.billing.restore();
    const later = real(platform, { outcome: "pending" });
    later.billing.onPurchase(() => {});
    await later.billing.buy();
    expect(later.store.finished).toEqual([]);
    later.store.complete();
    for (const { store } of [bought, whileClosed, later]) {
      expect(store.finished).toEqual(["token"]);
    }
  });

  test("a failure to finish does not withhold the purchase", async () => {
    const { billing, bridge } = real(platform);
    bridge.finish = () => Promise.reject(new Error("No connection"));
    expect(await billing.buy()).toBe("purchased");
  });

  test("another product does not count", async () => {
    const oddities = { productId: "other" };
    const { billing } = real(platform, { isOwned: true, oddities });
    expect(await billing.restore()).toEqual([]);
  });
});

describe("the App Store", () => {
  test.each([{ isVerified: false }, { isRevoked: true }])(
    "a transaction with %j is not a purchase",
    async (oddities) => {
      const { billing } = real("ios", { oddities });
      await expect(billing.buy()).rejects.toBe("unavailable");
      expect(await billing.restore()).toEqual([]);
    },
  );

  test("only a tap can bring up the sign-in prompt", async () => {
    const { billing, store } = real("ios");
    await billing.restore();
    expect(store.syncs).toBe(0);
    await billing.restore({ isFromTap: true });
    expect(store.syncs).toBe(1);
  });

  test("a failed sync still restores, and never claims there is nothing", async () => {
    const { billing, bridge, store } = real("ios");
    bridge.sync = () => Promise.reject(new Error("userCancelled"));
    const restore = () => billing.restore({ isFromTap: true });
    await expect(restore()).rejects.toBe("unavailable");
    store.isOwned = true;
    expect(await restore()).toEqual(OWNED);
  });

  test("a sandbox receipt is not legacy, nor is anyone with no cut-over", async () => {
    const originalPurchase = {
      downloadedAt: 1375340400000,
      isProduction: false,
    };
    const { billing } = real("ios", { originalPurchase });
    const receipt = await billing.getOriginalPurchase();
    expect(isLegacyBuyer(receipt, "2026-01-01T00:00Z")).toBe(false);
    expect(isLegacyBuyer({ ...receipt, isProduction: true })).toBe(false);
  });
});

test("Google Play acknowledges a purchase only once", async () => {
  const { billing, store } = real("android", { isOwned: true });
  await billing.restore();
  await billing.restore();
  expect(store.finished).toEqual(["token"]);
});

test("a release build with no module is unavailable, not a test store", async () => {
  const development = jest.replaceProperty(global, "__DEV__", false);
  const { billing, freeSince } = openBilling();
  development.restore();
  expect([billing.testStore, freeSince]).toEqual([undefined, undefined]);
  for (const call of CALLS) {
    await expect(billing[call]()).rejects.toBe("unavailable");
  }
});
