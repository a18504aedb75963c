import { Button } from "../components/Button";
import { t } from "../helpers/language";
import { ContactFields } from "./contacts/ContactFields";
import { useContactForm } from "./contacts/useContactForm";
import { FormPage } from "./forms/FormPage";

/**
 * Edits the call or plan `id`, or else logs a new call, to `officeId` if given.
 * With `dials` it rings as it opens.
 */
export function ContactEditor() {
  const editor = useContactForm();
  const { form, mode, save, remove } = editor;
  return (
    <FormPage title={t(`editor.titles.${mode}`)} form={form} onSave={save}>
      <ContactFields editor={editor} />
      <Button look="filled" label={t("common.done")} onPress={save} />
      {mode !== "new" && (
        <Button
          look="plain"
          icon="delete"
          label={t("common.delete")}
          onPress={remove}
        />
      )}
    </FormPage>
  );
}
