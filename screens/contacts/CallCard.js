import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { StatusCard } from "../../components/Card";
import { IconLine } from "../../components/IconLine";
import { Detail, Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { Wrap } from "../../components/Wrap";
import choices from "../../content/choices.json";
import { daysSince, formatDay } from "../../helpers/days";
import { formatDaysAgo, joinParts } from "../../helpers/wording";
import { selectToday } from "../../redux/clock";
import { GAP } from "../../theme/metrics";

const OUTCOME_ICONS = {
  spoke: "phone-in-talk",
  noAnswer: "phone-missed",
  finished: "check",
};

export const CallCard = memo(function Call({ call, isDue }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const { id, officeType, contactDate, referenceNo, notes } = call;
  const ago = formatDaysAgo(daysSince(contactDate, today));
  const day = formatDay(contactDate);
  const outcome = choices.outcome[call.outcome];
  const reference = referenceNo && `Reference ${referenceNo}`;

  return (
    <StatusCard isContacted isDue={isDue}>
      <Touch
        aria-label={joinParts([
          "Edit call",
          call.officeName,
          ago,
          day,
          outcome,
          reference,
          notes,
        ])}
        onPress={() => navigation.navigate("ContactEditor", { officeType, id })}
        style={styles.call}
      >
        <Wrap style={styles.when}>
          <Text kind="title">{ago}</Text>
          <Detail>{day}</Detail>
        </Wrap>
        <IconLine icon={OUTCOME_ICONS[call.outcome]}>{outcome}</IconLine>
        {Boolean(reference) && <IconLine icon="tag">{reference}</IconLine>}
        {Boolean(notes) && <IconLine icon="notes">{notes}</IconLine>}
      </Touch>
    </StatusCard>
  );
});

const styles = StyleSheet.create({
  call: { flex: 1, gap: 4, padding: GAP },
  when: { alignItems: "baseline", rowGap: 0 },
});
