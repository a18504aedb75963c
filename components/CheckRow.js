import { StyleSheet, View } from "react-native";
import { joinParts } from "../helpers/wording/format";
import { t } from "../helpers/wording/translate";
import { GAP } from "../theme/metrics";
import { Icon } from "./Icon";
import { Detail, Text } from "./Text";
import { Touch } from "./Touch";

/**
 * A checkbox the size of its text, or one line if `isBrief`. Without `onChange`
 * it is read-only.
 */
export function CheckRow({ text, how, note, isDone, isBrief, onChange }) {
  const explanation = !isBrief && how;
  const words = (
    <View style={styles.words}>
      <Text
        variant={isBrief ? "body" : "strong"}
        ink={isDone ? "onSurfaceFaint" : "onSurface"}
        numberOfLines={isBrief ? 1 : undefined}
      >
        {text}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" ink={isBrief ? "onSurfaceFaint" : "tertiary"}>
          {note}
        </Text>
      )}
      {explanation && <Detail>{explanation}</Detail>}
    </View>
  );

  if (!onChange) {
    return (
      <View accessible style={styles.row}>
        <Icon name={isDone ? "check" : "remove"} size={28} ink="outline" />
        {words}
        {isDone && <Detail>{t("now.ticked")}</Detail>}
      </View>
    );
  }
  return (
    <Touch
      role="checkbox"
      aria-label={joinParts([text, note, explanation], t("grammar.stop"))}
      aria-checked={isDone}
      onPress={() => onChange(!isDone)}
      style={[styles.row, isBrief && styles.brief]}
    >
      <Icon
        name={isDone ? "check-box" : "check-box-outline-blank"}
        size={28}
        ink={isBrief ? "outline" : "primary"}
      />
      {words}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP, padding: GAP },
  brief: { alignItems: "center", paddingVertical: 4 },
  words: { flex: 1, gap: 2, paddingVertical: 2 },
});
