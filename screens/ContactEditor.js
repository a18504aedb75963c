import { Button } from "../components/Button";
import { isPlan } from "../helpers/log/outcomes";
import { t } from "../helpers/wording/translate";
import { ContactFields } from "./contacts/ContactFields";
import { useContactForm } from "./contacts/useContactForm";
import { FormPage } from "./forms/FormPage";

/**
 * Edits the entry `id`, or else logs a new call, to `officeId` if given and about
 * `animalId` if from a match. With `dials` it rings as it opens.
 */
export function ContactEditor({ navigation }) {
  const editor = useContactForm();
  const { form, isSaved } = editor;
  const savedAs = isPlan(form.saved) ? "plan" : "saved";
  return (
    <FormPage
      title={t(`editor.titles.${isSaved ? savedAs : "new"}`)}
      form={form}
      onSave={() => editor.saveThen(navigation.goBack)}
      endLabel={t("common.done")}
      foot={
        isSaved && (
          <Button
            look="plain"
            icon="delete"
            label={t("common.delete")}
            onPress={editor.remove}
          />
        )
      }
    >
      <ContactFields editor={editor} />
    </FormPage>
  );
}
