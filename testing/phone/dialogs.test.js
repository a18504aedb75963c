import { act, fireEvent, screen } from "@testing-library/react-native";
import { execFileSync } from "node:child_process";
import path from "node:path";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";
import { logCall, openNewCall, startSearch } from "../owner";
import { system } from "./system";

async function openDialog() {
  const app = await startSearch();
  await openNewCall(app, "Police");
  await app.tap("Save");
  return app;
}

// Tall enough that the dialog's words alone overflow any phone.
const TEXT_HEIGHT = 200;
// What ScrollView.js gives a vertical one, and its Jest mock leaves out.
const SCROLLING = { flexGrow: 1, flexShrink: 1, overflow: "scroll" };

function viewsOf(element) {
  const { type, props } = element;
  if (type === "Text")
    return [{ style: { height: TEXT_HEIGHT }, children: [] }];
  const children = element.children.flatMap(viewsOf);
  if (typeof type !== "string") return children;
  const style = StyleSheet.flatten([
    type === "RCTScrollView" && SCROLLING,
    props.style,
  ]);
  return [{ label: props.accessibilityLabel, style, children }];
}

test("a tall dialog keeps its buttons on the screen", async () => {
  await openDialog();
  const phone = { width: 320, height: 568 };
  const [tree] = viewsOf(screen.UNSAFE_getAllByProps({ role: "dialog" })[0]);
  const bottoms = JSON.parse(
    execFileSync(process.execPath, [path.join(__dirname, "layOut.mjs")], {
      input: JSON.stringify({ tree, ...phone }),
    }),
  );
  expect(bottoms["Not called yet"]).toBeGreaterThan(phone.height);
  expect(bottoms["Keep editing"]).toBeLessThanOrEqual(phone.height);
});

test("a dialog takes the screen reader's focus, and again with each question", async () => {
  const send = jest.spyOn(AccessibilityInfo, "sendAccessibilityEvent");
  send.mockClear();
  const app = await startSearch();
  await logCall(app, "Police", { "Office name": "Kita" });
  await openNewCall(app, "Police");
  await app.tap("Save");
  await app.tap("No answer", "radio");
  expect(
    send.mock.calls.map(([view, event]) => [view.props.children, event]),
  ).toEqual([
    ["How did it go?", "focus"],
    ["Which office?", "focus"],
  ]);
});

test("a dialog is closed by the system's Back, and not by a tap outside", async () => {
  const app = await openDialog();
  const [backdrop] = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === "View" && props.testID === "modal-backdrop",
  );
  fireEvent.press(backdrop);
  await app.wait(500);
  await app.expectText("How did it go?");
  await act(async () =>
    Platform.OS === "android"
      ? [...system.backListeners].at(-1)()
      : fireEvent(screen.getByText("How did it go?"), "accessibilityEscape"),
  );
  await app.expectNoText("How did it go?");
  await app.expectControl("heading", "New call");
});
