import { useState } from "react";
import { Keyboard } from "react-native";
import { isEmpty, pickEntries } from "../../helpers/forms/checks";
import { t } from "../../helpers/wording/translate";

const oversized = (names) =>
  Object.fromEntries(
    names.map((name) => [name, { message: t("form.oversized") }]),
  );

/**
 * A form's errors by field, and which field to scroll to. `refused` names the
 * fields that were stored too big to show.
 */
export function useFormErrors(refused = []) {
  const [errors, setErrors] = useState(() => oversized(refused));
  // A new object each time, so that asking twice for a field scrolls twice.
  const [scrollRequest, setScrollRequest] = useState({ name: refused[0] });
  const reveal = (name) => setScrollRequest({ name });

  function showErrors(found) {
    if (isEmpty(found) && isEmpty(errors)) return;
    setErrors(found);
    if (isEmpty(found)) return;
    reveal(Object.keys(found)[0]);
    Keyboard.dismiss();
  }

  return {
    showErrors,
    reveal,
    showOversized: (names) => showErrors(oversized(names)),
    clearErrors: (patch) =>
      setErrors((shown) => pickEntries(shown, (name) => !(name in patch))),
    propsOf: (name) => ({
      error: errors[name],
      scrollRequest: scrollRequest.name === name ? scrollRequest : null,
    }),
  };
}
