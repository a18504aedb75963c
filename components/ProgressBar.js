import { View } from "react-native";
import { themedStyles } from "../theme/themes";

/** Decoration beside "n of m done", which says the same in words. */
export function ProgressBar({ fraction }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    marginTop: -4,
    borderRadius: 2,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.primary },
}));
