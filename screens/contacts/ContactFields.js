import { useMemo, useState } from "react";
import { useStore } from "react-redux";
import { DateField } from "../../components/DateField";
import { IconLine } from "../../components/IconLine";
import { TextField } from "../../components/TextField";
import officeKinds from "../../content/offices.json";
import { findById, isIdentified, NOT_CALLED } from "../../helpers/callLog";
import { CONTACT_RULES, contactDateOf } from "../../helpers/contactForm";
import { t } from "../../helpers/language";
import { kindTitle } from "../../helpers/logWording";
import { placeEntry } from "../../helpers/placement";
import { formatDay, joinParts } from "../../helpers/wording";
import { selectKind } from "../../redux/followUp";
import { CallPrompts } from "./CallPrompts";
import { KnownOffices } from "./KnownOffices";
import { OutcomeFields } from "./OutcomeFields";
import { PhoneField } from "./PhoneField";

/** The kind's named offices, and the one that the form clearly means, if any. */
function useOffices({ form, context: { officeType, region }, currentLog }) {
  const store = useStore();
  const [{ log, offices }] = useState(() => ({
    log: currentLog(),
    offices: selectKind(store.getState(), officeType).offices.filter(
      isIdentified,
    ),
  }));
  const { id, officeId, officeName, phone } = form.values;
  const office = useMemo(() => {
    const entry = { id, officeId, officeName, phone };
    const place = placeEntry(log, entry, region);
    // A new number typed mid-call does not hide what the office said.
    const isMeant = place.isCertain || place.office.name === officeName;
    return isMeant ? findById(offices, place.office?.id) : undefined;
  }, [log, offices, region, id, officeId, officeName, phone]);
  return { offices, office };
}

/** The editor's fields, in the order that a call needs them. */
export function ContactFields({ editor }) {
  const { form, mode, context } = editor;
  const { officeType, today } = context;
  const { offices, office } = useOffices(editor);
  const isFromPlus = mode === "new" && !form.saved.officeId;
  const textField = (name) => ({
    label: t(`editor.fields.${name}`),
    rule: CONTACT_RULES[name],
    ...form.field(name),
  });

  return (
    <>
      <IconLine icon={officeKinds[officeType].icon} variant="strong">
        {joinParts(
          [
            kindTitle(officeType),
            mode === "saved" && formatDay(form.saved.contactDate),
          ],
          " · ",
        )}
      </IconLine>
      <TextField
        icon="business"
        autoCapitalize="words"
        footer={isFromPlus && <KnownOffices {...{ form, offices, office }} />}
        {...textField("officeName")}
      />
      <PhoneField editor={editor} />
      <CallPrompts
        {...{ officeType, office }}
        callId={form.saved.id}
        needsNumber={!form.saved.phone}
      />
      <TextField
        icon="notes"
        placeholder={t("editor.notesHint")}
        {...textField("notes")}
      />
      <TextField
        icon="tag"
        autoCapitalize="none"
        autoCorrect={false}
        {...textField("referenceNo")}
      />
      <OutcomeFields
        {...{ form, context }}
        mayPlan={
          mode !== "saved" && !form.values.isDialled && !office?.calls.length
        }
      />
      {form.values.outcome !== NOT_CALLED && (
        <DateField
          mode="date"
          icon="event"
          label={t("editor.fields.contactDate")}
          startAt={today}
          {...form.field("contactDate")}
          value={contactDateOf(form.values, today)}
        />
      )}
    </>
  );
}
