import { t } from "../helpers/wording/translate";
import { GAP, RADIUS } from "../theme/metrics";
import { themedStyles } from "../theme/themes";
import { Icon } from "./Icon";
import { memoControl } from "./memoControl";
import { Text } from "./Text";
import { Touch } from "./Touch";

export const lockedLabel = (label, isLocked) =>
  isLocked ? t("tools.locked", { label }) : label;

export const MenuRow = memoControl(function MenuRow({
  icon,
  label,
  isLocked,
  variant = "title",
  endIcon = isLocked ? "lock" : "chevron-right",
  ...props
}) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={lockedLabel(label, isLocked)}
      style={styles.row}
      {...props}
    >
      <Icon name={icon} />
      <Text variant={variant} ink="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      <Icon name={endIcon} />
    </Touch>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: GAP,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
