import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { DueBadge } from "../../components/DueBadge";
import { Icon } from "../../components/Icon";
import { Detail, Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import officeKinds from "../../content/offices.json";
import {
  formatDaysAgo,
  formatDueCount,
  joinParts,
} from "../../helpers/wording";
import { selectKind } from "../../redux/contacts";
import { GAP } from "../../theme/metrics";
import { themedStyles } from "../../theme/themes";

function TaskLink({ icon, title, status, dueCount, onPress }) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={joinParts([title, status, formatDueCount(dueCount)])}
      onPress={onPress}
      style={styles.link}
    >
      <Icon name={icon} size={20} ink="primary" />
      <View style={styles.words}>
        <Text ink="primary">{title}</Text>
        {status && <Detail>{status}</Detail>}
        <DueBadge count={dueCount} />
      </View>
      <Icon name="chevron-right" />
    </Touch>
  );
}

/** What is logged for one kind of office, and the way to its calls. */
export const OfficeLink = memo(function Link({ officeType }) {
  const navigation = useNavigation();
  const { callCount, daysAgo, dueCount } = useSelector((state) =>
    selectKind(state, officeType),
  );
  const { icon, title } = officeKinds[officeType];
  return (
    <TaskLink
      {...{ icon, title, dueCount }}
      status={callCount ? formatDaysAgo(daysAgo) : "not contacted yet"}
      onPress={() => navigation.navigate("OfficeKind", { officeType })}
    />
  );
});

export function ProfileLink() {
  const navigation = useNavigation();
  return (
    <TaskLink
      icon="edit"
      title="Write it down"
      onPress={() => navigation.navigate("PetProfile")}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    paddingLeft: 16,
    paddingRight: GAP,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
  words: { flex: 1 },
}));
