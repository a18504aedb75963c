import {
  answer,
  comeBack,
  fillIn,
  logCall,
  openNewCall,
  openTab,
  saveAs,
  startOnMonday,
  tapAll,
} from "../owner";

const HEALTH = "Public health centre";
const KITA = { "Office name": "Kita", "Phone number": "03-0123-4567" };
const KOBAN = { "Office name": "Koban", "Phone number": "03-0123-0110" };

const match = (Description, date) => ({
  outcome: "Possible match",
  Description,
  dates: date && { "Go by": `2027-01-${date}` },
});

/** Now's cards, without the day on which each was noted. */
async function expectCards(app, ...cards) {
  await openTab(app, "Now");
  const names = await app.namesOf(
    "button",
    /^Possible match( at| with|, last at) /,
  );
  expect(
    names.map((name) =>
      name.replace(/^Possible match,? (last )?\w+ |, Noted on.*/g, ""),
    ),
  ).toEqual(cards);
}

async function withDogAt(kind, office) {
  const app = await startOnMonday();
  await logCall(app, kind, { ...office, ...match("Brown", 22) });
  await openTab(app, "Now");
  return app;
}

async function giveDate(app, day) {
  await app.pick("Go by", day);
  await app.tap("Save");
}

async function openLatestCall(app) {
  await openTab(app, "Contacts");
  await app.tap(/^Public health centre, /);
  const [latest] = await app.namesOf("button", /^Edit call/);
  await app.tap(latest);
}

test("a deadline brought forward under Spoke to them is asked about, and reaches the card", async () => {
  const app = await withDogAt(HEALTH, KITA);
  await app.tap("Call Kita");
  await app.expectText("Go by Fri 22 Jan · Brown");
  await app.type("Notes", "Only until Wednesday now");
  await saveAs(app);
  await app.expectControl("heading", "Any news of this animal?");
  await app.expectText(/Go by Fri 22 Jan\sBrown/);
  await answer(app, "New date");
  await app.pick("Go by", "2027-01-17");
  await app.tap("Save");
  await app.expectText("This date cannot be before the call.");
  await app.pick("Go by", "2027-01-20");
  await app.tap("Save");
  await app.restart();
  await expectCards(app, "Kita, Go by Wed 20 Jan, Brown");
});

test("By when? saves no date that was not chosen", async () => {
  const app = await withDogAt(HEALTH, KITA);
  await app.tap("Call Kita");
  await saveAs(app);
  await answer(app, "New date");
  await app.tap("Save");
  await app.expectText("Choose a date, or No date given.");
  await app.pick("Go by", "2027-01-23");
  await app.expectText("Offices are usually closed that day.");
  await app.expectNoText(/^No date given/);
  await tapAll(
    app,
    "Remove the date",
    "No date given, The card will read: Kita, Go by Fri 22 Jan",
  );
  await expectCards(app, "Kita, Go by Fri 22 Jan, Brown");
});

test.each([
  ["goes back", (app) => app.tap("Keep editing")],
  ["is killed", (app) => app.kill()],
])(
  "an owner who %s at By when? finds the call unsaved, though nothing was typed",
  async (_, interrupt) => {
    const app = await withDogAt(HEALTH, KITA);
    await comeBack(app, "2027-01-20T10:00");
    await tapAll(app, "Kita, Call today", "Save");
    await answer(app, "Spoke to them", "New date");
    await app.leave();
    await app.returnAt("2027-01-20T10:05:00+09:00");
    await interrupt(app);
    await app.expectControl("heading", "New call");
    await app.tap("Save");
    await answer(app, "Spoke to them", "New date");
    await giveDate(app, "2027-01-21");
    await expectCards(app, "Kita, Go by Thu 21 Jan, Brown");
    await app.restart();
    await app.expectControl("button", /^Public health centre, today/);
  },
);

test("with a card there, a call takes four taps and its note does not replace the description", async () => {
  const app = await withDogAt(HEALTH, KITA);
  await comeBack(app, "2027-01-19T10:00");
  app.taps = 0;
  await app.tap("Call Kita");
  await app.type("Notes", "still there");
  await saveAs(app);
  await answer(app, "No change");
  expect(app.taps).toBe(4);
  await app.expectControl(
    "button",
    "Possible match at Kita, Go by Fri 22 Jan, Brown, Noted on Mon 18 Jan",
  );
});

