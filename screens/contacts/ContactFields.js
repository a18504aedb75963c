import { ChoiceField } from "../../components/ChoiceField";
import { DateField } from "../../components/DateField";
import { Note } from "../../components/Note";
import { Detail } from "../../components/Text";
import { TextField } from "../../components/TextField";
import officeKinds from "../../content/offices.json";
import { currentInstant } from "../../device/clock";
import {
  contactDateOf,
  outcomeChange,
  textRule,
} from "../../helpers/log/contactForm";
import { outcomesOffered } from "../../helpers/log/decideSave";
import { isAnyoneElse } from "../../helpers/log/entries";
import { kindTitle, partyWord } from "../../helpers/log/logWording";
import { isMatch, isPlan, isSighting } from "../../helpers/log/outcomes";
import { formatDay, joinParts } from "../../helpers/wording/format";
import { labelsOf, t } from "../../helpers/wording/translate";
import { CallPrompts } from "./CallPrompts";
import { labelledField } from "./labelledField";
import { MatchFields } from "./MatchFields";
import { NextDayField } from "./NextDayField";
import { OfficeChips } from "./OfficeChips";
import { PhoneField } from "./PhoneField";
import { SightingFields } from "./SightingFields";

const textField = ({ form, editing }, name) => ({
  ...labelledField(form, name),
  rule: textRule(editing, name),
});

function WhoFields({ editor, office, hasCall = true }) {
  const { form, editing, isInLog } = editor;
  const { officeId } = editing.baseline;
  // A new call that came from an office shows chips only once another name is typed.
  const hasChips = isInLog || !officeId || office?.id !== officeId;
  return (
    <>
      <TextField
        icon={isAnyoneElse(editing) ? "person" : "business"}
        keyboard="name"
        label={partyWord(editing, "name")}
        rule={textRule(editing, "officeName")}
        footer={hasChips && <OfficeChips {...{ form, editing, office }} />}
        {...form.field("officeName")}
      />
      <PhoneField {...{ editor, office, hasCall }} />
    </>
  );
}

function OutcomeField({ editor: { form, editing }, office }) {
  return (
    <ChoiceField
      icon="phone-in-talk"
      options={labelsOf("outcome", outcomesOffered(editing, office))}
      footer={<OutcomeNote editing={editing} />}
      {...labelledField(form, "outcome")}
      onChange={(outcome) =>
        form.change((values) =>
          outcomeChange(values, outcome, currentInstant()),
        )
      }
    />
  );
}

function OutcomeNote({ editing }) {
  if (isPlan(editing.values)) return <Detail>{t("editor.notContact")}</Detail>;
  return isAnyoneElse(editing) && <Detail>{t("sighting.orMatch")}</Detail>;
}

function NotesField({ editor }) {
  return (
    <TextField
      icon="notes"
      placeholder={t(`editor.notesHints.${editor.editing.values.outcome}`, {
        _: t("editor.notesHints.spoke"),
      })}
      {...textField(editor, "notes")}
    />
  );
}

function LastFields({ editor, office }) {
  const { form, editing } = editor;
  const { values, today, isFound } = editing;
  return (
    <>
      {isMatch(values) && <MatchFields {...{ editor, office }} />}
      {!isFound && <NextDayField {...{ form, editing, office }} />}
      <TextField
        icon="tag"
        keyboard="code"
        {...textField(editor, "referenceNo")}
      />
      <TextField
        icon="support-agent"
        placeholder={t("editor.askForHint")}
        {...textField(editor, "askFor")}
      />
      {!isPlan(values) && (
        <DateField
          mode="date"
          icon="event"
          startAt={today}
          {...labelledField(form, "contactDate")}
          value={contactDateOf(editing)}
        />
      )}
    </>
  );
}

/** The editor's fields, in the order that a call needs them. */
export function CallFields({ editor, office }) {
  const { form, editing } = editor;
  const { officeType, today, log, values, baseline, isFound } = editing;
  const savedDay = baseline.contactDate && formatDay(baseline.contactDate);
  return (
    <>
      <Note
        icon={officeKinds[officeType].icon}
        tone="lead"
        text={joinParts([kindTitle(officeType), savedDay], " · ")}
      />
      <WhoFields {...{ editor, office }} />
      <CallPrompts
        {...{ officeType, log, isFound, today }}
        officeId={office?.id}
        entryId={baseline.id}
      />
      <OutcomeField {...{ editor, office }} />
      {isSighting(values) && <SightingFields form={form} />}
      <NotesField editor={editor} />
      <LastFields {...{ editor, office }} />
    </>
  );
}

/** For an editor that opened as a sighting. A new one is the short form. */
export function SightingFirstFields({ editor, office }) {
  const { form, isInLog } = editor;
  return (
    <>
      {isSighting(form.values) && (
        <SightingFields
          form={form}
          startsTyping={!isInLog && !form.isReopened}
        />
      )}
      {!isInLog && <Detail>{t("sighting.witness")}</Detail>}
      <WhoFields {...{ editor, office }} hasCall={isInLog} />
      <NotesField editor={editor} />
      {isInLog && (
        <>
          <OutcomeField {...{ editor, office }} />
          <LastFields {...{ editor, office }} />
        </>
      )}
    </>
  );
}
