import { Text as NativeText, StyleSheet } from "react-native";
import { TYPE } from "../theme/metrics";
import { themedStyles } from "../theme/themes";

// The minimum lets a long unbroken word wrap in a browser, as on a phone.
const styles = StyleSheet.create({ ...TYPE, base: { minWidth: 0 } });

export const useInks = themedStyles((colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([role, color]) => [role, { color }]),
  ),
);

/** `kind` names a size in the type scale and `ink` a colour role. */
export function Text({ kind = "body", ink = "onSurface", style, ...props }) {
  const inks = useInks();
  return (
    <NativeText
      style={[styles.base, styles[kind], inks[ink], style]}
      {...props}
    />
  );
}

export function Heading(props) {
  return <Text kind="section" role="heading" aria-level={2} {...props} />;
}

export function Detail(props) {
  return <Text kind="detail" ink="onSurfaceVariant" {...props} />;
}
