const axe = require("axe-core");
const { wordsIn } = require("../words");
const { withLargeText } = require("./largeText");
const { findOnTour, openSample } = require("./tour");

async function seriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function layoutFaults(page) {
  return page.evaluate(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (node) => node.checkVisibility() && !node.closest("[aria-hidden=true]"),
      );
    const box = (node) => node.getBoundingClientRect();
    const say = (fault) => (node) =>
      `${fault}: ${node.ariaLabel ?? node.innerText}`;
    const controls =
      "button, input, textarea, [role=checkbox], [role=radio], [role=tab]";
    return [
      ...shown(controls)
        .filter((node) => Math.min(box(node).width, box(node).height) < 47.5)
        .map(say("under 48 dp")),
      ...shown(`${controls}, [dir]`)
        .filter(
          (node) => box(node).left < -1 || box(node).right > innerWidth + 1,
        )
        .map(say("off the screen")),
      ...shown("div[dir], h1, h2")
        // A done task is shortened to one line on purpose.
        .filter((node) => getComputedStyle(node).textOverflow !== "ellipsis")
        .filter((node) => node.scrollWidth > node.clientWidth + 1)
        .map(say("clipped")),
    ];
  });
}

const wrappedHeaders = (page) =>
  page
    .locator("h1")
    .evaluateAll((headers) =>
      headers.filter((h) => h.offsetHeight > 30).map((h) => h.innerText),
    );

test.each([
  ["light", "en"],
  ["dark", "ja"],
])(
  "axe finds nothing serious on any screen in %s, %s",
  async (colorScheme, language) => {
    expect(
      await findOnTour(
        { language, browser: { colorScheme } },
        seriousViolations,
      ),
    ).toEqual([]);
  },
);

test.each(["en", "ja"])(
  "in %s every screen holds at 320 px wide, also at 200% text",
  async (language) => {
    const viewport = { width: 320, height: 568 };
    const found = await findOnTour(
      { language, browser: { viewport } },
      async (page) => {
        const faults = await layoutFaults(page);
        // Japanese has no spaces, so a header that wraps breaks inside a word.
        if (language === "ja") faults.push(...(await wrappedHeaders(page)));
        await withLargeText(page, async () => {
          faults.push(...(await layoutFaults(page)));
        });
        return faults;
      },
    );
    expect(found).toEqual([]);
  },
);

test.each(["en", "ja"])(
  "in %s the dialog on Save holds 20 offices at 320 px and 200% text",
  async (language) => {
    const t = wordsIn(language);
    const browser = { viewport: { width: 320, height: 568 } };
    const app = await openSample({ language, callCount: 480, browser });
    await app.tap(t("tabs.ContactsTab"), "tab");
    await app.tap(t("contacts.add", { kind: t("kinds.health.title") }));
    await app.tap(t("common.save"));
    await app.tap(t("outcome.spoke"), "radio");
    expect(await app.namesOf("radio", /03-0123/)).toHaveLength(20);
    await withLargeText(app.page, async () => {
      expect(await layoutFaults(app.page)).toEqual([]);
      expect(await seriousViolations(app.page)).toEqual([]);
      await app.tap(t("party.office.new"), "radio");
    });
    await app.expectControl("tab", t("tabs.ContactsTab"));
  },
);

test("a refused Save scrolls its first error into view", async () => {
  const app = await openSample({
    browser: { viewport: { width: 320, height: 568 } },
  });
  await app.tap("Pet profile");
  await app.type("Collar or microchip", "9".repeat(201));
  await app.type("Lost place", "Kita Park");
  await app.tap("Save");
  await app.page.waitForFunction(() => {
    const { top, bottom } = document
      .querySelector("[role=alert]")
      .getBoundingClientRect();
    return top > 0 && bottom < innerHeight;
  });
  await app.expectText(/^Too long by 1 character/);
});
