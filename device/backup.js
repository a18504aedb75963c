import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { storeBridge } from "../modules/store-bridge";
import { photoFolder } from "./photos";

/**
 * Flags the app's folders out of iCloud. File operations can clear the flag, so
 * it is set at every launch. Android's rules are in its manifest.
 */
export async function keepOutOfBackups() {
  if (Platform.OS !== "ios") return;
  const databaseFolder = new Directory(Paths.document, "SQLite");
  await Promise.all(
    [databaseFolder, photoFolder()].map(({ uri }) =>
      storeBridge?.excludeFromBackup(uri),
    ),
  );
}
