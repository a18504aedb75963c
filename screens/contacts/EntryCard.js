import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { StatusCard } from "../../components/Card";
import { IconLine } from "../../components/IconLine";
import { Detail, Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { Wrap } from "../../components/Wrap";
import { excerpt } from "../../helpers/forms/typedText";
import { outcomeLine, referenceLine } from "../../helpers/log/logWording";
import { isCall, meaningOf } from "../../helpers/log/outcomes";
import { daysSince } from "../../helpers/timeline/days";
import {
  formatDay,
  formatDaysAgo,
  joinParts,
} from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { selectToday } from "../../redux/clock";
import { GAP } from "../../theme/metrics";

const NOTES_SHOWN = 160;

/** A call or a plan, which a tap opens. `own` is its details, if not its office's. */
export const EntryCard = memo(function EntryCard({ entry, own, isWaiting }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const { id, officeType, officeName, contactDate } = entry;
  const ago = isCall(entry) && formatDaysAgo(daysSince(contactDate, today));
  const day = ago && formatDay(contactDate);
  const outcome = outcomeLine(entry, today);
  const reference = referenceLine(entry.referenceNo);
  const notes = excerpt(entry.notes, NOTES_SHOWN);
  return (
    <StatusCard isContacted={isCall(entry)} isWaiting={isWaiting}>
      <Touch
        aria-label={joinParts([
          t("call.edit"),
          own || officeName,
          ago,
          day,
          outcome,
          reference,
          notes,
        ])}
        onPress={() => navigation.navigate("ContactEditor", { officeType, id })}
        style={styles.entry}
      >
        {ago && (
          <Wrap style={styles.when}>
            <Text variant="title">{ago}</Text>
            <Detail>{day}</Detail>
          </Wrap>
        )}
        {Boolean(own) && <IconLine icon="business">{own}</IconLine>}
        <IconLine icon={meaningOf(entry).icon}>{outcome}</IconLine>
        {Boolean(reference) && <IconLine icon="tag">{reference}</IconLine>}
        {Boolean(notes) && <IconLine icon="notes">{notes}</IconLine>}
      </Touch>
    </StatusCard>
  );
});

const styles = StyleSheet.create({
  entry: { flex: 1, gap: 4, padding: GAP },
  when: { alignItems: "baseline", rowGap: 0 },
});
