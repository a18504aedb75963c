import { fireEvent, screen } from "@testing-library/react-native";
import fs from "node:fs";
import { MIGRATIONS } from "../../database/migrations";
import * as script from "../../helpers/drafts/phoneScript";
import {
  expectTicked,
  install,
  logCall,
  openNewCall,
  openTab,
  openTool,
  saveAs,
  startSearch,
  startUnlocked,
  tapAll,
} from "../owner";
import { disk } from "./sqlite";
import { system } from "./system";

test("a full disk keeps the form, says so, and saves once there is room", async () => {
  const notes = "長".repeat(2000);
  const app = await startSearch();
  await openNewCall(app, "Police");
  disk.setFull(true);
  await app.type("Notes", notes);
  await saveAs(app);
  await app.expectText(/^Not saved: your phone's storage is full/);
  await app.expectValue("Notes", notes);
  disk.setFull(false);
  await app.tap("Save");
  await app.expectControl("button", /^Police, 1 record/);
});

describe("an error goes once the form is written", () => {
  async function openPost() {
    const app = await startUnlocked();
    await openTool(app, "Post template");
    return app;
  }

  test.each([[["Save draft"]], [["Reset to template", "Discard"]]])(
    "by %j, after a full disk",
    async (taps) => {
      const app = await openPost();
      disk.setFull(true);
      await app.type("Description", "長".repeat(500));
      await app.type("Where", "長".repeat(500));
      await app.type("Contact", "長".repeat(500));
      await app.tap("Save draft");
      await app.expectText(/^Not saved: your phone's storage is full/);
      disk.setFull(false);
      await tapAll(app, ...taps);
      await app.expectNoText(/^Not saved/);
    },
  );

  test("by Reset to template, after text that was too long", async () => {
    const app = await openPost();
    await app.type("Headline", "x".repeat(101));
    await app.tap("Save draft");
    await app.expectText(/^Too long/);
    await tapAll(app, "Reset to template", "Discard");
    await app.expectNoText(/^Too long/);
  });

  test("and an earlier success goes once it is not", async () => {
    const app = await openPost();
    await app.tap("Save draft");
    await app.expectText("Draft saved");
    disk.failing = /INTO drafts/;
    await app.type("Where", "By the pond");
    await app.tap("Save draft");
    await app.expectText(/^Not saved/);
    await app.expectNoText("Draft saved");
  });
});

test("after a failed Save the form still comes back from a kill", async () => {
  const app = await startSearch();
  disk.failing = /INTO contactRecords/;
  await logCall(app, "Police", { Notes: "Keep me" });
  await app.expectText(/^Not saved/);
  await app.wait(500);
  await app.kill();
  await app.expectValue("Notes", "Keep me");
});

test("a failing disk does not trap the owner in a form", async () => {
  const app = await startSearch();
  await openNewCall(app, "Police");
  disk.failing = /unsavedForms/;
  await app.type("Notes", "x");
  await app.wait(500);
  await app.expectText(/^Not saved/);
  await app.tap("Back");
  await app.tap("Discard");
  await app.expectText("Contacted: 0/4 offices");
  await openNewCall(app, "Police");
  await app.expectValue("Notes", "");
});

test("a form's copy that failed is tried again on leaving the app", async () => {
  const app = await startSearch();
  await openNewCall(app, "Police");
  disk.failing = /unsavedForms/;
  await app.type("Notes", "Keep me");
  disk.failing = null;
  await app.leave();
  await app.wait(0);
  await app.expectNoText(/^Not saved/);
  await app.kill();
  await app.expectValue("Notes", "Keep me");
});

test("a tick shows before it is written, and rolls back if that fails", async () => {
  const app = await startSearch();
  let release;
  disk.held = new Promise((resolve) => (release = resolve));
  disk.failing = /taskTicks/;
  await app.tap(/^Check indoors/, "checkbox");
  await expectTicked(app, /^Check indoors/);
  release();
  await app.wait(0);
  await expectTicked(app, /^Check indoors/, false);
  await app.expectText(/^Not saved/);
});

test("a delete that fails part-way deletes nothing", async () => {
  const app = await startSearch();
  await logCall(app, "Police");
  disk.failing = /DELETE FROM cases/;
  await openTab(app, "Settings");
  await app.tap("Delete everything");
  await app.tap("Delete");
  await app.expectText(/^Deleting did not finish/);
  expect(disk.query("SELECT * FROM contactRecords")).toHaveLength(1);
});

describe("a database that cannot be used is never replaced", () => {
  async function expectRefusal(app, title) {
    const before = fs.readFileSync(disk.file);
    await app.kill();
    await app.expectControl("heading", title);
    await app.tap("Try again");
    expect(system.restarts).toBe(1);
    expect(fs.readFileSync(disk.file).equals(before)).toBe(true);
  }

  test("written by a newer version", async () => {
    const app = await startSearch();
    disk.query(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    await expectRefusal(app, "Please update the app");
    await app.expectNoText("Erase and start again");
  });

  test("unreadable", async () => {
    const app = await install();
    fs.writeFileSync(disk.file, "damaged ".repeat(1000));
    await expectRefusal(app, "Your search could not be opened");
  });

  test("unless the owner confirms erasing a damaged one", async () => {
    const app = await install();
    fs.writeFileSync(disk.file, "damaged ".repeat(1000));
    await app.kill();
    await app.tap("Erase and start again");
    await app.tap("Cancel");
    expect(disk.contents()).toContain("damaged");
    await app.tap("Erase and start again");
    await app.tap("Delete");
    expect(system.restarts).toBe(1);
    await app.kill();
    await app.expectControl("button", "Start");
  });

  test("with a page that SQLite finds corrupt", async () => {
    const app = await startSearch();
    fs.writeFileSync(disk.file, fs.readFileSync(disk.file).fill(0xff, 4096));
    await expectRefusal(app, "Your search could not be opened");
    await app.expectControl("button", "Erase and start again");
  });

  test.each([
    "SELECT * FROM nowhere",
    "SELECT corrupt FROM cases",
    "UPDATE cases SET status = 'lost'",
    "SELECT json('{')",
  ])("or offered for erasing, when our own %s fails half-way", async (sql) => {
    const app = await startSearch({ name: "Mochi" });
    MIGRATIONS.push((db) => db.execAsync(`DELETE FROM pets; ${sql}`));
    await expectRefusal(app, "Your search could not be opened").finally(() =>
      MIGRATIONS.pop(),
    );
    await app.expectNoText("Erase and start again");
    await app.kill();
    await app.expectText("Mochi has been missing for");
  });
});

test("a rendering error shows a way back, and what was typed survives", async () => {
  const app = await startSearch();
  await openNewCall(app, "Police");
  await app.type("Notes", "Keep me");
  console.error.mockImplementation(() => {});
  const broken = jest.spyOn(script, "scriptParts").mockImplementation(() => {
    throw new Error("Broken on purpose");
  });
  await app.tap("Phone script");
  broken.mockRestore();
  await app.expectControl("heading", "This screen ran into a problem");
  await app.tap("Back to Now");
  await expectTicked(app, /^Check indoors/, false);
  await openNewCall(app, "Police");
  await app.expectValue("Notes", "Keep me");
});

describe("during a slow Save", () => {
  async function typeWhileSaving(app, label, text) {
    let release;
    disk.held = new Promise((resolve) => (release = resolve));
    await app.tap("Save");
    await app.type(label, text);
    release();
    await app.wait(500);
    await app.expectValue(label, text);
  }

  test("typing is kept, and saving again makes no second call", async () => {
    const app = await startSearch();
    await openNewCall(app, "Police");
    await app.type("Notes", "Ring");
    await app.tap("No answer", "radio");
    await typeWhileSaving(app, "Notes", "Ring at nine");
    await app.kill();
    await app.tap("Save");
    expect(disk.query("SELECT notes FROM contactRecords")).toEqual([
      { notes: "Ring at nine" },
    ]);
  });

  test("typing leaves a plan's note as it was", async () => {
    const app = await startSearch();
    await logCall(app, "Police", {
      "Office name": "Kita",
      Notes: "Ask for the desk",
      outcome: "Not called yet",
    });
    await openNewCall(app, "Police");
    await app.tap("Kita");
    await app.tap("No answer", "radio");
    let release;
    disk.held = new Promise((resolve) => (release = resolve));
    await app.tap("Save");
    await app.type("Notes", "Engaged");
    release();
    await app.wait(500);
    await app.expectValue("Notes", "Engaged");
    await app.expectText("Ask for the desk");
  });

  test("a form covered by another screen still works afterwards", async () => {
    let release;
    const app = await startSearch();
    await openNewCall(app, "Police");
    await app.tap("Phone script");
    await app.tap("No answer", "radio");
    disk.held = new Promise((resolve) => (release = resolve));
    await app.tap("Save");
    await app.tap("Edit details");
    release();
    await app.wait(500);
    await app.tap("Back");
    await app.type("Notes", "Later");
    await app.tap("Save");
    expect(disk.query("SELECT notes FROM contactRecords")).toEqual([
      { notes: "Later" },
    ]);
  });

  test("a second Save asks nothing", async () => {
    const app = await startSearch();
    await openNewCall(app, "Police");
    disk.held = new Promise(() => {});
    await app.tap("Save");
    await app.tap("No answer", "radio");
    await app.tap("Save");
    await app.expectNoText("How did it go?");
  });

  test("typing in the profile is kept", async () => {
    const app = await startSearch();
    await app.tap("Pet profile");
    await typeWhileSaving(app, "Name", "Mochi");
    await app.tap("Save");
    await app.expectText("Mochi has been missing for");
  });
});

test("a new search that fails part-way loses nothing of the first", async () => {
  const app = await startSearch({ since: "2027-01-12T14:00" });
  await logCall(app, "Police", { "Office name": "Kita", Notes: "Keep me" });
  await openTab(app, "Now");
  await tapAll(app, "Pet found", "Cancel", "Missing again", "New search");
  const before = disk.query(
    "SELECT * FROM cases, contactRecords, offices, taskTicks",
  );
  disk.failing = /INTO pets/;
  await app.tap("Save");
  await app.expectText(/^Not saved/);
  expect(before).toHaveLength(1);
  expect(
    disk.query("SELECT * FROM cases, contactRecords, offices, taskTicks"),
  ).toEqual(before);
});

test("a refused copy is not reported as done", async () => {
  const app = await startSearch();
  await logCall(app, "Police");
  system.refusesToCopy = true;
  await app.tap("Copy the log");
  await app.expectText("Could not copy. Try again.");
});

test("of two quick taps on a tick, the later shows while the earlier is written", async () => {
  const app = await startSearch();
  const releases = [];
  const hold = () =>
    (disk.held = new Promise((resolve) => releases.push(resolve)));
  hold();
  await app.tap(/^Check indoors/, "checkbox");
  await app.tap(/^Check indoors/, "checkbox");
  // One statement at a time, through both transactions.
  for (let step = 0; step < 8; step++) {
    hold();
    releases.shift()();
    await app.wait(0);
    await expectTicked(app, /^Check indoors/, false);
  }
  expect(disk.query("SELECT done FROM taskTicks")).toEqual([{ done: 0 }]);
});

test("text that the keyboard commits once Save's dialog is open is not dropped", async () => {
  const app = await startSearch();
  await openNewCall(app, "Police");
  const notes = screen.getByLabelText("Notes");
  await app.tap("Save");
  fireEvent.changeText(notes, "保健所へ");
  await app.tap("No answer", "radio");
  await app.tap("Save");
  expect(disk.query("SELECT notes FROM contactRecords")).toEqual([
    { notes: "保健所へ" },
  ]);
});
