import { memo, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

const TONES = {
  plain: { icon: "info", variant: "detail", ink: "onSurfaceVariant" },
  body: { variant: "body", ink: "onSurface" },
  lead: { icon: "info", variant: "detail", ink: "primary" },
  hint: { icon: "info", variant: "detail", ink: "tertiary" },
  warning: { icon: "warning", variant: "strong", ink: "tertiary" },
  // With an icon, because the brand colour is red too.
  error: { icon: "error", variant: "strong", ink: "error" },
};

/** A line of `text` after an icon, in one of the tones above. */
export const Note = memo(function Note({
  tone = "plain",
  icon = TONES[tone].icon,
  text,
  selectable,
  maxScale,
  ...props
}) {
  const { variant, ink } = TONES[tone];
  return (
    <View style={styles.line} {...props}>
      <Icon name={icon} size={20} ink={ink} />
      <Text {...{ variant, ink, selectable, maxScale }} style={styles.text}>
        {text}
      </Text>
    </View>
  );
});

/** Neither phone speaks up for role="alert" alone. */
function useAnnouncement(message) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

export function Problem({ message }) {
  useAnnouncement(message);
  return <Note accessible role="alert" tone="error" text={message} />;
}

/** It does not scroll, so it stops growing before it could fill a small screen. */
export function Warning({ message }) {
  useAnnouncement(message);
  return <Note tone="warning" maxScale={1.25} text={message} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 8 },
  text: { flex: 1 },
});
