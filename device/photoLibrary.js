import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

const ANDROID_11 = 30;

/** Asks only to add photos, never to read them. */
export async function maySaveImages() {
  // Saving needs nothing there, though the library would ask on 11 and 12.
  if (Platform.OS === "android" && Platform.Version >= ANDROID_11) return true;
  const { granted } = await requestPermissionsAsync(true);
  return granted;
}

/** Saves a view at its own pixel size. Resolves to where it went. */
export async function saveViewAsImage(view) {
  // iOS's default method can return a blank image for a view off screen.
  const uri = await captureRef(view, { useRenderInContext: true });
  try {
    await Asset.create(uri);
  } finally {
    releaseCapture(uri);
  }
  return "photos";
}
