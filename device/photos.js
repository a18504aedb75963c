// The poster's photo. Only its file name is stored, because the app's folder
// moves when iOS updates it.
import { Directory, File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { newId } from "./ids";

export function photoFolder() {
  const folder = new Directory(Paths.document, "photos");
  folder.create({ idempotent: true });
  return folder;
}

// Once Android has recreated the activity, the picker stays dead until the app
// restarts. It throws UNREGISTERED, or if it was open at the time never answers
// and reports each later launch as cancelled.
const UNREGISTERED = /unregistered ActivityResultLauncher/;
const UNANSWERED = new Error("The picker never answered its last launch");
let isPicking = false;

/** Whether an error from `pickPhoto` is mended only by a restart. */
export const needsRestart = (error) =>
  error === UNANSWERED || UNREGISTERED.test(error?.message);

async function launchPicker() {
  if (isPicking) throw UNANSWERED;
  isPicking = true;
  try {
    return await launchImageLibraryAsync({ mediaTypes: ["images"] });
  } finally {
    isPicking = false;
  }
}

/** Resolves to the kept photo's name, or null if the owner cancels. */
export async function pickPhoto() {
  const uri = (await launchPicker()).assets?.[0].uri;
  if (!uri) return null;
  // The picker's copy is in the cache, which the system may empty.
  const picked = new File(uri);
  const name = newId() + picked.extension;
  await picked.move(new File(photoFolder(), name));
  return name;
}

/** Rejects if the file has gone. */
export async function photoUri(name) {
  const file = new File(photoFolder(), name);
  if (!file.exists) throw new Error("The photo's file is missing");
  return file.uri;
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
