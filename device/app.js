import Constants from "expo-constants";

export { reloadAppAsync as reloadApp } from "expo";
export {
  openSettings as openSystemSettings,
  openURL as openLink,
} from "expo-linking";
export {
  hide as hideSplash,
  preventAutoHideAsync as holdSplash,
} from "expo-splash-screen";

export const privacyPolicyUrl = () => Constants.expoConfig?.extra?.privacyUrl;

export const appVersion = () => Constants.expoConfig?.version;
