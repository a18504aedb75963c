import { GAP, RADIUS } from "../theme/metrics";
import { themedStyles } from "../theme/themes";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

export const lockedLabel = (label, isLocked) =>
  isLocked ? `${label}, locked` : label;

export function MenuRow({
  icon,
  label,
  isLocked,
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
      <Text kind="title" ink="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      <Icon name={endIcon} />
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    padding: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
