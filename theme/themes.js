import { DefaultTheme } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
// Paper's Babel plugin cannot place these, and would bundle all of Paper.
import {
  MD3DarkTheme,
  MD3LightTheme,
} from "react-native-paper/lib/module/styles/themes";
import { darkPalette, lightPalette } from "./palettes";

// One object serves both Paper and React Navigation.
const createTheme = (base, palette) => ({
  ...base,
  fonts: { ...DefaultTheme.fonts, ...base.fonts },
  colors: {
    ...base.colors,
    ...palette,
    elevation: { ...base.colors.elevation, level3: palette.dialog },
    card: palette.background,
    text: palette.onSurface,
    border: palette.outlineVariant,
    notification: palette.tertiary,
  },
});

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

export const useColors = () => useTheme().colors;

/** Builds a sheet for each palette up front; the hook only picks one. */
export function themedStyles(describe) {
  const light = StyleSheet.create(describe(lightPalette));
  const dark = StyleSheet.create(describe(darkPalette));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
