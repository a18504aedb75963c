import { View } from "react-native";
import { joinParts } from "../helpers/wording/format";
import { themedStyles } from "../theme/themes";
import { Icon } from "./Icon";
import { Words } from "./Text";
import { Touch } from "./Touch";

/** A dialog's list of `{ id, label, detail, isTicked }`. One tap answers. */
export function Answers({ title, answers, role = "radio", onAnswer }) {
  const styles = useStyles();
  const isRadio = role === "radio";
  return (
    <View
      role={isRadio ? "radiogroup" : "group"}
      collapsable={false}
      aria-label={title}
      style={styles.list}
    >
      {answers.map(({ id, label, detail, isTicked = false }) => (
        <Touch
          key={id}
          role={role}
          aria-checked={isRadio ? isTicked : undefined}
          aria-label={joinParts([label, detail])}
          onPress={() => onAnswer(id)}
          style={styles.answer}
        >
          {isTicked && <Icon name="check" size={20} ink="primary" />}
          <Words
            lines={[
              { text: label, variant: "strong", ink: "onSurface" },
              { text: detail },
            ]}
            style={styles.words}
          />
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: 8 },
  answer: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
}));
