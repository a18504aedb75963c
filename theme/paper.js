// Paper's Babel plugin cannot place these two, and would bundle all of Paper.
import {
  MD3DarkTheme,
  MD3LightTheme,
} from "react-native-paper/lib/module/styles/themes";
import { darkPalette, lightPalette } from "./palettes";

const createTheme = (base, palette) => ({
  ...base,
  colors: {
    ...base.colors,
    ...palette,
    elevation: { ...base.colors.elevation, level3: palette.dialog },
  },
});

// Apart from themes.js, because loading Paper would hold up the first screen.
export const lightPaperTheme = createTheme(MD3LightTheme, lightPalette);
export const darkPaperTheme = createTheme(MD3DarkTheme, darkPalette);
