import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { fontFor, spokenIn } from "../../../components/Text";
import { longestWord, posterBlocks } from "../../../helpers/drafts/posterText";
import { LAST_LINE_ROOM } from "../../../theme/metrics";

const LINE_HEIGHT = 1.25;
// An address that needs more would leave the whole section too small to read.
const MOST_EMS = 64;

/**
 * Text centred in a box, shrunk by measuring until all of it fits; `onFit` is
 * then called. A link gives way first, down to `smallestLink`. Give it a new key
 * when the text or the box changes.
 */
export function FittedText({
  text,
  language,
  width,
  height,
  largest,
  smallestLink,
  style,
  onFit,
}) {
  const [blocks] = useState(() => posterBlocks(text));
  const [size, setSize] = useState(() => {
    const words = blocks.filter(({ isLink }) => !isLink);
    const ems = longestWord(words.map((block) => block.text).join(" "));
    return {
      text: Math.min(largest, width / Math.min(ems, MOST_EMS)),
      link: words.length < blocks.length ? 2 * smallestLink : 0,
    };
  });

  function measure({ nativeEvent: { layout } }) {
    if (layout.height <= height) return onFit();
    const step = Math.min(0.94, Math.sqrt(height / layout.height));
    setSize({
      text: size.link > smallestLink ? size.text : size.text * step,
      link: size.link * step,
    });
  }

  return (
    <View style={[styles.box, { height }]}>
      {/* Out of the flow, so that the box does not clamp the measurement. */}
      <View key={size.text + size.link} onLayout={measure} style={styles.loose}>
        {/* Even an empty section has a line, so that it is measured. */}
        {(blocks.length > 0 ? blocks : [{ text: " " }]).map((block, index) => {
          const fontSize = block.isLink ? size.link : size.text;
          return (
            <Text
              key={index}
              allowFontScaling={false}
              {...spokenIn(language)}
              style={[
                style,
                LAST_LINE_ROOM,
                fontFor(language),
                { fontSize, lineHeight: fontSize * LINE_HEIGHT },
              ]}
            >
              {block.text}
            </Text>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Not an offset from the measured height, which Yoga rounds by that offset.
  box: { justifyContent: "center" },
  loose: { position: "absolute", left: 0, right: 0 },
});
