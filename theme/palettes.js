// Material 3 colour roles, and a few of our own such as `brand` and `tabBar`.
const shared = { brand: "#E8243C", onBrand: "#FFFFFF", backdrop: "#00000080" };

export const lightPalette = {
  ...shared,
  primary: "#BB1822",
  onPrimary: "#FFFFFF",
  primaryContainer: "#FFDAD5",
  onPrimaryContainer: "#410003",
  tertiary: "#725B2E",
  tertiaryContainer: "#FFDEA6",
  onTertiaryContainer: "#271900",
  error: "#BA1B1B",
  background: "#F8F2F2",
  surface: "#FBFDFD",
  onSurface: "#191C1D",
  surfaceVariant: "#F4DDDB",
  onSurfaceVariant: "#524342",
  onSurfaceFaint: "#686868",
  outline: "#857371",
  outlineVariant: "#D8C2BF",
  inverseSurface: "#2E3132",
  inverseOnSurface: "#EFF1F1",
  contacted: "#5F7A6B",
  waiting: "#D99A2B",
  tabBar: "#F6EBEB",
  dialog: "#F4E4E5",
};

export const darkPalette = {
  ...shared,
  primary: "#FFB3AB",
  onPrimary: "#680008",
  primaryContainer: "#930010",
  onPrimaryContainer: "#FFDAD5",
  tertiary: "#E1C28C",
  tertiaryContainer: "#584319",
  onTertiaryContainer: "#FFDEA6",
  error: "#FFB4A9",
  background: "#242424",
  surface: "#191C1D",
  onSurface: "#E0E3E3",
  surfaceVariant: "#524342",
  onSurfaceVariant: "#D7C1BF",
  onSurfaceFaint: "#9E9E9E",
  outline: "#A08C8A",
  outlineVariant: "#524342",
  inverseSurface: "#E0E3E3",
  inverseOnSurface: "#191C1D",
  contacted: "#8FAE9C",
  waiting: "#E1B35C",
  tabBar: "#2B2828",
  dialog: "#322D2D",
};

// A poster is printed, so it ignores dark mode.
export const posterPalette = {
  paper: "#FFFFFF",
  ink: "#191C1D",
  band: "#BB1822",
  onBand: "#FFFFFF",
};
