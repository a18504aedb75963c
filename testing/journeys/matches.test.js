import {
  answer,
  comeBack,
  logCall,
  openNewCall,
  openTab,
  saveAs,
  startSearch,
  tapAll,
} from "../owner";

const HEALTH = "Public health centre";
const KITA = { "Office name": "Kita", "Phone number": "03-0123-4567" };
const MATCH = { ...KITA, outcome: "Possible match" };

const startOnMonday = () => startSearch({ now: "2027-01-18T10:00:00+09:00" });
const cards = async (app) =>
  (await app.namesOf("button", /^Possible match at/)).map((name) =>
    name.replace("Possible match at ", ""),
  );

async function withTabby() {
  const app = await startOnMonday();
  await logCall(app, HEALTH, {
    ...MATCH,
    Notes: "Tabby",
    dates: { "Go by": "2027-01-20" },
  });
  await openTab(app, "Now");
  return app;
}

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
  await comeBack(app, "2027-01-20T22:00");
  await app.expectText("Go today, the last day");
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

test("an office that rings back with a match gets its card, with Call and no deadline", async () => {
  const app = await startOnMonday();
  await logCall(app, HEALTH, KITA);
  await openNewCall(app, HEALTH);
  await app.type("Notes", "Tabby");
  await app.tap("Save");
  await answer(app, "Possible match");
  await app.expectControl("radio", "Possible match", { checked: true });
  await app.tap("Save");
  await answer(app, /^Kita/);
  await app.expectControl(
    "button",
    /^Public health centre, .*1 possible match$/,
  );
  await openTab(app, "Now");
  await comeBack(app, "2027-01-19T09:00");
  expect(await cards(app)).toEqual(["Kita, Go today, Tabby"]);
  await app.expectControl("button", "Call Kita");
  await app.tap(/^Possible match at/);
  await app.expectText(/Bring ID/);
});

test("a later deadline for the same animal is one card, and a wrong answer can be put right", async () => {
  const app = await withTabby();
  await app.tap("Call Kita");
  await app.type("Notes", "Held longer");
  await app.tap("Possible match", "radio");
  await app.pick("Go by", "2027-01-25");
  await app.tap("Save");
  await answer(app, "Same animal: Tabby");
  await app.restart();
  expect(await cards(app)).toEqual(["Kita, Go by Mon 25 Jan, Held longer"]);
  await app.tap(/^Possible match at/);
  await app.tap("Another animal", "radio");
  await app.tap("Save");
  expect(await cards(app)).toEqual([
    "Kita, Go by Wed 20 Jan, Tabby",
    "Kita, Go by Mon 25 Jan, Held longer",
  ]);
});

test("Call from a card shows that animal, and not one that was ruled out", async () => {
  const app = await withTabby();
  await tapAll(app, "Not my pet", "Not my pet");
  await logCall(app, HEALTH, {
    ...MATCH,
    Notes: "Black",
    date: "2027-01-17",
    dates: { "Go by": "2027-01-22" },
  });
  await openTab(app, "Now");
  await app.tap("Call Kita");
  await app.expectText("Black");
  await app.expectText(/go by Fri 22 Jan$/);
  await app.expectNoText("Tabby");
  await saveAs(app, "No answer");
  expect(await cards(app)).toEqual(["Kita, Go by Fri 22 Jan, Black"]);
});

test("each outcome keeps its own date through a change of mind", async () => {
  const app = await withTabby();
  await app.tap(/^Possible match at/);
  await app.tap("Spoke to them", "radio");
  await app.pick("Call again on", "2027-01-25");
  await app.tap("Possible match", "radio");
  await app.expectDay("Go by", "2027-01-20");
  await app.tap("No answer", "radio");
  await app.expectDay("Call again on", "2027-01-25");
});

test("a ruled-out match says so, stays off Now through an edit, and can be pinned again", async () => {
  const app = await withTabby();
  await tapAll(
    app,
    "Not my pet",
    "Not my pet",
    "Public health centre, today",
    /not my pet, Tabby$/,
  );
  await app.expectText(/^You chose “Not my pet”/);
  await app.pick("Go by", "2027-01-22");
  await tapAll(
    app,
    "Save",
    /not my pet, Tabby$/,
    "Undo, and pin it again",
    "Back",
  );
  await app.restart();
  expect(await cards(app)).toEqual(["Kita, Go by Fri 22 Jan, Tabby"]);
});

test("a card warns while its last day is a closed one still to come", async () => {
  const app = await startOnMonday();
  const warning = "Usually closed that day, so go sooner.";
  await logCall(app, HEALTH, { ...MATCH, dates: { "Go by": "2027-01-24" } });
  await openTab(app, "Now");
  expect(await cards(app)).toEqual([`Kita, Go by Sun 24 Jan, ${warning}`]);
  await comeBack(app, "2027-01-24T09:00");
  expect(await cards(app)).toEqual(["Kita, Go today, the last day"]);
});

test("a call from a card says which outcome changes the card's date", async () => {
  const app = await withTabby();
  const hint = "For a new day to go by, choose Possible match.";
  await app.tap("Call Kita");
  await app.tap("Spoke to them", "radio");
  await app.expectText(hint);
  await app.tap("Possible match", "radio");
  await app.expectNoText(hint);
});
