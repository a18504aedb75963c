import { useTheme } from "@react-navigation/native";
import { formatISO } from "date-fns/formatISO";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { unstable_createElement as createElement } from "react-native-web";
import { Field, useFieldStyles } from "./Field";

// The maximum only keeps years to four digits; Save refuses the future.
const MODES = {
  date: { type: "date", max: "9999-12-31", toText: String, toValue: String },
  datetime: {
    type: "datetime-local",
    max: "9999-12-31T23:59",
    toText: (instant) => formatISO(instant).slice(0, 16),
    toValue: (text) => new Date(text).toJSON() ?? "",
  },
};

/** A half-typed date gives "". So does a blank one, unless it `isOptional`: null. */
export function DateField({ mode, value, isOptional, onChange, ...field }) {
  const fieldStyles = useFieldStyles();
  const { dark } = useTheme();
  const { type, max, toText, toValue } = MODES[mode];
  const input = useRef(null);

  function report({ target }) {
    const isBlank = target.value === "" && !target.validity.badInput;
    onChange(isOptional && isBlank ? null : toValue(target.value));
  }
  // A blank and a half-typed date both have the value "", so no change event parts them.
  const reportIfEmpty = (event) => event.target.value === "" && report(event);
  useEffect(() => {
    if (value === null) input.current.value = "";
  }, [value]);

  return (
    <Field {...field}>
      {createElement("input", {
        ref: input,
        type,
        max,
        "aria-label": field.label,
        "aria-invalid": Boolean(field.error),
        value: value ? toText(value) : "",
        onChange: report,
        onKeyUp: reportIfEmpty,
        onBlur: reportIfEmpty,
        style: [
          fieldStyles.box,
          fieldStyles.input,
          styles.input,
          field.error && fieldStyles.invalid,
          { colorScheme: dark ? "dark" : "light" },
        ],
      })}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    boxSizing: "border-box",
    width: "100%",
    borderStyle: "solid",
    fontFamily: "System",
  },
});
