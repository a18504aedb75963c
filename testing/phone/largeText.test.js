import { act, screen } from "@testing-library/react-native";
import { logCall, openNewCall, openTab, startSearch } from "../owner";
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

test("a new text size mounts all text afresh, and keeps the open form", async () => {
  const app = await startSearch();
  await openNewCall(app, "Police");
  await app.type("Notes", "On hold");
  const texts = () => screen.root.findAll(({ type }) => type === "Text");
  const before = texts();
  await act(async () => setScreen({ width: 390, height: 844, fontScale: 2 }));
  expect(texts().filter((text) => before.includes(text))).toEqual([]);
  await app.expectValue("Notes", "On hold");
});

test("text that stops growing has a line height that stops with it", async () => {
  setScreen({ width: 390, height: 844, fontScale: 3 });
  await startSearch();
  const [title] = screen.getAllByText("Now");
  expect(title).toHaveProp("allowFontScaling", false);
  expect(title).toHaveStyle({ fontSize: 19 * 1.5, lineHeight: 25 * 1.5 });
});
