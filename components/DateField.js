import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { dayOf, noonOf } from "../helpers/timeline/days";
import { formatDay, formatMoment } from "../helpers/wording/format";
import { t } from "../helpers/wording/translate";
import { Button } from "./Button";
import { DateWheel } from "./DateWheel";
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
 * mode. While it is empty, the picker opens on `startAt`. The picker has no
 * upper limit, because Save explains a refusal.
 */
export function DateField({ mode, value, startAt, onChange, ...field }) {
  const fieldStyles = useFieldStyles();
  const [isWheelOpen, setWheelOpen] = useState(false);
  const { toDate, toValue, format } = MODES[mode];
  const shown = value ? format(value) : t("date.none");
  const date = toDate(value || startAt);
  const pick = (_, picked) => onChange(toValue(picked));

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === "ios") return setWheelOpen(!isWheelOpen);
    // Android has no datetime mode, and its component reopens on each redraw.
    const askTime = (_, picked) =>
      DateTimePickerAndroid.open({
        mode: "time",
        value: picked,
        onValueChange: pick,
      });
    DateTimePickerAndroid.open({
      mode: "date",
      value: date,
      onValueChange: mode === "date" ? pick : askTime,
    });
  }

  return (
    <Field {...field}>
      <Touch
        aria-label={field.label}
        aria-valuetext={shown}
        onPress={open}
        style={[
          fieldStyles.box,
          styles.row,
          field.error && fieldStyles.invalid,
        ]}
      >
        <Text style={styles.value}>{shown}</Text>
        <Icon name={isWheelOpen ? "expand-less" : "expand-more"} />
      </Touch>
      {isWheelOpen && (
        <DateWheel mode={mode} value={date} onValueChange={pick} />
      )}
      {/* The wheel reports only when it is turned, and looking at it chooses nothing. */}
      {isWheelOpen && !value && (
        <Button
          label={t("date.choose", { day: format(startAt) })}
          onPress={() => onChange(startAt)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  value: { flex: 1 },
});
