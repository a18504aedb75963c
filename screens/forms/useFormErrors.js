import { useState } from "react";
import { Keyboard } from "react-native";
import { pickEntries } from "../../helpers/forms/checks";
import { t } from "../../helpers/wording/translate";

const oversized = (names) =>
  Object.fromEntries(
    names.map((name) => [name, { message: t("form.oversized") }]),
  );

/**
 * A form's errors by field, and the field that is `wanted` in view: a new object
 * each time, so that asking twice scrolls twice. `refused` names fields that
 * were stored too big to show.
 */
export function useFormErrors(refused = []) {
  const [errors, setErrors] = useState(() => oversized(refused));
  const [wanted, setWanted] = useState({ name: refused[0] });

  function showErrors(found) {
    const [name] = Object.keys(found);
    if (name || Object.keys(errors).length > 0) setErrors(found);
    if (!name) return;
    setWanted({ name });
    Keyboard.dismiss();
  }

  return {
    errors,
    wanted,
    showErrors,
    reveal: (name) => setWanted({ name }),
    showOversized: (names) => showErrors(oversized(names)),
    clearErrors: (patch) =>
      setErrors((shown) => pickEntries(shown, (name) => !(name in patch))),
  };
}
