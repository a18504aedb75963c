// Stand-ins for the phone's own services, with what the tests can see of them.
import { AppState, BackHandler } from "react-native";

export const system = {};

export const clipboard = {
  async setStringAsync(text) {
    system.clipboard = text;
    return true;
  },
};

export const linking = {
  canOpenURL: async () => system.saysItCanDial,
  async openURL(url) {
    if (!system.opensLinks) throw new Error(`Unable to open URL: ${url}`);
    system.opened.push(url);
    return true;
  },
  openSettings: async () => system.opened.push("settings"),
};

/** Android's date or time dialog, which stays open until it is answered. */
export const pickerDialog = (mode) => ({
  open: ({ value }) =>
    new Promise((resolve) => system.dialogs.push({ mode, value, resolve })),
});

const listenInto = (listeners) => (_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export function resetSystem() {
  Object.assign(system, {
    clipboard: "",
    saysItCanDial: true,
    opensLinks: true,
    opened: [],
    dialogs: [],
    mayAddPhotos: true,
    savedImages: [],
    pendingPick: null,
    appStateListeners: new Set(),
    backListeners: new Set(),
  });
  AppState.addEventListener = listenInto(system.appStateListeners);
  BackHandler.addEventListener = listenInto(system.backListeners);
}
