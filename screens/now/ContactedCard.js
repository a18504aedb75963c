import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { StatusCard } from "../../components/Card";
import { DueBadge } from "../../components/DueBadge";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import {
  formatContacted,
  formatDueCount,
  joinParts,
} from "../../helpers/wording";
import { selectContactedCount, selectDueCount } from "../../redux/contacts";
import { GAP } from "../../theme/metrics";

export function ContactedCard() {
  const navigation = useNavigation();
  const count = useSelector(selectContactedCount);
  const dueCount = useSelector(selectDueCount);
  const title = formatContacted(count);
  return (
    <StatusCard isContacted={count > 0} isDue={dueCount > 0}>
      <Touch
        aria-label={joinParts([title, formatDueCount(dueCount)])}
        onPress={() => navigation.navigate("ContactsTab")}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text kind="title">{title}</Text>
          <DueBadge count={dueCount} />
        </View>
        <Icon name="chevron-right" />
      </Touch>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", padding: GAP },
  words: { flex: 1, gap: 4 },
});
