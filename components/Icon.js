import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { View } from "react-native";
import { useInks } from "./Text";

export const loadIconFont = () => MaterialIcons.loadFont();

/** Decoration only. The box holds its place while the font loads. */
export function Icon({ name, size = 24, ink = "onSurfaceVariant" }) {
  const inks = useInks();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} style={inks[ink]} />
    </View>
  );
}
