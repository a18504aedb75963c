import { ChoiceField } from "../../components/ChoiceField";
import { DateField } from "../../components/DateField";
import { Note } from "../../components/Note";
import { Detail } from "../../components/Text";
import { TextField } from "../../components/TextField";
import officeKinds from "../../content/offices.json";
import { contactDateOf, textRule } from "../../helpers/log/contactForm";
import { outcomesOffered } from "../../helpers/log/decideSave";
import { kindTitle } from "../../helpers/log/logWording";
import { isMatch, isPlan } from "../../helpers/log/outcomes";
import { formatDay, joinParts } from "../../helpers/wording/format";
import { labelsOf, t } from "../../helpers/wording/translate";
import { CallPrompts } from "./CallPrompts";
import { labelledField } from "./labelledField";
import { MatchFields } from "./MatchFields";
import { NextDayField } from "./NextDayField";
import { OfficeChips } from "./OfficeChips";
import { PhoneField } from "./PhoneField";

/** The editor's fields, in the order that a call needs them. */
export function ContactFields({ editor, office }) {
  const { form, editing, isInLog } = editor;
  const { officeType, today, log, values, baseline, isFound } = editing;
  // A new call that came from an office shows chips only once another name is typed.
  const hasChips =
    isInLog || !baseline.officeId || office?.id !== baseline.officeId;
  const field = (name) => labelledField(form, name);
  const textField = (name) => ({
    ...field(name),
    rule: textRule(editing, name),
  });
  const savedDay = baseline.contactDate && formatDay(baseline.contactDate);

  return (
    <>
      <Note
        icon={officeKinds[officeType].icon}
        tone="lead"
        text={joinParts([kindTitle(officeType), savedDay], " · ")}
      />
      <TextField
        icon="business"
        keyboard="name"
        footer={hasChips && <OfficeChips {...{ form, editing, office }} />}
        {...textField("officeName")}
      />
      <PhoneField {...{ editor, office }} />
      <CallPrompts
        {...{ officeType, log, isFound, today }}
        officeId={office?.id}
        entryId={baseline.id}
      />
      <ChoiceField
        icon="phone-in-talk"
        options={labelsOf("outcome", outcomesOffered(editing, office))}
        footer={isPlan(values) && <Detail>{t("editor.notContact")}</Detail>}
        {...field("outcome")}
      />
      <TextField
        icon="notes"
        placeholder={t(isPlan(values) ? "editor.planHint" : "editor.notesHint")}
        {...textField("notes")}
      />
      {isMatch(values) && <MatchFields {...{ editor, office }} />}
      {!isFound && <NextDayField {...{ form, editing, office }} />}
      <TextField icon="tag" keyboard="code" {...textField("referenceNo")} />
      {!isPlan(values) && (
        <DateField
          mode="date"
          icon="event"
          startAt={today}
          {...field("contactDate")}
          value={contactDateOf(editing)}
        />
      )}
    </>
  );
}
