import { showToast } from "../components/Toasts";
import { copyText } from "../device/clipboard";

export async function copyWithToast(text, message = "Copied") {
  showToast((await copyText(text)) ? message : "Could not copy. Try again.");
}
