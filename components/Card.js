import { View } from "react-native";
import { RADIUS } from "../theme/metrics";
import { themedStyles } from "../theme/themes";

/** `tone` is plain, or urgent for the amber of something that cannot wait. */
export function Card({ isFlush, tone = "plain", ...props }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, styles[tone], !isFlush && styles.padded]}
      {...props}
    />
  );
}

/** A card whose strip repeats its words: none, contacted or waiting. */
export function StatusCard({ isContacted, isWaiting, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.plain, styles.row]}>
      <View
        style={[
          styles.strip,
          isContacted && styles.contacted,
          isWaiting && styles.waiting,
        ]}
      />
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: RADIUS },
  plain: { backgroundColor: colors.surface },
  urgent: { backgroundColor: colors.tertiaryContainer },
  padded: { padding: 14, gap: 8 },
  row: { flexDirection: "row", alignItems: "center" },
  strip: {
    alignSelf: "stretch",
    width: RADIUS,
    borderTopLeftRadius: RADIUS,
    borderBottomLeftRadius: RADIUS,
    backgroundColor: colors.outlineVariant,
  },
  contacted: { backgroundColor: colors.contacted },
  waiting: { backgroundColor: colors.waiting },
}));
