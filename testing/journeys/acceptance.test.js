import {
  expectStage,
  expectTicked,
  install,
  logCall,
  openTab,
  openTool,
  saveProfile,
  setTestStore,
  startSearch,
  startUnlocked,
} from "../owner";

test("1. a fresh install shows the empty state, and Contacts 0/4", async () => {
  const app = await install();
  await app.expectControl("button", "Start");
  await app.expectText(/Do not enter private land/);
  await app.expectText(/does not promise that your pet will be found/);
  expect(await app.namesOf("tab")).toEqual([
    "Now",
    "Contacts",
    "Tools",
    "Settings",
  ]);
  await openTab(app, "Contacts");
  await app.expectText("Contacted: 0/4 offices");
});

test("2. two and a half hours is the stage 1–3 hours", async () => {
  const app = await startSearch({ since: "2027-01-12T15:30" });
  await expectStage(app, "1–3 hours");
  await app.expectText("2 h 30 min");
  await app.expectText("Next stage in 30 min");
  await expectTicked(app, /^Ask the neighbours/, false);
  expect(await app.namesOf("checkbox")).toHaveLength(6);
});

test("3. exactly 24 hours is the last stage, with the supportive note", async () => {
  const app = await startSearch({ since: "2027-01-11T18:00" });
  await expectStage(app, "After 24 hours");
  await app.expectText("1 day");
  await app.expectText(/Many pets come home after days or weeks/);
});

test("4. tomorrow is refused as the missing time", async () => {
  const app = await startSearch({ since: "2027-01-13T18:00", name: "Mochi" });
  await app.expectText("Time cannot be in the future");
  await app.expectValue("Name", "Mochi");
  await app.tap("Back");
  await app.tap("Discard");
  await app.expectControl("button", "Start");
});

test("5. two police records and a health centre record are 2/4", async () => {
  const app = await startSearch();
  await logCall(app, "Police");
  await logCall(app, "Police");
  await logCall(app, "Public health centre");
  await app.expectControl("button", /^Police, 2 records, today/);
  await openTab(app, "Now");
  await app.expectControl("button", "Contacted: 2/4 offices");
});

test("6. a contact dated three days ago says so", async () => {
  const app = await startSearch();
  await logCall(app, "Police", { date: "2027-01-09" });
  await app.expectText("3 days ago, Sat 9 Jan 2027");
  await app.tap(/^Police/);
  await app.expectControl("button", /^Edit call, 3 days ago/);
  await app.expectText("3 days ago");
});

test("7. a long press copies the script without its empty marks", async () => {
  const app = await startSearch({
    since: "2027-01-12T15:30",
    species: "Cat",
    name: "Mochi",
  });
  await saveProfile(app, {
    "Lost place": "Kita Park",
    "Coat colour": "grey",
    "Your contact details": "090-0123-4567",
  });
  await openTool(app, "Phone script");
  await app.expectText(/Marks: \(not entered\)\./);
  await app.longPress(/^My cat went missing/);
  await app.expectText("Copied");
  expect(await app.clipboard()).toBe(
    "My cat went missing around 15:30 on Tue 12 Jan 2027 near Kita Park. Name: Mochi. Coat: grey. Contact: 090-0123-4567.",
  );
});

test("8. a locked tool opens Unlock, and Contacts still works", async () => {
  const app = await install();
  await openTab(app, "Tools");
  expect(await app.namesOf("button", /locked$/)).toEqual([
    "Post template, locked",
    "Poster template, locked",
    "Found checklist, locked",
  ]);
  await app.tap("Poster template, locked");
  await app.expectControl("heading", "Unlock all features");
  await app.expectText("¥0 (test), paid once");
  await openTab(app, "Contacts");
  await app.tap(/^Police/);
  await app.expectText(/Reports at any hour/);
});

test("9. a purchase removes the locks, also after a restart offline", async () => {
  const app = await startSearch();
  await openTool(app, "Post template, locked");
  await app.tap("Buy");
  await app.expectValue("Headline", "Lost pet");
  await app.tap("Back");
  expect(await app.namesOf("button", /locked$/)).toEqual([]);
  await app.restart();
  await app.goOffline();
  await openTab(app, "Tools");
  await app.expectControl("button", "Poster template");
  expect(await app.namesOf("button", /locked$/)).toEqual([]);
});

test("10. Delete records only keeps the draft", async () => {
  const app = await startUnlocked({ name: "Mochi" });
  await app.tap(/^Check indoors/, "checkbox");
  await logCall(app, "Police", { Notes: "PRIVATE-NOTE" });
  await app.tap(/^Police/);
  await openTool(app, "Post template");
  await app.type("Headline", "KEPT-HEADLINE");
  await app.tap("Save draft");
  await openTab(app, "Settings");
  await app.tap("Delete records only");
  await app.expectText(/pet profile and drafts stay/);
  await app.tap("Delete");
  await app.expectText("Records deleted");
  await openTab(app, "Contacts");
  await app.expectText("Contacted: 0/4 offices");

  const bytes = await app.storedBytes();
  expect(bytes.match(/PRIVATE-NOTE|0-indoors|KEPT-HEADLINE/g)).toEqual([
    "KEPT-HEADLINE",
  ]);
  await app.restart();
  await expectTicked(app, /^Check indoors/, false);
  await app.expectText("Mochi has been missing for");
  await openTool(app, "Post template");
  await app.expectValue("Headline", "KEPT-HEADLINE");
});

// A browser's test store starts afresh at launch, so there the receipt is read
// on Restore. testing/phone/purchases.test.js has the check at launch.
test("11. a paid download unlocks everything as a legacy buyer", async () => {
  const app = await install();
  await setTestStore(app, "Paid download");
  await app.tap("Restore purchases");
  await app.restart();
  await openTab(app, "Settings");
  await app.expectText(/unlocked because you bought the paid app/);
  await openTab(app, "Tools");
  await app.expectControl("button", "Found checklist");
});

test("12. a case, a contact and the script all work offline", async () => {
  const app = await install();
  await app.goOffline();
  await app.tap("Start");
  await app.tap("Save");
  await logCall(app, "Police");
  await app.expectText("Contacted: 1/4 offices");
  await openTool(app, "Phone script");
  await app.expectNoText(/unavailable|network|offline|error/i);
  await app.tap("Copy");
  await app.expectText("Copied");
  expect(await app.clipboard()).toMatch(/^My pet went missing/);
});
