const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { writeSampleSearch } = require("../sampleSearch");
const { openApp } = require("./openApp");

const NOW = "2027-01-14T18:00:00+09:00";

async function openSample(browser) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "lost-pet-search-"));
  const databaseFile = path.join(folder, "sample.db");
  const now = Date.parse(NOW);
  writeSampleSearch(databaseFile, { now, hoursMissing: 76, callCount: 3 });
  const app = await openApp({
    now: NOW,
    zone: "Asia/Tokyo",
    databaseFile,
    browser,
  });
  fs.rmSync(folder, { recursive: true });
  return app;
}

/** Opens every screen in turn, calling `visit(name, page)` on each. */
async function tour(browser, visit) {
  const app = await openSample(browser);
  // Taps the buttons in turn, or a tab given as [name].
  async function show(name, ...taps) {
    for (const tap of taps) {
      await (Array.isArray(tap) ? app.tap(tap[0], "tab") : app.tap(tap));
    }
    // Long enough for the press to fade and a dialog to appear.
    await app.wait(400);
    await visit(name, app.page);
  }

  await show("after-24-hours");
  await show("earlier-stage", "3–6 hours, earlier");
  await show("contacts", ["Contacts"]);
  await show("no-calls", /^Microchip registry/);
  await show("calls", "Back", /^Public health centre/);
  await show("editor", /^Edit call, Kita/);
  await show("editor-prompts", "Phone script", "Ask them");
  await show("delete-call", "Delete");
  await show("new-call", "Cancel", "Back", "Add contact, Public health centre");
  await app.type("Phone number", "TEL:03-0123-4567（代表）");
  await show("editor-error", "Save");
  await show("tools", "Back", "Discard", ["Tools"]);
  await show("guide", "First-steps guide");
  await show("script", "Back", "Phone script");
  await show("profile", "Edit details");
  await show("unlock", "Back", ["Now"], "Pet found");
  await show("checklist", "Buy");
  await app.wait(10_000);
  await show("found", "Back");
  await show("post", ["Tools"], "Back", "Post template");
  await show("poster", "Back", "Poster template");
  await show("settings", ["Settings"]);
  await show("about", "About");
  await show("welcome", "Back", "Delete everything", "Delete");
  await app.wait(10_000);
  await show("setup", "Start");
  await app.pick("Missing since", "2027-01-14T15:30");
  await app.tap("Cat", "radio");
  await app.type("Name", "Mochi");
  await app.tap("Save");
  await app.tap(/^Write down your pet/, "checkbox");
  await show("now");

  const secondTab = await app.page.context().newPage();
  await secondTab.goto(app.origin);
  await secondTab.getByRole("button", { name: "Try again" }).waitFor();
  await visit("fault", secondTab);
}

module.exports = { openSample, tour };
