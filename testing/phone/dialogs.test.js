import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";
import { DateWheel } from "../../components/DateWheel";
import {
  answer,
  comeBack,
  logCall,
  openNewCall,
  openTab,
  startSearch,
} from "../owner";
import { layOut } from "./boxes";
import { disk } from "./sqlite";
import { setScreen, system } from "./system";

async function openDialog() {
  const app = await startSearch();
  await openNewCall(app, "Police");
  await app.tap("Save");
  return app;
}

// As in RCTUtils.mm.
const LARGEST_TEXT = 3.571;

/** Gives the box of any native view in the open dialog. */
function layOutDialog(phone) {
  const [dialog] = screen.UNSAFE_getAllByProps({ role: "dialog" });
  const boxes = layOut(dialog, phone);
  return (view) => boxes.get(view);
}

test("a tall dialog keeps its buttons on the screen", async () => {
  const phone = { width: 320, height: 568, fontScale: LARGEST_TEXT };
  setScreen(phone);
  await openDialog();
  const boxOf = layOutDialog(phone);
  const bottomOf = (name) => boxOf(screen.getByLabelText(name)).bottom;
  expect(bottomOf("Not called yet")).toBeGreaterThan(phone.height);
  expect(bottomOf("Keep editing")).toBeLessThanOrEqual(phone.height);
});

test("at the largest text size, four buttons leave a small iPhone room for the question", async () => {
  // An iPhone SE, less its status bar.
  const phone = { width: 375, height: 647, fontScale: LARGEST_TEXT };
  setScreen(phone);
  const app = await startSearch();
  await logCall(app, "Police");
  await openTab(app, "Now");
  await comeBack(app, "2027-05-17T10:00");
  await app.tap(/Edit the missing time$/);
  await app.tap("1 h ago", "radio");
  for (const [locale, save, title, last] of [
    ["en-US", "Save", "Is this a new search?", "New search"],
    ["ja-JP", "保存", "新しい捜索ですか？", "新しく始める"],
  ]) {
    await app.setLocale(locale);
    await app.tap(save);
    await app.expectControl("button", /Copy the log|記録をまとめてコピー/);
    const boxOf = layOutDialog(phone);
    const words = boxOf(screen.getByText(title)).bottom;
    const room = boxOf(screen.UNSAFE_getAllByType("RCTScrollView").at(-1));
    expect(room.bottom).toBeGreaterThan(words);
    expect(room.height).toBeGreaterThan(phone.height / 2);
    expect(boxOf(screen.getByLabelText(last)).bottom).toBeLessThan(
      phone.height,
    );
  }
});

describe("the picker under By when?", () => {
  async function openPicker() {
    const app = await openDialog();
    await answer(app, "Possible match");
    await app.tap("Go by");
    return app;
  }

  test("chooses no date by being opened", async () => {
    const app = await openPicker();
    await app.tap("Save");
    await app.expectText("Choose a date, or No date given.");
    await app.tap(/^No date given/);
    expect(disk.query("SELECT outcome, goBy FROM contactRecords")).toEqual([
      { outcome: "match", goBy: null },
    ]);
  });

  // Android's is a dialog of the system's own.
  if (Platform.OS === "ios") {
    test.each([320, 375, 430])("fits a phone %i pt wide", async (width) => {
      await openPicker();
      const boxOf = layOutDialog({ width, height: 667 });
      const picker = () => screen.UNSAFE_getByType("RNDateTimePicker");
      const holder = screen.UNSAFE_getByType(DateWheel).children[0];
      const [room, wheel] = [holder.children[0], picker()].map(boxOf);
      fireEvent(picker(), "layout", { nativeEvent: { layout: wheel } });
      fireEvent(holder, "layout", { nativeEvent: { layout: room } });

      const [{ scale }] = StyleSheet.flatten(picker().props.style).transform;
      const left = wheel.left + (wheel.width * (1 - scale)) / 2;
      expect(left).toBeGreaterThan(room.left - 0.5);
      expect(left + wheel.width * scale).toBeLessThan(room.right + 0.5);
      expect(room.right).toBeLessThan(width);
      expect(scale).toBeGreaterThan(0.74);
    });
  }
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
  for (const [view] of send.mock.calls)
    expect(view.props.accessible).toBe(true);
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
