import {
  answer,
  comeBack,
  expectTicked,
  expectValues,
  fillIn,
  logCall,
  openNewCall,
  openTab,
  saveAs,
  saveProfile,
  startOnMonday,
  startSearch,
  tapAll,
} from "../owner";

const HEALTH = "Public health centre";
const KITA = { "Office name": "Kita", "Phone number": "03-0123-4567" };
const MINAMI = { "Office name": "Minami", "Phone number": "03-0123-9999" };
const NO_ANSWER = { outcome: "No answer" };

const openList = (app) => app.tap(/^Public health centre, /);
const callButtons = (app) => app.namesOf("button", /^Call (?!today)/);

test("a number saved in a hurry is asked about, and can still become a plan", async () => {
  const app = await startOnMonday();
  await openNewCall(app, HEALTH);
  await app.type("Phone number", "03-0123-4567");
  await tapAll(app, "Save", "Keep editing", "Save");
  await app.expectControl("heading", "How did it go?");
  await answer(app, "Spoke to them");
  await openList(app);
  await app.tap(/^Edit call/);
  await app.tap("Not called yet", "radio");
  await app.expectText("This does not count as contacted.");
  await app.tap("Save");
  await app.restart();
  await app.expectControl(
    "button",
    "Contacted: 0/4 offices, 1 not reached yet",
  );
});

test("one dialog asks both questions in turn, and the last answer saves", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, { ...KITA, ...NO_ANSWER });
  await openNewCall(app, HEALTH);
  await app.type("Notes", "They rang back");
  await app.tap("Save");
  await answer(app, "Spoke to them");
  await answer(app, /^Kita/);
  await app.expectControl(
    "button",
    `${HEALTH}, 2 records, today, Mon 18 Jan 2027`,
  );
});

test("two offices on one number stay apart, each with its own reference", async () => {
  const app = await startOnMonday();
  const kita = {
    ...KITA,
    "Office name": "北保健所",
    "Reference number": "K-1",
  };
  await logCall(app, HEALTH, { ...kita, ...NO_ANSWER });
  await logCall(app, HEALTH, { ...KITA, "Office name": "南保健所" });
  await app.expectControl("heading", "Which office?");
  await answer(app, "New office");
  await openList(app);
  expect(await callButtons(app)).toEqual(["Call 北保健所", "Call 南保健所"]);
  await app.expectText("Not reached yet");
  await app.tap("Call 南保健所");
  await app.expectNoText(/K-1/);
});

test.each([
  ["茅ヶ崎警察署", "茅ケ崎警察署"],
  ["St Mary's Shelter", "St Mary’s Shelter"],
])("%s spelt as %s is asked about, and is one office", async (name, other) => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, { ...KITA, "Office name": name, ...NO_ANSWER });
  await logCall(app, HEALTH, {
    "Office name": other,
    answers: [new RegExp(`^${name}`)],
  });
  await openList(app);
  expect(await callButtons(app)).toEqual([`Call ${name}`]);
  await app.expectNoText(/Not reached yet/);
});

test("Call in today's unanswered record saves its changes, then logs a new call", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, { ...KITA, ...NO_ANSWER });
  await openList(app);
  await app.tap(/^Edit call/);
  await app.type("Notes", "Engaged");
  await app.tap("Call");
  await app.expectControl("heading", "New call");
  await app.type("Notes", "Nothing yet");
  await saveAs(app);
  expect(await app.namesOf("button", /^Edit call/)).toEqual([
    expect.stringMatching(/Spoke to them, Nothing yet$/),
    expect.stringMatching(/No answer, Engaged$/),
  ]);
});

test("the day that an office gave stands through an earlier call", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, {
    ...KITA,
    dates: { "Call again on": "2027-01-26" },
  });
  await comeBack(app, "2027-01-22T10:00");
  await openNewCall(app, HEALTH);
  await app.tap("Kita");
  await app.tap("No answer", "radio");
  await app.expectText("Left empty, the next call is due on Tue 26 Jan.");
  await app.tap("Save");
  await openTab(app, "Now");
  await comeBack(app, "2027-01-26T07:00");
  await app.expectControl("button", "Kita, No answer on Fri 22 Jan");
});

test("told to ring on the usual day, the owner is prompted then despite an earlier call", async () => {
  const app = await startOnMonday();
  await openNewCall(app, HEALTH);
  await fillIn(app, KITA);
  await app.tap("Spoke to them", "radio");
  await tapAll(app, "They said Wed 20 Jan", "Save");
  await comeBack(app, "2027-01-19T10:00");
  await logCall(app, HEALTH, KITA);
  await openTab(app, "Now");
  await comeBack(app, "2027-01-20T10:00");
  await app.expectControl("button", "Kita, Call today");
});

