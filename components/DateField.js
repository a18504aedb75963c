import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { dayOf, formatDay, formatMoment, noonOf } from "../helpers/days";
import { useTheme } from "../theme/themes";
import { Field, useFieldStyles } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

const MODES = {
  date: { toDate: noonOf, toValue: dayOf, format: formatDay },
  datetime: {
    toDate: (instant) => new Date(instant),
    toValue: (date) => date.toISOString(),
    format: formatMoment,
  },
};

/**
 * `value` is a YYYY-MM-DD day in date mode and an ISO instant in datetime
 * mode. The picker has no upper limit, because Save explains a refusal.
 */
export function DateField({ mode, value, onChange, ...field }) {
  const fieldStyles = useFieldStyles();
  const { dark } = useTheme();
  const [isWheelOpen, setWheelOpen] = useState(false);
  const { toDate, toValue, format } = MODES[mode];
  const pick = (_, date) => onChange(toValue(date));

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === "ios") return setWheelOpen(!isWheelOpen);
    // Android has no datetime mode, and its component reopens on each redraw.
    const askTime = (_, date) =>
      DateTimePickerAndroid.open({
        mode: "time",
        value: date,
        onValueChange: pick,
      });
    DateTimePickerAndroid.open({
      mode: "date",
      value: toDate(value),
      onValueChange: mode === "date" ? pick : askTime,
    });
  }

  return (
    <Field {...field}>
      <Touch
        aria-label={field.label}
        aria-valuetext={format(value)}
        onPress={open}
        style={[
          fieldStyles.box,
          styles.row,
          field.error && fieldStyles.invalid,
        ]}
      >
        <Text style={styles.value}>{format(value)}</Text>
        <Icon name={isWheelOpen ? "expand-less" : "expand-more"} />
      </Touch>
      {isWheelOpen && (
        <DateTimePicker
          mode={mode}
          display="spinner"
          themeVariant={dark ? "dark" : "light"}
          value={toDate(value)}
          onValueChange={pick}
          style={styles.wheel}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  value: { flex: 1 },
  wheel: { alignSelf: "center" },
});
