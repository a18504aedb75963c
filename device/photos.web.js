// The picker's blob URL dies with the page, so the photo is copied into the
// origin's private file system.
import { launchImageLibraryAsync } from "expo-image-picker";
import { newId } from "./ids";

async function photoFolder() {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle("photos", { create: true });
}

export async function pickPhoto() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
  if (!assets) return null;
  const name = newId();
  const folder = await photoFolder();
  const handle = await folder.getFileHandle(name, { create: true });
  await assets[0].file.stream().pipeTo(await handle.createWritable());
  return name;
}

export const needsRestart = () => false;

export async function photoUri(name) {
  const handle = await (await photoFolder()).getFileHandle(name);
  return URL.createObjectURL(await handle.getFile());
}

export async function removePhotosExcept(names) {
  const folder = await photoFolder();
  for (const name of await Array.fromAsync(folder.keys())) {
    if (!names.includes(name)) await folder.removeEntry(name);
  }
}

export const removeAllPhotos = () => removePhotosExcept([]);
