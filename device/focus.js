import { AccessibilityInfo } from "react-native";

/** Moves the screen reader to a view, which Paper's Modal does not. */
export function moveFocusTo(view) {
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
