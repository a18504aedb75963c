import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { IconButton } from "../components/Button";
import { StatusCard } from "../components/Card";
import { DueBadge } from "../components/DueBadge";
import { IconLine } from "../components/IconLine";
import { Page } from "../components/Page";
import { Heading, Text } from "../components/Text";
import { Touch } from "../components/Touch";
import notices from "../content/notices.json";
import officeKinds from "../content/offices.json";
import { formatDay } from "../helpers/days";
import {
  countOf,
  formatContacted,
  formatDaysAgo,
  formatDueCount,
  joinParts,
} from "../helpers/wording";
import {
  OFFICE_TYPES,
  selectContactedCount,
  selectKind,
} from "../redux/contacts";
import { GAP } from "../theme/metrics";
import { useOpenWithCase } from "./useOpenWithCase";

function KindRow({ officeType }) {
  const navigation = useNavigation();
  const openWithCase = useOpenWithCase();
  const { callCount, latestDay, daysAgo, dueCount } = useSelector((state) =>
    selectKind(state, officeType),
  );
  const { title, icon } = officeKinds[officeType];
  const count = callCount ? countOf(callCount, "record") : "Not contacted yet";
  const latest =
    latestDay && joinParts([formatDaysAgo(daysAgo), formatDay(latestDay)]);

  return (
    <StatusCard isContacted={callCount > 0} isDue={dueCount > 0}>
      <Touch
        aria-label={joinParts([title, count, latest, formatDueCount(dueCount)])}
        onPress={() => navigation.navigate("OfficeKind", { officeType })}
        style={styles.words}
      >
        <Text kind="title">{title}</Text>
        <IconLine icon={icon}>{count}</IconLine>
        {latest && <IconLine icon="event">{latest}</IconLine>}
        <DueBadge count={dueCount} />
      </Touch>
      <IconButton
        look="tonal"
        icon="add"
        label={`Add contact, ${title}`}
        onPress={() => openWithCase("ContactEditor", { officeType })}
        style={styles.add}
      />
    </StatusCard>
  );
}

export function Contacts() {
  const count = useSelector(selectContactedCount);
  return (
    <Page title="Contacts" hasBack={false}>
      <Heading>{formatContacted(count)}</Heading>
      <IconLine icon="info" ink="primary">
        Report to each one. They may not share reports, or ring you back.
      </IconLine>
      {OFFICE_TYPES.map((officeType) => (
        <KindRow key={officeType} officeType={officeType} />
      ))}
      <IconLine icon="phone-callback">{notices.followUp}</IconLine>
    </Page>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 4, padding: GAP },
  add: { marginRight: GAP },
});
