import {
  comeBack,
  expectStage,
  expectTicked,
  install,
  logCall,
  MINUTE,
  openTab,
  openTool,
  saveAs,
  saveProfile,
  startSearch,
  tapAll,
} from "../owner";

const CENTRES = /^Reach the health centre/;
const CENTRES_LEFT = /^Reach the welfare centre too/;
const POLICE = /^File a lost-property report/;
const CHIP = /^Check the microchip/;

test("the first task is two taps from a fresh install", async () => {
  const app = await install();
  await app.tap("Start");
  await app.expectText(/Do not enter private land/);
  await app.tap("Save");
  await expectTicked(app, /^Check indoors/, false);
  await expectStage(app, "Up to 1 hour");
  expect(app.taps).toBe(2);
});

test.each([
  ["30 min ago", "30 min", "Up to 1 hour"],
  ["1 h ago", "1 h", "1–3 hours"],
  ["3 h ago", "3 h", "3–6 hours"],
])("the quick choice %s needs no picker", async (choice, elapsed, stage) => {
  const app = await install();
  await app.tap("Start");
  await app.wait(20_000);
  await app.tap(choice, "radio");
  await app.expectControl("radio", choice, { checked: true });
  await app.tap("Continue");
  await expectStage(app, stage);
  await app.expectText(elapsed);
});

test("23:40 picked at 00:15 is refused, with yesterday offered", async () => {
  const app = await startSearch({
    now: "2027-01-12T00:15:00+09:00",
    since: "2027-01-12T23:40",
    species: "Dog",
  });
  await app.expectControl("alert", undefined);
  await app.expectText("Time cannot be in the future");
  await app.expectControl("radio", "Dog", { checked: true });
  await app.tap("Use this time yesterday");
  await app.tap("Save");
  await app.expectText("35 min");
});

test("a picked time stays put through minute ticks", async () => {
  const app = await install();
  await app.tap("Start");
  await app.pick("Missing since", "2027-01-11T21:00");
  await app.wait(2 * MINUTE);
  await app.tap("Save");
  await app.expectText("21 h 2 min");
});

test("the stage turns on screen, says so, and carries office ticks over", async () => {
  const app = await startSearch({ since: "2027-01-12T17:02", species: "Dog" });
  await app.tap(CENTRES, "checkbox");
  await app.tap(/^Search on foot the way/, "checkbox");
  await app.wait(MINUTE);
  await app.expectText("59 min");
  await app.wait(MINUTE - 20_000);
  await expectStage(app, "Up to 1 hour");
  await app.wait(20_000);
  await expectStage(app, "1–3 hours");
  await expectTicked(app, CENTRES);
  await expectTicked(app, /^Search the parks/, false);
});

test("correcting the time changes the stage at once and keeps ticks", async () => {
  const app = await startSearch();
  await app.tap(/^Check indoors/, "checkbox");
  await app.tap(/Edit the missing time$/);
  await app.pick("Missing since", "2027-01-12T11:00");
  await app.tap("Save");
  await expectStage(app, "6–12 hours");
  await app.tap(/Edit the missing time$/);
  await app.tap("Just now", "radio");
  await app.tap("Save");
  await expectTicked(app, /^Check indoors/);
});

test("other stages are read-only, with one tap back", async () => {
  const app = await startSearch({ since: "2027-01-12T14:00" });
  await app.tap("12–24 hours, upcoming");
  await app.expectText("12–24 hours, upcoming");
  await app.expectText("Put up posters, with permission");
  expect(await app.namesOf("checkbox")).toEqual([]);
  await app.tap("Up to 1 hour, earlier");
  await app.expectText("Up to 1 hour, earlier");
  await expectStage(app, "3–6 hours");
  await app.tap("Back to the current stage");
  await expectTicked(app, CHIP, false);
});

test("a cat missing 50 hours: daily tasks reopen, one-off ticks stay", async () => {
  const app = await startSearch({ since: "2027-01-10T16:00", species: "Cat" });
  const search = /^Search at a quiet hour/;
  await app.expectText("2 days 2 h");
  for (const task of [POLICE, CENTRES, CHIP, search]) {
    await app.tap(task, "checkbox");
  }
  await app.leave();
  await app.returnAt("2027-01-13T03:58:00+09:00");
  await app.expectText("4 of 14 done");
  await app.wait(2 * MINUTE);
  await expectTicked(app, search, false);
  await app.restart();
  for (const task of [POLICE, CENTRES, CHIP]) await expectTicked(app, task);
  await app.tap(search, "checkbox");
  await expectTicked(app, search);
});

