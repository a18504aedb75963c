import {
  comeBack,
  install,
  logCall,
  openTab,
  openTool,
  saveProfile,
  startSearch,
  startUnlocked,
  tapAll,
} from "../owner";
import { wordsIn } from "../words";
import { withLargeText } from "./largeText";
import { openSample } from "./tour";

const onScreen = (width, height) => ({
  browser: { viewport: { width, height } },
});

/** Waits until all of it is on screen, and nothing lies over its top or bottom. */
async function expectInView(locator) {
  const handle = await locator.first().elementHandle();
  const isInView = (node) => {
    const { left, width, top, bottom } = node.getBoundingClientRect();
    return [top + 2, bottom - 2].every((y) =>
      node.contains(document.elementFromPoint(left + width / 2, y)),
    );
  };
  await locator
    .page()
    .waitForFunction(isInView, handle)
    .catch(() => {});
  expect(await handle.evaluate(isInView)).toBe(true);
}

test("Start is in view on the smallest phone, also at large text", async () => {
  const app = await install(onScreen(320, 568));
  await expectInView(app.page.getByText(/^This app is general guidance/));
  await withLargeText(app.page, () =>
    expectInView(app.control("button", "Start")),
  );
});

test("another stage comes into view, and the way back leads to the top", async () => {
  const app = await startSearch(onScreen(360, 640));
  await app.tap("6–12 hours, upcoming");
  await expectInView(
    app.page.getByText(/^Search at a quiet hour/).locator(".."),
  );
  await app.tap("Back to the current stage");
  await expectInView(app.control("heading", "Up to 1 hour"));
});

test("a match logged while Now was scrolled down is in view on return", async () => {
  const app = await startSearch({ since: "2027-01-09T10:00" });
  await app.control("button", "Pet profile").scrollIntoViewIfNeeded();
  await logCall(app, "Police", { outcome: "Possible match" });
  await openTab(app, "Now");
  await expectInView(app.control("button", /^Possible match at/));
});

test.each(["en", "ja"])(
  "in %s Outcome is on the editor's first screen, under all that is known",
  async (language) => {
    const t = wordsIn(language);
    const app = await openSample({
      language,
      callCount: 241,
      hasMatch: true,
      ...onScreen(390, 844 - 81),
    });
    await app
      .control(
        "button",
        new RegExp(`^${t("office.callName", { name: ".+" })}$`),
      )
      .first()
      .click();
    await app.wait(10_000);
    await expectInView(app.control("radio", t("outcome.spoke")));
  },
);

test("Missing again shows all of its buttons on the smallest phone", async () => {
  const app = await openSample({ language: "ja", ...onScreen(320, 568) });
  await tapAll(app, "見つかった", "キャンセル", "またいなくなった");
  for (const name of ["記録をまとめてコピー", "新しく始める"]) {
    await expectInView(app.control("button", name));
  }
});

test("Check first brings the flagged section into view, under a labelled language choice", async () => {
  const app = await startUnlocked(onScreen(360, 640));
  await openTool(app, "Poster template");
  await expectInView(app.page.getByText("Language for others to hear or read"));
  await app.type("Headline", "Have you seen her?");
  await app.tap("日本語", "radio");
  await tapAll(app, "Copy all", "Check first");
  await expectInView(app.control("button", "Keep mine"));
});

test.each(["2027-01-12T23:00", "2027-01-13T01:00"])(
  "scrolled down at %s, Now is at its top next morning",
  async (now) => {
    const app = await startSearch({
      now: `${now}+09:00`,
      since: "2027-01-09T10:00",
    });
    await app.control("button", "Pet profile").scrollIntoViewIfNeeded();
    await comeBack(app, "2027-01-13T08:30");
    await expectInView(app.control("heading", "After 24 hours"));
  },
);

test("the script's meaning follows each line, and its number stays on one", async () => {
  const app = await startSearch({ name: "Mochi", ...onScreen(360, 640) });
  await saveProfile(app, {
    "Your contact details": "山田花子 ０９０－０１２３－４５６７",
  });
  await openTool(app, "Phone script");
  await app.tap("日本語", "radio");
  const script = app.control("button", /^うちのペット/);
  expect(await script.innerText()).toContain("名前：Mochi\nName: Mochi.\n毛色");
  const digitTops = await script
    .getByText(/^連絡先/)
    .evaluate(({ firstChild: text }) =>
      [...text.data.matchAll(/[０-９]/g)].map(({ index }) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + 1);
        return range.getBoundingClientRect().top;
      }),
    );
  expect([digitTops.length, new Set(digitTops).size]).toEqual([11, 1]);
});
