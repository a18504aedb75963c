import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { StatusCard } from "../../components/Card";
import { IconLine } from "../../components/IconLine";
import { Detail, Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { Wrap } from "../../components/Wrap";
import { daysSince } from "../../helpers/days";
import { t } from "../../helpers/language";
import {
  officeTitle,
  outcomeLine,
  referenceLine,
} from "../../helpers/logWording";
import { excerpt, nameKey } from "../../helpers/text";
import { formatDay, formatDaysAgo, joinParts } from "../../helpers/wording";
import { selectToday } from "../../redux/clock";
import { GAP } from "../../theme/metrics";

const NOTES_SHOWN = 160;

const OUTCOME_ICONS = {
  spoke: "phone-in-talk",
  noAnswer: "phone-missed",
  match: "pets",
  finished: "check",
};

/** A call or a plan, which a tap opens in the editor. */
function EntryCard({ entry, status, spoken, children }) {
  const navigation = useNavigation();
  const { id, officeType } = entry;
  const reference = referenceLine(entry.referenceNo);
  const notes = excerpt(entry.notes, NOTES_SHOWN);
  return (
    <StatusCard {...status}>
      <Touch
        aria-label={joinParts([...spoken, reference, notes])}
        onPress={() => navigation.navigate("ContactEditor", { officeType, id })}
        style={styles.entry}
      >
        {children}
        {Boolean(reference) && <IconLine icon="tag">{reference}</IconLine>}
        {Boolean(notes) && <IconLine icon="notes">{notes}</IconLine>}
      </Touch>
    </StatusCard>
  );
}

export const CallCard = memo(function CallCard({
  call,
  officeName,
  isWaiting,
}) {
  const today = useSelector(selectToday);
  const ago = formatDaysAgo(daysSince(call.contactDate, today));
  const day = formatDay(call.contactDate);
  const outcome = outcomeLine(call);
  const hasOwnName =
    call.officeName !== "" && nameKey(call.officeName) !== nameKey(officeName);
  return (
    <EntryCard
      entry={call}
      status={{ isContacted: true, isWaiting }}
      spoken={[t("call.edit"), call.officeName, ago, day, outcome]}
    >
      <Wrap style={styles.when}>
        <Text variant="title">{ago}</Text>
        <Detail>{day}</Detail>
      </Wrap>
      {hasOwnName && <IconLine icon="business">{call.officeName}</IconLine>}
      <IconLine icon={OUTCOME_ICONS[call.outcome]}>{outcome}</IconLine>
    </EntryCard>
  );
});

export function PlanCard({ office }) {
  const title = t("outcome.notCalled");
  return (
    <EntryCard
      entry={office}
      status={{ isWaiting: office.isDue }}
      spoken={[t("call.edit"), officeTitle(office), title]}
    >
      <Text variant="title">{title}</Text>
    </EntryCard>
  );
}

const styles = StyleSheet.create({
  entry: { flex: 1, gap: 4, padding: GAP },
  when: { alignItems: "baseline", rowGap: 0 },
});