test("an office task shows what is logged and leads there", async () => {
  const app = await startSearch({ since: "2027-01-10T16:00" });
  await logCall(app, "Police", { date: "2027-01-10" });
  await openTab(app, "Now");
  await app.expectControl("button", "Public health centre, not contacted yet");
  await expectTicked(app, POLICE);
  await app.tap(POLICE, "checkbox");
  await openTab(app, "Tools");
  await openTab(app, "Now");
  await app.tap("Police, 2 days ago");
  await app.expectControl("button", /^Edit call, 2 days ago/);
  await app.tap("Back");
  await expectTicked(app, /^Finish your report to the police/, false);
});

test("a clock set back before the loss shows 0 min", async () => {
  const app = await startSearch({ since: "2027-01-12T14:00" });
  await app.leave();
  await app.returnAt("2027-01-11T09:00:00+09:00");
  await app.expectText("0 min");
  await expectStage(app, "Up to 1 hour");
});

test("Pet found stops the clock and the reminders, and can be undone", async () => {
  const app = await startSearch({ since: "2027-01-12T14:00", name: "Mochi" });
  await logCall(app, "Police", { outcome: "No answer" });
  await openTab(app, "Now");
  await app.tap("Pet found");
  await app.restart();
  await app.returnAt("2027-01-13T18:00:30+09:00");
  await app.expectText("Mochi was missing for");
  await app.expectText("4 h");
  await app.expectText(/small meals at first, and see a vet/);
  await app.expectControl("button", "Contacted: 1/4 offices");
  await app.tap("Still searching");
  await app.tap("Cancel");
  await app.expectText("4 h");
  await app.tap("Still searching");
  await app.tap("Resume");
  await app.expectText("1 day 4 h");
  await app.expectControl(
    "button",
    "Contacted: 1/4 offices, 1 not reached yet",
  );
});

test("a screen that needs a case is reached through Setup", async () => {
  const app = await install();
  await openTool(app, "Phone script");
  await app.tap("Save");
  await app.expectText(/^My pet went missing around 18:00/);
  await app.tap("Back");
  await app.expectControl("heading", "Tools");
});

const taskNames = async (app) =>
  (await app.namesOf("checkbox")).map((name) => name.split(". ")[0]);

async function reopenNow(app) {
  await openTab(app, "Contacts");
  await openTab(app, "Now");
}

test("a ticked task stays put, and sinks to one line when Now is next opened", async () => {
  const app = await startSearch();
  const [first, ...rest] = await taskNames(app);
  await app.tap(/^Search on foot/, "checkbox");
  await app.wait(MINUTE);
  expect(await taskNames(app)).toEqual([first, ...rest]);
  await reopenNow(app);
  expect(await taskNames(app)).toEqual([...rest, first]);
  await app.expectNoText(/^Work slowly outward/);
  await app.tap(first, "checkbox");
  await expectTicked(app, /^Search on foot/, false);
});

test("the town hall's tick stays in its stage, and the vets' lasts a week", async () => {
  const app = await startSearch({ since: "2027-01-12T14:00" });
  await app.tap(/^Ring nearby vets/, "checkbox");
  await comeBack(app, "2027-01-12T21:00");
  await app.tap(/^Tell the town hall/, "checkbox");
  await comeBack(app, "2027-01-13T15:00");
  await expectTicked(
    app,
    /^Ring nearby vets.*Opens again at 04:00 on Tue 19 Jan$/,
  );
  await app.expectNoText(/^Tell the town hall/);
  await comeBack(app, "2027-01-19T04:00");
  await expectTicked(app, /^Ring nearby vets.*Every week/, false);
  await app.expectNoText(/^Tell the town hall/);
});

test("choosing a species keeps the ticks, and a choice can be cleared", async () => {
  const app = await startSearch();
  await app.tap(/^Search on foot/, "checkbox");
  await app.tap(/^If you see your pet/, "checkbox");
  await app.tap("Pet profile");
  for (const choice of ["Dog", "Large", "Large"])
    await app.tap(choice, "radio");
  await app.tap("Save");
  await app.expectText("2 of 7 done");
  await expectTicked(app, /^Search on foot the way your dog ran/);
  await app.tap("Pet profile");
  await app.expectControl("radio", "Large", { checked: false });
  await app.tap("Dog", "radio");
  await app.tap("Save");
  await app.expectText("Your pet has been missing for");
});

