import { Button } from "../components/Button";
import { cardWarningsIfSaved } from "../helpers/log/ifSaved";
import { isPlan } from "../helpers/log/outcomes";
import { knownOffice } from "../helpers/log/whichOffice";
import { joinLines } from "../helpers/wording/format";
import { t } from "../helpers/wording/translate";
import { ContactFields } from "./contacts/ContactFields";
import { useContactForm } from "./contacts/useContactForm";
import { FormPage } from "./forms/FormPage";

/**
 * Edits the entry `id`, or else logs a new call, to `officeId` if given. With
 * `dials` it rings as it opens, on `phone` if that is given.
 */
export function ContactEditor() {
  const editor = useContactForm();
  const { form, editing, isInLog } = editor;
  const office = knownOffice(editing);
  // Pinned, as a change to any of several fields can have this effect on a card.
  const warning = office && joinLines(cardWarningsIfSaved(editing, office));
  const savedAs = isPlan(form.baseline) ? "plan" : "saved";
  return (
    <FormPage
      title={t(`editor.titles.${isInLog ? savedAs : "new"}`)}
      form={form}
      onSave={() => editor.save()}
      warning={warning}
      endLabel={t("common.done")}
      foot={
        isInLog && (
          <Button
            look="plain"
            icon="delete"
            label={t("common.delete")}
            onPress={editor.remove}
          />
        )
      }
    >
      <ContactFields {...{ editor, office }} />
    </FormPage>
  );
}
