import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useFonts } from "expo-font";
import { memo } from "react";
import { StyleSheet, Text } from "react-native";
import { useInks } from "./Text";

export const loadIconFont = () => MaterialIcons.loadFont().catch(() => {});

/** True once icons can be drawn. Without the font, the words still do. */
export function useIconFont() {
  const [isLoaded, error] = useFonts(MaterialIcons.font);
  return isLoaded || error !== null;
}

/** Decoration only. One text node, as a screen draws dozens. */
export const Icon = memo(function Glyph({
  name,
  size = 24,
  ink = "onSurfaceVariant",
}) {
  const inks = useInks();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, styles[size], inks[ink]]}
    >
      {String.fromCodePoint(MaterialIcons.glyphMap[name])}
    </Text>
  );
});

const square = (size) => ({
  fontSize: size,
  lineHeight: size,
  width: size,
  height: size,
});

const styles = StyleSheet.create({
  glyph: {
    fontFamily: MaterialIcons.getFontFamily(),
    includeFontPadding: false,
    userSelect: "none",
  },
  ...Object.fromEntries([18, 20, 24, 28, 48].map((s) => [s, square(s)])),
});
