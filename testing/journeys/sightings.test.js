import {
  answer,
  comeBack,
  expectTicked,
  expectValues,
  fillIn,
  logSighting,
  openNewCall,
  openTab,
  startSearch,
  tapAll,
} from "../owner";

const FRESH = /^Search where your cat was last seen/;

const startOnDay24 = () =>
  startSearch({
    now: "2027-02-05T22:00:00+09:00",
    since: "2027-01-12T19:00",
    species: "Cat",
  });

const firstTask = async (app) => (await app.namesOf("checkbox"))[0];

test("a sighting takes two taps and its place, and opens the day's search again", async () => {
  const app = await startOnDay24();
  await app.tap(/^Search at a quiet hour/, "checkbox");
  await comeBack(app, "2027-02-05T23:00");
  app.taps = 0;
  await logSighting(app, { Where: "Behind the shrine, going north" });
  expect(app.taps).toBe(2);
  await app.expectControl(
    "button",
    "Latest sighting: just now, Fri 5 Feb, 23:00, Behind the shrine, going north",
  );
  await app.restart();
  await expectTicked(app, FRESH, false);
  expect(await firstTask(app)).toMatch(FRESH);

  await comeBack(app, "2027-02-08T22:59");
  expect(await firstTask(app)).toMatch(FRESH);
  await comeBack(app, "2027-02-08T23:01");
  await expectTicked(
    app,
    /^Search the last sighting and where your cat got away/,
    false,
  );
  expect(await firstTask(app)).toMatch(/^Write down your pet’s description/);
});

test("of three sightings Now gives the latest seen, and the list and copy all three", async () => {
  const app = await startOnDay24();
  await logSighting(app, { Where: "Park", seenAt: "2027-02-04T07:00" });
  await logSighting(app, {
    Where: "Shrine",
    seenAt: "2027-02-05T20:00",
    Name: "Sato",
  });
  await app.tap(FRESH, "checkbox");
  await logSighting(app, {
    Where: "River",
    seenAt: "2027-02-05T06:00",
    Name: "Suzuki",
    Notes: "Thin",
  });
  await expectTicked(app, FRESH);
  expect(await app.namesOf("button", /^Possible match/)).toEqual([]);
  await app.expectText("Contacted: 0/4 offices");
  await app.tap("Latest sighting: 2 h ago, Fri 5 Feb, 20:00, Shrine");
  await app.expectControl("heading", "Sightings");
  expect(await app.namesOf("button", /^Edit call/)).toEqual([
    "Edit call, Sighting, Shrine, Fri 5 Feb, 20:00, Sato, Logged today",
    "Edit call, Sighting, River, Fri 5 Feb, 06:00, Suzuki, Logged today, Thin",
    "Edit call, Sighting, Park, Thu 4 Feb, 07:00, Logged today",
  ]);
  await openTab(app, "Contacts");
  await app.expectControl("button", /^Anyone else, 3 records, today/);
  await app.tap("Copy the log");
  expect((await app.clipboard()).match(/^(Sightings|- .*)$/gm)).toEqual([
    "Sightings",
    "- Fri 5 Feb 2027, 20:00, Shrine",
    "- Fri 5 Feb 2027, 06:00, River",
    "- Thu 4 Feb 2027, 07:00, Park",
  ]);
});

test("a sighting ends Check indoors, until it is deleted", async () => {
  const app = await startSearch({ since: "2027-01-12T14:00", species: "Cat" });
  await logSighting(app, { Where: "Park" });
  await app.expectNoText(/^Check indoors/);
  await tapAll(app, /^Latest sighting/, /^Edit call/, "Delete");
  await app.expectControl("heading", "Delete this sighting?");
  await tapAll(app, "Delete", "Back");
  await expectTicked(app, /^Check indoors/, false);
  await app.expectNoText(/last seen|^Latest sighting/);
});

test("an untouched short form closes unasked, and a typed one comes back after a kill", async () => {
  const app = await startSearch({ since: "2027-01-11T14:00" });
  await app.tapFirst("Log a sighting");
  await app.tap("Back");
  await app.tapFirst("Log a sighting");
  await app.type("Where", "Park");
  await app.pick("Seen at", "2027-01-12T23:30");
  await app.wait(500);
  await app.kill();
  await app.expectControl("heading", "New sighting");
  await expectValues(app, { Where: "Park" });
  await tapAll(app, "Save", "Use this time yesterday", "Save");
  await app.expectControl(
    "button",
    /^Latest sighting: 18 h 30 min ago, Mon 11 Jan, 23:30/,
  );
});

test("Sighting in How did it go? goes back to the form for its place", async () => {
  const app = await startSearch({ since: "2027-01-12T14:00" });
  await openNewCall(app, "Anyone else");
  await fillIn(app, { Name: "Sato", Notes: "By the park" });
  await app.tap("Save");
  await app.expectControl("radio", "Possible match, They have the animal");
  await answer(app, /^Sighting, They only saw it/);
  await app.expectText("Enter where it was seen.");
  await app.expectControl("radio", "Sighting", { checked: true });
  await app.type("Where", "Park");
  await app.tap("1 h ago", "radio");
  await app.tap("Save");
  await openTab(app, "Now");
  await app.expectControl("button", /^Latest sighting: 1 h ago/);
  await openNewCall(app, "Police");
  expect(await app.namesOf("radio", "Sighting")).toEqual([]);
});
