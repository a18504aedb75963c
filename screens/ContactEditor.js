import { Button } from "../components/Button";
import { useConfirm } from "../components/Confirm";
import officeKinds from "../content/offices.json";
import { currentTime } from "../device/clock";
import { checkContact, newContactValues } from "../helpers/contactForm";
import { dayOf } from "../helpers/days";
import { deleteContact, saveContact, selectContact } from "../redux/contacts";
import { ContactFields } from "./contacts/ContactFields";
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
    <FormPage title={officeKinds[officeType].title} form={form} onSave={save}>
      <ContactFields
        {...{ form, officeType, dialsAtOnce }}
        isNewCall={!id}
        isOfficeUnknown={!id && !carried}
      />
      <Button look="filled" label="Done" onPress={save} />
      {id && (
        <Button look="plain" icon="delete" label="Delete" onPress={remove} />
      )}
    </FormPage>
  );
}
