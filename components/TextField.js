import { useTheme } from "@react-navigation/native";
import { StyleSheet, TextInput } from "react-native";
import { cleanText, countCharacters } from "../helpers/forms/typedText";
import { Field, useFieldStyles } from "./Field";
import { memoControl } from "./memoControl";
import { Detail, spokenIn } from "./Text";

const COUNTER_FROM = 0.8;
const LINE_HEIGHT = 21;

const Input = memoControl(function Input({
  rule = {},
  lines = 3,
  language,
  isInvalid,
  ...props
}) {
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const length = countCharacters(cleanText(props.value, rule));
  return (
    <>
      <TextInput
        aria-invalid={isInvalid}
        multiline={rule.multiline}
        // The field grows instead, so that iOS scrolls the page to the caret.
        scrollEnabled={false}
        autoComplete="off"
        placeholderTextColor={colors.onSurfaceFaint}
        // No font of its own: Hiragino would clip Latin letters in an input.
        {...spokenIn(language)}
        style={[
          fieldStyles.box,
          fieldStyles.input,
          rule.multiline && [
            styles.multiline,
            { minHeight: (lines + 1) * LINE_HEIGHT },
          ],
          isInvalid && fieldStyles.invalid,
        ]}
        {...props}
      />
      {length >= rule.limit * COUNTER_FROM && (
        <Detail style={styles.counter}>{`${length}/${rule.limit}`}</Detail>
      )}
    </>
  );
}, "onChangeText");

/**
 * Echoes typing untouched. There is no `maxLength`: it cuts pastes silently
 * and breaks Japanese conversion, so `rule` only drives the counter.
 */
export function TextField({
  icon,
  label,
  error,
  wanted,
  onOffer,
  footer,
  onChange,
  ...props
}) {
  return (
    <Field {...{ icon, label, error, wanted, onOffer, footer }}>
      <Input
        aria-label={label}
        isInvalid={Boolean(error)}
        onChangeText={onChange}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { textAlignVertical: "top" },
  counter: { textAlign: "right" },
});
