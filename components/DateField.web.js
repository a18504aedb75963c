import { useTheme } from "@react-navigation/native";
import { formatISO } from "date-fns/formatISO";
import { StyleSheet } from "react-native";
import { unstable_createElement as createElement } from "react-native-web";
import { Field, useFieldStyles } from "./Field";

// An unfinished or cleared input gives "". The maximum only keeps years to
// four digits; Save refuses the future.
const MODES = {
  date: { type: "date", max: "9999-12-31", toText: String, toValue: String },
  datetime: {
    type: "datetime-local",
    max: "9999-12-31T23:59",
    toText: (instant) => formatISO(instant).slice(0, 16),
    toValue: (text) => new Date(text).toJSON() ?? "",
  },
};

export function DateField({ mode, value, onChange, ...field }) {
  const fieldStyles = useFieldStyles();
  const { dark } = useTheme();
  const { type, max, toText, toValue } = MODES[mode];
  return (
    <Field {...field}>
      {createElement("input", {
        type,
        max,
        "aria-label": field.label,
        "aria-invalid": Boolean(field.error),
        value: value && toText(value),
        onChange: (event) => onChange(toValue(event.target.value)),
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
