import { View } from "react-native";
import { RADIUS } from "../theme/metrics";
import { themedStyles } from "../theme/themes";

export function Card({ isFlush, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFlush && styles.padded]}>{children}</View>
  );
}

/** A card whose strip repeats its words: none, contacted or due. */
export function StatusCard({ isContacted, isDue, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.row]}>
      <View
        style={[
          styles.strip,
          isContacted && styles.contacted,
          isDue && styles.due,
        ]}
      />
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: RADIUS, backgroundColor: colors.surface },
  padded: { padding: 14, gap: 8 },
  row: { flexDirection: "row", alignItems: "center" },
  strip: {
    alignSelf: "stretch",
    width: RADIUS,
    borderTopLeftRadius: RADIUS,
    borderBottomLeftRadius: RADIUS,
    backgroundColor: colors.outlineVariant,
  },
  contacted: { backgroundColor: colors.primary },
  due: { backgroundColor: colors.tertiary },
}));
