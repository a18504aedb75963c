import { Pressable, StyleSheet } from "react-native";
import { TARGET } from "../theme/metrics";

/** The base of every control: big enough for a thumb, and shows the press. */
export function Touch({ style, ...props }) {
  return (
    <Pressable
      role="button"
      // As on a phone; a browser would wait 50 ms before showing the press.
      delayPressIn={0}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
