// Lays out a tree with Yoga, the engine that phones use. Yoga loads only as an
// ES module, so Jest runs this as a process, with JSON in and out.
import fs from "node:fs";
import Yoga, {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from "yoga-layout";

const { tree, phone } = JSON.parse(fs.readFileSync(0, "utf8"));
const config = Yoga.Config.create();
config.setPointScaleFactor(phone.scale);
// As React Native sets it.
config.setErrata(Errata.All);

// "flex-end" is Yoga's FlexEnd.
const named = (values, name) =>
  values[name.replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase())];

const onEachEdge = (prefix, method) =>
  Object.fromEntries(
    ["", "Top", "Bottom", "Left", "Right", "Horizontal", "Vertical"].map(
      (edge) => [
        prefix + edge,
        (node, value) => node[method](Edge[edge || "All"], value),
      ],
    ),
  );

const SETTERS = {
  flex: (node, value) => node.setFlex(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  width: (node, value) => node.setWidth(value),
  height: (node, value) => node.setHeight(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  ...onEachEdge("margin", "setMargin"),
  ...onEachEdge("padding", "setPadding"),
  borderWidth: (node, value) => node.setBorder(Edge.All, value),
  gap: (node, value) => node.setGap(Gutter.All, value),
  left: (node, value) => node.setPosition(Edge.Left, value),
  right: (node, value) => node.setPosition(Edge.Right, value),
  top: (node, value) => node.setPosition(Edge.Top, value),
  bottom: (node, value) => node.setPosition(Edge.Bottom, value),
  position: (node, value) => node.setPositionType(named(PositionType, value)),
  flexDirection: (node, value) =>
    node.setFlexDirection(named(FlexDirection, value)),
  flexWrap: (node, value) => node.setFlexWrap(named(Wrap, value)),
  justifyContent: (node, value) =>
    node.setJustifyContent(named(Justify, value)),
  alignItems: (node, value) => node.setAlignItems(named(Align, value)),
  alignSelf: (node, value) => node.setAlignSelf(named(Align, value)),
  overflow: (node, value) => node.setOverflow(named(Overflow, value)),
};

/** A model of text: each paragraph's `width` is cut into lines of one height. */
function linesIn(paragraphs, room) {
  const counts = paragraphs.map(({ width }) => Math.ceil(width / room) || 1);
  return {
    width: Math.min(room, Math.max(...paragraphs.map(({ width }) => width))),
    height: paragraphs.reduce(
      (sum, { lineHeight }, index) => sum + counts[index] * lineHeight,
      0,
    ),
  };
}

// As RCTTextLayoutManager.mm rounds what it measured.
const upToPixel = (length) => Math.ceil(length * phone.scale) / phone.scale;

const readers = [];

function build({ style, paragraphs, children }) {
  const node = Yoga.Node.create(config);
  let textHeight;
  readers.push(() => ({ ...boxOf(node), textHeight }));
  for (const [name, value] of Object.entries(style))
    SETTERS[name]?.(node, value);
  children.forEach((child, index) => node.insertChild(build(child), index));
  if (paragraphs) {
    node.setMeasureFunc((room) => {
      const { width, height } = linesIn(paragraphs, room || Infinity);
      textHeight = height;
      return { width: upToPixel(width), height: upToPixel(height) };
    });
  }
  return node;
}

const sumUp = (node, offset) =>
  node ? node.getComputedLayout()[offset] + sumUp(node.getParent(), offset) : 0;

function boxOf(node) {
  const { width, height } = node.getComputedLayout();
  const [left, top] = [sumUp(node, "left"), sumUp(node, "top")];
  const padding = (edge) => node.getComputedPadding(edge);
  return {
    left,
    top,
    width,
    height,
    right: left + width,
    bottom: top + height,
    innerHeight: height - padding(Edge.Top) - padding(Edge.Bottom),
  };
}

build(tree).calculateLayout(phone.width, phone.height);
console.log(JSON.stringify(readers.map((read) => read())));
