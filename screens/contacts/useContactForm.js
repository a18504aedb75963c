import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useSelector, useStore } from "react-redux";
import { useAsk } from "../../components/Confirm";
import { showToast } from "../../components/Toasts";
import { currentDay, currentInstant, currentTime } from "../../device/clock";
import { newId } from "../../device/ids";
import { findCard } from "../../helpers/log/cards";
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

export const cardRoute = (animalId) => ({
  name: "CardEditor",
  params: { animalId },
});

/** Closes the editor, leaving `routes` open with the first on top. */
function leaveFor(navigation, routes) {
  const [lowest, ...above] = [...routes].reverse();
  if (!lowest) return navigation.goBack();
  navigation.replace(lowest.name, lowest.params);
  for (const { name, params } of above) navigation.push(name, params);
}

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
  // Kept for the next Save, if typing during a slow one keeps the editor open.
  const cardsToOpen = useRef([]);

  const form = useForm({
    route,
    opening: dials && { ...dialledNow(), ...(phone && { phone }) },
    firstEditStamp: () => ({ startedOn: currentDay() }),
    discardScope: ({ isDialled }) =>
      isDialled ? "editor.unlogged" : "form.discard",
    // A new call has its id from the start, so saving it twice makes one.
    readBaseline(state, values) {
      const id = values.id ?? route.params.id ?? newId();
      const stored = contactValues(selectLog(state), { id, officeId });
      return stored.outcome || !outcome
        ? stored
        : { ...stored, ...outcomeChange(stored, outcome, currentInstant()) };
    },
  });

  const editingNow = () => ({
    ...context,
    ...form.readLatest(),
    now: currentTime(),
    today: currentDay(),
    missingAt: selectMissingAt(store.getState()),
    log: selectLog(store.getState()),
  });

  /** Saves, and then goes back or on to `nextRoute(baseline)`. */
  async function save(nextRoute) {
    const editing = editingNow();
    const decided = await ask(decideSave(editing, newId));
    if (decided?.change) form.change(decided.change);
    form.showErrors(decided?.errors ?? {});
    if (!decided?.log) return;
    const cardIds = [
      ...cardsToOpen.current,
      ...(decided.cardsToOpen ?? []),
    ].filter((id) => findCard(decided.log, id));
    const isWritten = await form.commit(
      (formKey) => saveLog(formKey, editing.log, decided.log),
      () =>
        leaveFor(
          navigation,
          [
            nextRoute?.(form.readLatest().baseline),
            ...cardIds.map(cardRoute),
          ].filter(Boolean),
        ),
      editing.values,
    );
    if (!isWritten) return;
    cardsToOpen.current = cardIds;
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
    isInLog: storedEntry({ log, values: form.values }) !== undefined,
    save,
    remove,
    /** Replaces a saved entry's editor with `nextRoute(baseline)`, saving any changes first. */
    goOnTo: (nextRoute) =>
      form.isEdited
        ? save(nextRoute)
        : leaveFor(navigation, [nextRoute(form.baseline)]),
  };
}
