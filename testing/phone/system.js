// Stand-ins for the phone's own services, with what the tests can see of them.
import { AppState, BackHandler, Dimensions } from "react-native";

export const system = {};

export const clipboard = {
  async setStringAsync(text) {
    if (system.refusesToCopy) throw new Error("Failed to copy");
    system.clipboard = text;
    return true;
  },
};

export const localization = {
  getLocales: () =>
    system.locales.map((tag) => {
      const [languageCode, regionCode = null] = tag.split("-");
      return { languageCode, regionCode };
    }),
  getCalendars: () => [{ timeZone: system.zone }],
};

export function setScreen({ width, height, fontScale = 1 }) {
  const size = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: size, screen: size });
}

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
    picker: { isOpen: false, isRegistered: true, answer: null },
    permissionRequests: 0,
    refusesToCopy: false,
    isReloading: false,
    restarts: 0,
    locales: ["en-US"],
    zone: "Asia/Tokyo",
    appStateListeners: new Set(),
    backListeners: new Set(),
  });
  setScreen({ width: 390, height: 844 });
  AppState.addEventListener = listenInto(system.appStateListeners);
  BackHandler.addEventListener = listenInto(system.backListeners);
}
