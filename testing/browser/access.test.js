const axe = require("axe-core");
const { withLargeText } = require("./largeText");
const { openSample, tour } = require("./tour");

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
      ...shown(`${controls}, [dir=auto]`)
        .filter(
          (node) => box(node).left < -1 || box(node).right > innerWidth + 1,
        )
        .map(say("off the screen")),
      ...shown("div[dir=auto], h1, h2")
        .filter((node) => node.scrollWidth > node.clientWidth + 1)
        .map(say("clipped")),
    ];
  });
}

/** What `inspect(page)` finds on every screen, each under the screen's name. */
async function findOnTour(browser, inspect) {
  const found = [];
  await tour(browser, async (name, page) => {
    found.push(...(await inspect(page)).map((fault) => `${name}: ${fault}`));
  });
  return found;
}

test.each(["light", "dark"])(
  "axe finds nothing serious on any screen in %s",
  async (colorScheme) => {
    expect(await findOnTour({ colorScheme }, seriousViolations)).toEqual([]);
  },
);

test("every screen holds at 320 px wide, also at 200% text", async () => {
  const viewport = { width: 320, height: 568 };
  const found = await findOnTour({ viewport }, async (page) => {
    const faults = await layoutFaults(page);
    await withLargeText(page, async () => {
      faults.push(...(await layoutFaults(page)));
    });
    return faults;
  });
  expect(found).toEqual([]);
});

test("the stage, the card and the first task fit without scrolling", async () => {
  const STATUS_AND_HOME_BARS = 47 + 34;
  const app = await openSample();
  const task = await app.control("checkbox").first().boundingBox();
  const tabs = await app.control("tablist").boundingBox();
  expect(task.y + task.height).toBeLessThan(tabs.y - STATUS_AND_HOME_BARS);
});

test("a refused Save scrolls its first error into view", async () => {
  const app = await openSample({ viewport: { width: 320, height: 568 } });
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
