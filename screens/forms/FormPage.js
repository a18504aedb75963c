import { Button } from "../../components/Button";
import { Page } from "../../components/Page";
import { Problem } from "../../components/Problem";
import { t } from "../../helpers/wording/translate";

/**
 * Save stays in the header, above any keyboard, with a failed write below it.
 * Forms also end in a button that saves, within reach of one thumb.
 */
export function FormPage({
  form,
  saveLabel = t("common.save"),
  onSave,
  ...page
}) {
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
