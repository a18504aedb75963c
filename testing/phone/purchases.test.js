import { Platform } from "react-native";
import { createStoreBilling } from "../../device/billing/storeBilling";
import { install, openTab, openTool } from "../owner";
import { fakeBridge } from "./bridge";
import { disk } from "./sqlite";

const freeSince = "2026-06-01T00:00:00+09:00";
const receipt = (msAfterChange) => ({
  downloadedAt: Date.parse(freeSince) + msAfterChange,
  isProduction: true,
});

/** The app over the real Billing's JavaScript for this platform. */
async function installWithStore(settings) {
  const { bridge, store } = fakeBridge(Platform.OS, {
    originalPurchase: receipt(1000),
    ...settings,
  });
  const billing = createStoreBilling(bridge, Platform.OS);
  const app = await install({ services: { billing, freeSince } });
  await openTab(app, "Tools");
  return { app, bridge, store };
}

const storedSource = () =>
  disk.query("SELECT source FROM entitlement")[0]?.source;
const lockCount = async (app) =>
  (await app.namesOf("button", /locked$/)).length;

test("11. a paid download is unlocked at launch as legacy", async () => {
  const { app } = await installWithStore({ originalPurchase: receipt(-1e9) });
  expect(await lockCount(app)).toBe(0);
  expect(storedSource()).toBe("legacy");
});

test("one second before the change stays legacy for good", async () => {
  const { app, store } = await installWithStore({
    originalPurchase: receipt(-1000),
  });
  await openTab(app, "Settings");
  await app.tap("Restore purchases");
  await app.expectText("All features are unlocked");
  await app.tap("Delete everything");
  await app.tap("Delete");
  store.isOwned = true;
  await app.restart();
  await openTab(app, "Tools");
  expect(await lockCount(app)).toBe(0);
  expect(storedSource()).toBe("legacy");
});

test("a download at the moment of the change is locked", async () => {
  const { app } = await installWithStore({ originalPurchase: receipt(0) });
  expect(await lockCount(app)).toBe(3);
});

test("an unreachable store never locks", async () => {
  const { app, store } = await installWithStore();
  await app.tap("Post template, locked");
  await app.expectText("¥480, paid once");
  await app.tap("Buy");
  const before = disk.query("SELECT * FROM entitlement");
  store.outcome = "unavailable";
  await app.restart();
  await app.expectNoText(/unavailable/);
  await openTab(app, "Settings");
  await app.tap("Restore purchases");
  await app.expectText("Store unavailable, try later");
  await openTab(app, "Tools");
  expect(await lockCount(app)).toBe(0);
  expect(disk.query("SELECT * FROM entitlement")).toEqual(before);
});

test.each([
  ["closed", (app) => app.restart()],
  ["in the background", (app) => app.returnAt("2027-01-13T00:00Z")],
])("a purchase completed while %s unlocks", async (_, comeBack) => {
  const { app, store } = await installWithStore();
  await app.leave();
  store.isOwned = true;
  await comeBack(app);
  expect(storedSource()).toBe("purchase");
  expect(store.finished).toEqual(["token"]);
});

test("a store that never answers holds up neither launch nor Cancel", async () => {
  const { app, bridge } = await installWithStore();
  bridge.getPurchases = bridge.purchase = jest.fn(() => new Promise(() => {}));
  await app.restart();
  await openTool(app, "Post template, locked");
  bridge.purchase.mockClear();
  await app.doubleTap("Buy");
  await app.expectControl("button", "Buy", { busy: true });
  expect(bridge.purchase).toHaveBeenCalledTimes(1);
  await app.tap("Cancel");
  expect(await lockCount(app)).toBe(3);
});

test("a build with no store module says so, and has no test store", async () => {
  const billing = createStoreBilling(null, Platform.OS);
  const app = await install({ services: { billing } });
  await openTool(app, "Poster template, locked");
  await app.expectText("Store unavailable, try later");
  await openTab(app, "Settings");
  await app.expectNoText("Test store");
});

test("a failing receipt is refreshed by Restore, and never at launch", async () => {
  const { app } = await installWithStore({
    originalPurchase: receipt(-1e9),
    hasBadReceipt: true,
  });
  expect(await lockCount(app)).toBe(Platform.OS === "ios" ? 3 : 0);
  await openTab(app, "Settings");
  await app.tap("Restore purchases");
  await app.expectText("All features are unlocked");
  expect(storedSource()).toBe("legacy");
});

test("an owner who is unlocked has no receipt check at launch", async () => {
  const { app, store } = await installWithStore();
  await app.tap("Post template, locked");
  await app.tap("Buy");
  expect(store.receiptChecks).toBe(1);
  await app.restart();
  expect(store.receiptChecks).toBe(1);
});

test("Restore says that a payment is pending, on Android also after a restart", async () => {
  const { app } = await installWithStore({ outcome: "pending" });
  async function expectRestore(message) {
    await openTab(app, "Settings");
    await app.wait(10_000);
    await app.tap("Restore purchases");
    await app.expectText(message);
    expect(storedSource()).toBeUndefined();
  }
  await app.tap("Post template, locked");
  await app.tap("Buy");
  await expectRestore("Awaiting approval");
  await app.restart();
  await expectRestore(
    Platform.OS === "android" ? "Awaiting approval" : /^No earlier/,
  );
});
