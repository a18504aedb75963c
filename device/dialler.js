import { canOpenURL, openURL } from "expo-linking";
import { Platform } from "react-native";

/** Dials digits. Resolves to false where no dialler took them. */
export async function dial(number) {
  const url = `tel:${number}`;
  // Not asked first: Android 11+ denies having a dialler that it will open.
  if (await openURL(url).catch(() => false)) return true;
  // iOS also rejects when the owner cancels its "Call?" prompt.
  return Platform.OS === "ios" && canOpenURL(url).catch(() => false);
}
