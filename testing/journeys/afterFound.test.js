import {
  comeBack,
  expectStage,
  expectTicked,
  expectValues,
  logCall,
  openTab,
  openTool,
  saveProfile,
  startUnlocked,
  tapAll,
} from "../owner";

/** A search that ended in January, seen on a Monday morning in May. */
async function foundMonthsAgo() {
  const app = await startUnlocked({ since: "2027-01-12T14:00", name: "Mochi" });
  await saveProfile(app, { "Lost place": "OLD-PLACE", Breed: "Shiba" });
  await logCall(app, "Police", {
    "Office name": "Kita",
    "Phone number": "03-0123-4567",
    "Reference number": "OLD-REFERENCE",
    Notes: "OLD-NOTE",
  });
  await logCall(app, "Public health centre");
  await logCall(app, "Anyone else", { Name: "OLD-NEIGHBOUR" });
  await openTool(app, "Post template");
  await app.type("Where", "OLD-DRAFT");
  await app.tap("Save draft");
  await app.tap("Back");
  await openTab(app, "Now");
  await app.tap("Pet found");
  await app.tap(/^See a vet/, "checkbox");
  await app.tap("Back");
  await comeBack(app, "2027-05-17T10:00");
  return app;
}

test("Missing again keeps the pet and its offices, and erases the rest", async () => {
  const app = await foundMonthsAgo();
  await openTool(app, "Post template");
  await app.type("Headline", "OLD-UNSAVED");
  await openTab(app, "Now");
  await tapAll(app, "Missing again", "Copy the log");
  expect(await app.clipboard()).toContain("OLD-NOTE");
  await app.tap("New search");
  await app.tap("1 h ago", "radio");
  await tapAll(app, "Save", "Same pet");
  await expectStage(app, "1–3 hours");
  await app.expectText("Mochi has been missing for");
  await app.expectControl(
    "button",
    "Contacted: 0/4 offices, 1 not reached yet",
  );
  await app.expectControl("button", "Call Kita");
  await expectTicked(app, /^File a lost-property report/, false);
  await app.wait(1000);
  expect((await app.storedBytes()).match(/OLD-\w+/g)).toBeNull();
  await app.restart();
  await app.tap("Pet profile");
  await expectValues(app, { "Lost place": "", Breed: "Shiba" });
});

test("leaving Setup, or a kill there, loses nothing of the first search", async () => {
  const app = await foundMonthsAgo();
  await tapAll(app, "Missing again", "New search");
  await app.tap("1 h ago", "radio");
  await app.wait(500);
  await app.kill();
  await app.expectControl("heading", "New search");
  await tapAll(app, "Back", "Discard");
  await app.expectText("Mochi was missing for");
  await app.expectText("Contacted: 2/4 offices");
  await app.tap("Found checklist");
  await expectTicked(app, /^See a vet/);
});

test("a missing time after the found time is refused, offering Missing again", async () => {
  const app = await foundMonthsAgo();
  await openTool(app, "Pet profile");
  await app.pick("Missing since", "2027-05-17T08:00");
  await app.type("Lost place", "Minami Station");
  await app.tap("Save");
  await app.expectText(/^This is later than when your pet was found/);
  await tapAll(app, "Missing again", "New search", "Save", "Same pet");
  await expectStage(app, "1–3 hours");
  await app.restart();
  await app.tap("Pet profile");
  await app.expectValue("Lost place", "Minami Station");
});

test("the script under Tools says that the pet is found", async () => {
  const app = await foundMonthsAgo();
  await openTool(app, "Phone script");
  await app.expectText(/^My pet has been found/);
  await app.expectNoText(/went missing/);
});

test("Still searching clears the checklist's ticks", async () => {
  const app = await foundMonthsAgo();
  await tapAll(app, "Still searching", "Resume");
  await app.restart();
  await app.tap("Pet found");
  await expectTicked(app, /^See a vet/, false);
});

describe("an owner who never tapped Pet found", () => {
  async function loseAgainInMay() {
    const app = await startUnlocked({
      since: "2027-01-12T14:00",
      species: "Cat",
      name: "Mochi",
    });
    await saveProfile(app, {
      "Lost place": "Kita Park",
      Breed: "Siamese",
      "Your contact details": "090-0123-4567",
    });
    await logCall(app, "Police", { "Office name": "Kita" });
    await openTab(app, "Now");
    await comeBack(app, "2027-05-17T10:00");
    await app.tap(/Edit the missing time$/);
    await app.tap("1 h ago", "radio");
    return app;
  }

  test("is offered a new search, in which nobody has been told", async () => {
    const app = await loseAgainInMay();
    await tapAll(app, "Save", "Cancel", "Save", "New search", "Same pet");
    await app.expectControl(
      "button",
      "Contacted: 0/4 offices, 1 not reached yet",
    );
    await expectTicked(app, /^File a lost-property report/, false);
    await app.tap("Pet profile");
    await expectValues(app, { "Lost place": "", Breed: "Siamese" });
  });

  test("can start a new search from Setup, with the time that was chosen", async () => {
    const app = await loseAgainInMay();
    await tapAll(app, "Start a new search", "New search", "Save", "Same pet");
    await expectStage(app, "1–3 hours");
    await app.expectText("Contacted: 0/4 offices");
    await app.expectNoText("Start a new search");
  });

  test("who saved the new pet's name first is still asked, and told what would be cleared", async () => {
    const app = await loseAgainInMay();
    await tapAll(app, "Back", "Discard");
    await saveProfile(app, { Name: "Pochi" });
    await tapAll(app, "Start a new search", "New search", "Save");
    await app.expectText(
      /this is cleared:\s+Name: Pochi\s+Species: Cat\s+Breed: Siamese/,
    );
    await tapAll(app, "Another pet", "Pet profile");
    await expectValues(app, { Name: "", Breed: "" });
  });

  test.each([
    ["left alone", [], "Your pet"],
    ["changed", ["Dog"], "Your dog"],
  ])(
    "who leaves the name gives it to no other pet, with the species %s",
    async (_, choices, lead) => {
      const app = await loseAgainInMay();
      for (const choice of choices) await app.tap(choice, "radio");
      await tapAll(app, "Save", "New search");
      await app.expectText(/this is cleared:\s+Name: Mochi/);
      await app.tap("Another pet");
      await app.expectText(`${lead} has been missing for`);
    },
  );

  test("can correct the time instead, and is not asked twice", async () => {
    const app = await loseAgainInMay();
    await tapAll(app, "Save", "Correct the time", /Edit the missing time$/);
    await app.tap("Just now", "radio");
    await app.tap("Save");
    await expectStage(app, "Up to 1 hour");
    await app.expectText("Contacted: 1/4 offices");
  });

  test.each([
    ["Same pet", "Siamese"],
    ["Another pet", ""],
  ])("is asked about a new name and species: %s", async (answer, Breed) => {
    const app = await loseAgainInMay();
    await app.tap("Dog", "radio");
    await app.type("Name", "Pochi");
    await tapAll(app, "Save", "New search", answer);
    await app.restart();
    await app.tap("Pet profile");
    await expectValues(app, {
      Name: "Pochi",
      Breed,
      "Your contact details": "090-0123-4567",
    });
  });
});
