import { View } from "react-native";
import { formatDueCount } from "../helpers/wording";
import { themedStyles } from "../theme/themes";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** "n to call again", or nothing when no office is due. */
export function DueBadge({ count }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={styles.badge}>
      <Icon name="phone-callback" size={18} ink="onTertiaryContainer" />
      <Text kind="detail" ink="onTertiaryContainer" style={styles.label}>
        {formatDueCount(count)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 8,
    backgroundColor: colors.tertiaryContainer,
  },
  label: { flexShrink: 1, fontWeight: "600" },
}));
