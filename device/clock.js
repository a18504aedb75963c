import { AppState } from "react-native";
import { dayOf } from "../helpers/timeline/days";

export const currentTime = () => Date.now();

export const currentDay = () => dayOf(currentTime());

export const currentInstant = () => new Date(currentTime()).toISOString();

/** Calls back when the app turns "active" or "background". Returns how to stop. */
export function watchAppState(wanted, onChange) {
  const subscription = AppState.addEventListener(
    "change",
    (state) => state === wanted && onChange(),
  );
  return () => subscription.remove();
}
