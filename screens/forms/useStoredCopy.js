import { useRef, useState } from "react";
import { useDispatch, useStore } from "react-redux";
import {
  keepForm,
  selectUnsavedForms,
  commitForm,
} from "../../redux/unsavedForms";

/**
 * The database's copy of an open form, from which it reopens after a kill.
 * `atOpening` is the copy that was there already, if any.
 */
export function useStoredCopy({ screen, params, formKey }) {
  const dispatch = useDispatch();
  const store = useStore();
  const read = () => selectUnsavedForms(store.getState())[formKey];
  const [atOpening] = useState(read);
  const [failure, setFailure] = useState(null);
  const lastSent = useRef(undefined);

  /** Stores `values`, or with null removes the copy. */
  async function update(values) {
    // With no copy wanted and none left, none is missing.
    if (!values && !read()) return setFailure(null);
    if (values === lastSent.current) return;
    lastSent.current = values;
    try {
      await dispatch(
        values
          ? keepForm(formKey, { screen, params, values })
          : commitForm(formKey),
      );
      setFailure(null);
    } catch (error) {
      // The same values may then be sent again.
      lastSent.current = undefined;
      setFailure(error);
    }
  }

  return { atOpening, failure, update };
}
