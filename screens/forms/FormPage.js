import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../components/Button";
import { Problem, Warning } from "../../components/Note";
import { Page } from "../../components/Page";
import { writeFailureMessage } from "../../helpers/app/faults";
import { t } from "../../helpers/wording/translate";

/** Apart from the page, which this hook would redraw on every navigation. */
function LeaveGuard({ form }) {
  usePreventRemove(form.isEdited, form.askBeforeLeaving);
  return null;
}

/**
 * Save stays in the header, above any keyboard, with a failed write or a `warning`
 * below it. A button named `endLabel` saves too, within reach of one thumb, before
 * any `foot`.
 */
export function FormPage({
  form,
  saveLabel = t("common.save"),
  endLabel,
  onSave,
  foot,
  warning,
  children,
  ...page
}) {
  const [isSaving, setSaving] = useState(false);
  function onPress() {
    if (isSaving) return;
    setSaving(true);
    onSave().finally(() => setSaving(false));
  }
  return (
    <Page
      action={{ label: saveLabel, "aria-busy": isSaving, onPress }}
      pinned={
        form.failure ? (
          <Problem message={writeFailureMessage(form.failure)} />
        ) : (
          Boolean(warning) && <Warning message={warning} />
        )
      }
      {...page}
    >
      <LeaveGuard form={form} />
      {children}
      {endLabel && <Button look="filled" label={endLabel} onPress={onPress} />}
      {foot}
    </Page>
  );
}
