import Constants from "expo-constants";

export { reloadAppAsync as restartApp } from "expo";
export { openSettings as openSystemSettings } from "expo-linking";
export {
  hide as hideSplash,
  preventAutoHideAsync as holdSplash,
} from "expo-splash-screen";

export const appVersion = () => Constants.expoConfig?.version;
