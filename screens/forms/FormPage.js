import { Button } from "../../components/Button";
import { Page } from "../../components/Page";
import { Problem } from "../../components/Problem";

/** Save stays in the header, above any keyboard, with a failed write below. */
export function FormPage({ form, saveLabel = "Save", onSave, ...page }) {
  return (
    <Page
      action={
        <Button label={saveLabel} aria-busy={form.isWriting} onPress={onSave} />
      }
      pinned={form.failure && <Problem message={form.failure} />}
      {...page}
    />
  );
}
