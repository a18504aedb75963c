import { View } from "react-native";
import { joinParts } from "../helpers/wording/format";
import { t } from "../helpers/wording/translate";
import { GAP, RADIUS } from "../theme/metrics";
import { themedStyles } from "../theme/themes";
import { Icon } from "./Icon";
import { Words } from "./Text";
import { Touch } from "./Touch";

/** A checkbox card, or one line if `isBrief`. Without `onChange` it is read-only. */
export function CheckRow({ text, how, note, isDone, isBrief, onChange }) {
  const styles = useStyles();
  const ink = isDone ? "onSurfaceFaint" : "onSurface";
  const explanation = !isBrief && how;
  const lines = [
    { text, variant: isBrief ? "body" : "strong", ink },
    { text: !onChange && isDone && t("now.ticked") },
    { text: note, variant: "caption", ink: isBrief ? ink : "tertiary" },
    { text: explanation },
  ];
  const words = (
    <Words
      lines={lines}
      numberOfLines={isBrief && !note ? 1 : undefined}
      style={styles.words}
    />
  );

  if (!onChange) {
    return (
      <View accessible style={styles.row}>
        <Icon name={isDone ? "check" : "remove"} size={28} ink="outline" />
        {words}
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

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    gap: GAP,
    padding: GAP,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  brief: { alignItems: "center", paddingVertical: 4 },
  words: { flex: 1, marginVertical: 2 },
}));
