// Stand-ins for the photo picker, the photo library and the view capture.
import fs from "node:fs";
import { Platform } from "react-native";
import { Directory, File, Paths } from "./fileSystem";
import { system } from "./system";

function writeToCache(folderName, name, contents) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create();
  const { uri } = new File(folder, name);
  fs.writeFileSync(uri, contents);
  return uri;
}

/** What the picker gives for a photo with these contents. */
export const pickedPhoto = (contents) => ({
  canceled: false,
  assets: [{ uri: writeToCache("ImagePicker", "picked.jpg", contents) }],
});

// As in ImagePickerModule.kt and AppContextActivityResultRegistry.kt: a launcher
// dies with its activity, and one that was open then never answers.
export const imagePicker = {
  async launchImageLibraryAsync() {
    const { picker } = system;
    if (picker.isOpen) return { canceled: true, assets: null };
    if (!picker.isRegistered) {
      throw new Error(
        "Call to function 'ExponentImagePicker.launchImageLibraryAsync' has been rejected.\n→ Caused by: java.lang.IllegalStateException: Attempting to launch an unregistered ActivityResultLauncher",
      );
    }
    picker.isOpen = true;
    const result = await picker.answer;
    picker.isOpen = false;
    return result;
  },
};

// As in SystemPermissionsDelegate.kt and the asset factories: Android prompts
// up to 12 (API 32), but checks the permission only up to 10 (API 29).
const isAndroidFrom = (api) =>
  Platform.OS === "android" && Platform.Version >= api;

export const mediaLibrary = {
  async requestPermissionsAsync(writeOnly) {
    if (isAndroidFrom(33)) return { granted: true };
    system.permissionRequests += 1;
    return { granted: writeOnly && system.mayAddPhotos };
  },
  Asset: {
    async create(uri) {
      if (!isAndroidFrom(30) && !system.mayAddPhotos) {
        throw new Error("Missing permission");
      }
      system.savedImages.push(fs.readFileSync(uri, "utf8"));
    },
  },
};

export const viewShot = {
  captureRef: async () => writeToCache("capture", "view.png", "captured view"),
  releaseCapture: (uri) => fs.rmSync(uri),
};
