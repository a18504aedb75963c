import {
  expectStage,
  expectTicked,
  expectValues,
  fillIn,
  install,
  logCall,
  MINUTE,
  openNewCall,
  openTab,
  saveAs,
  startSearch,
} from "../owner";

const HEALTH = "Public health centre";
const KITA = { "Office name": "Kita", "Phone number": "03-0123-4567" };
const MINAMI = { "Office name": "Minami", "Phone number": "03-0123-9999" };

test("the case, ticks and every contact field survive a restart", async () => {
  const texts = {
    "Office name": "北区保健所 'x'); DROP TABLE cases; --",
    "Phone number": "+81 (0)3-0123-4567",
    "Reference number": "007",
    Notes: "<b>None today</b> 🐈\nAsk for the duty vet",
  };
  const app = await startSearch({ since: "2027-01-12T15:30", name: "Mochi" });
  await app.tap(/^Ask the neighbours/, "checkbox");
  await logCall(app, HEALTH, {
    date: "2027-01-11",
    outcome: "No answer",
    ...texts,
  });
  await app.restart();
  await app.expectText("Mochi has been missing for");
  await expectTicked(app, /^Ask the neighbours/);
  await app.tap("Public health centre, not reached yet");
  await app.tap(/^Edit call.*Mon 11 Jan 2027/);
  await expectValues(app, texts);
  await app.expectControl("radio", "No answer", { checked: true });
});

test("with no case, + leads through Setup to the editor", async () => {
  const app = await install();
  await openNewCall(app, "Police");
  await app.expectText(/Do not enter private land/);
  await app.tap("Save");
  await app.expectControl("button", "Call", { disabled: true });
  await saveAs(app);
  await app.expectText("Contacted: 1/4 offices");
});

test("editing keeps a day's order, and deleting asks first", async () => {
  const app = await startSearch();
  await logCall(app, "Police", { Notes: "first" });
  await logCall(app, "Police", { Notes: "second" });
  const listed = async () =>
    (await app.namesOf("button", /^Edit call/)).map((n) => n.split(", ").pop());
  await app.tap(/^Police/);
  await app.tap(/first$/);
  await app.type("Notes", "edited");
  await app.tap("Save");
  expect(await listed()).toEqual(["second", "edited"]);
  await app.tap(/second$/);
  await app.tap("Delete");
  await app.tap("Cancel");
  await app.tap("Delete");
  await app.tap("Delete");
  await app.expectControl("button", "Log another call");
  expect(await listed()).toEqual(["edited"]);
});

test("bad input is named at its field, and nothing is saved or lost", async () => {
  const texts = {
    "Office name": "あ".repeat(101),
    "Phone number": "#9110",
    "Reference number": "7".repeat(52),
    Notes: "n".repeat(2003),
  };
  const app = await startSearch();
  await logCall(app, "Police", { date: "2027-01-13", ...texts });
  expect(await app.namesOf("alert")).toEqual([
    expect.stringContaining("Too long by 1 character. The limit is 100."),
    expect.stringContaining("cannot hold “#”"),
    expect.stringContaining("Too long by 3 characters. The limit is 2000."),
    expect.stringContaining("Too long by 2 characters. The limit is 50."),
    expect.stringContaining("Date cannot be in the future"),
  ]);
  await expectValues(app, texts);
  await app.expectText("101/100");
  await app.tap("Back");
  await app.tap("Discard");
  await app.expectText("Contacted: 0/4 offices");
});

test("a number pasted with its extension is offered in one tap", async () => {
  const pasted = "023-000-0123（代表）内線214";
  const app = await startSearch();
  await logCall(app, HEALTH, { "Phone number": pasted, Notes: "Rang twice" });
  await app.tap("Use 023-000-0123");
  await expectValues(app, {
    "Phone number": "023-000-0123",
    Notes: `Rang twice\n${pasted}`,
  });
  await app.tap("Save");
  await app.expectText("Contacted: 1/4 offices");
});

test("notes typed after a refused Call outlast the offered number", async () => {
  const app = await startSearch();
  await openNewCall(app, HEALTH);
  await app.type("Phone number", "TEL 0743-74-0110");
  await app.tap("Call");
  await app.type("Notes", "Ask for the duty vet");
  await app.tap("Use 0743-74-0110");
  await app.expectValue("Notes", "Ask for the duty vet\nTEL 0743-74-0110");
});

test.each([
  ["\u2068+81 90-0123-4567\u2069", "+81 90-0123-4567"],
  ["０３－０１２３－４５６７", "03-0123-4567"],
  ["０３ー０１２３ー４５６７", "03-0123-4567"],
])("%s is left as typed, then stored as %s", async (typed, stored) => {
  const app = await startSearch();
  await openNewCall(app, "Police");
  await app.type("Phone number", typed);
  await app.expectValue("Phone number", typed);
  await saveAs(app);
  await app.tap(/^Police/);
  await app.tap(/^Edit call/);
  await app.expectValue("Phone number", stored);
});

test.each([0, 97])(
  "Japanese is converted untouched after %i characters",
  async (count) => {
    const before = "あ".repeat(count);
    const app = await startSearch();
    await openNewCall(app, HEALTH);
    await app.type("Office name", `${before}ほけんじょ`);
    await app.wait(MINUTE);
    await app.expectValue("Office name", `${before}ほけんじょ`);
    await app.type("Office name", `${before}保健所`);
    await saveAs(app);
    await app.tap(/^Public health centre/);
    await app.expectControl("heading", `${before}保健所`);
  },
);

