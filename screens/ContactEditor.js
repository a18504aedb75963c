import { Button } from "../components/Button";
import { cardWarningsIfSaved } from "../helpers/log/ifSaved";
import { isPlan, isSighting } from "../helpers/log/outcomes";
import { knownOffice } from "../helpers/log/whichOffice";
import { joinLines } from "../helpers/wording/format";
import { t } from "../helpers/wording/translate";
import { CallFields, SightingFirstFields } from "./contacts/ContactFields";
import { useContactForm } from "./contacts/useContactForm";
import { FormPage } from "./forms/FormPage";

function titleOf(baseline, isInLog) {
  if (isSighting(baseline)) return isInLog ? "sighting" : "newSighting";
  if (isPlan(baseline)) return "plan";
  return isInLog ? "call" : "newCall";
}

/**
 * Edits the entry `id`, or else logs a new call, to `officeId` if given. With
 * `dials` it rings as it opens, on `phone` if that is given. The `outcome`
 * "sighting" opens that short form.
 */
export function ContactEditor() {
  const editor = useContactForm();
  const { form, editing, isInLog } = editor;
  const office = knownOffice(editing);
  // Pinned, as a change to any of several fields can have this effect on a card.
  const warning = office && joinLines(cardWarningsIfSaved(editing, office));
  const Fields = isSighting(form.baseline) ? SightingFirstFields : CallFields;
  return (
    <FormPage
      title={t(`editor.titles.${titleOf(form.baseline, isInLog)}`)}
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
      <Fields {...{ editor, office }} />
    </FormPage>
  );
}
