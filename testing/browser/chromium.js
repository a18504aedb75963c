const fs = require("node:fs");
const path = require("node:path");

const ON_PATH = ["chromium", "chromium-browser", "google-chrome"];

function findOnPath() {
  return process.env.PATH.split(path.delimiter)
    .flatMap((folder) => ON_PATH.map((name) => path.join(folder, name)))
    .find((file) => fs.existsSync(file));
}

/** Playwright's launch options for CHROME_PATH, or the installed browser. */
function launchOptions() {
  const executablePath = process.env.CHROME_PATH ?? findOnPath();
  return executablePath ? { executablePath } : { channel: "chrome" };
}

module.exports = { launchOptions };
