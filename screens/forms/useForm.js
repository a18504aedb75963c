import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { shallowEqual, useDispatch, useStore } from "react-redux";
import { useConfirm } from "../../components/Confirm";
import { showWriteFailure } from "../../components/Toasts";
import { describeWriteFailure } from "../../helpers/faults";
import {
  flushForms,
  keepForm,
  selectUnsavedForms,
  settleForm,
} from "../../redux/unsavedForms";

const DISCARD_QUESTION = {
  title: "Discard your changes?",
  text: "What you entered here has not been saved.",
  yes: "Discard",
  no: "Keep editing",
};

const without = (object, isDropped) =>
  Object.fromEntries(Object.entries(object).filter((e) => !isDropped(...e)));

/**
 * A form that loses nothing: it is copied to the database as it changes, asks
 * before Back discards it, and stays open when a write fails.
 *
 * `screen` and `params` are the route that reopens it. `readSaved(state)` gives
 * its starting values, and `check(values, saved)` its `{ clean, errors }`.
 */
export function useForm({ screen, params, readSaved, check, discardQuestion }) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const formKey = JSON.stringify([screen, params]);
  const keptCopy = () => selectUnsavedForms(store.getState())[formKey];

  const [saved, setSaved] = useState(() => readSaved(store.getState()));
  const [values, setValues] = useState(() => keptCopy()?.values ?? saved);
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState(null);
  const [isWriting, setWriting] = useState(false);
  // Handlers read this, as two taps can arrive before the next render.
  const live = useRef({ phase: "editing", values, saved });

  const showFailure = (error) => setFailure(describeWriteFailure(error));

  function updateKeptCopy() {
    const { phase, values: typed, saved: stored } = live.current;
    if (phase !== "editing") return;
    if (!shallowEqual(typed, stored)) {
      const form = { screen, params, values: typed };
      dispatch(keepForm(formKey, form, showFailure));
    } else if (keptCopy()) {
      dispatch(settleForm(formKey)).catch(showFailure);
    }
  }

  /** Sets some values. One set to `undefined` is removed. */
  function change(patch) {
    const merged = { ...live.current.values, ...patch };
    live.current.values = without(merged, (_, value) => value === undefined);
    setValues(live.current.values);
    setErrors((shown) => without(shown, (name) => name in patch));
    updateKeptCopy();
  }

  function showErrors(found) {
    const entries = Object.entries(found).map(([name, error], index) => [
      name,
      { ...error, isFirst: index === 0 },
    ]);
    setErrors(Object.fromEntries(entries));
    if (entries.length > 0) Keyboard.dismiss();
  }

  /** The cleaned values, or null once the errors are on show. */
  function validate() {
    const checked = check(live.current.values, live.current.saved);
    showErrors(checked.errors);
    return Object.keys(checked.errors).length === 0 ? checked.clean : null;
  }

  /**
   * Runs the thunk from `write(formKey)` once, however often it is tapped, then
   * calls `leave` if given. Resolves to whether it was written.
   */
  async function commit(write, leave) {
    if (live.current.phase !== "editing") return false;
    const written = live.current.values;
    live.current.phase = "writing";
    setWriting(true);
    setFailure(null);

    let isWritten = true;
    try {
      await dispatch(write(formKey));
    } catch (error) {
      isWritten = false;
      showFailure(error);
    }
    if (isWritten && leave) {
      live.current.phase = "closed";
      if (navigation.isFocused()) leave();
      return true;
    }
    if (isWritten) {
      live.current.saved = written;
      setSaved(written);
    }
    live.current.phase = "editing";
    setWriting(false);
    updateKeptCopy();
    return isWritten;
  }

  /** `commit` for valid values: `write(formKey, clean)`. */
  async function save(write, leave) {
    const clean = validate();
    return clean !== null && commit((key) => write(key, clean), leave);
  }

  usePreventRemove(!shallowEqual(values, saved), async ({ data }) => {
    if (live.current.phase === "editing") {
      const question = discardQuestion?.(live.current.values);
      if (!(await confirm({ ...DISCARD_QUESTION, ...question }))) return;
      live.current.phase = "closed";
      // A full disk must not trap the owner on this screen.
      await dispatch(settleForm(formKey)).catch(showWriteFailure);
    }
    if (live.current.phase === "closed") navigation.dispatch(data.action);
  });

  return {
    values,
    failure,
    isWriting,
    change,
    showErrors,
    validate,
    save,
    commit,
    /** Stores the copy at once, before another app takes over. */
    flush: () => dispatch(flushForms()),
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => change({ [name]: value }),
      onOffer: change,
    }),
  };
}
