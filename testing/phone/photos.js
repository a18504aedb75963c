// Stand-ins for the photo picker, the photo library and the view capture.
import fs from "node:fs";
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

export const imagePicker = {
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: async () => system.pendingPick,
};

export const mediaLibrary = {
  requestPermissionsAsync: async (writeOnly) => ({
    granted: writeOnly && system.mayAddPhotos,
  }),
  Asset: {
    create: async (uri) =>
      system.savedImages.push(fs.readFileSync(uri, "utf8")),
  },
};

export const viewShot = {
  captureRef: async () => writeToCache("capture", "view.png", "captured view"),
  releaseCapture: (uri) => fs.rmSync(uri),
};
