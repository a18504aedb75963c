// Where a phone would put the views that a test has drawn.
import { execFileSync } from "node:child_process";
import path from "node:path";
import { PixelRatio, StyleSheet } from "react-native";

const NATIVE_STYLES = {
  // What ScrollView.js gives a vertical one, and its Jest mock leaves out.
  RCTScrollView: { flexGrow: 1, flexShrink: 1, overflow: "scroll" },
  // The picker sets its own size: UIKit's 320 pt, and 10 more.
  RNDateTimePicker: { width: 330, height: 216 },
};

const isHost = (element) => typeof element.type === "string";

const hostsIn = (element) =>
  isHost(element) ? [element] : element.children.flatMap(hostsIn);

/** Each character of a text, with the style that it inherits. */
function charactersOf(element, inherited) {
  if (typeof element === "string")
    return [...element].map((character) => ({ ...inherited, character }));
  const own = isHost(element) && StyleSheet.flatten(element.props.style);
  return element.children.flatMap((child) =>
    charactersOf(child, { ...inherited, ...own }),
  );
}

function emsOf(character) {
  if (character === "\u2060") return 0;
  return /[ -~]/.test(character) ? 0.55 : 1;
}

function paragraphsOf(text) {
  const scale =
    text.props.allowFontScaling === false ? 1 : PixelRatio.getFontScale();
  const paragraphs = [{ width: 0, lineHeight: 0 }];
  for (const { character, fontSize, lineHeight } of charactersOf(text)) {
    if (character === "\n") {
      paragraphs.push({ ...paragraphs.at(-1), width: 0 });
    } else {
      paragraphs.at(-1).width += emsOf(character) * fontSize * scale;
      paragraphs.at(-1).lineHeight = (lineHeight ?? fontSize) * scale;
    }
  }
  return paragraphs;
}

/**
 * A map from each native view under `root` to its box, on a `phone` of
 * `{ width, height, scale }`, starting at `top`. A text's box also has the
 * `textHeight` that it needs.
 */
export function layOut(root, { scale = 3, top = 0, ...phone }) {
  const views = [];
  function treeOf(view, contentStyle) {
    const { type, props } = view;
    views.push(view);
    const style = StyleSheet.flatten([
      NATIVE_STYLES[type],
      props.style,
      contentStyle,
    ]);
    if (type === "Text")
      return { style, paragraphs: paragraphsOf(view), children: [] };
    const children = view.children
      .flatMap(hostsIn)
      .map((child) => treeOf(child, props.contentContainerStyle));
    return { style, children };
  }
  const tree = treeOf(hostsIn(root)[0]);
  tree.style.marginTop = top;
  const boxes = JSON.parse(
    execFileSync(process.execPath, [path.join(__dirname, "layOut.mjs")], {
      input: JSON.stringify({ tree, phone: { ...phone, scale } }),
      maxBuffer: Infinity,
    }),
  );
  return new Map(views.map((view, index) => [view, boxes[index]]));
}
