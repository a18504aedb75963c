import { screen } from "@testing-library/react-native";
import { logCall, openTab, startSearch } from "../owner";
import { setScreen } from "./system";

/** Whether the control named `name` comes before the stage strip. */
function isAboveStrip(name) {
  const [first] = screen.getAllByLabelText(
    new RegExp(`^(${name}|Up to 1 hour,)`),
  );
  return first.props.accessibilityLabel.startsWith(name);
}

test.each([
  [1, false],
  [1.5, true],
])(
  "at text scale %d, the first thing to do follows the hero: %s",
  async (fontScale, leads) => {
    setScreen({ width: 390, height: 844, fontScale });
    const app = await startSearch();
    expect(isAboveStrip("Search on foot")).toBe(leads);
    await logCall(app, "Police", {
      "Phone number": "03-0123-4567",
      outcome: "No answer",
    });
    await openTab(app, "Now");
    expect(isAboveStrip("Call 03")).toBe(leads);
    expect(isAboveStrip("Search on foot")).toBe(false);
  },
);

test("at large text, another stage leaves no live checkbox above it", async () => {
  setScreen({ width: 360, height: 640, fontScale: 1.5 });
  const app = await startSearch();
  await app.tap("3–6 hours, upcoming");
  expect(await app.namesOf("checkbox")).toEqual([]);
});
