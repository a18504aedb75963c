import { Button } from "../components/Button";
import { ChoiceField } from "../components/ChoiceField";
import { useConfirm } from "../components/Confirm";
import { DateField } from "../components/DateField";
import { TextField } from "../components/TextField";
import choices from "../content/choices.json";
import officeKinds from "../content/offices.json";
import { currentTime } from "../device/clock";
import {
  checkContact,
  CONTACT_RULES,
  newContactValues,
} from "../helpers/contactForm";
import { dayOf } from "../helpers/days";
import { deleteContact, saveContact, selectContact } from "../redux/contacts";
import { CallPrompts } from "./contacts/CallPrompts";
import { KnownOffices } from "./contacts/KnownOffices";
import { PhoneField } from "./contacts/PhoneField";
import { FormPage } from "./forms/FormPage";
import { useForm } from "./forms/useForm";
import { useOpeningRoute } from "./forms/useOpeningRoute";

const DELETE_QUESTION = {
  title: "Delete this call?",
  text: "Its date, reference number and notes will be gone for good.",
  yes: "Delete",
};
const UNLOGGED_QUESTION = {
  title: "Discard this call?",
  text: "It is not in your log yet. Save it even if nobody answered, and you will see when to ring again.",
};

const today = () => dayOf(currentTime());

/** Edits the call `id`, or logs a new one with an office's `carried` fields. */
export function ContactEditor({ navigation }) {
  const route = useOpeningRoute();
  // Reopening the form after a restart must not dial again.
  const { dialsAtOnce, ...params } = route.params;
  const { officeType, id, carried } = params;
  const kind = officeKinds[officeType];
  const confirm = useConfirm();

  const form = useForm({
    screen: route.name,
    params,
    readSaved: (state) =>
      selectContact(state, officeType, id) ??
      newContactValues(today(), carried),
    check: (values, saved) =>
      checkContact(values, today(), id && saved.contactDate),
    discardQuestion: (values) => values.isDialled && UNLOGGED_QUESTION,
  });
  const textField = (name) => ({
    rule: CONTACT_RULES[name],
    ...form.field(name),
  });

  const leave = () => navigation.goBack();
  const save = () =>
    form.save(
      (formKey, fields) => saveContact(formKey, { ...fields, officeType, id }),
      leave,
    );
  async function remove() {
    if (!(await confirm(DELETE_QUESTION))) return;
    form.commit((formKey) => deleteContact(formKey, { officeType, id }), leave);
  }

  return (
    <FormPage title={kind.title} form={form} onSave={save}>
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
        footer={!id && !carried && <KnownOffices {...{ officeType, form }} />}
        {...textField("officeName")}
      />
      <PhoneField form={form} isNewCall={!id} dialsAtOnce={dialsAtOnce} />
      <ChoiceField
        icon="phone-in-talk"
        label="Outcome"
        options={choices.outcome}
        {...form.field("outcome")}
      />
      <CallPrompts kind={kind} />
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
      <Button look="filled" label="Done" onPress={save} />
      {id && (
        <Button look="plain" icon="delete" label="Delete" onPress={remove} />
      )}
    </FormPage>
  );
}
