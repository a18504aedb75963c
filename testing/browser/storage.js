// expo-sqlite keeps a pool of files in the origin's private file system, each
// behind a header that starts with its name. These reach them directly.
const fs = require("node:fs");

function visitPool(page, replacement) {
  return page.evaluate(async (base64) => {
    const HEADER_BYTES = 4096;
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle("expo-sqlite");
    let text = "";
    for await (const handle of pool.values()) {
      const file = await handle.getFile();
      const header = await file.slice(0, HEADER_BYTES).arrayBuffer();
      text += await file.text();
      if (base64 && new TextDecoder().decode(header).includes(".db\0")) {
        const bytes = Uint8Array.from(atob(base64), (c) => c.charCodeAt(0));
        const writer = await handle.createWritable();
        await writer.write(new Blob([header, bytes]));
        await writer.close();
      }
    }
    return base64 ? null : text;
  }, replacement);
}

// A page of the same origin where the app does not hold its files open.
async function leaveApp(page, origin) {
  await page.goto(`${origin}/metadata.json`);
  await Promise.all(page.workers().map((each) => each.waitForEvent("close")));
}

async function readStoredBytes(page, origin) {
  await leaveApp(page, origin);
  return visitPool(page);
}

/** Puts a database file in the place of the app's own. */
async function installDatabase(page, origin, file) {
  await page.goto(origin);
  await page.getByRole("tablist").waitFor();
  await leaveApp(page, origin);
  await visitPool(page, fs.readFileSync(file, "base64"));
}

module.exports = { installDatabase, readStoredBytes };
