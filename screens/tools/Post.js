import { t } from "../../helpers/wording/translate";
import { UnlockGate } from "../unlock/UnlockGate";
import { DraftPage } from "./DraftPage";
import { useDraft } from "./useDraft";

function PostEditor() {
  return <DraftPage title={t("draft.titles.post")} draft={useDraft("post")} />;
}

export function Post() {
  return (
    <UnlockGate>
      <PostEditor />
    </UnlockGate>
  );
}
