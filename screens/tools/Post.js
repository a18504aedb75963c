import { DraftPage } from "./DraftPage";
import { Paid } from "./Paid";
import { useDraft } from "./useDraft";

function PostEditor() {
  return <DraftPage title="Post" draft={useDraft("post")} />;
}

export function Post() {
  return (
    <Paid>
      <PostEditor />
    </Paid>
  );
}
