import { themedStyles } from "../theme/themes";
import { Icon } from "./Icon";
import { memoControl } from "./memoControl";
import { Text } from "./Text";
import { Touch } from "./Touch";

export const Chip = memoControl(function Chip({
  label,
  isSelected = false,
  icon = isSelected && "check",
  style,
  ...props
}) {
  const styles = useStyles();
  const ink = isSelected ? "onPrimaryContainer" : "onSurface";
  return (
    <Touch
      aria-label={label}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} ink={ink} />}
      <Text ink={ink} style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
});

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  label: { flexShrink: 1 },
}));
