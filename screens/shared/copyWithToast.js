import { showToast } from "../../components/Toasts";
import { copyText } from "../../device/clipboard";
import { t } from "../../helpers/wording/translate";

export async function copyWithToast(text, message = t("common.copied")) {
  showToast((await copyText(text)) ? message : t("common.notCopied"));
}
