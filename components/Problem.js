import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { IconLine } from "./IconLine";

/** An error in words, with an icon because the brand colour is red too. */
export function Problem({ message }) {
  // Neither phone speaks up for role="alert" alone.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <IconLine accessible role="alert" icon="error" variant="strong" ink="error">
      {message}
    </IconLine>
  );
}