describe("days since", () => {
  test.each([
    ["Europe/London", "2027-03-28T12:00Z", "2027-03-28T23:00Z", "1 day ago"],
    ["Europe/London", "2027-10-31T12:00Z", "2027-11-01T00:00Z", "1 day ago"],
    ["Asia/Tokyo", "2027-01-12T06:00Z", "2027-01-14T01:00Z", "2 days ago"],
  ])("in %s a call at %s, seen at %s, is %s", async (zone, now, later, ago) => {
    const app = await startSearch({ zone, now });
    await logCall(app, "Police");
    await app.leave();
    await app.returnAt(later);
    await app.expectControl("button", new RegExp(`^Police, 1 record, ${ago}`));
  });

  test("the day turns on screen and in the background", async () => {
    const app = await startSearch({ now: "2027-01-12T23:58:00+09:00" });
    await logCall(app, "Police");
    await app.expectText(/^today/);
    await app.wait(2 * MINUTE);
    await app.expectText(/^1 day ago/);
    await openTab(app, "Now");
    await app.leave();
    await app.returnAt("2027-01-14T07:00:00+09:00");
    await expectStage(app, "After 24 hours");
    await app.expectText(/^New stage: After 24 hours/);
    await logCall(app, HEALTH);
    await app.expectText("today, Thu 14 Jan 2027");
    await app.expectText("2 days ago, Tue 12 Jan 2027");
  });

  test.each([
    ["Asia/Tokyo", "2027-01-12T08:30:00+09:00"],
    ["America/New_York", "2027-01-12T20:00:00-05:00"],
  ])("the default date in %s is the local one", async (zone, now) => {
    const app = await startSearch({ zone, now });
    await logCall(app, "Police");
    await app.restart();
    await openTab(app, "Contacts");
    await app.expectText("today, Tue 12 Jan 2027");
  });
});

describe("follow-up", () => {
  test("a fresh call to one centre does not hide a neglected one", async () => {
    const app = await startSearch();
    await logCall(app, HEALTH, { date: "2027-01-08", ...KITA });
    await logCall(app, HEALTH, {
      date: "2027-01-08",
      ...MINAMI,
      answers: ["New office"],
    });
    await app.expectControl("button", /^Public health.*, 2 to call again$/);
    await logCall(app, HEALTH, MINAMI);
    await openTab(app, "Now");
    await app.tap("Contacted: 1/4 offices, 1 to call again");
    await app.tap(/^Public health centre, 3 records, today.*1 to call again$/);
    expect(await app.namesOf("heading", /^(Kita|Minami)$/)).toEqual([
      "Kita",
      "Minami",
    ]);
    await app.expectText("Call today");
    await app.expectText(/Next call Thu 14 Jan/);
  });

  test("no answer on Sunday is still not reached on Monday", async () => {
    const app = await startSearch({ now: "2027-01-10T11:00:00+09:00" });
    await logCall(app, HEALTH, { outcome: "No answer", ...KITA });
    await openTab(app, "Now");
    await app.leave();
    await app.returnAt("2027-01-11T08:30:00+09:00");
    await app.tap("Public health centre, not reached yet");
    await app.tap("Log another call");
    await saveAs(app);
    await app.expectNoText(/^(1 n|N)ot reached yet$/);
  });

  test("a repeat call shows its office's reference and does not copy it", async () => {
    const app = await startSearch();
    await logCall(app, "Police", { ...KITA, "Reference number": "A-7" });
    await app.tap(/^Police/);
    await app.tap("Log another call");
    await expectValues(app, { ...KITA, "Reference number": "" });
    await app.expectText("Reference A-7");
    await saveAs(app);
    await app.tap(/Reference A-7$/);
    await app.type("Reference number", "A-1");
    await app.tap("Save");
    await app.tap("Log another call");
    await app.expectText("Reference A-1");
    await app.expectNoText(/A-7/);
  });

  test("a chip fills in its office, and keeps a typed number", async () => {
    const app = await startSearch();
    await logCall(app, HEALTH, KITA);
    await logCall(app, HEALTH, {
      "Office name": "Minami",
      answers: ["New office"],
    });
    await openNewCall(app, HEALTH);
    await app.tap("Kita");
    await expectValues(app, KITA);
    await app.tap("Minami");
    await app.expectValue("Phone number", "");
    await fillIn(app, { "Phone number": "03-0123-9999" });
    await app.tap("Kita");
    await app.tap("Minami");
    await expectValues(app, MINAMI);
  });

  test("a long history is folded behind one tap", async () => {
    const app = await startSearch();
    for (let call = 0; call < 6; call++) await logCall(app, "Police");
    await app.tap(/^Police, 6 records/);
    expect(await app.namesOf("button", /^Edit call/)).toHaveLength(3);
    await app.tap("Show 3 earlier records");
    await app.expectNoText("Show 3 earlier records");
  });
});

test("the editor holds the script and the questions", async () => {
  const app = await startSearch({ species: "Dog" });
  await openNewCall(app, "Police");
  await app.type("Notes", "On hold");
  await app.tap("Find the number");
  await app.expectText(/警察署 会計課/);
  await app.tap("Ask them");
  await app.expectText("What is my report number (受理番号)?");
  await app.tap("Phone script");
  await app.tap("Edit details");
  await app.type("Breed", "Shiba");
  await app.tap("Save");
  await app.expectText(/Breed: Shiba\./);
  await app.expectValue("Notes", "On hold");
});
