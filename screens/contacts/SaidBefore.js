import { View } from "react-native";
import { Card } from "../../components/Card";
import { Detail, Text } from "../../components/Text";
import { t } from "../../helpers/language";
import { outcomeLine, referenceLine } from "../../helpers/logWording";
import { excerpt } from "../../helpers/text";
import { formatNearDay, joinParts } from "../../helpers/wording";

// Enough for an extension or a name, without pushing Notes off the screen.
const OPEN_CHARACTERS = 240;
// The kind's list has the rest.
const MOST_CALLS = 20;

function Said({ heading, notes }) {
  return (
    <View>
      <Detail>{heading}</Detail>
      {Boolean(notes) && <Text selectable>{notes}</Text>}
    </View>
  );
}

/** The office's last notes, always open. */
export function LastNotes({ office, calls }) {
  const call = calls.find(({ notes }) => notes);
  const notes = call?.notes ?? office?.notes;
  if (!notes) return null;
  const heading = call
    ? t("editor.saidOn", { day: formatNearDay(call.contactDate) })
    : t("editor.yourNote");
  return (
    <Card>
      <Said heading={heading} notes={excerpt(notes, OPEN_CHARACTERS)} />
    </Card>
  );
}

export function EarlierCalls({ calls }) {
  const headingOf = (call) =>
    joinParts([
      formatNearDay(call.contactDate),
      outcomeLine(call),
      referenceLine(call.referenceNo),
    ]);
  return calls
    .slice(0, MOST_CALLS)
    .map((call) => (
      <Said key={call.id} heading={headingOf(call)} notes={call.notes} />
    ));
}
