import { captureRef } from "react-native-view-shot";

export const maySaveImages = async () => true;

export async function saveViewAsImage(view) {
  const link = document.createElement("a");
  link.href = await captureRef(view, { result: "data-uri" });
  link.download = "lost-pet-poster.png";
  link.click();
  return "downloads";
}
