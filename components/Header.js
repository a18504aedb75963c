import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../helpers/wording/translate";
import { PAGE_PADDING } from "../theme/metrics";
import { IconButton } from "./Button";
import { Text } from "./Text";

/** Drawn here, not natively, so that it grows with the owner's text size. */
export function Header({ title, isHeading = true, hasBack = true, action }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  // An action with no Back opposite would push a centred title off centre.
  const isLeading = Boolean(action) && !hasBack;
  return (
    <View style={[styles.header, { marginTop: top }]}>
      <View style={isLeading ? styles.margin : styles.side}>
        {hasBack && (
          <IconButton
            label={t("common.back")}
            icon="arrow-back"
            series="back"
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <Text
        variant="title"
        role={isHeading ? "heading" : undefined}
        maxScale={1.5}
        style={[styles.title, !isLeading && styles.centred]}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.end, isLeading && styles.wide]}>
        {action}
      </View>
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
  margin: { width: PAGE_PADDING - 8 },
  side: { minWidth: 72, maxWidth: "42%", alignItems: "flex-start" },
  end: { alignItems: "stretch" },
  wide: { maxWidth: "70%", marginRight: PAGE_PADDING - 8 },
  title: { flex: 1 },
  centred: { textAlign: "center" },
});
