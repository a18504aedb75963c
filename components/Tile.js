import { View } from "react-native";
import { GAP, RADIUS } from "../theme/metrics";
import { themedStyles } from "../theme/themes";
import { Icon } from "./Icon";
import { lockedLabel } from "./MenuRow";
import { Text } from "./Text";
import { Touch } from "./Touch";

export function Tile({ icon, label, isLocked, onPress }) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={lockedLabel(label, isLocked)}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={icon} size={48} />
      <Text ink="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock" size={20} />
        </View>
      )}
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
