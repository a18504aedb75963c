import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { t } from "../helpers/wording/translate";
import { PAGE_PADDING } from "../theme/metrics";
import { themedStyles } from "../theme/themes";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Heading, Text } from "./Text";

export function FaultPage({ cause, action, onPress, children }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <Icon name="error" size={48} ink="error" />
        <Heading>{t(`faults.${cause}.title`)}</Heading>
        <Text role="alert">{t(`faults.${cause}.text`)}</Text>
        <Button look="filled" label={action} onPress={onPress} />
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 16,
    padding: PAGE_PADDING,
  },
}));
