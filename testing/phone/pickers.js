import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { system } from "./system";

const wheel = () => screen.UNSAFE_getByType("RNDateTimePicker");

/** The time that the open picker is showing. */
export function pickerTime() {
  return Platform.OS === "ios" ? wheel().props.date : system.dialogs[0].value;
}

/** Sets the open picker to a local "YYYY-MM-DD" or "YYYY-MM-DDTHH:mm". */
export async function answerPicker(local) {
  const [day, time] = local.split("T");
  const onDay = (shown) =>
    new Date(shown).setFullYear(
      day.slice(0, 4),
      day.slice(5, 7) - 1,
      day.slice(8),
    );
  const atTime = (shown) =>
    time ? new Date(shown).setHours(...time.split(":"), 0, 0) : shown;

  if (Platform.OS === "ios") {
    const timestamp = atTime(onDay(pickerTime()));
    // It listens for UIControlEventValueChanged, which only a turn sends.
    if (timestamp === pickerTime()) {
      const choose = screen.queryByRole("button", {
        name: /^Choose \w{3} \d|にする$/,
      });
      return choose && fireEvent.press(choose);
    }
    return fireEvent(wheel(), "change", { nativeEvent: { timestamp } });
  }
  // Each Android dialog changes its own half of the value that it was given.
  while (system.dialogs.length > 0) {
    const { mode, value, resolve } = system.dialogs.shift();
    const timestamp = mode === "date" ? onDay(value) : atTime(value);
    await act(async () => resolve({ action: `${mode}SetAction`, timestamp }));
  }
}
