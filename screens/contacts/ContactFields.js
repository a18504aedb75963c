import { ChoiceField } from "../../components/ChoiceField";
import { DateField } from "../../components/DateField";
import { Note } from "../../components/Note";
import { Detail } from "../../components/Text";
import { TextField } from "../../components/TextField";
import officeKinds from "../../content/offices.json";
import { contactDateOf } from "../../helpers/log/contactForm";
import { CONTACT_RULES } from "../../helpers/log/entryFields";
import { kindTitle } from "../../helpers/log/logWording";
import { shownDetails, typeDetail } from "../../helpers/log/officeDetails";
import { isMatch, isPlan } from "../../helpers/log/outcomes";
import { officeOf } from "../../helpers/log/placement";
import { outcomeAnswers } from "../../helpers/log/saveQuestions";
import { formatDay, joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { CallPrompts } from "./CallPrompts";
import { AnimalField, MatchStatus } from "./MatchFields";
import { NextDayField } from "./NextDayField";
import { OfficeChips } from "./OfficeChips";
import { PhoneField } from "./PhoneField";

/** The editor's fields, in the order that a call needs them. */
export function ContactFields({ editor }) {
  const { form, draft, params, isSaved } = editor;
  const { officeType, today, log, values, saved, isFound } = draft;
  const office = officeOf(draft);
  const { name, phone } = shownDetails(draft);
  const hasChips =
    isSaved || !saved.officeId || values.officeId !== saved.officeId;
  const field = (fieldName) => ({
    label: t(`editor.fields.${fieldName}`),
    ...form.field(fieldName),
  });
  // Rung from a card, the date below could be taken for the card's.
  const outcomeHint = isPlan(values)
    ? t("editor.notContact")
    : params.animalId &&
      values.outcome &&
      !isMatch(values) &&
      !isFound &&
      t("editor.notGoBy");
  const savedDay = saved.contactDate && formatDay(saved.contactDate);

  return (
    <>
      <Note
        icon={officeKinds[officeType].icon}
        tone="lead"
        text={joinParts([kindTitle(officeType), savedDay], " · ")}
      />
      {isMatch(saved) && !isFound && (
        <MatchStatus {...{ officeType }} id={saved.id} />
      )}
      <TextField
        icon="business"
        keyboard="name"
        rule={CONTACT_RULES.officeName}
        footer={hasChips && <OfficeChips {...{ form, draft }} />}
        {...field("officeName")}
        value={name}
        onChange={(text) => form.change(typeDetail(draft, "name", text))}
      />
      <PhoneField editor={editor} phone={phone} />
      <CallPrompts
        {...{ officeType, log, office, isFound, today }}
        entryId={saved.id}
        animalId={params.animalId ?? saved.animalId}
      />
      <ChoiceField
        icon="phone-in-talk"
        options={outcomeAnswers(draft, office)}
        footer={outcomeHint && <Detail>{outcomeHint}</Detail>}
        {...field("outcome")}
      />
      <TextField
        icon="notes"
        placeholder={t("editor.notesHint")}
        rule={CONTACT_RULES.notes}
        {...field("notes")}
      />
      <NextDayField {...{ form, draft, office }} />
      {office && isMatch(saved) && isMatch(values) && (
        <AnimalField {...{ draft, office }} {...field("animalId")} />
      )}
      <TextField
        icon="tag"
        keyboard="code"
        rule={CONTACT_RULES.referenceNo}
        {...field("referenceNo")}
      />
      {!isPlan(values) && (
        <DateField
          mode="date"
          icon="event"
          startAt={today}
          {...field("contactDate")}
          value={contactDateOf(draft)}
        />
      )}
    </>
  );
}
