import { View } from "react-native";
import { themedStyles } from "../theme/themes";
import { Text } from "./Text";

/** A few words on amber, for something that is waiting. */
export function Badge({ label }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="detail" ink="onTertiaryContainer" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    backgroundColor: colors.tertiaryContainer,
  },
  label: { fontWeight: "600" },
}));
