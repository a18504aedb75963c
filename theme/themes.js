import { DefaultTheme, useTheme } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { darkPalette, lightPalette } from "./palettes";

// One object serves React Navigation, Paper and the app's own components.
const createTheme = (dark, palette) => ({
  dark,
  fonts: DefaultTheme.fonts,
  colors: {
    ...palette,
    card: palette.background,
    text: palette.onSurface,
    border: palette.outlineVariant,
    notification: palette.tertiary,
  },
});

export const lightTheme = createTheme(false, lightPalette);
export const darkTheme = createTheme(true, darkPalette);

/** A hook for styles made from the palette. Each sheet is built only once. */
export function themedStyles(stylesFrom) {
  const sheets = new Map();
  return function useStyles() {
    const { colors } = useTheme();
    if (!sheets.has(colors)) {
      sheets.set(colors, StyleSheet.create(stylesFrom(colors)));
    }
    return sheets.get(colors);
  };
}
