import { GAP, RADIUS } from "../theme/metrics";
import { themedStyles } from "../theme/themes";
import { Icon } from "./Icon";
import { lockedLabel } from "./Row";
import { Text } from "./Text";
import { Touch } from "./Touch";

export function Tile({ icon, label, isLocked, ...props }) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={lockedLabel(label, isLocked)}
      style={styles.tile}
      {...props}
    >
      <Icon name={icon} size={48} />
      <Text ink="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      {isLocked && <Icon name="lock" size={20} style={styles.lock} />}
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    alignItems: "center",
    gap: 8,
    paddingVertical: 24,
    paddingHorizontal: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  label: { textAlign: "center" },
  lock: { position: "absolute", top: GAP, right: GAP },
}));
