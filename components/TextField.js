import { useTheme } from "@react-navigation/native";
import { Platform, StyleSheet, TextInput } from "react-native";
import { cleanText, countCharacters } from "../helpers/forms/typedText";
import { Field, useFieldStyles } from "./Field";
import { memoControl } from "./memoControl";
import { Detail, spokenIn } from "./Text";

const COUNTER_FROM = 0.8;
const LINE_HEIGHT = 21;
const KEYBOARDS = {
  name: { autoCapitalize: "words", autoCorrect: false },
  code: { autoCapitalize: "none", autoCorrect: false },
  // The iOS phone pad has no hyphen, space or brackets.
  phone: {
    keyboardType:
      Platform.OS === "ios" ? "numbers-and-punctuation" : "phone-pad",
    autoCorrect: false,
  },
};

/**
 * Echoes typing untouched. There is no `maxLength`: it cuts pastes silently
 * and breaks Japanese conversion, so `rule` only drives the counter.
 */
export const TextField = memoControl(function TextField({
  value,
  rule = {},
  lines = 3,
  language,
  keyboard,
  placeholder,
  autoFocus,
  onChange,
  ...field
}) {
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const length = countCharacters(cleanText(value, rule));
  return (
    <Field {...field}>
      <TextInput
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value}
        onChangeText={onChange}
        multiline={rule.multiline}
        // The field grows instead, so that iOS scrolls the page to the caret.
        scrollEnabled={false}
        autoFocus={autoFocus}
        autoComplete="off"
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceFaint}
        // No font of its own: Hiragino would clip Latin letters in an input.
        {...spokenIn(language)}
        {...KEYBOARDS[keyboard]}
        style={[
          fieldStyles.box,
          fieldStyles.input,
          rule.multiline && [
            styles.multiline,
            { minHeight: (lines + 1) * LINE_HEIGHT },
          ],
          field.error && fieldStyles.invalid,
        ]}
      />
      {length >= rule.limit * COUNTER_FROM && (
        <Detail style={styles.counter}>{`${length}/${rule.limit}`}</Detail>
      )}
    </Field>
  );
}, "onChange");

const styles = StyleSheet.create({
  multiline: { textAlignVertical: "top" },
  counter: { textAlign: "right" },
});
