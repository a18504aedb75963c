// Photographs every screen of the web export into build/screens, in each
// language: light, dark, and 320 px wide at 200% text. The README's few are
// copied to docs/screens.
const fs = require("node:fs");
const path = require("node:path");
const { withLargeText } = require("../testing/browser/largeText");
const { closeApps } = require("../testing/browser/openApp");
const { tour } = require("../testing/browser/tour");
const { LOCALES } = require("../testing/words");

const ALL = path.join(__dirname, "../build/screens");
const DOCS = path.join(__dirname, "../docs/screens");
const IN_README = [
  "en-light-after-24-hours",
  "en-light-match",
  "en-light-editor",
  "en-dark-calls",
  "ja-light-now",
];

const photograph = (page, name) =>
  page.screenshot({ path: path.join(ALL, `${name}.png`) });

const photographTours = (language) =>
  Promise.all([
    ...["light", "dark"].map((colorScheme) =>
      tour({ language, browser: { colorScheme } }, (name, page) =>
        photograph(page, `${language}-${colorScheme}-${name}`),
      ),
    ),
    tour(
      { language, browser: { viewport: { width: 320, height: 640 } } },
      (name, page) =>
        withLargeText(page, () =>
          photograph(page, `${language}-large-${name}`),
        ),
    ),
  ]);

async function takeScreenshots() {
  for (const language of Object.keys(LOCALES)) await photographTours(language);
  for (const name of IN_README) {
    fs.cpSync(path.join(ALL, `${name}.png`), path.join(DOCS, `${name}.png`));
  }
}

takeScreenshots().finally(closeApps);
