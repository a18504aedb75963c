// Lays out a tree with Yoga, the engine that phones use. Yoga loads only as an
// ES module, so Jest runs this as a process, with JSON in and out.
import fs from "node:fs";
import Yoga, {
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
  height: (node, value) => node.setHeight(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  margin: (node, value) => node.setMargin(Edge.All, value),
  padding: (node, value) => node.setPadding(Edge.All, value),
  top: (node, value) => node.setPosition(Edge.Top, value),
  bottom: (node, value) => node.setPosition(Edge.Bottom, value),
  position: (node, value) =>
    value === "absolute" && node.setPositionType(PositionType.Absolute),
  flexDirection: (node, value) =>
    value === "row" && node.setFlexDirection(FlexDirection.Row),
  justifyContent: (node, value) =>
    value === "center" && node.setJustifyContent(Justify.Center),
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

const topOf = (node) =>
  node ? node.getComputedTop() + topOf(node.getParent()) : 0;

const { tree, width, height } = JSON.parse(fs.readFileSync(0, "utf8"));
build(tree).calculateLayout(width, height);
const bottoms = [...labelled].map(([label, node]) => [
  label,
  topOf(node) + node.getComputedHeight(),
]);
console.log(JSON.stringify(Object.fromEntries(bottoms)));