test("travelling west does not reopen the day's tasks", async () => {
  const app = await startSearch({
    now: "2027-01-12T09:00:00+09:00",
    since: "2027-01-10T16:00",
  });
  await app.tap(/^Read the centres/, "checkbox");
  await app.returnAt("2027-01-12T14:30:00Z");
  await app.restart("Europe/London");
  await expectTicked(app, /^Read the centres/);
});

test("the centres ticked by hand at night stay open until calls get through", async () => {
  const app = await startSearch({ now: "2027-01-12T22:00:00+09:00" });
  await app.tap(CENTRES, "checkbox");
  await comeBack(app, "2027-01-13T08:30");
  expect((await taskNames(app))[1]).toMatch(CENTRES);
  await app.expectText("Still to do: a call that gets through");
  await app.expectText("1 of 11 done");
  for (const kind of ["Public health centre", "Animal welfare centre"]) {
    await app.tap(`${kind}, log the call`);
    await saveAs(app);
  }
  await app.expectText("1 of 11 done");
  expect((await taskNames(app)).at(-1)).toMatch(CENTRES);
});

test.each([
  ["edited to no answer", [["No answer", "radio"], ["Save"]]],
  ["deleted", [["Delete"], ["Delete"]]],
])("the call that ticked a task opens it again when %s", async (_, taps) => {
  const app = await startSearch({ since: "2027-01-12T14:00" });
  await logCall(app, "Public health centre");
  await openTab(app, "Now");
  await expectTicked(app, CENTRES_LEFT, false);
  await logCall(app, "Animal welfare centre");
  await app.restart();
  await expectTicked(app, CENTRES);
  await openTab(app, "Contacts");
  await app.tap(/^Animal welfare centre/);
  await app.tap(/^Edit call/);
  for (const tap of taps) await app.tap(...tap);
  await openTab(app, "Now");
  await expectTicked(app, CENTRES_LEFT, false);
});

test("leaving Now returns to the current stage", async () => {
  const app = await startSearch({ since: "2027-01-12T14:00" });
  await app.tap("12–24 hours, upcoming");
  await reopenNow(app);
  await app.expectNoText("12–24 hours, upcoming");
  await expectTicked(app, CHIP, false);
});

test("with every task ticked, Now points to the call or the match that is left", async () => {
  const app = await startSearch({
    now: "2027-01-18T10:00:00+09:00",
    since: "2027-01-10T10:00",
  });
  for (const kind of [
    "Public health centre",
    "Animal welfare centre",
    "Police",
  ])
    await logCall(app, kind);
  await openTab(app, "Now");
  await comeBack(app, "2027-01-20T10:00");
  for (const name of await taskNames(app)) {
    if (!CENTRES.test(name) && !POLICE.test(name))
      await app.tap(new RegExp(`^${name.slice(0, 24)}`), "checkbox");
  }
  await app.expectText(/^The tasks are ticked, but 2 calls are due/);
  await comeBack(app, "2027-01-20T22:00");
  await app.expectText(
    /2 calls are still to make. Most offices open at 08:30 on Thu 21 Jan/,
  );
  await logCall(app, "Public health centre", { outcome: "Possible match" });
  await logCall(app, "Animal welfare centre", { answers: [/^No/] });
  await openTab(app, "Now");
  await app.expectText(/What matters now is the possible match/);
  await app.tap(/^Possible match at/);
  await saveAs(app, "Nothing more to do");
  await app.expectText(/^All done for today/);
});

test("over Golden Week, searching comes before the closed centres", async () => {
  const app = await startSearch({
    now: "2027-04-30T22:00:00+09:00",
    species: "Cat",
  });
  await app.expectText(
    /closed until 08:30 on Thu 6 May. The police take reports at any hour/,
  );
  await saveProfile(app, {
    "Coat colour": "grey",
    "Your contact details": "090-0123-4567",
  });
  await logCall(app, "Police");
  await openTab(app, "Now");
  await comeBack(app, "2027-05-03T10:00");
  expect((await taskNames(app))[0]).toMatch(/^Search at a quiet hour/);
  expect((await taskNames(app)).at(-4)).toMatch(CENTRES);
  await app.expectNoText(/The police take reports/);
  await comeBack(app, "2027-05-06T08:30");
  expect((await taskNames(app))[0]).toMatch(CENTRES);
});

