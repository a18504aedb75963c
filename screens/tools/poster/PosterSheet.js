import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { linkRoom } from "../../../helpers/drafts/posterSizes";
import { posterBlocks } from "../../../helpers/drafts/posterText";
import { posterPalette } from "../../../theme/palettes";
import { FittedText } from "./FittedText";

// Sizes are in millimetres of an A4 page.
const PAGE = { width: 210, height: 297, margin: 10, gap: 5 };
const LINE = PAGE.width - 2 * PAGE.margin;
const HEIGHTS = { headline: 36, photo: 112, contact: 40 };
const LARGEST_TYPE = { headline: 24, description: 10, contact: 15 };

/** The poster at any `width`. `onReady` fires once all of it is drawn. */
export function PosterSheet({
  ref,
  width,
  sections,
  language,
  photoUri,
  onReady,
  onError,
}) {
  const mm = width / PAGE.width;
  const [drawn, setDrawn] = useState({ photo: !photoUri });
  const markDrawn = useCallback(
    (part) => setDrawn((parts) => ({ ...parts, [part]: true })),
    [],
  );
  // A browser loads the image again whenever this function changes.
  const markPhotoDrawn = useCallback(() => markDrawn("photo"), [markDrawn]);

  const isReady = ["photo", ...Object.keys(sections)].every((p) => drawn[p]);
  const reportReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    if (isReady) reportReady();
  }, [isReady]);

  const contact =
    HEIGHTS.contact + linkRoom(posterBlocks(sections.contact), LINE);
  const taken = HEIGHTS.headline + contact + 6 * PAGE.gap;
  const heights = {
    ...HEIGHTS,
    contact,
    description: PAGE.height - taken - (photoUri ? HEIGHTS.photo : 0),
  };
  const padding = {
    paddingHorizontal: PAGE.margin * mm,
    paddingVertical: PAGE.gap * mm,
  };
  const fitted = (name, style) => (
    <FittedText
      key={`${sections[name]}${heights[name] * mm}`}
      text={sections[name]}
      language={language}
      mm={mm}
      width={LINE}
      height={heights[name]}
      largest={LARGEST_TYPE[name]}
      style={style}
      onFit={() => markDrawn(name)}
    />
  );

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.paper, { width, height: PAGE.height * mm }]}
    >
      <View style={[styles.band, padding]}>
        {fitted("headline", styles.loud)}
      </View>
      <View style={[styles.middle, padding]}>
        {photoUri && (
          <Image
            source={{ uri: photoUri }}
            resizeMode="contain"
            // Android would otherwise be captured half faded in.
            fadeDuration={0}
            onLoad={markPhotoDrawn}
            onError={onError}
            style={{ width: "100%", height: (HEIGHTS.photo - PAGE.gap) * mm }}
          />
        )}
        {fitted("description", styles.body)}
      </View>
      {/* Left white when empty, so that a number can be written by hand. */}
      <View style={[sections.contact.trim() && styles.band, padding]}>
        {fitted("contact", styles.loud)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: posterPalette.paper, overflow: "hidden" },
  band: { backgroundColor: posterPalette.band },
  middle: { flex: 1, justifyContent: "space-between" },
  loud: { color: posterPalette.onBand, fontWeight: "700", textAlign: "center" },
  body: { color: posterPalette.ink },
});
