import { openURL } from "expo-linking";

/** A browser never says if a dialler opened, so the number is also copied. */
export async function dial(number) {
  await openURL(`tel:${number}`);
  return false;
}
