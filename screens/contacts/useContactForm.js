import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useSelector, useStore } from "react-redux";
import { useAsk, useConfirm } from "../../components/Confirm";
import { currentDay } from "../../device/clock";
import { newId } from "../../device/ids";
import { contactValues } from "../../helpers/log/contactForm";
import { decideSave } from "../../helpers/log/decideSave";
import { entriesAt } from "../../helpers/log/entries";
import { isMatch, isPlan } from "../../helpers/log/outcomes";
import { changeFor } from "../../helpers/log/saveQuestions";
import { deleteEntry, saveEntry, selectLog } from "../../redux/contacts";
import { selectCircumstances } from "../../redux/followUp";
import { useForm } from "../forms/useForm";
import { useFormRoute } from "../forms/useFormRoute";
import { saveQuestions } from "./SaveQuestions";

/** The editor's `form`, the `draft` that the log's rules take, and its two ends. */
export function useContactForm() {
  const navigation = useNavigation();
  const store = useStore();
  const ask = useAsk();
  const confirm = useConfirm();
  const route = useFormRoute();
  const { officeType, officeId, dials } = route.params;
  const context = { officeType, ...useSelector(selectCircumstances) };
  const currentLog = () => selectLog(store.getState(), officeType);

  const form = useForm({
    route,
    opening: dials && {
      ...route.params.typed,
      isDialled: true,
      startedOn: context.today,
    },
    firstEditStamp: () => ({
      startedOn: currentDay(),
      isNameFresh: false,
      isPhoneFresh: false,
    }),
    discardScope: ({ isDialled }) =>
      isDialled ? "editor.unlogged" : "form.discard",
    // A new call has its id from the start, so saving it twice makes one.
    readSaved(state, values) {
      const id = values.id ?? route.params.id ?? newId();
      return contactValues(selectLog(state, officeType), { id, officeId });
    },
    check(values, saved) {
      const draft = {
        ...context,
        today: currentDay(),
        log: currentLog(),
        values,
        saved,
      };
      return { ...decideSave(draft), draft };
    },
  });
  const { values, saved } = form;
  // Read along with `saved`, so that a closing editor is not drawn again.
  const log = useMemo(
    () => saved && selectLog(store.getState(), officeType),
    [saved, store, officeType],
  );

  async function saveThen(leave) {
    const draft = { ...context, log: currentLog(), ...form.readLatest() };
    const { questions } = decideSave(draft);
    if (questions) {
      const answers = await ask(saveQuestions(draft));
      if (!answers) return;
      form.change(changeFor(draft, answers));
      if (isMatch(answers)) return form.reveal("goBy");
    }
    await form.save(saveEntry, leave);
  }

  async function remove() {
    const { id } = saved;
    const last = isPlan(saved) ? "plan" : "lastCall";
    const scope = entriesAt(log, saved.officeId).length > 1 ? "call" : last;
    if (!(await confirm(`editor.remove.${scope}`))) return;
    form.commit(
      (key) => deleteEntry(key, { officeType, id }),
      navigation.goBack,
    );
  }

  return {
    form,
    params: route.params,
    draft: { ...context, log, values, saved },
    isSaved: saved.outcome !== null,
    currentLog,
    saveThen,
    remove,
  };
}
