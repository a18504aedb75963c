import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useTheme } from "@react-navigation/native";
import { useFonts } from "expo-font";
import { memo } from "react";
import { Text } from "react-native";

export const loadIconFont = () => MaterialIcons.loadFont().catch(() => {});

/** True once icons can be drawn. Also if the font fails, as every icon has words beside it. */
export function useIconFont() {
  const [isLoaded, error] = useFonts(MaterialIcons.font);
  return isLoaded || error !== null;
}

/**
 * Decoration only: the words beside it carry the meaning. It is the library's
 * glyph in one Text, without the two components that it would wrap around that.
 */
export const Icon = memo(function Icon({
  name,
  size = 24,
  ink = "onSurfaceVariant",
  style,
}) {
  const color = useTheme().colors[ink];
  const fontFamily = MaterialIcons.getFontFamily();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[{ fontFamily, fontSize: size, color }, style]}
    >
      {String.fromCodePoint(MaterialIcons.glyphMap[name])}
    </Text>
  );
});
