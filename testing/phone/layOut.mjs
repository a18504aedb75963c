// Lays out a tree with Yoga, the engine that phones use. Yoga loads only as an
// ES module, so Jest runs this as a process, with JSON in and out.
import fs from "node:fs";
import Yoga, {
  Align,
  Edge,
  FlexDirection,
  Justify,
  Overflow,
  PositionType,
} from "yoga-layout";

const SETTERS = {
  flex: (node, value) => node.setFlex(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  width: (node, value) => node.setWidth(value),
  height: (node, value) => node.setHeight(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  margin: (node, value) => node.setMargin(Edge.All, value),
  padding: (node, value) => node.setPadding(Edge.All, value),
  paddingHorizontal: (node, value) => node.setPadding(Edge.Horizontal, value),
  left: (node, value) => node.setPosition(Edge.Left, value),
  right: (node, value) => node.setPosition(Edge.Right, value),
  top: (node, value) => node.setPosition(Edge.Top, value),
  bottom: (node, value) => node.setPosition(Edge.Bottom, value),
  position: (node, value) =>
    value === "absolute" && node.setPositionType(PositionType.Absolute),
  flexDirection: (node, value) =>
    value === "row" && node.setFlexDirection(FlexDirection.Row),
  justifyContent: (node, value) =>
    value === "center" && node.setJustifyContent(Justify.Center),
  alignSelf: (node, value) =>
    value === "center" && node.setAlignSelf(Align.Center),
  overflow: (node, value) =>
    value === "scroll" && node.setOverflow(Overflow.Scroll),
};

const labelled = new Map();

function build({ label, style, children }) {
  const node = Yoga.Node.create();
  for (const [name, value] of Object.entries(style))
    SETTERS[name]?.(node, value);
  children.forEach((child, index) => node.insertChild(build(child), index));
  if (label) labelled.set(label, node);
  return node;
}

const sumUp = (node, offset) =>
  node ? node.getComputedLayout()[offset] + sumUp(node.getParent(), offset) : 0;

function boxOf(node) {
  const { width, height } = node.getComputedLayout();
  const [left, top] = [sumUp(node, "left"), sumUp(node, "top")];
  return {
    left,
    top,
    width,
    height,
    right: left + width,
    bottom: top + height,
  };
}

const { tree, phone } = JSON.parse(fs.readFileSync(0, "utf8"));
build(tree).calculateLayout(phone.width, phone.height);
const boxes = [...labelled].map(([label, node]) => [label, boxOf(node)]);
console.log(JSON.stringify(Object.fromEntries(boxes)));
