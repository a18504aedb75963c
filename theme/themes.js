import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { darkPalette, lightPalette } from "./palettes";

// React Navigation's theme, carrying the whole palette.
const createTheme = (base, palette) => ({
  ...base,
  colors: {
    ...palette,
    card: palette.background,
    text: palette.onSurface,
    border: palette.outlineVariant,
    notification: palette.tertiary,
  },
});

export const lightTheme = createTheme(DefaultTheme, lightPalette);
export const darkTheme = createTheme(DarkTheme, darkPalette);

export const ThemeContext = createContext(lightTheme);

export const useTheme = () => use(ThemeContext);

/** A hook for styles made from the palette. Each sheet is built only once. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const { colors } = useTheme();
    if (!sheets.has(colors)) {
      sheets.set(colors, StyleSheet.create(describe(colors)));
    }
    return sheets.get(colors);
  };
}
