import { cleanup } from "@testing-library/react-native";
import * as fc from "fast-check";
import { setAppLanguage } from "../../helpers/wording/translate";
import { disk } from "./sqlite";
import { resetSystem } from "./system";

jest.mock("expo-sqlite", () => require("./sqlite"));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-clipboard", () => require("./system").clipboard);
jest.mock("expo-linking", () => require("./system").linking);
jest.mock("expo-file-system", () => require("./fileSystem"));
jest.mock("expo-image-picker", () => require("./photos").imagePicker);
jest.mock("expo-media-library", () => require("./photos").mediaLibrary);
jest.mock("react-native-view-shot", () => require("./photos").viewShot);
jest.mock("expo-localization", () => require("./system").localization);
jest.mock("expo-font", () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  reloadAppAsync: async () => {
    require("./system").system.isReloading = true;
  },
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// Only the dialogs are replaced; the library's own JavaScript runs.
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker",
  () => require("./system").pickerDialog("date"),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker",
  () => require("./system").pickerDialog("time"),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 2027) });

let complaints;

beforeEach(() => {
  global.setProcessTimeZone("Asia/Tokyo");
  disk.insert();
  resetSystem();
  setAppLanguage("en");
  complaints = [];
  for (const level of ["error", "warn"]) {
    jest.spyOn(console, level).mockImplementation((...words) => {
      complaints.push(words.join(" "));
    });
  }
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  jest.useRealTimers();
  disk.eject();
  // A warning from React or a library is a fault that a phone would meet.
  expect(complaints).toEqual([]);
});
