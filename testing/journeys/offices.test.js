import {
  comeBack,
  expectValues,
  fillIn,
  logCall,
  openNewCall,
  openTab,
  startSearch,
  tapAll,
} from "../owner";

const HEALTH = "Public health centre";
const KITA = { "Office name": "Kita", "Phone number": "03-0123-4567" };
const MINAMI = { "Office name": "Minami", "Phone number": "03-0123-9999" };
const NO_ANSWER = { outcome: "No answer" };

// A Monday, in office hours.
const startOnMonday = () => startSearch({ now: "2027-01-18T10:00:00+09:00" });
const openList = (app) => app.tap(/^Public health centre, /);
const callButtons = (app) => app.namesOf("button", /^Call /);

test.each([
  [KITA, "Phone number", "03-0123-0000", "Call Kita"],
  [{ "Office name": "Kitta" }, "Office name", "Kita", "Log a call, Kita"],
])(
  "%j stays one office when its %s is corrected",
  async (office, label, text, button) => {
    const app = await startOnMonday();
    await logCall(app, HEALTH, { ...office, ...NO_ANSWER });
    await logCall(app, HEALTH, { ...office, ...NO_ANSWER, Notes: "latest" });
    await openList(app);
    await app.tap(/latest$/);
    await app.type(label, text);
    await app.tap("Save");
    await app.tap("Keep editing");
    await app.expectValue(label, text);
    await app.tap("Save");
    await app.tap("Same office");
    await app.restart();
    await app.expectText("1 not reached yet");
    await app.tap(button);
    await app.expectValue(label, text);
  },
);

test("two offices on one number stay apart, each with its own reference", async () => {
  const app = await startOnMonday();
  const kita = {
    ...KITA,
    "Office name": "北保健所",
    "Reference number": "K-1",
  };
  await logCall(app, HEALTH, { ...kita, ...NO_ANSWER });
  await logCall(app, HEALTH, { ...KITA, "Office name": "南保健所" });
  await app.expectControl("heading", "Same office as 北保健所?");
  await app.tap("Different office");
  await openList(app);
  expect(await callButtons(app)).toEqual(["Call 北保健所", "Call 南保健所"]);
  await app.expectText("Not reached yet");
  await app.tap("Call 南保健所");
  await app.expectValue("Reference number", "");
});

test("typing another office over a chip leaves the reference behind", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, { ...KITA, "Reference number": "K-1" });
  await openNewCall(app, HEALTH);
  await app.tap("Kita");
  await fillIn(app, MINAMI);
  await app.tap("Save");
  await app.tap("Different office");
  await openList(app);
  await app.expectControl("button", /^Edit call, Minami.*Spoke to them$/);
  await app.expectControl("button", /^Edit call, Kita.*Reference K-1$/);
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
  await app.expectText("They said, on Mon 18 Jan");
  await app.expectText("Ask for extension 214");
  await app.type("Notes", "Nothing yet");
  await app.tap("Save");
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
  await tapAll(app, ...taps, "Save");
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
  await app.expectText("Call today");
  await comeBack(app, "2027-01-29T10:00");
  await app.expectText("11 days overdue");
});

test("a due office is rung and logged in two taps from Now", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, KITA);
  await openTab(app, "Now");
  await comeBack(app, "2027-01-19T17:00");
  expect(await callButtons(app)).toEqual([]);
  await comeBack(app, "2027-01-20T08:30");
  await app.expectText("Call today");
  app.taps = 0;
  await app.tap("Call Kita");
  await app.tap("Save");
  expect(app.taps).toBe(2);
  await app.expectControl("button", "Contacted: 1/4 offices");
  await app.tap("Public health centre, today");
  expect(await app.namesOf("button", /^Edit call, Kita/)).toHaveLength(2);
});

test("the next date follows the call until the owner sets it", async () => {
  const app = await startSearch({ now: "2027-01-22T10:00:00+09:00" });
  await openNewCall(app, HEALTH);
  await fillIn(app, KITA);
  await app.expectDay("Call again on", "2027-01-25");
  await app.pick("Contact date", "2027-01-21");
  await app.expectDay("Call again on", "2027-01-22");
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

test("a date for calling again does not become the date for a visit", async () => {
  const app = await startOnMonday();
  await openNewCall(app, HEALTH);
  await app.pick("Call again on", "2027-01-25");
  await app.tap("Possible match", "radio");
  await app.expectDay("Go by", "2027-01-18");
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

test("a possible match stays pinned until it is ruled out", async () => {
  const app = await startOnMonday();
  const pinned = "Possible match at Kita";
  await logCall(app, HEALTH, {
    ...KITA,
    outcome: "Possible match",
    dates: { "Go by": "2027-01-20" },
  });
  await openTab(app, "Now");
  await app.expectText("Go by Wed 20 Jan");
  await app.expectText(/Bring ID/);
  await comeBack(app, "2027-01-20T22:00");
  await app.expectText("Go today");
  await logCall(app, HEALTH, { ...KITA, outcome: "No need to call again" });
  await comeBack(app, "2027-01-21T09:00");
  await app.restart();
  await app.expectText(/^The date was Wed 20 Jan/);
  await tapAll(app, "Pet found", "Cancel");
  await app.expectNoText(pinned);
  await tapAll(app, "Still searching", "Resume", "Not my pet", "Cancel");
  await app.expectText(pinned);
  await app.tap("Not my pet");
  await app.tap("Not my pet");
  await app.restart();
  await app.expectNoText(pinned);
});

test("ringing again from today's match leaves it pinned", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, { ...KITA, outcome: "Possible match" });
  await openList(app);
  await app.tap(/^Edit call/);
  await app.tap("Call");
  await app.tap("No answer", "radio");
  await app.tap("Save");
  await openTab(app, "Now");
  await app.expectText("Possible match at Kita");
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
    await app.expectText("Ext. 12");
    await app.tap("Save");
    await app.expectControl("button", "Contacted: 1/4 offices");
    await openNewCall(app, HEALTH);
    await app.tap("Kita");
    expect(await app.namesOf("radio", "Not called yet")).toEqual([]);
  });

  test("can be corrected and deleted", async () => {
    const app = await plan();
    await openList(app);
    await app.tap(/Not called yet, Ext. 12$/);
    await fillIn(app, { ...MINAMI, Notes: "" });
    await app.tap("Save");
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

test("Copy the log gives each office with its calls and its next call", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, { ...KITA, ...NO_ANSWER, date: "2027-01-15" });
  await logCall(app, HEALTH, {
    ...KITA,
    "Reference number": "K-1",
    Notes: "None yet\nExt. 2",
  });
  await logCall(app, "Police", { ...MINAMI, outcome: "Not called yet" });
  await app.tap("Copy the log");
  await app.expectText("Copied");
  expect(await app.clipboard()).toBe(`Lost pet: calls to offices

Public health centre: Kita
03-0123-4567
Reference K-1
- Mon 18 Jan 2027, Spoke to them
  None yet
  Ext. 2
- Fri 15 Jan 2027, No answer
Next call Wed 20 Jan 2027

Police: Minami
03-0123-9999
Not called yet
Next call Mon 18 Jan 2027`);
});

test("a number that is not whole gets a hint, and is still saved", async () => {
  const app = await startOnMonday();
  await openNewCall(app, HEALTH);
  await app.type("Phone number", "812-3456");
  await app.expectText(/^This is not a whole number/);
  await app.tap("Save");
  await app.expectText("Contacted: 1/4 offices");
});
