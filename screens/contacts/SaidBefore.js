import { Card } from "../../components/Card";
import { Text, Words } from "../../components/Text";
import { excerpt } from "../../helpers/forms/typedText";
import { animalsIn, findById } from "../../helpers/log/entries";
import { outcomeLine, referenceLine } from "../../helpers/log/logWording";
import { isCall, isMatch } from "../../helpers/log/outcomes";
import { formatNearDay, joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";

// Enough for an extension or a name, without pushing Outcome off the screen.
const OPEN_CHARACTERS = 110;
// The kind's list has the rest.
const MOST_CALLS = 20;

const Said = ({ heading, notes }) => (
  <Words
    selectable
    lines={[
      { text: heading },
      { text: notes, variant: "body", ink: "onSurface" },
    ]}
  />
);

function headingOf(entry, today) {
  if (!isCall(entry)) return t("editor.yourNote");
  const said = t("editor.saidOn", {
    day: formatNearDay(entry.contactDate, today),
  });
  return joinParts([said, isMatch(entry) && outcomeLine(entry, today)], " · ");
}

/** The office's reference and last notes, or those about one animal. Always open. */
export function SaidLast({ office, animalId, today }) {
  const animal = findById(animalsIn(office.calls), animalId);
  const entry = animal
    ? { ...animal.calls[0], notes: animal.notes, nextDay: animal.goBy }
    : office.entries.find(({ notes }) => notes);
  if (!entry && !office.referenceNo) return null;
  return (
    <Card>
      {Boolean(office.referenceNo) && (
        <Text variant="strong" selectable>
          {referenceLine(office.referenceNo)}
        </Text>
      )}
      {entry && (
        <Said
          heading={headingOf(entry, today)}
          notes={excerpt(entry.notes, OPEN_CHARACTERS)}
        />
      )}
    </Card>
  );
}

export function EarlierCalls({ calls, today }) {
  const lineOf = (call) =>
    joinParts([
      formatNearDay(call.contactDate, today),
      outcomeLine(call, today),
      referenceLine(call.referenceNo),
    ]);
  return calls
    .slice(0, MOST_CALLS)
    .map((call) => (
      <Said key={call.id} heading={lineOf(call)} notes={call.notes} />
    ));
}
