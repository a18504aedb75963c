import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { Card, stripFor } from "../../components/Card";
import { Note } from "../../components/Note";
import { Words } from "../../components/Text";
import { Touch } from "../../components/Touch";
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
  const today = useSelector(selectToday);
  const { id, officeType, officeName, contactDate } = entry;
  const ago = isCall(entry) && formatDaysAgo(daysSince(contactDate, today));
  const day = ago && formatDay(contactDate);
  const outcome = outcomeLine(entry, today);
  const reference = referenceLine(entry.referenceNo);
  const notes = excerpt(entry.notes, NOTES_SHOWN);
  const spoken = [t("call.edit"), own || officeName, ago, day, outcome];
  return (
    <Card strip={stripFor(isCall(entry), isWaiting)}>
      <Touch
        aria-label={joinParts([...spoken, reference, notes])}
        to="ContactEditor"
        params={{ officeType, id }}
        style={styles.entry}
      >
        {ago && (
          <Words
            lines={[
              { text: ago, variant: "title", ink: "onSurface" },
              { text: day },
            ]}
          />
        )}
        {own !== "" && <Note icon="business" text={own} />}
        <Note icon={meaningOf(entry).icon} text={outcome} />
        {reference !== "" && <Note icon="tag" text={reference} />}
        {notes !== "" && <Note icon="notes" text={notes} />}
      </Touch>
    </Card>
  );
});

const styles = StyleSheet.create({ entry: { gap: 4, padding: GAP } });
