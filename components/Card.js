import { View } from "react-native";
import { RADIUS } from "../theme/metrics";
import { themedStyles } from "../theme/themes";

/**
 * `tone` is plain, or urgent for the amber of something that cannot wait. A
 * `strip` of none, contacted or waiting repeats what the card's words say.
 */
export function Card({ isFlush, tone = "plain", strip, style, ...props }) {
  const styles = useStyles();
  const stripStyle = strip && [styles.none, styles[strip]];
  const padding = !isFlush && !strip && styles.padded;
  return (
    <View
      style={[styles.card, styles[tone], stripStyle, padding, style]}
      {...props}
    />
  );
}

export const stripFor = (isContacted, isWaiting) =>
  isWaiting ? "waiting" : isContacted ? "contacted" : "none";

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: RADIUS },
  plain: { backgroundColor: colors.surface },
  urgent: { backgroundColor: colors.tertiaryContainer },
  padded: { padding: 14, gap: 8 },
  none: { borderLeftWidth: RADIUS, borderColor: colors.outlineVariant },
  contacted: { borderColor: colors.contacted },
  waiting: { borderColor: colors.waiting },
}));
