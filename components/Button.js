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
  outlined: "primary",
  plain: "primary",
  quiet: "onSurface",
};

/** `look` is filled, tonal, outlined, plain or quiet. */
export const Button = memoControl(function Button({
  label,
  icon,
  look = "tonal",
  isBusy = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INKS[look];
  return (
    <Touch
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.pill, styles[look], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!isBusy && icon && <Icon name={icon} size={20} ink={ink} />}
      <Text variant="strong" ink={ink} style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
});

export const IconButton = memoControl(function IconButton({
  label,
  icon,
  look = "plain",
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={label}
      style={[styles.square, styles[look], style]}
      {...props}
    >
      <Icon name={icon} ink={look === "plain" ? "onSurface" : INKS[look]} />
    </Touch>
  );
});

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    maxWidth: "100%",
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: TARGET / 2,
  },
  square: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
  },
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  label: { flexShrink: 1, textAlign: "center" },
}));
