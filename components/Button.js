import { useTheme } from "@react-navigation/native";
import { ActivityIndicator } from "react-native";
import { RADIUS, TARGET } from "../theme/metrics";
import { themedStyles } from "../theme/themes";
import { Icon } from "./Icon";
import { memoControl } from "./memoControl";
import { Text } from "./Text";
import { Touch } from "./Touch";

const INKS = {
  filled: "onPrimary",
  tonal: "onPrimaryContainer",
  chosen: "onPrimaryContainer",
  outlined: "primary",
  plain: "primary",
  quiet: "onSurface",
  chip: "onSurface",
};

/** `look` is one of those above. A button that `isSquare` shows only its icon. */
export const Button = memoControl(function Button({
  label,
  look = "tonal",
  icon = look === "chosen" && "check",
  isSquare,
  isBusy = false,
  maxScale,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INKS[look];
  const isChip = look === "chip" || look === "chosen";
  return (
    <Touch
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.pill,
        isChip && styles.chip,
        styles[look],
        isSquare && styles.square,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!isBusy && icon && (
        <Icon name={icon} size={isSquare ? 24 : 20} ink={ink} />
      )}
      {!isSquare && (
        <Text
          variant={isChip ? "body" : "strong"}
          ink={ink}
          maxScale={maxScale}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touch>
  );
});

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: TARGET / 2,
    borderColor: colors.outline,
  },
  square: { paddingHorizontal: 0, borderRadius: RADIUS },
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  outlined: { borderWidth: 1 },
  chip: {
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: 8,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  chosen: {
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  label: { flexShrink: 1, textAlign: "center" },
}));
