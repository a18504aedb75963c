import { install, openTab, tapAll } from "../owner";
import { system } from "./system";

const URL = "https://example.com/privacy";

jest.mock("expo-constants", () => ({
  expoConfig: {
    version: "1",
    extra: { privacyUrl: "https://example.com/privacy" },
  },
}));

test("the privacy policy links to the publisher's copy once that is set", async () => {
  const app = await install();
  await openTab(app, "Settings");
  await tapAll(
    app,
    "About",
    "Privacy policy",
    "Read it on the publisher’s site",
  );
  expect(system.opened).toEqual([URL]);
});
