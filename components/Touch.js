import { NavigationContext } from "@react-navigation/native";
import { use, useId } from "react";
import { Pressable, StyleSheet } from "react-native";
import { isStrayTap } from "../helpers/app/taps";
import { TARGET } from "../theme/metrics";
import { withSpokenState } from "./spokenState";

let lastTap = null;

function acceptTap(control, event) {
  const { pageX: x, pageY: y, detail } = event?.nativeEvent ?? {};
  const tap = { control, time: Date.now(), x, y };
  // A browser counts clicks itself, and says when one stands alone.
  if (detail !== 1 && isStrayTap(lastTap, tap)) return false;
  lastTap = tap;
  return true;
}

/**
 * The base of every control: big enough for a thumb, shows the press, and
 * ignores a double tap meant for what was here before. Controls that share a
 * `series` may be tapped in a quick run. One that only leads `to` a screen needs
 * no `onPress`.
 */
export function Touch({ style, series, to, params, onPress, ...props }) {
  const id = useId();
  const navigation = use(NavigationContext);
  const act = () => (to ? navigation.navigate(to, params) : onPress?.());
  return (
    <Pressable
      role="button"
      // As on a phone; a browser would wait 50 ms before showing the press.
      delayPressIn={0}
      onPress={(event) => acceptTap(series ?? id, event) && act()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...withSpokenState(props)}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
