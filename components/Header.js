import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";
import { Text } from "./Text";

/** Drawn here, not natively, so that it grows with the owner's text size. */
export function Header({ title, isHeading = true, hasBack = true, action }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: top }]}>
      <View style={styles.side}>
        {hasBack && (
          <IconButton
            label="Back"
            icon="arrow-back"
            series="back"
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <Text
        kind="title"
        role={isHeading ? "heading" : undefined}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  side: { minWidth: 72, maxWidth: "42%", alignItems: "flex-start" },
  end: { alignItems: "stretch" },
  title: { flex: 1, textAlign: "center" },
});
