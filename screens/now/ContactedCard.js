import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { StatusCard } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Detail, Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { waitingLine } from "../../helpers/log/logWording";
import { joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { selectContactedCount } from "../../redux/contacts";
import { selectWaiting } from "../../redux/followUp";
import { GAP } from "../../theme/metrics";

export function ContactedCard({ children }) {
  const navigation = useNavigation();
  const count = useSelector(selectContactedCount);
  const waiting = waitingLine(useSelector(selectWaiting));
  const title = t("contacts.contacted", { count });
  return (
    <StatusCard isContacted={count > 0} isWaiting={waiting !== ""}>
      <View style={styles.filling}>
        <Touch
          aria-label={joinParts([title, waiting])}
          onPress={() => navigation.navigate("ContactsTab")}
          style={styles.row}
        >
          <View style={styles.filling}>
            <Text variant="title">{title}</Text>
            {waiting !== "" && (
              <Detail ink="tertiary" style={styles.waiting}>
                {waiting}
              </Detail>
            )}
          </View>
          <Icon name="chevron-right" />
        </Touch>
        {children}
      </View>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: GAP,
    paddingVertical: 8,
  },
  waiting: { fontWeight: "600" },
});
