import { Platform } from "react-native";
import { isAppLanguage, t } from "../helpers/wording/translate";

/**
 * React Native has only English for a checkbox, a radio and their states on iOS.
 * In another language they are buttons, whose state the system translates.
 */
export function withSpokenState(props) {
  if (Platform.OS !== "ios" || isAppLanguage("en")) return props;
  const {
    "aria-checked": isChecked,
    "aria-expanded": isExpanded,
    "aria-busy": isBusy,
    ...rest
  } = props;
  const state =
    (props.role === "checkbox" && (isChecked ? "checked" : "unchecked")) ||
    (isExpanded && "expanded") ||
    (isBusy && "busy");
  return {
    ...rest,
    ...(isChecked !== undefined && {
      role: "button",
      "aria-selected": isChecked,
    }),
    ...(state && { "aria-valuetext": t(`common.states.${state}`) }),
  };
}
