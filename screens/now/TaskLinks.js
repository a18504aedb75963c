import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { Icon } from "../../components/Icon";
import { Detail, Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { kindTitle } from "../../helpers/log/logWording";
import { daysSince } from "../../helpers/timeline/days";
import { formatDaysAgo, joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { selectToday } from "../../redux/clock";
import { selectReachedKinds } from "../../redux/contacts";
import { selectKind } from "../../redux/followUp";
import { GAP } from "../../theme/metrics";
import { themedStyles } from "../../theme/themes";

function TaskLink({ title, status, icon = "chevron-right", onPress }) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={joinParts([title, status])}
      onPress={onPress}
      style={styles.link}
    >
      <View style={styles.words}>
        <Text ink="primary">{title}</Text>
        {status && <Detail>{status}</Detail>}
      </View>
      <Icon name={icon} />
    </Touch>
  );
}

/** What is logged for one kind of office, and the way to its calls. */
export const OfficeLink = memo(function OfficeLink({
  officeType,
  offersToLog,
}) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const latestDay = useSelector((s) => selectKind(s, officeType).latestDay);
  const isReached = useSelector((s) => selectReachedKinds(s)[officeType]);
  const logs = offersToLog && !isReached;
  const status = isReached
    ? formatDaysAgo(daysSince(latestDay, today))
    : t(latestDay ? "now.notReached" : "now.notContacted");
  return (
    <TaskLink
      title={kindTitle(officeType)}
      status={logs ? t("now.logTheCall") : status}
      icon={logs ? "add" : undefined}
      onPress={() =>
        navigation.navigate(logs ? "ContactEditor" : "KindList", { officeType })
      }
    />
  );
});

/** For a task whose calls are logged under a kind, and ticked only by hand. */
export function KindLink({ officeType }) {
  const navigation = useNavigation();
  return (
    <TaskLink
      title={t("now.logUnder", { kind: kindTitle(officeType) })}
      onPress={() => navigation.navigate("KindList", { officeType })}
    />
  );
}

export function ProfileLink() {
  const navigation = useNavigation();
  return (
    <TaskLink
      title={t("now.writeItDown")}
      onPress={() => navigation.navigate("PetProfile")}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  link: {
    flexDirection: "row",
    alignItems: "center",
    // In line with the task's text, past its checkbox.
    paddingLeft: 52,
    paddingRight: GAP,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
  words: { flex: 1 },
}));
