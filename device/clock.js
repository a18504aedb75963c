import { AppState } from "react-native";
import { dayOf } from "../helpers/timeline/days";

export const currentTime = () => Date.now();

export const currentDay = () => dayOf(currentTime());

export const currentInstant = () => new Date(currentTime()).toISOString();

/** Calls back with whether the app is in front. Returns how to stop. */
export function watchForeground(onChange) {
  const subscription = AppState.addEventListener("change", (state) =>
    onChange(state === "active"),
  );
  return () => subscription.remove();
}
