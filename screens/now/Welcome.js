import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { Image, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../components/Button";
import { Notices } from "../../components/Notices";
import { Text } from "../../components/Text";
import { t } from "../../helpers/wording/translate";
import { GAP } from "../../theme/metrics";
import { themedStyles } from "../../theme/themes";
import { useHasRoom } from "./useHasRoom";

export function Welcome() {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const hasRoom = useHasRoom();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          {hasRoom && (
            <Image
              aria-hidden
              source={require("../../assets/mark.png")}
              style={styles.mark}
            />
          )}
          <Text variant="display" ink="onBrand" style={styles.name}>
            {t("app.name")}
          </Text>
        </View>
        <View style={styles.sheet}>
          <Text variant="section" ink="primary">
            {t("welcome.question")}
          </Text>
          <Text>{t("welcome.intro")}</Text>
          <Notices />
        </View>
      </ScrollView>
      <View style={styles.foot}>
        <Button
          look="filled"
          label={t("welcome.start")}
          to="Setup"
          style={styles.start}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    padding: GAP,
  },
  mark: { width: 128, height: 128 },
  name: { fontWeight: "700", textAlign: "center" },
  sheet: {
    gap: GAP,
    padding: 24,
    paddingBottom: 0,
    borderTopLeftRadius: 40,
    borderTopRightRadius: 40,
    backgroundColor: colors.surface,
  },
  foot: {
    paddingHorizontal: 24,
    paddingVertical: GAP,
    backgroundColor: colors.surface,
  },
  start: { minHeight: 56, borderRadius: 28 },
}));
