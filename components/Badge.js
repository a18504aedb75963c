import { themedStyles } from "../theme/themes";
import { Text } from "./Text";

/** A few words on amber, for something that is waiting. */
export function Badge({ label }) {
  return (
    <Text variant="detail" ink="onTertiaryContainer" style={useStyles().badge}>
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
