import { AppState } from "react-native";

export const currentTime = () => Date.now();

export const currentInstant = () => new Date(currentTime()).toISOString();

/** Calls back with whether the app is in front. Returns how to stop. */
export function watchForeground(onChange) {
  const subscription = AppState.addEventListener("change", (state) =>
    onChange(state === "active"),
  );
  return () => subscription.remove();
}
