import { StyleSheet, View } from "react-native";
import { joinParts } from "../helpers/wording";
import { GAP } from "../theme/metrics";
import { Icon } from "./Icon";
import { Detail, Text } from "./Text";
import { Touch } from "./Touch";

/** A checkbox the size of its text. Without `onChange` it is read-only. */
export function CheckRow({ text, how, note, isDone, onChange }) {
  const label = joinParts([text, note, how], ". ");
  const words = (
    <View style={styles.words}>
      <Text kind="strong" ink={isDone ? "onSurfaceFaint" : "onSurface"}>
        {text}
      </Text>
      {note && (
        <Text kind="caption" ink="tertiary">
          {note}
        </Text>
      )}
      {how && <Detail>{how}</Detail>}
    </View>
  );

  if (!onChange) {
    return (
      <View accessible style={styles.row}>
        <Icon name={isDone ? "check" : "remove"} size={28} ink="outline" />
        {words}
        {isDone && <Detail>Done</Detail>}
      </View>
    );
  }
  return (
    <Touch
      role="checkbox"
      aria-label={label}
      aria-checked={isDone}
      onPress={() => onChange(!isDone)}
      style={styles.row}
    >
      <Icon
        name={isDone ? "check-box" : "check-box-outline-blank"}
        size={28}
        ink="primary"
      />
      {words}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP, padding: GAP },
  words: { flex: 1, gap: 2, paddingTop: 3 },
});
