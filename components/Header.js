import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../helpers/wording/translate";
import { PAGE_PADDING, TARGET } from "../theme/metrics";
import { Button } from "./Button";
import { Text } from "./Text";

/** Drawn here, not natively, so that it grows with the owner's text size. */
export function Header({ title, isHeading = true, hasBack = true, action }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  // An action with no Back opposite would push a centred title off centre.
  const isLeading = Boolean(action) && !hasBack;
  return (
    <View
      style={[styles.header, isLeading && styles.leading, { marginTop: top }]}
    >
      {hasBack && (
        <Button
          isSquare
          look="quiet"
          label={t("common.back")}
          icon="arrow-back"
          series="back"
          onPress={navigation.goBack}
        />
      )}
      <Text
        variant="title"
        role={isHeading ? "heading" : undefined}
        maxScale={1.5}
        style={[
          styles.title,
          !isLeading && styles.centred,
          hasBack && !action && styles.balanced,
        ]}
      >
        {title}
      </Text>
      {action && <Button {...action} style={styles.action} />}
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
  leading: { paddingHorizontal: PAGE_PADDING },
  title: { flex: 1 },
  centred: { textAlign: "center" },
  balanced: { marginRight: TARGET - 8 },
  action: { maxWidth: "55%" },
});
