import { Text as NativeText, StyleSheet } from "react-native";
import { TYPE } from "../theme/metrics";
import { themedStyles } from "../theme/themes";

const sizes = StyleSheet.create({ ...TYPE });

export const useInks = themedStyles((colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([role, color]) => [role, { color }]),
  ),
);

/** `kind` names a size in the type scale and `ink` a colour role. */
export function Text({ kind = "body", ink = "onSurface", style, ...props }) {
  const inks = useInks();
  return <NativeText style={[sizes[kind], inks[ink], style]} {...props} />;
}

export function Heading(props) {
  return <Text kind="section" role="heading" aria-level={2} {...props} />;
}

export function Detail(props) {
  return <Text kind="detail" ink="onSurfaceVariant" {...props} />;
}
