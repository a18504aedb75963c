import path from "node:path";
import { Platform } from "react-native";
import { storeBridge } from "../modules/store-bridge";
import { install } from "../testing/owner";
import { createStandInBilling } from "./billing/standIn";

jest.mock("../modules/store-bridge", () => ({
  storeBridge: { excludeFromBackup: jest.fn() },
}));

test("each launch on iOS flags the app's folders out of iCloud", async () => {
  await install({ services: { billing: createStandInBilling() } });
  const flagged = storeBridge.excludeFromBackup.mock.calls.map(([uri]) =>
    uri.split(path.sep).slice(-2).join("/"),
  );
  expect(flagged).toEqual(
    Platform.OS === "ios" ? ["documents/SQLite", "documents/photos"] : [],
  );
});
