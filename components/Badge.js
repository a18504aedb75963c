import { themedStyles } from "../theme/themes";
import { Text } from "./Text";

/** A few words on amber, for a call that is waiting. Nothing without a label. */
export function Badge({ label }) {
  const styles = useStyles();
  if (!label) return null;
  return (
    <Text variant="detail" ink="onTertiaryContainer" style={styles.badge}>
      {label}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    fontWeight: "600",
    backgroundColor: colors.tertiaryContainer,
  },
}));
