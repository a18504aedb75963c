import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { Card, stripFor } from "../../components/Card";
import { Note } from "../../components/Note";
import { Detail, Words } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { excerpt } from "../../helpers/forms/typedText";
import { referenceLine } from "../../helpers/log/logWording";
import { isCall, meaningOf } from "../../helpers/log/outcomes";
import { daysSince } from "../../helpers/timeline/days";
import {
  formatDay,
  formatDaysAgo,
  formatNearDay,
  joinParts,
} from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { selectToday } from "../../redux/clock";
import { GAP } from "../../theme/metrics";

const NOTES_SHOWN = 160;

function QuietPlan({ entry, ...link }) {
  const day = formatNearDay(entry.contactDate, useSelector(selectToday));
  const line = joinParts([
    t("call.planned", { day }),
    excerpt(entry.notes, NOTES_SHOWN),
  ]);
  return (
    <Touch aria-label={line} style={styles.quiet} {...link}>
      <Detail numberOfLines={1}>{line}</Detail>
    </Touch>
  );
}

/** A call or a plan, which a tap opens. A plan that no longer decides is one line. */
export const EntryCard = memo(function EntryCard({
  entry,
  officeName,
  ownNumber,
  isLatest,
  isWaiting,
}) {
  const today = useSelector(selectToday);
  const { id, officeType, contactDate } = entry;
  const link = { to: "ContactEditor", params: { officeType, id } };
  if (!isCall(entry) && !isLatest) return <QuietPlan entry={entry} {...link} />;

  const ago = isCall(entry) && formatDaysAgo(daysSince(contactDate, today));
  const day = ago && formatDay(contactDate);
  const lines = [
    { icon: "call", text: ownNumber },
    { icon: meaningOf(entry).icon, text: t(`outcome.${entry.outcome}`) },
    { icon: "label", text: excerpt(entry.description, NOTES_SHOWN) },
    { icon: "tag", text: referenceLine(entry.referenceNo) },
    { icon: "notes", text: excerpt(entry.notes, NOTES_SHOWN) },
  ].filter(({ text }) => text);
  const spoken = [
    t("call.edit"),
    officeName,
    ago,
    day,
    ...lines.map(({ text }) => text),
  ];
  return (
    <Card strip={stripFor(isCall(entry), isWaiting)}>
      <Touch aria-label={joinParts(spoken)} style={styles.entry} {...link}>
        {ago && (
          <Words
            lines={[
              { text: ago, variant: "title", ink: "onSurface" },
              { text: day },
            ]}
          />
        )}
        {lines.map((line) => (
          <Note key={line.icon} {...line} />
        ))}
      </Touch>
    </Card>
  );
});

const styles = StyleSheet.create({
  entry: { gap: 4, padding: GAP },
  quiet: { justifyContent: "center", paddingHorizontal: GAP },
});