test("no answer in the evening is due at opening, and never overdue", async () => {
  const app = await startSearch({ now: "2027-01-08T19:00:00+09:00" });
  await logCall(app, HEALTH, { ...KITA, date: "2027-01-07" });
  await logCall(app, HEALTH, { ...KITA, ...NO_ANSWER });
  await openTab(app, "Now");
  await app.expectText(/^1 call to make.*Tue 12 Jan/);
  await comeBack(app, "2027-01-12T08:30");
  await app.expectControl("button", "Kita, No answer on Fri 8 Jan");
});

test("Call in Monday's record logs a Thursday call, and shows what was said", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, { ...KITA, Notes: "Ask for extension 214" });
  await comeBack(app, "2027-01-21T10:00");
  await openList(app);
  await app.tap(/^Edit call/);
  await app.expectControl("heading", "Edit call");
  await app.tap("Call");
  await app.expectControl("heading", "New call");
  await app.expectText("Your note, Mon 18 Jan");
  await app.expectText("Ask for extension 214");
  await app.type("Notes", "Nothing yet");
  await saveAs(app);
  await app.expectText(/Next call Fri 22 Jan$/);
  expect(await app.namesOf("button", /^Edit call/)).toEqual([
    expect.stringMatching(/today, Thu 21 Jan 2027.*Nothing yet$/),
    expect.stringMatching(/3 days ago, Mon 18 Jan 2027.*extension 214$/),
  ]);
});

test.each([
  ["typed before and called after", KITA, ["Call"], "today"],
  ["typed before and saved after", KITA, [], "3 days ago"],
  ["untouched", {}, [], "today"],
])("a new call left for three days, %s", async (_, texts, taps, ago) => {
  const app = await startOnMonday();
  await openNewCall(app, HEALTH);
  await fillIn(app, texts);
  await comeBack(app, "2027-01-21T10:00");
  await tapAll(app, ...taps);
  await saveAs(app);
  await app.expectControl("button", new RegExp(`^${HEALTH}, 1 record, ${ago}`));
});

test("a call logged with the clock ahead never hides one made since", async () => {
  const app = await startSearch({
    now: "2027-01-28T10:00:00+09:00",
    since: "2027-01-17T10:00",
  });
  await logCall(app, HEALTH, KITA);
  await comeBack(app, "2027-01-18T10:00");
  await logCall(app, HEALTH, { ...KITA, ...NO_ANSWER });
  await openTab(app, "Now");
  await app.expectText("No answer on Mon 18 Jan");
  await comeBack(app, "2027-01-29T10:00");
  await app.expectText("No answer on Mon 18 Jan");
});

test("a due office is rung and logged in three taps from Now", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, KITA);
  await openTab(app, "Now");
  await comeBack(app, "2027-01-19T17:00");
  expect(await callButtons(app)).toEqual([]);
  await comeBack(app, "2027-01-20T08:30");
  await app.expectText("Call today");
  app.taps = 0;
  await app.tap("Call Kita");
  await saveAs(app);
  expect(app.taps).toBe(3);
  await app.expectControl("button", "Contacted: 1/4 offices");
  await app.tap("Public health centre, today");
  expect(await app.namesOf("button", /^Edit call, Kita/)).toHaveLength(2);
});

test("the next date follows the call until the owner sets it", async () => {
  const app = await startSearch({ now: "2027-01-22T10:00:00+09:00" });
  await openNewCall(app, HEALTH);
  await fillIn(app, KITA);
  await app.tap("Spoke to them", "radio");
  await app.expectText(/due on Mon 25 Jan\.$/);
  await app.pick("Contact date", "2027-01-21");
  await app.expectText("Left empty, the call is due at once.");
  await app.pick("Call again on", "2027-01-23");
  await app.tap("No answer", "radio");
  await app.expectDay("Call again on", "2027-01-23");
  await app.expectText("Offices are usually closed that day.");
  await app.tap("Save");
  await openTab(app, "Now");
  expect(await callButtons(app)).toEqual([]);
  await comeBack(app, "2027-01-23T07:00");
  expect(await callButtons(app)).toEqual(["Call Kita"]);
});

test("four unanswered kinds are plainly not reached, and fold at night", async () => {
  const app = await startOnMonday();
  const kinds = [
    HEALTH,
    "Animal welfare centre",
    "Microchip registry",
    "Police",
  ];
  for (const [index, kind] of kinds.entries()) {
    await logCall(app, kind, {
      ...KITA,
      "Office name": `N${index}`,
      ...NO_ANSWER,
    });
  }
  await openTab(app, "Now");
  await app.expectControl(
    "button",
    "Contacted: 4/4 offices, 4 not reached yet",
  );
  expect(await callButtons(app)).toHaveLength(3);
  await app.tap("Show 1 more");
  expect(await callButtons(app)).toHaveLength(4);
  await comeBack(app, "2027-01-18T17:45");
  const folded = "3 calls to make. Most offices open at 08:30 on Tue 19 Jan.";
  await app.expectText(folded);
  expect(await callButtons(app)).toEqual(["Call N3"]);
  await app.tap(folded);
  expect(await callButtons(app)).toHaveLength(4);
});

