import { memo } from "react";
import { useSelector } from "react-redux";
import { Card, stripFor } from "../../components/Card";
import { Row } from "../../components/Row";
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
  return (
    <Card strip={stripFor(isCall(entry), isWaiting)}>
      <Row
        isInCard
        icon={meaningOf(entry).icon}
        lines={[
          [ago, "title", "onSurface"],
          [day],
          [own],
          [outcome, "body", "onSurface"],
          [reference],
          [notes],
        ]}
        aria-label={joinParts([
          t("call.edit"),
          own || officeName,
          ago,
          day,
          outcome,
          reference,
          notes,
        ])}
        to="ContactEditor"
        params={{ officeType, id }}
      />
    </Card>
  );
});
