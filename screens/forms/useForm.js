import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDispatch, useStore } from "react-redux";
import { useConfirm } from "../../components/Confirm";
import { hideToast, showWriteFailure } from "../../components/Toasts";
import { watchAppState } from "../../device/clock";
import { changesFrom, isEmpty } from "../../helpers/forms/checks";
import { isOversized } from "../../helpers/forms/typedText";
import { whenStored } from "../../redux/commit";
import { discardForm } from "../../redux/unsavedForms";
import { useFormErrors } from "./useFormErrors";
import { useStoredCopy } from "./useStoredCopy";

/**
 * A form that loses nothing: it is copied to the database as it changes, asks
 * before Back discards it, and stays open when a write fails.
 *
 * It holds the `values` on screen and the `baseline` that they started from, and is
 * edited while they differ. Its phase is "editing", "writing" or, once it may be left, "closed".
 */
export function useForm({
  // From `useFormRoute`.
  route,
  // `(state, values)` gives the baseline: what is stored, or a new record's defaults.
  readBaseline,
  // `(values, baseline)` gives `{ clean, errors }`, for `validate` and `save`.
  check,
  // Values that the form opens already changed to.
  opening,
  // Gives values to set along with the first edit. They are no edit themselves.
  firstEditStamp = () => ({}),
  // `(values)` gives the scope of the question that Back asks.
  discardScope = () => "form.discard",
}) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const copy = useStoredCopy(route);
  const problems = useFormErrors(copy.atOpening?.refused);
  const [writeFailure, setWriteFailure] = useState(null);
  const [drawn, setDrawn] = useState(() => {
    const typed = { ...opening, ...copy.atOpening?.values };
    const baseline = readBaseline(store.getState(), typed);
    return { baseline, values: { ...baseline, ...typed } };
  });
  // Two taps can arrive before the next render, so handlers read these refs.
  const latest = useRef(drawn);
  const phase = useRef("editing");

  function isEdited({ baseline, values }) {
    const stamp = firstEditStamp();
    return Object.keys(changesFrom(baseline, values)).some(
      (name) => !(name in stamp),
    );
  }

  function updateCopy() {
    if (phase.current === "closed") return;
    copy.update(isEdited(latest.current) ? latest.current.values : null);
  }

  // A form may open edited. Leaving the app is the last chance to retry a copy.
  const updateCopyFromEffect = useEffectEvent(updateCopy);
  useEffect(() => {
    updateCopyFromEffect();
    return watchAppState("background", () => updateCopyFromEffect());
  }, []);

  /** Takes the new values, or a function from the current ones to them. */
  function change(given) {
    const { baseline, values } = latest.current;
    const patch = typeof given === "function" ? given(values) : given;
    const refused = Object.keys(patch).filter((name) =>
      isOversized(patch[name]),
    );
    if (refused.length > 0) return problems.showOversized(refused);
    if (isEmpty(changesFrom(values, patch))) return;
    const stamp = isEdited(latest.current) ? {} : firstEditStamp();
    latest.current = { baseline, values: { ...values, ...stamp, ...patch } };
    setDrawn(latest.current);
    problems.clearErrors(patch);
    updateCopy();
  }

  /** The clean values, or null once their errors are on show. */
  function validate() {
    const { clean, errors } = check(
      latest.current.values,
      latest.current.baseline,
    );
    problems.showErrors(errors);
    return isEmpty(errors) ? clean : null;
  }

  /** Starts again from what is now saved, keeping what was typed since `written`. */
  function reloadAfter(written) {
    const baseline = readBaseline(store.getState(), written);
    const typedSince = changesFrom(written, latest.current.values);
    latest.current = { baseline, values: { ...baseline, ...typedSince } };
    problems.showErrors({});
  }

  /**
   * Runs the thunk from `write(formKey)` once, however often it is tapped, then
   * calls `leave` if given. Whatever was typed after the `written` values keeps
   * the form open. Resolves to whether it was written.
   */
  async function commit(write, leave, written = latest.current.values) {
    if (phase.current !== "editing") return false;
    phase.current = "writing";
    setWriteFailure(null);
    let isWritten = false;
    try {
      await dispatch(write(route.formKey));
      isWritten = true;
    } catch (error) {
      // It may still say that the last write succeeded.
      hideToast();
      setWriteFailure(error);
    }
    if (isWritten) reloadAfter(written);
    updateCopy();

    const isFinished = isWritten && !isEdited(latest.current);
    if (isFinished && leave && navigation.isFocused()) {
      phase.current = "closed";
      leave();
    } else {
      phase.current = "editing";
      setDrawn(latest.current);
    }
    return isWritten;
  }

  /** `commit` for valid values: `write(formKey, clean)`. */
  async function save(write, leave) {
    const clean = validate();
    return clean !== null && commit((formKey) => write(formKey, clean), leave);
  }

  /** Holds back the navigation action that would close an edited form. */
  async function askBeforeLeaving({ data: { action } }) {
    if (phase.current === "editing") {
      if (!(await confirm(discardScope(latest.current.values)))) return;
      phase.current = "closed";
      // A full disk must not trap the owner on this screen.
      await dispatch(discardForm(route.formKey)).catch(showWriteFailure);
    }
    if (phase.current === "closed") navigation.dispatch(action);
  }

  return {
    ...drawn,
    /** `{ baseline, values }` with any change that is not drawn yet. */
    readLatest: () => latest.current,
    isEdited: isEdited(drawn),
    isClosed: () => phase.current === "closed",
    isReopened: copy.atOpening !== undefined,
    failure: writeFailure ?? copy.failure,
    askBeforeLeaving,
    change,
    showErrors: problems.showErrors,
    reveal: problems.reveal,
    validate,
    save,
    commit,
    /** Waits for the copy to be stored, before another app takes over. */
    flush() {
      updateCopy();
      return dispatch(whenStored());
    },
    /** The props of one field's control. */
    field: (name) => ({
      value: drawn.values[name],
      ...problems.propsOf(name),
      onChange: (value) => change({ [name]: value }),
    }),
  };
}
