import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { fontFor, spokenIn } from "../../../components/Text";
import {
  LINE_HEIGHT,
  linkSize,
  widestType,
} from "../../../helpers/drafts/posterSizes";
import { posterBlocks } from "../../../helpers/drafts/posterText";
import { LAST_LINE_ROOM } from "../../../theme/metrics";

/**
 * Text centred in a box, shrunk by measuring until all of it fits; `onFit` is
 * then called. Sizes are in millimetres, of `mm` points each. Give it a new key
 * when the text or the box changes.
 */
export function FittedText({
  text,
  language,
  mm,
  width,
  height,
  largest,
  style,
  onFit,
}) {
  const [blocks] = useState(() => posterBlocks(text));
  const [size, setSize] = useState(() =>
    Math.min(largest, widestType(blocks, width)),
  );

  function measure({ nativeEvent: { layout } }) {
    const share = (height * mm) / layout.height;
    if (share >= 1) return onFit();
    setSize(size * Math.min(0.94, Math.sqrt(share)));
  }

  return (
    <View style={[styles.box, { height: height * mm }]}>
      {/* Out of the flow, so that the box does not clamp the measurement. */}
      <View key={size} onLayout={measure} style={styles.loose}>
        {/* Even an empty section has a line, so that it is measured. */}
        {(blocks.length > 0 ? blocks : [{ text: " " }]).map((block, index) => {
          const fontSize =
            mm * (block.isLink ? linkSize(block.text, width, size) : size);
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
