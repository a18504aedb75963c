import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

export const IconLine = memo(function IconLine({
  icon,
  variant = "detail",
  ink = "onSurfaceVariant",
  selectable,
  children,
  ...props
}) {
  return (
    <View style={styles.line} {...props}>
      <Icon name={icon} size={20} ink={ink} />
      <Text {...{ variant, ink, selectable }} style={styles.text}>
        {children}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 8 },
  text: { flex: 1 },
});
