import { ChoiceField } from "../../components/ChoiceField";
import { DateField } from "../../components/DateField";
import { Fold } from "../../components/Fold";
import { TextField } from "../../components/TextField";
import choices from "../../content/choices.json";
import officeKinds from "../../content/offices.json";
import { CONTACT_RULES } from "../../helpers/contactForm";
import { CallPrompts } from "./CallPrompts";
import { KindGuide } from "./KindGuide";
import { KnownOffices } from "./KnownOffices";
import { PhoneField } from "./PhoneField";

/** The editor's fields, in the order that a call needs them. */
export function ContactFields({
  form,
  officeType,
  isNewCall,
  isOfficeUnknown,
  dialsAtOnce,
}) {
  const textField = (name) => ({
    rule: CONTACT_RULES[name],
    ...form.field(name),
  });

  return (
    <>
      <DateField
        mode="date"
        icon="event"
        label="Contact date"
        {...form.field("contactDate")}
      />
      <TextField
        icon="business"
        label="Office name"
        autoCapitalize="words"
        footer={isOfficeUnknown && <KnownOffices {...{ officeType, form }} />}
        {...textField("officeName")}
      />
      <PhoneField form={form} isNewCall={isNewCall} dialsAtOnce={dialsAtOnce} />
      {isOfficeUnknown && (
        <Fold icon="search" label="Find the number">
          <KindGuide kind={officeKinds[officeType]} />
        </Fold>
      )}
      <ChoiceField
        icon="phone-in-talk"
        label="Outcome"
        options={choices.outcome}
        {...form.field("outcome")}
      />
      <CallPrompts kind={officeKinds[officeType]} />
      <TextField
        icon="tag"
        label="Reference number"
        autoCapitalize="none"
        autoCorrect={false}
        {...textField("referenceNo")}
      />
      <TextField
        icon="notes"
        label="Notes"
        placeholder="What they told you"
        {...textField("notes")}
      />
    </>
  );
}
