import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard, Platform } from "react-native";
import Toast from "react-native-toast-message";
import {
  answer,
  expectValues,
  fillIn,
  logCall,
  openNewCall,
  openTab,
  startSearch,
  tapAll,
} from "../owner";
import { disk } from "./sqlite";
import { system } from "./system";

const NUMBER = { "Phone number": "\u2068+81 90-0123-4567\u2069" };
const TYPED = { ...NUMBER, "Reference number": "R-1", Notes: "On hold" };

async function typeInNewCall(texts = TYPED) {
  const app = await startSearch();
  await openNewCall(app, "Police");
  await fillIn(app, texts);
  return app;
}

/** The iOS swipe, or Android's Back button. */
async function systemBack() {
  if (Platform.OS === "android") {
    return act(async () =>
      [...system.backListeners].reverse().some((l) => l()),
    );
  }
  const top = screen.UNSAFE_getAllByType("RNSScreen").at(-1);
  expect(top.props.preventNativeDismiss).toBe(true);
  fireEvent(top, "nativeDismissCancelled", {
    nativeEvent: { dismissCount: 1 },
  });
}

test("Call dials even if the phone denies having a dialler", async () => {
  const app = await typeInNewCall();
  system.saysItCanDial = false;
  await app.tap("Call");
  expect(system.opened).toEqual(["tel:+819001234567"]);
  expect(system.clipboard).toBe("");
});

test("with no dialler the number is copied", async () => {
  const app = await typeInNewCall();
  Object.assign(system, { saysItCanDial: false, opensLinks: false });
  await app.tap("Call");
  await app.expectText(/^Number copied/);
  expect(system.clipboard).toBe("+81 90-0123-4567");
});

test("cancelling iOS's call prompt is not taken for a missing dialler", async () => {
  const app = await typeInNewCall();
  system.opensLinks = false;
  await app.tap("Call");
  expect(system.clipboard).toBe(
    Platform.OS === "ios" ? "" : "+81 90-0123-4567",
  );
});

test("a refused number is not dialled", async () => {
  const app = await typeInNewCall({ "Phone number": "03-0123-4567 ext. 2" });
  await app.tap("Call");
  await app.expectControl("button", "Use 03-0123-4567");
  expect(system.opened).toEqual([]);
});

test("Call stores the form before the dialler opens", async () => {
  const app = await typeInNewCall();
  await app.tap("Call");
  await app.kill();
  await expectValues(app, TYPED);
});

test("the system's Back asks before discarding", async () => {
  const app = await typeInNewCall();
  await systemBack();
  await app.tap("Keep editing");
  await expectValues(app, TYPED);
  await systemBack();
  await app.tap("Discard");
  await app.expectText("Contacted: 0/4 offices");
  expect(disk.query("SELECT * FROM unsavedForms")).toEqual([]);
});

test("an office's Call dials once and leaves a call to log", async () => {
  const app = await startSearch();
  await logCall(app, "Police", { "Office name": "Kita", ...NUMBER });
  await app.tap(/^Police/);
  await app.tap("Call Kita");
  await app.kill();
  expect(system.opened).toEqual(["tel:+819001234567"]);
  await app.expectValue("Office name", "Kita");
  await app.tap("Back");
  await app.expectText(/not in your log yet/);
});

test("an office's Call is stored before the dialler takes over", async () => {
  const app = await startSearch();
  await logCall(app, "Police", { "Office name": "Kita", ...NUMBER });
  await app.tap(/^Police/);
  let storedOnDialling;
  system.opened.push = () => {
    storedOnDialling = disk.contents();
  };
  await app.tap("Call Kita");
  expect(storedOnDialling?.includes('"isDialled":true')).toBe(true);
});

test("steady typing is stored within half a second", async () => {
  const app = await typeInNewCall({});
  for (const text of ["a", "ab", "abc", "abcd", "abcde"]) {
    await app.type("Notes", text);
    await app.wait(100);
  }
  expect(disk.contents()).toContain('"notes":"abc');
});

test("going to the background stores the form at once", async () => {
  const app = await typeInNewCall();
  await app.leave();
  await app.kill();
  await expectValues(app, TYPED);
});

test("tapping two calls at once cannot save one over the other", async () => {
  const app = await startSearch();
  await logCall(app, "Police", { Notes: "first" });
  await logCall(app, "Police", { Notes: "second" });
  await app.tap(/^Police/);
  const other = screen.getByRole("button", { name: /second$/ });
  await app.tap(/first$/);
  fireEvent.press(other);
  await app.tap("Save");
  expect(disk.query("SELECT notes FROM contactRecords")).toEqual([
    { notes: "first" },
    { notes: "second" },
  ]);
});

test("on Android a toast moves out from behind the keyboard", async () => {
  const app = await typeInNewCall();
  const keyboard = jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
  const show = jest.spyOn(Toast, "show");
  await app.tap("Copy number");
  keyboard.mockRestore();
  await app.expectText("Copied");
  expect(show.mock.lastCall[0].position).toBe(
    Platform.OS === "android" ? "top" : "bottom",
  );
});

test("Call in a saved call dials the number in its field, and logs a call on it", async () => {
  const app = await startSearch();
  const kita = { "Office name": "Kita", "Phone number": "03-0123-4567" };
  await logCall(app, "Police", { ...kita, Notes: "first" });
  await logCall(app, "Police", {
    ...kita,
    "Phone number": "03-0123-9999",
    Notes: "second",
    answers: [/^Use it from now on/],
  });
  await tapAll(app, /^Police/, /first$/, "Call");
  await expectValues(app, kita);
  await tapAll(app, "Back", "Discard", /second$/);
  await app.type("Phone number", "03-0123-0000");
  await app.tap("Call");
  await answer(app, /^Only this call/);
  await app.expectControl("heading", "New call");
  expect(system.opened).toEqual(["tel:0301234567", "tel:0301230000"]);
});

test("a change of language does not dial again", async () => {
  const app = await startSearch();
  await logCall(app, "Police", { outcome: "No answer", ...NUMBER });
  await openTab(app, "Now");
  await app.tap(/^Call /);
  await app.setLocale("ja-JP");
  await app.expectControl("button", "保存");
  expect(system.opened).toEqual(["tel:+819001234567"]);
});

test("outside Japan a number is read for the phone's region", async () => {
  const app = await startSearch({ zone: "America/New_York", locale: "en-US" });
  await logCall(app, "Police", { "Phone number": "(202) 555-0123 ext. 2" });
  await app.expectControl("button", "Use (202) 555-0123");
});
