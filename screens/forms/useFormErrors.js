import { useState } from "react";
import { Keyboard } from "react-native";
import { pickEntries } from "../../helpers/forms";
import { t } from "../../helpers/language";

// The page scrolls to the first.
const markFirst = (errors) =>
  Object.fromEntries(
    Object.entries(errors).map(([name, error], index) => [
      name,
      { ...error, isFirst: index === 0 },
    ]),
  );

const oversized = (names) =>
  markFirst(
    Object.fromEntries(
      names.map((name) => [name, { message: t("form.oversized") }]),
    ),
  );

/** A form's errors by field. `refused` names fields stored too big to show. */
export function useFormErrors(refused = []) {
  const [errors, setErrors] = useState(() => oversized(refused));
  return {
    errors,
    showErrors(found) {
      setErrors(markFirst(found));
      if (Object.keys(found).length > 0) Keyboard.dismiss();
    },
    showOversized: (names) => setErrors(oversized(names)),
    clearErrors: (patch) =>
      setErrors((shown) => pickEntries(shown, (name) => !(name in patch))),
  };
}
