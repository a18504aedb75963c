import {
  expectStage,
  expectTicked,
  install,
  logCall,
  openTab,
  saveProfile,
  startSearch,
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
  await expectTicked(app, /^Show your neighbours a photo/, false);
  expect(await app.namesOf("checkbox")).toHaveLength(5);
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
  await openTab(app, "Tools");
  await app.tap("Phone script");
  await app.expectText(/Marks: \(not entered\)\./);
  await app.longPress(/^My cat went missing/);
  await app.expectText("Copied");
  expect(await app.clipboard()).toBe(
    "My cat went missing around 15:30 on Tue 12 Jan 2027 near Kita Park. Name: Mochi. Coat: grey. Contact: 090-0123-4567.",
  );
});