test("a card stays until it is taken off Now, and comes back from under its office", async () => {
  const app = await withDogAt(HEALTH, KITA);
  await comeBack(app, "2027-01-23T09:00");
  await app.expectText(/^The date was Fri 22 Jan/);
  await tapAll(app, "Pet found", "Cancel");
  await expectCards(app);
  await tapAll(app, "Still searching", "Resume", /^Possible match at/);
  await app.expectText(/Bring ID/);
  await saveAs(app, "Not my pet");
  await app.expectText(
    "Taken off Now. The card stays in Contacts, under Kita.",
  );
  await app.restart();
  await expectCards(app);
  await tapAll(
    app,
    /^Public health centre, 5/,
    /^Possible match at Kita, Not my pet, Brown/,
  );
  await saveAs(app, "Still there");
  await app.tap("Back");
  await expectCards(
    app,
    "Kita, The date was Fri 22 Jan. Ring them or go now., Usually closed today, so ring first., Brown",
  );
});

test("Possible match in Save's dialog asks for the date before it saves", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, KITA);
  await openNewCall(app, HEALTH);
  await app.type("Notes", "Tabby");
  await app.tap("Save");
  await answer(app, "Possible match", /^Kita/);
  await app.expectControl("heading", "By when?");
  await app.tap("No date given, The card will read: Kita, Go today");
  await app.expectControl(
    "button",
    /^Public health centre, 2 records.*1 possible match$/,
  );
  await comeBack(app, "2027-01-19T09:00");
  await expectCards(app, "Kita, Go today, Tabby");
});

describe("a dog that the police hand to a centre", () => {
  test("is one card all the way", async () => {
    const app = await withDogAt("Police", KOBAN);
    await app.tap("Call Koban");
    await app.type("Notes", "Gone to Kita");
    await saveAs(app);
    await answer(app, "Sent elsewhere");
    await expectCards(
      app,
      "Koban, Sent elsewhere. Ring the new place today, Your note, Mon 18 Jan: Gone to Kita, The date given there was Fri 22 Jan., Brown",
    );
    await tapAll(app, "Open Contacts", `Add contact, ${HEALTH}`);
    await fillIn(app, KITA);
    await saveAs(app);
    await answer(app, /^Yes: Brown, Until now: Koban/);
    await app.pick("Go by", "2027-01-20");
    await app.tap("Save");
    await expectCards(app, "Kita, Go by Wed 20 Jan, Brown");

    await openTab(app, "Contacts");
    await tapAll(
      app,
      /^Police/,
      /Possible match, Date given: Fri 22 Jan, Brown$/,
    );
    await app.expectText(
      /^This is not the card’s date.*Kita, Go by Wed 20 Jan/,
    );
    await app.tap("Open the card");
    await app.expectDay("Go by", "2027-01-20");
  });

  test("goes back when a wrong Yes is edited or deleted, as the editor warns", async () => {
    const warning = /“Brown” will then read: Koban, Go by Fri 22 Jan/;
    const app = await withDogAt("Police", KOBAN);
    await logCall(app, HEALTH, { ...KITA, answers: [/^Yes/] });
    await app.tap(/^No date given/);
    await openLatestCall(app);
    await app.tap("Delete");
    await app.expectText(warning);
    await app.tap("Cancel");
    await app.tap("Spoke to them", "radio");
    await app.expectText(warning);
    await app.tap("Save");
    await expectCards(app, "Koban, Go by Fri 22 Jan, Brown");
  });

  test("gets there after a wrong No, a wrong place and a wrong Another animal", async () => {
    const app = await withDogAt("Police", KOBAN);
    await logCall(app, HEALTH, { ...KITA, answers: [/^No/] });
    await openLatestCall(app);
    await saveAs(app, "Possible match");
    await answer(app, /^Same animal: Brown, Koban/, /^Koban/);
    await app.expectText(/^Saved as “Spoke to them”/);
    await app.tap(/^Edit call/);
    await saveAs(app, "Possible match");
    await answer(app, "Another animal");
    await expectCards(app, "Kita, Go today", "Koban, Go by Fri 22 Jan, Brown");
    await openLatestCall(app);
    await saveAs(app, /^Same animal: Brown/);
    await answer(app, /^Kita/);
    await expectCards(app, "Kita, Go today, Brown");
  });
});

