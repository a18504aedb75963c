import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { fontFor, spokenIn } from "../../../components/Text";
import { longestWord, posterText } from "../../../helpers/drafts/posterText";

const LINE_HEIGHT = 1.25;
// A link that needs more would leave the whole section too small to read.
const MOST_EMS = 64;

/**
 * Text centred in a box, shrunk by measuring until all of it fits; `onFit` is
 * then called. Give it a new key when the text or the box changes.
 */
export function FittedText({
  text,
  language,
  width,
  height,
  largest,
  style,
  onFit,
}) {
  const [shown] = useState(() => posterText(text));
  const [{ fontSize, top }, setFit] = useState(() => ({
    fontSize: Math.min(largest, width / Math.min(longestWord(shown), MOST_EMS)),
  }));

  function measure({ nativeEvent: { layout } }) {
    if (layout.height > height) {
      const step = Math.min(0.94, Math.sqrt(height / layout.height));
      return setFit({ fontSize: fontSize * step });
    }
    setFit({ fontSize, top: (height - layout.height) / 2 });
    onFit();
  }

  return (
    <View style={{ height }}>
      {/* Out of the flow, so that the box does not clamp the measurement. */}
      <View key={fontSize} onLayout={measure} style={[styles.loose, { top }]}>
        <Text
          allowFontScaling={false}
          {...spokenIn(language)}
          style={[
            style,
            fontFor(language),
            { fontSize, lineHeight: fontSize * LINE_HEIGHT },
          ]}
        >
          {shown || " "}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  loose: { position: "absolute", left: 0, right: 0 },
});
