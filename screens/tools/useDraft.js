import { useRoute } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { useConfirm } from "../../components/Confirm";
import { showToast } from "../../components/Toasts";
import { checkEdits, templateOf, withEdits } from "../../helpers/drafts";
import { saveDraft, selectDraft } from "../../redux/drafts";
import { selectMissingAt, selectPet } from "../../redux/search";
import { useForm } from "../forms/useForm";

const RESET_QUESTION = {
  title: "Reset to template?",
  text: "Your own wording, saved or not, will be replaced by text from the Pet profile.",
  yes: "Discard",
};

/** A post or poster. Its form holds only the sections that were edited. */
export function useDraft(kind) {
  const { name: screen } = useRoute();
  const confirm = useConfirm();
  const pet = useSelector(selectPet);
  const template = templateOf(kind, pet, useSelector(selectMissingAt));

  const form = useForm({
    screen,
    readSaved: (state) => selectDraft(state, kind),
    check: (edits) => checkEdits(template, edits),
  });

  // A section that matches the template goes back to following the profile.
  const edit = (name, text) =>
    form.change({ [name]: text === template[name] ? undefined : text });

  const write = (formKey, edits) => saveDraft(formKey, kind, edits);

  async function save() {
    if (await form.save(write)) showToast("Draft saved");
  }

  async function reset() {
    if (!(await confirm(RESET_QUESTION))) return;
    Object.entries(template).forEach(([name, text]) => edit(name, text));
    await form.save(write);
  }

  return {
    form,
    sections: withEdits(template, form.values),
    edit,
    save,
    reset,
  };
}
