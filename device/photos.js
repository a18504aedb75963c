// The poster's photo. Only its file name is stored, because the app's folder
// moves when iOS updates it.
import { Directory, File, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { newId } from "./ids";

export function photoFolder() {
  const folder = new Directory(Paths.document, "photos");
  folder.create({ idempotent: true });
  return folder;
}

// The picker's copy is in the cache, which the system may empty.
async function keep(result) {
  const uri = result?.assets?.[0].uri;
  if (!uri) return null;
  const picked = new File(uri);
  const name = newId() + picked.extension;
  await picked.move(new File(photoFolder(), name));
  return name;
}

/** Resolves to the kept photo's name, or null if the owner cancels. */
export async function pickPhoto() {
  return keep(await launchImageLibraryAsync({ mediaTypes: ["images"] }));
}

/** The photo chosen while Android had destroyed the app's screen, if any. */
export async function resumePickPhoto() {
  return keep(await getPendingResultAsync());
}

export async function photoUri(name) {
  return new File(photoFolder(), name).uri;
}

export async function removePhotosExcept(names) {
  for (const file of photoFolder().list()) {
    if (!names.includes(file.name)) file.delete();
  }
}

export async function removeAllPhotos() {
  await removePhotosExcept([]);
  const pickerCache = new Directory(Paths.cache, "ImagePicker");
  if (pickerCache.exists) pickerCache.delete();
}
