import { StyleSheet } from "react-native";
import { Button } from "./Button";
import { Field } from "./Field";
import { Wrap } from "./Wrap";

/**
 * One of `options`, an object of labels by value. If it `isOptional`, a second
 * tap on the chosen one clears it. Each is at `least` that wide.
 */
export function Choices({
  label,
  options,
  value,
  onChange,
  isOptional,
  least,
}) {
  return (
    <Wrap role="radiogroup" collapsable={false} aria-label={label}>
      {Object.entries(options).map(([option, optionLabel]) => (
        <Button
          key={option}
          role="radio"
          aria-checked={option === value}
          look={option === value ? "chosen" : "chip"}
          label={optionLabel}
          style={[styles.growing, least && { minWidth: least }]}
          onPress={() =>
            onChange(isOptional && option === value ? null : option)
          }
        />
      ))}
    </Wrap>
  );
}

export function ChoiceField({
  icon,
  error,
  scrollRequest,
  footer,
  ...choices
}) {
  return (
    <Field {...{ icon, error, scrollRequest, footer }} label={choices.label}>
      <Choices {...choices} />
    </Field>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