describe("a number looked up for later", () => {
  async function plan() {
    const app = await startOnMonday();
    const typed = { ...KITA, Notes: "Ext. 12", outcome: "Not called yet" };
    await logCall(app, HEALTH, typed);
    return app;
  }

  test("is no contact until its Call is saved", async () => {
    const app = await plan();
    await app.expectControl(
      "button",
      `${HEALTH}, Not contacted yet, 1 not reached yet`,
    );
    await app.restart();
    await app.expectText("Contacted: 0/4 offices");
    await app.tap("Call Kita");
    await app.expectText("Your note for this call");
    await app.type("Notes", "Nothing yet");
    await saveAs(app);
    await app.expectControl("button", "Contacted: 1/4 offices");
    await openNewCall(app, HEALTH);
    await app.tap("Kita");
    expect(await app.namesOf("radio", "Not called yet")).toEqual([]);
    await app.expectText("Ext. 12");
    await app.expectText("Nothing yet");
    await tapAll(app, "Back", "Discard");
    await openList(app);
    await app.expectControl("button", /Spoke to them, Nothing yet$/);
    await app.expectControl("button", "Planned call, Ext. 12");
  });

  test("can be corrected and deleted", async () => {
    const app = await plan();
    await openList(app);
    await app.tap(/Not called yet, Ext. 12$/);
    await fillIn(app, { ...MINAMI, Notes: "" });
    await app.tap("Save");
    await answer(app, /^Rename/, /^Correct it/);
    expect(await callButtons(app)).toEqual(["Call Minami"]);
    await app.tap(/Not called yet$/);
    await expectValues(app, MINAMI);
    await app.tap("Delete");
    await app.tap("Delete");
    await app.expectControl("button", "Log the first call");
  });

  test("needs a name or a number", async () => {
    const app = await startOnMonday();
    await logCall(app, HEALTH, { outcome: "Not called yet" });
    await app.expectText(/^Enter a name or a number/);
  });
});

test("Copy the log gives the pet, then each office with its calls and its next call", async () => {
  const app = await startOnMonday();
  await saveProfile(app, { Breed: "Siamese", "Coat colour": "grey" });
  await logCall(app, HEALTH, { ...KITA, ...NO_ANSWER, date: "2027-01-15" });
  await logCall(app, HEALTH, {
    ...KITA,
    "Reference number": "K-1",
    Notes: "None yet\nExt. 2",
  });
  await logCall(app, "Police", { ...MINAMI, outcome: "Not called yet" });
  await app.tap("Copy the log");
  await app.expectText("Copied");
  expect(await app.clipboard())
    .toBe(`My pet went missing around 10:00 on Mon 18 Jan 2027.
Coat: grey.
Breed: Siamese.
Still missing.

Public health centre: Kita
03-0123-4567
Reference K-1
Next call Wed 20 Jan 2027
- Mon 18 Jan 2027, Spoke to them
  None yet
  Ext. 2
- Fri 15 Jan 2027, No answer

Police: Minami
03-0123-9999
Next call Mon 18 Jan 2027
- Not called yet`);
});

test("a number that is not whole gets a hint, and is still saved", async () => {
  const app = await startOnMonday();
  await openNewCall(app, HEALTH);
  await app.type("Phone number", "812-3456");
  await app.expectText(/^This is not a whole number/);
  await saveAs(app);
  await app.expectText("Contacted: 1/4 offices");
});

test("anyone else is logged, counted nowhere, and due only on a day that was set", async () => {
  const app = await startSearch({
    now: "2027-01-18T10:00:00+09:00",
    since: "2027-01-18T06:00",
  });
  await app.tap("Anyone else: log a call");
  await app.tap("Log the first call");
  const townHall = { Name: "Town hall", "Phone number": "03-0123-9999" };
  await fillIn(app, townHall);
  await saveAs(app, "No answer");
  await app.tap("Back");
  expect(await callButtons(app)).toEqual([]);
  await logCall(app, "Anyone else", {
    ...townHall,
    date: "2027-01-15",
    dates: { "Call again on": "2027-01-16" },
  });
  await logCall(app, "Anyone else", {
    Name: "Vet",
    "Phone number": "03-0123-0000",
    date: "2027-01-15",
    dates: { "Call again on": "2027-01-16" },
  });
  await logCall(app, "Anyone else", {
    Notes: "Seen at the shrine",
    outcome: "Possible match",
  });
  await app.expectControl(
    "button",
    /^Anyone else, 4 records, .*1 possible match, 2 to call again$/,
  );
  await logCall(app, HEALTH, { ...KITA, ...NO_ANSWER });
  await app.restart();
  await app.expectControl(
    "button",
    "Contacted: 1/4 offices, 1 not reached yet",
  );
  expect(await callButtons(app)).toEqual([
    "Call Town hall",
    "Call Vet",
    "Call Kita",
  ]);
  await app.expectText("Seen at the shrine");
  await expectTicked(app, /^Ring nearby vets/, false);
});