test("two dogs at one centre get their new dates in Now's order", async () => {
  const app = await withDogAt(HEALTH, KITA);
  await logCall(app, HEALTH, {
    ...KITA,
    ...match("Black", 20),
    answers: ["Another animal"],
  });
  await logCall(app, HEALTH, { ...KITA, answers: ["Not my pet"] });
  await tapAll(app, "Keep editing", "Save");
  for (const [description, day] of [
    ["Black", "2027-01-26"],
    ["Brown", "2027-01-19"],
  ]) {
    await answer(app, "New date");
    await app.expectText(description);
    await giveDate(app, day);
  }
  await expectCards(
    app,
    "Kita, Go by Tue 19 Jan, Brown",
    "Kita, Go by Tue 26 Jan, Black",
  );
});

test("an animal with a finder is a card like any other, with advice on meeting a stranger", async () => {
  const app = await withDogAt("Anyone else", {
    Name: "Sato",
    "Phone number": "090-0123-4567",
  });
  await expectCards(app, "Sato, Go by Fri 22 Jan, Brown");
  await app.tap(/^Possible match with Sato/);
  await app.expectText(/meet in public/);
  await app.expectNoText(/seal|fees/);
  await tapAll(app, "Back", "Call Sato", "Phone script", "Copy");
  expect(await app.clipboard()).toMatch(/^I am looking for my lost pet/);
  await saveAs(app);
  await answer(app, "Not my pet");
  await expectCards(app);
});

test("a card's screen has its number and its calls' notes whole, and opens a call", async () => {
  const app = await startOnMonday();
  const notes = `${"They are open late on Thursdays. ".repeat(9)}Cage 4`;
  await logCall(app, HEALTH, {
    ...KITA,
    ...match("Brown", 22),
    "Reference number": "D-41",
  });
  await logCall(app, HEALTH, { ...KITA, Notes: notes, answers: ["New date"] });
  await giveDate(app, "2027-01-20");
  await expectCards(app, "Kita, Go by Wed 20 Jan, Brown, Reference D-41");
  await app.tap(/^Possible match at/);
  expect(await app.namesOf("button", /^Mon 18 Jan/)).toEqual([
    `Mon 18 Jan, Kita, Date given: Wed 20 Jan, ${notes}`,
    "Mon 18 Jan, Kita, Date given: Fri 22 Jan, Reference D-41, Brown",
  ]);
  await app.type("Description", "Tan");
  await app.tap(/Cage 4$/);
  await app.expectText("This is not the card’s description, which is: Tan");
  await tapAll(app, "Delete", "Delete");
  await answer(app, /^Wed 20 Jan/);
  await expectCards(app, "Kita, Go by Wed 20 Jan, Tan, Reference D-41");
});

test("each outcome keeps its own date through a change of mind", async () => {
  const app = await withDogAt(HEALTH, KITA);
  await openLatestCall(app);
  await app.tap("Spoke to them", "radio");
  await app.expectText(
    "This takes away the card for “Brown”: Kita, Go by Fri 22 Jan",
  );
  await app.pick("Call again on", "2027-01-25");
  await app.tap("Possible match", "radio");
  await app.expectDay("Go by", "2027-01-22");
  await app.expectDay("Call again on", "2027-01-25");
});

test("a card says when closed days leave less time than its date does", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, { ...KITA, ...match("", 24) });
  await expectCards(
    app,
    "Kita, Go by Sun 24 Jan, Usually closed that day, so go sooner.",
  );
  await comeBack(app, "2027-01-22T09:00");
  await expectCards(
    app,
    "Kita, Go by Sun 24 Jan, Usually closed from tomorrow until then, so go today.",
  );
  await comeBack(app, "2027-01-24T09:00");
  await expectCards(
    app,
    "Kita, Go today, the last day, Usually closed today, so ring first.",
  );
});

test("the copied log has the open matches, or that the pet is found, near its top", async () => {
  const app = await withDogAt(HEALTH, KITA);
  async function copiedTop() {
    await openTab(app, "Contacts");
    await app.tap("Copy the log");
    return (await app.clipboard()).split("\n").slice(1, 6).join("|");
  }
  expect(await copiedTop()).toBe(
    "Still missing.||Possible match at Kita|Go by Fri 22 Jan|Brown",
  );
  expect(await app.clipboard()).toContain(
    "- Mon 18 Jan 2027, Possible match\n  Go by: Fri 22 Jan 2027\n  Description: Brown",
  );
  await openTab(app, "Now");
  await tapAll(app, "Pet found", "Cancel");
  expect(await copiedTop()).toMatch(
    /^Found at 10:0\d on Mon 18 Jan 2027.\|\|Public health/,
  );
});
