import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useSelector, useStore } from "react-redux";
import { useAsk } from "../../components/Confirm";
import { showToast } from "../../components/Toasts";
import { currentDay, currentInstant, currentTime } from "../../device/clock";
import { newId } from "../../device/ids";
import {
  contactValues,
  outcomeChange,
  storedEntry,
} from "../../helpers/log/contactForm";
import { decideDelete, decideSave } from "../../helpers/log/decideSave";
import { saveLog, selectLog } from "../../redux/contacts";
import { selectCircumstances } from "../../redux/followUp";
import { selectMissingAt } from "../../redux/search";
import { useForm } from "../forms/useForm";
import { useFormRoute } from "../forms/useFormRoute";

/** What tapping Call sets: from then a call is worth keeping with nothing typed. */
export const dialledNow = () => ({ isDialled: true, startedOn: currentDay() });

/** Closes the editor, for another `route` if there is one. */
const leaveFor = (navigation, route) =>
  route ? navigation.replace(route.name, route.params) : navigation.goBack();

/** The editor's `form`, the `editing` that the log's rules take, and its Save and Delete. */
export function useContactForm() {
  const navigation = useNavigation();
  const store = useStore();
  const ask = useAsk();
  const route = useFormRoute();
  const { officeType, officeId, outcome, dials, phone } = route.params;
  const context = { officeType, ...useSelector(selectCircumstances) };
  // Only this editor can change the log while it is open. Not following the store
  // keeps it as it was while it slides away.
  const [log, setLog] = useState(() => selectLog(store.getState()));

  const form = useForm({
    route,
    opening: dials && { ...dialledNow(), ...(phone && { phone }) },
    firstEditStamp: () => ({ startedOn: currentDay() }),
    discardScope: ({ isDialled, isSaveBegun }) =>
      isDialled || isSaveBegun ? "editor.unlogged" : "form.discard",
    // A new call has its id from the start, so saving it twice makes one.
    readBaseline(state, values) {
      const id = values.id ?? route.params.id ?? newId();
      const stored = contactValues(selectLog(state), { id, officeId });
      return stored.outcome || !outcome
        ? stored
        : { ...stored, ...outcomeChange(stored, outcome, currentInstant()) };
    },
  });

  const isInLog = storedEntry({ log, values: form.values }) !== undefined;

  const editingNow = () => ({
    ...context,
    ...form.readLatest(),
    now: currentTime(),
    today: currentDay(),
    missingAt: selectMissingAt(store.getState()),
    log: selectLog(store.getState()),
  });

  /** Even an untouched form is stored while Save asks, so that a kill cannot lose the call. */
  async function askOnSave() {
    const isUntouched = !isInLog && !form.isEdited;
    if (isUntouched) {
      form.change({ isSaveBegun: true });
      await form.flush();
    }
    const editing = editingNow();
    const decided = await ask(decideSave(editing, newId));
    if (isUntouched && !decided?.log) form.change({ isSaveBegun: false });
    return { editing, ...decided };
  }

  /** Saves, and then goes back or on to `nextRoute(baseline)`. */
  async function save(nextRoute) {
    const { editing, change, errors = {}, ...decided } = await askOnSave();
    if (change) form.change(change);
    form.showErrors(errors);
    if (!decided.log) return;
    const isWritten = await form.commit(
      (formKey) => saveLog(formKey, editing.log, decided.log),
      () => leaveFor(navigation, nextRoute?.(form.readLatest().baseline)),
      editing.values,
    );
    if (!isWritten) return;
    if (!form.isClosed()) setLog(selectLog(store.getState()));
    if (decided.notice) showToast(decided.notice);
  }

  async function remove() {
    const editing = editingNow();
    const decided = await ask(decideDelete(editing));
    if (!decided) return;
    await form.commit(
      (formKey) => saveLog(formKey, editing.log, decided.log),
      navigation.goBack,
    );
  }

  return {
    form,
    dials,
    editing: { ...context, log, values: form.values, baseline: form.baseline },
    isInLog,
    save,
    remove,
    /** Replaces a saved entry's editor with `nextRoute(baseline)`, saving any changes first. */
    goOnTo: (nextRoute) =>
      form.isEdited
        ? save(nextRoute)
        : leaveFor(navigation, nextRoute(form.baseline)),
  };
}
