import { Platform } from "react-native";

export const PAGE_PADDING = 20;
export const GAP = 12;
export const RADIUS = 10;
export const TARGET = 48;

export const TYPE = {
  display: { fontSize: 34, lineHeight: 40 },
  section: { fontSize: 26, lineHeight: 32 },
  question: { fontSize: 19, lineHeight: 25, fontWeight: "600" },
  title: { fontSize: 19, lineHeight: 25 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 23 },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};

// iOS leaves out a last line if the frame is short by any amount, and Yoga can
// round a whole number of pixels down a hair (react-native#53450). It rounds any
// other height of text up. So text has this padding, and no other above or below.
export const LAST_LINE_ROOM = { paddingBottom: 0.01 };

// On an iPhone set to another language, kanji would take their Chinese forms.
// Android has no font that an app can name for this.
export const SCRIPT_FONTS = { ja: Platform.select({ ios: "Hiragino Sans" }) };
