import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDispatch, useStore } from "react-redux";
import { useConfirm } from "../../components/Confirm";
import { showWriteFailure } from "../../components/Toasts";
import { watchAppState } from "../../device/clock";
import { changesFrom } from "../../helpers/forms/checks";
import { isOversized } from "../../helpers/forms/typedText";
import { whenStored } from "../../redux/commit";
import {
  discardForm,
  keepForm,
  selectUnsavedForms,
  settleForm,
} from "../../redux/unsavedForms";
import { useFormErrors } from "./useFormErrors";

/**
 * A form that loses nothing: it is copied to the database as it changes, asks
 * before Back discards it, and stays open when a write fails.
 *
 * `route` is from `useFormRoute`; its `typed` param, and `opening`, are values
 * that the form starts changed to.
 *
 * `readSaved(state, values)` gives what is stored, and `check(values, saved)`
 * its `{ clean, errors }`. A change to an `incidental` value is not an edit,
 * and `withFirstEdit()` gives values to set along with the first that is.
 * `afterSave(typed, saved)` may mend what was typed during a write.
 */
export function useForm({
  route: { screen, params, formKey },
  readSaved,
  check,
  opening,
  incidental = [],
  withFirstEdit,
  afterSave = (typed) => typed,
}) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const keptCopy = () => selectUnsavedForms(store.getState())[formKey];

  const [shown, setShown] = useState(() => {
    const typed = { ...opening, ...params.typed, ...keptCopy()?.values };
    const saved = readSaved(store.getState(), typed);
    return { saved, values: { ...saved, ...typed } };
  });
  const { errors, wanted, reveal, showErrors, showOversized, clearErrors } =
    useFormErrors(keptCopy()?.refused);
  const [isReopened] = useState(() => keptCopy() !== undefined);
  const [failure, setFailure] = useState(null);
  const [copyFailure, setCopyFailure] = useState(null);
  // Handlers read these, as two taps can arrive before the next render.
  const live = useRef(shown);
  const phase = useRef("editing");
  // The values last sent to be copied, unless that failed.
  const copied = useRef(null);

  const isEdited = ({ saved, values }) =>
    Object.keys(changesFrom(saved, values)).some(
      (name) => !incidental.includes(name),
    );

  function updateKeptCopy() {
    const { values } = live.current;
    if (phase.current === "closed" || values === copied.current) return;
    copied.current = values;
    const write = isEdited(live.current)
      ? keepForm(formKey, { screen, params, values })
      : keptCopy() && settleForm(formKey);
    if (!write) return;
    dispatch(write).then(
      () => setCopyFailure(null),
      (error) => {
        copied.current = null;
        setCopyFailure(error);
      },
    );
  }
  // On leaving too, in case the last copy failed.
  const update = useEffectEvent(updateKeptCopy);
  useEffect(() => {
    update();
    return watchAppState("background", () => update());
  }, []);

  /** Takes the new values, or a function from the current ones to them. */
  function change(given) {
    const { saved, values } = live.current;
    const patch = typeof given === "function" ? given(values) : given;
    const refused = Object.keys(patch).filter((n) => isOversized(patch[n]));
    if (refused.length > 0) return showOversized(refused);
    if (Object.keys(changesFrom(values, patch)).length > 0) {
      const first = !isEdited(live.current) && withFirstEdit?.();
      live.current = { saved, values: { ...values, ...first, ...patch } };
      setShown(live.current);
      clearErrors(patch);
      updateKeptCopy();
    }
  }

  /** What `check` gives, or null once its errors are on show. */
  function validate() {
    const checked = check(live.current.values, live.current.saved);
    showErrors(checked.errors);
    return Object.keys(checked.errors).length === 0 ? checked : null;
  }

  /**
   * Runs the thunk from `write(formKey)` once, however often it is tapped, then
   * calls `leave` if given. Whatever was typed meanwhile keeps the form open.
   * Resolves to whether it was written.
   */
  async function commit(write, leave) {
    if (phase.current !== "editing") return false;
    const written = live.current.values;
    phase.current = "writing";
    setFailure(null);
    const isWritten = await dispatch(write(formKey)).then(
      () => true,
      (error) => setFailure(error) ?? false,
    );
    if (isWritten) {
      const saved = readSaved(store.getState(), written);
      const typedSince = changesFrom(written, live.current.values);
      live.current = {
        saved,
        values: { ...saved, ...afterSave(typedSince, saved) },
      };
    }
    updateKeptCopy();
    const isFinished = isWritten && !isEdited(live.current);
    if (isFinished && leave && navigation.isFocused()) {
      phase.current = "closed";
      leave();
    } else {
      phase.current = "editing";
      setShown(live.current);
    }
    return isWritten;
  }

  /** `commit` for valid values: `write(formKey, clean)`. */
  async function save(write, leave) {
    const clean = validate()?.clean;
    return Boolean(clean) && commit((key) => write(key, clean), leave);
  }

  async function askBeforeLeaving({ data }) {
    if (phase.current === "editing") {
      // A call that was dialled is worth logging, even with nothing typed.
      const isDiscarded = await confirm(
        live.current.values.isDialled ? "editor.unlogged" : "form.discard",
      );
      if (!isDiscarded) return;
      phase.current = "closed";
      // A full disk must not trap the owner on this screen.
      await dispatch(discardForm(formKey)).catch(showWriteFailure);
    }
    if (phase.current === "closed") navigation.dispatch(data.action);
  }

  return {
    ...shown,
    isEdited: isEdited(shown),
    isReopened,
    failure: failure ?? copyFailure,
    askBeforeLeaving,
    change,
    showErrors,
    reveal,
    validate,
    save,
    commit,
    /** Waits for the copy to be stored, before another app takes over. */
    flush() {
      updateKeptCopy();
      return dispatch(whenStored());
    },
    field: (name) => ({
      value: shown.values[name],
      error: errors[name],
      wanted: wanted.name === name && wanted,
      onChange: (value) => change({ [name]: value }),
    }),
  };
}
