// Yoga rounds each view to the pixel by where it starts, so these try many places.
import { act, render, screen } from "@testing-library/react-native";
import * as fc from "fast-check";
import { View } from "react-native";
import { PosterSheet } from "../../screens/tools/poster/PosterSheet";
import { logCall, openTab, startSearch } from "../owner";
import { layOut } from "./boxes";
import { setScreen } from "./system";

const PAGE = { width: 1000, height: 1e6 };
const MOST_PASSES = 20;

const prose = (maxLength) =>
  fc.string({
    unit: fc.constantFrom(..."白地に茶色のぶち cat near the park\n"),
    minLength: 1,
    maxLength,
    size: "max",
  });

/** Random posters, each where a page might be scrolled to. */
function drawPosters(width) {
  const posters = fc.sample(
    fc.record({
      top: fc.integer({ min: 0, max: 1500 }),
      photoUri: fc.constantFrom(undefined, "photo.jpg"),
      sections: fc.record({
        headline: prose(30),
        description: prose(300),
        contact: prose(40),
      }),
    }),
    60,
  );
  render(
    <View>
      {posters.map(({ top, ...poster }, index) => (
        <View key={index} style={{ position: "absolute", top }}>
          <PosterSheet width={width} language="ja" {...poster} />
        </View>
      ))}
    </View>,
  );
}

/** Reports each changed frame, as a phone does, until none changes. */
function settle() {
  const reported = new Map();
  for (let pass = 0; pass < MOST_PASSES; pass++) {
    const boxes = layOut(screen.root, PAGE);
    const changed = [...boxes].filter(
      ([view, { top, height }]) =>
        view.props.onLayout && reported.get(view) !== `${top} ${height}`,
    );
    if (changed.length === 0) return boxes;
    act(() => {
      for (const [view, layout] of changed) {
        reported.set(view, `${layout.top} ${layout.height}`);
        view.props.onLayout({ nativeEvent: { layout } });
      }
    });
  }
  throw new Error("The layout never settles");
}

test("the poster's preview settles, each section centred in its box", () => {
  drawPosters(280);
  const boxes = settle();
  const sections = [...boxes].filter(([view]) => view.props.onLayout);
  expect(sections).toHaveLength(180);
  for (const [view, text] of sections) {
    const box = boxes.get(view.parent.parent);
    const [above, below] = [text.top - box.top, box.bottom - text.bottom];
    expect(above).toBeGreaterThan(-0.5);
    expect(Math.abs(above - below)).toBeLessThan(1);
  }
});

// iOS leaves out a line that does not fit, however little is missing.
describe("no text's frame is shorter than its lines", () => {
  function expectRoom(boxes) {
    const isIcon = (view) => view.props["aria-hidden"];
    const texts = [...boxes]
      .filter(([view, box]) => box.textHeight && !isIcon(view))
      .map(([, box]) => box);
    expect(texts.length).toBeGreaterThan(20);
    expect(texts.filter((box) => box.innerHeight < box.textHeight)).toEqual([]);
  }

  test.each([280, 552])("on a poster %i pt wide", (width) => {
    drawPosters(width);
    expectRoom(settle());
  });

  test.each([1, 2.143])("on Now, at text scale %d", async (fontScale) => {
    setScreen({ width: 390, height: 844, fontScale });
    const app = await startSearch({ since: "2027-01-09T14:00" });
    await logCall(app, "Police", { outcome: "No answer" });
    await openTab(app, "Now");
    const [page] = screen.UNSAFE_getAllByType("RCTScrollView");
    for (const pixels of [0, 1, 2]) {
      expectRoom(layOut(page, { width: 390, height: 844, top: pixels / 3 }));
    }
  });
});
