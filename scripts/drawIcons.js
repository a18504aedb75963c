// Draws the icons and the splash from assets/mark.svg.
const fs = require("node:fs");
const path = require("node:path");
const { chromium } = require("playwright-core");
const { android } = require("../app.config");
const { launchOptions } = require("../testing/browser/chromium");

const assets = path.join(__dirname, "../assets");
const brand = android.adaptiveIcon.backgroundColor;

// `fill` is the mark's share of the width. Android crops its adaptive icon
// and its splash to a circle.
const PICTURES = {
  "icon.png": { size: 1024, fill: 0.7, background: brand },
  "favicon.png": { size: 48, fill: 0.85, background: brand },
  "adaptive-icon.png": { size: 1024, fill: 0.48 },
  "splash.png": { size: 1024, fill: 0.8 },
  "mark.png": { size: 384, fill: 1 },
};

async function drawIcons() {
  const mark = fs.readFileSync(path.join(assets, "mark.svg"), "utf8");
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  for (const [name, { size, fill, background }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center;
        background: ${background ?? "none"}">
        <div style="display: grid; width: ${fill * size}px">${mark}</div>`);
    await page.screenshot({
      path: path.join(assets, name),
      omitBackground: !background,
    });
  }
  await browser.close();
}

drawIcons();
