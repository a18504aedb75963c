import { memo } from "react";
import { Text as NativeText, StyleSheet } from "react-native";
import { SCRIPT_FONTS, TYPE } from "../theme/metrics";
import { themedStyles } from "../theme/themes";

// The minimum lets a long unbroken word wrap in a browser, as on a phone.
const styles = StyleSheet.create({ ...TYPE, base: { minWidth: 0 } });

const useInks = themedStyles((colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([role, color]) => [role, { color }]),
  ),
);

/** Props for text whose language may not be the app's: its voice and glyphs. */
export const inLanguage = (language, style) =>
  language
    ? {
        lang: language,
        accessibilityLanguage: language,
        style: [style, { fontFamily: SCRIPT_FONTS[language] }],
      }
    : { style };

/** `variant` names a size in the type scale and `ink` a colour role. */
export const Text = memo(function Text({
  variant = "body",
  ink = "onSurface",
  language,
  style,
  ...props
}) {
  const inks = useInks();
  return (
    <NativeText
      {...inLanguage(language, [
        styles.base,
        styles[variant],
        inks[ink],
        style,
      ])}
      {...props}
    />
  );
});

export function Heading(props) {
  return <Text variant="section" role="heading" aria-level={2} {...props} />;
}

export function Detail(props) {
  return <Text variant="detail" ink="onSurfaceVariant" {...props} />;
}
