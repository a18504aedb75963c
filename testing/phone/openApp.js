import {
  act,
  fireEvent,
  getDefaultNormalizer,
  render,
  screen,
  userEvent,
} from "@testing-library/react-native";
import fs from "node:fs";
import { Platform } from "react-native";
import { App } from "../../App";
import { openDatabase } from "../../database/connection";
import { openBilling } from "../../device/billing";
import { appLanguage } from "../../device/locale";
import { formatDay, formatMoment } from "../../helpers/wording/format";
import { getTestStore } from "../../redux/entitlement";
import { createAppStore } from "../../redux/store";
import { answerPicker } from "./pickers";
import { disk } from "./sqlite";
import { system } from "./system";

const FRAME_MS = 20;

// Text is found as it looks, without its word joiners.
const AS_SEEN = {
  normalizer: (text) => getDefaultNormalizer()(text.replaceAll("\u2060", "")),
};

function textOf(node) {
  return typeof node === "string" ? node : node.children.map(textOf).join("");
}

/** On a Japanese iPhone, a tick or a choice is a button that may be selected. */
function queryFor(role, name, { checked, ...state } = {}) {
  const isButton =
    Platform.OS === "ios" &&
    system.locales[0].startsWith("ja") &&
    /checkbox|radio/.test(role);
  return isButton
    ? ["button", { name, selected: checked, ...state }]
    : [role, { name, checked, ...state }];
}

function setAppState(state) {
  return act(async () =>
    [...system.appStateListeners].forEach((listener) => listener(state)),
  );
}

function setZone(zone) {
  system.zone = zone;
  global.setProcessTimeZone(zone);
}

/** The app on a phone. `testing/owner.js` describes what this offers. */
export async function openApp({
  now,
  zone,
  locale = "en-US",
  databaseFile,
  services,
}) {
  system.locales = [locale];
  setZone(zone);
  jest.useFakeTimers({ now: Date.parse(now) });
  if (databaseFile) fs.copyFileSync(databaseFile, disk.file);

  async function pass(ms) {
    await act(() => jest.advanceTimersByTimeAsync(ms));
    if (!system.isReloading) return;
    system.isReloading = false;
    system.restarts += 1;
    // A reload ends the JavaScript, and not the process.
    if (Platform.OS === "android") disk.leakConnections();
    await app.kill();
  }

  async function launch() {
    app.store = createAppStore({
      database: openDatabase(appLanguage()),
      ...openBilling(),
      ...services,
    });
    render(<App store={app.store} />);
    await pass(0);
  }

  async function press(control) {
    app.taps += 1;
    fireEvent.press(control);
    // First what follows at once, and then the frame that draws it.
    await pass(0);
    await pass(FRAME_MS);
  }

  const app = {
    taps: 0,

    tap: (name, role = "button") =>
      press(screen.getByRole(...queryFor(role, name))),
    tapFirst: (name) => press(screen.getAllByRole("button", { name })[0]),
    async doubleTap(name) {
      const button = screen.getByRole("button", { name });
      await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
      });
      await pass(FRAME_MS);
    },
    async longPress(text) {
      const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
      await user.longPress(screen.getByText(text, AS_SEEN), { duration: 600 });
      await pass(FRAME_MS);
    },
    async type(label, text) {
      fireEvent.changeText(screen.getByLabelText(label), text);
      await pass(0);
    },
    async pick(label, local) {
      await app.tap(label);
      await answerPicker(local);
      // The wheel stays open until its field is tapped again.
      if (Platform.OS === "ios") await app.tap(label);
    },

    async goOffline() {
      app.store.dispatch(getTestStore()).outcome = "unavailable";
      await setAppState("active");
    },
    wait: pass,
    leave: () => setAppState("background"),
    async returnAt(time) {
      jest.setSystemTime(Date.parse(time));
      await setAppState("active");
    },
    async kill() {
      screen.unmount();
      // Clearing the timers also winds the clock back.
      const time = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(time);
      disk.disconnect();
      await launch();
    },
    async setLocale(tag) {
      await app.leave();
      system.locales = [tag];
      await setAppState("active");
    },
    async restart(newZone) {
      await app.leave();
      await pass(0);
      if (newZone) setZone(newZone);
      await app.kill();
    },

    async expectText(text) {
      expect(screen.getAllByText(text, AS_SEEN)).not.toEqual([]);
    },
    async expectNoText(text) {
      expect(screen.queryAllByText(text, AS_SEEN).map(textOf)).toEqual([]);
    },
    async expectControl(role, name, state) {
      expect(
        screen.getByRole(...queryFor(role, name, state)),
      ).toBeOnTheScreen();
    },
    async expectValue(label, value) {
      expect(screen.getByLabelText(label)).toHaveProp("value", value);
    },
    async expectDay(label, day) {
      expect(screen.getByLabelText(label)).toHaveAccessibilityValue({
        text: day.includes("T") ? formatMoment(day) : formatDay(day),
      });
    },
    async namesOf(role, name) {
      return screen
        .queryAllByRole(role, { name })
        .map((node) => node.props.accessibilityLabel ?? textOf(node));
    },
    clipboard: async () => system.clipboard,
    storedBytes: async () => disk.contents(),
  };

  await launch();
  return app;
}
