import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { Image, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../components/Button";
import { Notices } from "../../components/Notices";
import { Text } from "../../components/Text";
import { t } from "../../helpers/language";
import { GAP } from "../../theme/metrics";
import { themedStyles } from "../../theme/themes";

export function Welcome() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Image
            aria-hidden
            source={require("../../assets/mark.png")}
            style={styles.mark}
          />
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
          <Button
            look="filled"
            label={t("welcome.start")}
            onPress={() => navigation.navigate("Setup")}
            style={styles.start}
          />
        </View>
      </ScrollView>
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
    padding: 28,
    paddingBottom: 20,
    borderTopLeftRadius: 40,
    borderTopRightRadius: 40,
    backgroundColor: colors.surface,
  },
  start: { minHeight: 56, marginTop: 4, borderRadius: 28 },
}));
