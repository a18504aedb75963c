import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useTheme } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { dayOf, noonOf } from "../helpers/timeline/days";
import { formatDay, formatMoment } from "../helpers/wording/format";
import { t } from "../helpers/wording/translate";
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
  const { dark } = useTheme();
  const [isWheelOpen, setWheelOpen] = useState(false);
  const { toDate, toValue, format } = MODES[mode];
  const showsWheel = isWheelOpen && Boolean(value);
  const shown = value ? format(value) : t("date.none");
  const date = toDate(value || startAt);
  const pick = (_, picked) => onChange(toValue(picked));

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === "ios") {
      // The wheel reports only when turned, so the day that it opens on is set here.
      if (!value) onChange(startAt);
      return setWheelOpen(!showsWheel);
    }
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
        <Icon name={showsWheel ? "expand-less" : "expand-more"} />
      </Touch>
      {showsWheel && (
        <DateTimePicker
          mode={mode}
          display="spinner"
          themeVariant={dark ? "dark" : "light"}
          locale={t("date.pickerLocale")}
          value={date}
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