test("the script opens with a report, a follow-up or the good news", async () => {
  const app = await startOnMonday();
  async function expectOpening(opening) {
    await openNewCall(app, HEALTH);
    await fillIn(app, KITA);
    await tapAll(app, "Phone script", "Copy");
    expect(await app.clipboard()).toMatch(opening);
  }
  await expectOpening(
    /^I would like to report a lost pet. My pet went missing/,
  );
  await app.type("Reference number", "K-1");
  await saveAs(app);
  await expectOpening(
    /^I am following up .* Reference number: K-1. My pet went/,
  );
  await saveAs(app);
  await openTab(app, "Now");
  await tapAll(app, "Pet found", "Cancel");
  await expectOpening(
    /^My pet has been found. Please close my report. Reference number: K-1.$/,
  );
  await app.tap("Spoke to them", "radio");
  await app.expectNoText("Call again on");
  await app.tap("Save");
  await app.expectText(/^Tell each office that your pet is home/);
});

test("copied on a Saturday night, the log gives the day that Now gives", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, KITA);
  await logCall(app, "Police", NO_ANSWER);
  await comeBack(app, "2027-01-23T22:00");
  await app.tap("Copy the log");
  expect((await app.clipboard()).match(/^Next call.*/gm)).toEqual([
    "Next call Mon 25 Jan 2027",
    "Next call Sat 23 Jan 2027",
  ]);
});

test("a plan moved to an office that has been reached says that its day goes", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, {
    "Office name": "Minami",
    outcome: "Not called yet",
    dates: { "Call on": "2027-01-19" },
  });
  await logCall(app, HEALTH, { ...KITA, answers: [/^New office/] });
  await app.tap(/^Public health centre, /);
  await app.tap(/^Edit call, Minami/);
  await app.tap("Kita");
  const warning = /^The day of this plan does not count/;
  await app.expectText(warning);
  await app.tap("Save");
  await app.expectControl("button", "Planned call");
  await app.expectText(warning);
  await app.tap("Back");
  await app.tap("Copy the log");
  expect(await app.clipboard()).not.toMatch(/19 Jan/);
});

test("a refusal after How did it go? keeps the answer", async () => {
  const app = await startOnMonday();
  await openNewCall(app, HEALTH);
  await app.tap("Save");
  await answer(app, "Not called yet");
  await app.expectText(/^Enter a name or a number/);
  await app.expectControl("radio", "Not called yet", { checked: true });
  await app.type("Office name", "Kita");
  await app.tap("Save");
  await app.expectControl(
    "button",
    /^Public health centre, .*1 not reached yet/,
  );
});

test("whom to ask for stands beside Call on every later call, and goes into a new search", async () => {
  const app = await startOnMonday();
  const note = `${"Reception is slow before ten. ".repeat(9)}Ext. 12`;
  await logCall(app, HEALTH, {
    ...KITA,
    outcome: "Not called yet",
    Notes: note,
  });
  for (const askFor of ["", "Ext. 214", "Ms Sato", "ext.214", ""])
    await logCall(app, HEALTH, { ...KITA, "Ask for": askFor, Notes: "None" });
  await openList(app);
  await app.tap("Log another call");
  await app.expectText("Ask for: ext.214, Ms Sato");
  await app.expectText(note);
  await app.tap("Back");
  await openTab(app, "Now");
  await tapAll(
    app,
    /Edit the missing time$/,
    "Start a new search",
    "New search",
    "Save",
  );
  await app.restart();
  await logCall(app, HEALTH, { ...KITA, "Ask for": "Ms Sato" });
  await openList(app);
  await app.tap("Log another call");
  await app.expectText("Ask for: Ms Sato, ext.214");
});

test("opening Ask them folds the script away", async () => {
  const app = await startOnMonday();
  await openNewCall(app, "Police");
  await tapAll(app, "Phone script", "Ask them");
  await app.expectText(/^Is a report by phone enough/);
  await app.expectNoText(/went missing around/);
});
