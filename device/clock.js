import { AppState } from "react-native";
import { dayOf } from "../helpers/timeline/days";

export const currentTime = () => Date.now();

export const currentDay = () => dayOf(currentTime());

export const currentInstant = () => new Date(currentTime()).toISOString();

/** Calls back when the app comes to the front. Returns how to stop. */
export function watchForeground(onReturn) {
  const subscription = AppState.addEventListener(
    "change",
    (state) => state === "active" && onReturn(),
  );
  return () => subscription.remove();
}
