// Photographs every screen of the web export into build/screens: light, dark,
// and 320 px wide at 200% text. The README's few are copied to docs/screens.
const fs = require("node:fs");
const path = require("node:path");
const { withLargeText } = require("../testing/browser/largeText");
const { closeApps } = require("../testing/browser/openApp");
const { tour } = require("../testing/browser/tour");

const ALL = path.join(__dirname, "../build/screens");
const DOCS = path.join(__dirname, "../docs/screens");
const IN_README = [
  "light-now",
  "light-contacts",
  "light-calls",
  "light-editor",
  "dark-after-24-hours",
];

const photograph = (page, name) =>
  page.screenshot({ path: path.join(ALL, `${name}.png`) });

async function takeScreenshots() {
  await Promise.all([
    ...["light", "dark"].map((colorScheme) =>
      tour({ colorScheme }, (name, page) =>
        photograph(page, `${colorScheme}-${name}`),
      ),
    ),
    tour({ viewport: { width: 320, height: 640 } }, (name, page) =>
      withLargeText(page, () => photograph(page, `large-${name}`)),
    ),
  ]);
  for (const name of IN_README) {
    fs.cpSync(path.join(ALL, `${name}.png`), path.join(DOCS, `${name}.png`));
  }
}

takeScreenshots().finally(closeApps);
