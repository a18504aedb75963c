import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useTheme } from "@react-navigation/native";
import { useFonts } from "expo-font";
import { memo } from "react";

export const loadIconFont = () => MaterialIcons.loadFont().catch(() => {});

/** True once icons can be drawn. Without the font, the words still do. */
export function useIconFont() {
  const [isLoaded, error] = useFonts(MaterialIcons.font);
  return isLoaded || error !== null;
}

/** Decoration only: the words beside it carry the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  ink = "onSurfaceVariant",
}) {
  const color = useTheme().colors[ink];
  return <MaterialIcons aria-hidden {...{ name, size, color }} />;
});
