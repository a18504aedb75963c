import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "./Card";
import { MenuRow } from "./MenuRow";

export function Fold({ icon, label, children }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <Card isFlush>
      <MenuRow
        icon={icon}
        label={label}
        variant="body"
        endIcon={isOpen ? "expand-less" : "expand-more"}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, padding: 14, paddingTop: 0 },
});
