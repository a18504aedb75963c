const { withLargeText } = require("./largeText");
const { openSample } = require("./tour");

/** Each date on the page, with the number of lines that it lies on. */
function datesShown() {
  const DATE = /\d+月\d+日\(.\)/g;
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const dates = [];
  while (texts.nextNode()) {
    const text = texts.currentNode;
    const places = [...text.data.matchAll(/[^\u2060]/g)].map((m) => m.index);
    for (const match of text.data.replaceAll("\u2060", "").matchAll(DATE)) {
      const range = new Range();
      range.setStart(text, places[match.index]);
      range.setEnd(text, places[match.index + match[0].length - 1] + 1);
      const tops = [...range.getClientRects()].map(({ top }) => top);
      dates.push({ date: match[0], lines: new Set(tops).size });
    }
  }
  return dates;
}

test("no Japanese date on Now breaks at any width, and no joiner can be copied", async () => {
  const app = await openSample({
    language: "ja",
    // A Saturday, so that calls and tasks say when the offices open.
    now: "2027-01-16T10:00:00+09:00",
    hoursMissing: 200,
    hasMatch: true,
    seenPlace: "神社の裏手",
    tickedIds: ["vets"],
  });
  await app.expectText(/1月18日\(月\)の8:30/);
  const shown = [];
  for (let width = 320; width <= 430; width += 10) {
    await app.page.setViewportSize({ width, height: 844 });
    for (const scale of [1, 1.3, 1.5, 2]) {
      const read = async () =>
        shown.push(...(await app.page.evaluate(datesShown)));
      await withLargeText(app.page, read, scale);
    }
  }
  expect(new Set(shown.map(({ date }) => date)).size).toBeGreaterThan(2);
  expect(shown.filter(({ lines }) => lines > 1)).toEqual([]);

  const selected = await app.page.evaluate(() => {
    getSelection().selectAllChildren(document.body);
    return getSelection().toString();
  });
  expect(selected).toContain("神社の裏手");
  expect(selected).not.toContain("\u2060");
});
