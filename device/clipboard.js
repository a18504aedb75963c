import { setStringAsync } from "expo-clipboard";

/** Resolves to whether the text reached the clipboard. */
export const copyText = (text) => setStringAsync(text).catch(() => false);
