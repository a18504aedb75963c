import { StyleSheet, View } from "react-native";

/** A row that flows onto more lines when the text is large. */
export function Wrap({ isSpread, style, ...props }) {
  return (
    <View style={[styles.wrap, isSpread && styles.spread, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  wrap: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
  },
  spread: {
    justifyContent: "space-between",
    alignItems: "baseline",
    rowGap: 0,
  },
});
