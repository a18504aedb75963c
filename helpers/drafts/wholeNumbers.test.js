import { withWholePhones } from "./wholeNumbers";

test("the script joins a phone number, and leaves a time for the screen reader", () => {
  const shown = withWholePhones("8時6分ごろ、18:00。090 0123-4567まで");
  expect(shown.replaceAll("\u2060", "~").replaceAll("\u00a0", "_")).toBe(
    "8時6分ごろ、18:00。090~_~0123~-~4567まで",
  );
});