test("a start on day 3 asks for the description first, and the profile ticks it", async () => {
  const app = await startSearch({
    now: "2027-01-12T10:00:00+09:00",
    since: "2027-01-09T18:00",
  });
  const describe = /^Write down your pet’s description/;
  expect((await taskNames(app))[0]).toMatch(describe);
  await app.expectText(/no chip, just tick this away/);
  await saveProfile(app, { "Coat colour": "grey" });
  await expectTicked(app, describe, false);
  await app.tap("Write it down");
  await app.type("Your contact details", "090-0123-4567");
  await app.tap("Save");
  await app.restart();
  await expectTicked(app, describe);
  await app.tap(describe, "checkbox");
  await tapAll(app, /Edit the missing time$/, "Save");
  await saveProfile(app, { Breed: "Shiba" });
  await expectTicked(app, /^Check your pet’s description/, false);
});

test("clearing what ticked the description opens it again", async () => {
  const app = await startSearch({ since: "2027-01-12T16:00" });
  await saveProfile(app, {
    "Coat colour": "grey",
    "Your contact details": "090-0123-4567",
  });
  await saveProfile(app, { "Coat colour": "", "Your contact details": "" });
  await expectTicked(app, /^Write down your pet’s description/, false);
});

test("a tick made by hand shows in another stage", async () => {
  const app = await startSearch({ since: "2027-01-12T14:00" });
  await app.tap(POLICE, "checkbox");
  await app.tap("1–3 hours, earlier");
  await app.expectText("Ticked");
  await app.expectText("Still to do: a call that gets through");
});

test("a daily task ticked at 03:50 says the hour at which it opens", async () => {
  const app = await startSearch({
    now: "2027-01-12T03:50:00+09:00",
    since: "2027-01-09T18:00",
  });
  await app.tap(/^Read the centres/, "checkbox");
  await app.expectText("Opens again at 04:00");
});

test("Just now is not chosen five hours later, and can be chosen afresh", async () => {
  const app = await install();
  await app.tap("Start");
  await app.tap("Just now", "radio");
  await comeBack(app, "2027-01-12T23:00");
  await app.expectControl("radio", "Just now", { checked: false });
  await app.tap("Just now", "radio");
  await app.expectControl("radio", "Just now", { checked: true });
  await app.type("Name", "Princess Mimosa");
  await app.tap("Save");
  await app.expectText("Princess Mimosa has been missing for");
  await app.expectText("0 min");
});

test("a late start still checks indoors, until the stage in which that is ticked ends", async () => {
  const app = await startSearch({ since: "2027-01-12T15:00", species: "Cat" });
  await app.tap(/^Check indoors/, "checkbox");
  await app.restart();
  await expectTicked(app, /^Check indoors/);
  await comeBack(app, "2027-01-12T21:30");
  await app.expectText("0 of 11 done");
  await app.expectNoText(/^Check indoors/);
});

test("the centres move up for an owner who comes back once they have opened", async () => {
  const app = await startSearch({
    now: "2027-01-12T07:00:00+09:00",
    since: "2027-01-10T10:00",
  });
  await app.restart();
  expect((await taskNames(app)).at(-3)).toMatch(CENTRES);
  await comeBack(app, "2027-01-12T09:00");
  await app.expectNoText(/^Usually closed until/);
  expect((await taskNames(app))[1]).toMatch(CENTRES);
});

test("the night has its own line", async () => {
  const app = await startSearch({ now: "2027-01-12T22:58:00+09:00" });
  const night = "Go out only with company, and get some sleep.";
  await app.expectNoText(night);
  await app.wait(2 * MINUTE);
  await app.expectText(night);
  await comeBack(app, "2027-01-13T04:59");
  await app.expectText(night);
  await comeBack(app, "2027-01-13T05:00");
  await app.expectNoText(night);
});

test("a week's task that joins on screen goes last, until Now is next opened", async () => {
  const app = await startSearch({
    now: "2027-01-12T10:00:00+09:00",
    since: "2027-01-09T10:01",
    species: "Dog",
  });
  const before = await taskNames(app);
  const ring = "Report to the next ring of centres and police";
  await app.wait(2 * MINUTE);
  expect(await taskNames(app)).toEqual([...before, ring]);
  await reopenNow(app);
  expect((await taskNames(app))[4]).toBe(ring);
});

test("a new search is offered on Now only after 30 days with no tick or call", async () => {
  const app = await startSearch({ since: "2026-12-01T10:00" });
  const offer = "Start a new search";
  await app.expectNoText(offer);
  await comeBack(app, "2027-02-01T10:00");
  await app.tap(/^Read the centres/, "checkbox");
  await comeBack(app, "2027-03-02T10:00");
  await app.expectNoText(offer);
  await logCall(app, "Police");
  await openTab(app, "Now");
  await comeBack(app, "2027-04-01T09:59");
  await app.expectNoText(offer);
  await comeBack(app, "2027-04-01T10:02");
  await app.expectText(offer);
});
