import { StyleSheet, View } from "react-native";

/** A row that flows onto more lines when the text is large. */
export function Wrap({ style, ...props }) {
  return <View style={[styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  wrap: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
  },
});
