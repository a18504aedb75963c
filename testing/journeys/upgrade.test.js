import path from "node:path";
import {
  expectTicked,
  expectValues,
  install,
  openTab,
  openTool,
} from "../owner";

test("what release 1.0 stored is all on screen", async () => {
  const databaseFile = path.join(__dirname, "../fixtures/format-1.db");
  const app = await install({ databaseFile, now: "2027-01-12T20:00:00+09:00" });
  await app.expectControl("heading", "New call");
  await app.expectValue("Notes", "Still on hold");
  await app.tap("Back");
  await app.tap("Discard");

  await app.expectText("Mochi has been missing for");
  await app.expectText("2 days 4 h");
  await app.expectControl(
    "button",
    "Contacted: 3/4 offices, 1 not reached yet",
  );
  await expectTicked(app, /^File a lost-property report/);
  await expectTicked(app, /^Search at a quiet hour/);
  await expectTicked(app, /^Finish anything the registry/, false);

  await openTab(app, "Contacts");
  await app.tap(/^Police, 1 record, 1 day ago/);
  await app.tap(/^Edit call/);
  await expectValues(app, {
    "Office name": "Kita station",
    "Phone number": "+81 3-0123-0110",
    "Reference number": "007",
    Notes: '"Bring ID" 🐈\nRing at 9',
  });
  await app.tap("Back");

  await openTool(app, "Post template");
  await expectValues(app, {
    Headline: "Have you seen Mochi?",
    Where: "Last seen near 北公園.",
  });
  await app.tap("Back");
  await app.tap("Found checklist");
  await expectTicked(app, /^Tell Kita station/);
});
