import { t } from "../../helpers/wording/translate";
import { paidScreen } from "../unlock/paidScreen";
import { DraftPage } from "./DraftPage";
import { useDraft } from "./useDraft";

export const Post = paidScreen(function Post() {
  return <DraftPage title={t("draft.titles.post")} draft={useDraft("post")} />;
});
