import {
  expectTicked,
  expectValues,
  install,
  logCall,
  openTab,
  openTool,
  saveProfile,
  setTestStore,
  startSearch,
  startUnlocked,
} from "../owner";

test("the guide needs no case, and shows the safety notice", async () => {
  const app = await install();
  await openTool(app, "First-steps guide");
  await app.expectControl("heading", "1. Check at home");
  await app.expectControl("heading", "6. Report to the police");
  await app.expectText(/Do not enter private land/);
});

describe("the post", () => {
  async function openPost() {
    const app = await startUnlocked({ species: "Cat", name: "Mochi" });
    await saveProfile(app, {
      "Lost place": "Kita Park",
      "Coat colour": "grey",
      "Collar or microchip": "392000000000001",
      "Your contact details": "090-0123-4567",
    });
    await openTool(app, "Post template");
    return app;
  }

  test("is filled from the profile, without the microchip", async () => {
    const app = await openPost();
    await app.expectText(/leave out your home address/);
    await app.tap("Copy all");
    expect(await app.clipboard()).toBe(
      [
        "Lost cat: Mochi",
        "Missing since 18:00 on Tue 12 Jan 2027.",
        "Last seen near Kita Park.",
        "Coat: grey.\nPlease do not chase. Note the time and place, and tell us.",
        "090-0123-4567",
      ].join("\n\n"),
    );
  });

  test("keeps edited sections while the rest follow the profile", async () => {
    const app = await openPost();
    await app.type("Headline", "Have you seen Mochi?");
    await app.type("Contact", "");
    await app.tap("Save draft");
    await app.tap("Back");
    await saveProfile(app, { "Lost place": "Minami Station", Name: "Kuro" });
    await app.tap("Post template");
    await expectValues(app, {
      Headline: "Have you seen Mochi?",
      Where: "Last seen near Minami Station.",
      Contact: "",
    });
    await app.tap("Reset to template");
    await app.tap("Discard");
    await app.restart();
    await openTool(app, "Post template");
    await expectValues(app, {
      Headline: "Lost cat: Kuro",
      Contact: "090-0123-4567",
    });
  });

  async function changeProfile(app, texts) {
    await openTab(app, "Now");
    await saveProfile(app, texts);
    await openTab(app, "Tools");
  }

  test("a space at the end of a section is no edit", async () => {
    const app = await openPost();
    await app.type("Contact", "090-0123-4567 ");
    await app.tap("Save draft");
    await changeProfile(app, { "Your contact details": "080-0000-1111" });
    await app.tap("Copy all");
    expect(await app.clipboard()).toMatch(/\n080-0000-1111$/);
  });

  test("asks before old facts are copied, and offers the new ones", async () => {
    const app = await openPost();
    await app.type("Contact", "Ring 090-0123-4567 any time");
    await app.type("Where", "By the pond");
    await app.tap("Save draft");
    await changeProfile(app, {
      "Your contact details": "080-0000-1111",
      "Lost place": "Minami Station",
    });
    await app.restart();
    await openTool(app, "Post template");
    await app.tap("Copy all");
    await app.expectText(/: Where, Contact\.$/);
    await app.tap("Check first");
    await app.expectText(
      "Changed since you edited this: Lost place, Your contact details.",
    );
    await app.tap("Use the template, Contact");
    await app.tap("Keep mine");
    await app.tap("Copy all");
    expect(await app.clipboard()).toMatch(/By the pond[^]*\n080-0000-1111$/);
  });

  test("asks before the template replaces wording that is not saved", async () => {
    const app = await openPost();
    await app.type("Contact", "Ring 090-0123-4567");
    await app.tap("Save draft");
    await app.type("Contact", "Ring 090-0123-4567 any time");
    await changeProfile(app, { "Your contact details": "080-0000-1111" });
    await app.tap("Use the template, Contact");
    await app.expectText(/^Your unsaved wording in Contact will be replaced/);
    await app.tap("Cancel");
    await app.expectValue("Contact", "Ring 090-0123-4567 any time");
    await app.tap("Use the template, Contact");
    await app.tap("Discard");
    await app.expectValue("Contact", "080-0000-1111");
  });

  test("flags an edit when the language changes, and leaves it as typed", async () => {
    const app = await openPost();
    await app.type("Contact", "Sarah Brown 090-0123-4567");
    await app.tap("日本語", "radio");
    await app.expectText("Changed since you edited this: Language.");
    await app.expectValue("Contact", "Sarah Brown 090-0123-4567");
    await app.tap("English", "radio");
    await app.tap("Keep mine");
    await app.expectNoText(/^Changed since/);
  });

  test("keeps its notice through typing, and through a fact changed back", async () => {
    const notice = "Changed since you edited this: Your contact details.";
    const app = await openPost();
    await app.type("Contact", "Ring 090-0123-4567");
    await changeProfile(app, { "Your contact details": "080-0000-1111" });
    await app.type("Contact", "Ring 080-0000-1111");
    await app.expectText(notice);
    await changeProfile(app, { "Your contact details": "090-0123-4567" });
    await app.restart();
    await app.expectText(notice);
    await app.tap("Copy all");
    await app.expectControl("heading", "This may hold old details");
  });

  test("with every section empty, leaves the clipboard alone", async () => {
    const app = await openPost();
    await app.tap("Copy all");
    for (const name of ["Headline", "When", "Where", "Description", "Contact"])
      await app.type(name, " ");
    await app.tap("Copy all");
    await app.expectText(/nothing to copy/);
    expect(await app.clipboard()).toMatch(/^Lost cat/);
  });

  test("unsaved, outlives Delete records only", async () => {
    const app = await openPost();
    await app.type("Headline", "Not saved yet");
    await openTab(app, "Settings");
    await app.tap("Delete records only");
    await app.tap("Delete");
    await app.expectText("Records deleted");
    await app.restart();
    await app.expectValue("Headline", "Not saved yet");
  });

  test("refuses long text, and loses none by Back, tab or kill", async () => {
    const app = await openPost();
    await app.type("Where", "w".repeat(501));
    await app.tap("Save draft");
    await app.expectText("Too long by 1 character. The limit is 500.");
    await openTool(app, "Keep editing");
    await app.wait(500);
    await app.kill();
    await app.expectValue("Where", "w".repeat(501));
    await app.tap("Back");
    await app.tap("Discard");
    await app.tap("Post template");
    await app.expectValue("Where", "Last seen near Kita Park.");
  });
});

test("Pet found opens the checklist, with an item for each office", async () => {
  const app = await startUnlocked();
  await logCall(app, "Police", {
    "Office name": "Kita",
    "Reference number": "7",
  });
  await logCall(app, "Police", {
    "Office name": "Minami",
    answers: ["New office"],
  });
  await openTab(app, "Now");
  await app.tap("Pet found");
  await app.expectControl("heading", "Found checklist");
  expect(await app.namesOf("checkbox", /^Tell/)).toEqual([
    "Tell Minami. Police",
    "Tell Kita. Police, Reference 7",
  ]);
  await app.tap(/^Tell Kita/, "checkbox");
  await logCall(app, "Police", { answers: ["New office"] });
  await app.restart();
  await app.tap("Found checklist");
  await expectTicked(app, /^Tell Kita/);
  await expectTicked(app, /^Tell Minami/, false);
  await expectTicked(app, /^Tell the police/, false);
  await expectTicked(app, /^See a vet/, false);
});

test("a nameless office stays ticked in the checklist once it is named", async () => {
  const app = await startUnlocked();
  await logCall(app, "Police");
  await openTool(app, "Found checklist");
  await app.tap(/^Tell the police/, "checkbox");
  await openTab(app, "Contacts");
  await app.tap(/^Police/);
  await app.tap(/^Edit call/);
  await app.type("Office name", "Kita");
  await app.tap("Save");
  await openTab(app, "Tools");
  await expectTicked(app, /^Tell Kita/);
});

describe("Unlock", () => {
  async function buyWith(outcome) {
    const app = await startSearch();
    await setTestStore(app, outcome);
    await openTool(app, "Post template, locked");
    await app.tap("Buy");
    return app;
  }

  async function completeLater(app) {
    await app.tap("Cancel");
    await app.expectControl("button", "Post template, locked");
    await openTab(app, "Settings");
    await app.tap("Complete a waiting purchase");
    await openTab(app, "Tools");
  }

  test("Pet found is saved, with its free line of safety", async () => {
    const app = await startSearch();
    await app.tap("Pet found");
    await app.expectControl("button", "Buy");
    await app.expectText(/small meals at first, and see a vet/);
    await app.tap("Cancel");
    await app.expectControl("button", "Found checklist, locked");
    await app.tap(/^Tell each office that your pet is home/);
    await app.expectControl("heading", "Contacts");
    await app.expectNoText(/^Report to each one/);
  });

  test("a cancelled purchase changes nothing", async () => {
    const app = await buyWith("Cancelled");
    await app.expectNoText(/unlocked|unavailable|Awaiting/);
    await app.tap("Restore purchases");
    await app.expectText("No earlier purchase was found");
  });

  test("an unreachable store says so", async () => {
    const app = await buyWith("Unavailable");
    await app.expectText("Store unavailable, try later");
    await app.expectControl("button", "Buy");
  });

  test("the price comes back with the store", async () => {
    const app = await buyWith("Unavailable");
    await setTestStore(app, "Purchased");
    await openTab(app, "Tools");
    await app.expectText("¥0 (test), paid once");
  });

  test("a pending purchase unlocks when it is approved", async () => {
    const app = await buyWith("Pending");
    await app.expectText("Awaiting approval");
    await app.wait(10_000);
    await app.tap("Cancel");
    await app.tap("Post template, locked");
    await app.expectText("Awaiting approval");
    await completeLater(app);
    await app.expectText("All features are unlocked");
    await app.expectControl("button", "Post template");
  });

  test("a slow purchase can be cancelled, and still unlocks", async () => {
    const app = await buyWith("Slow");
    await completeLater(app);
    await app.expectControl("button", "Post template");
  });

  test("buying before Setup leads on to the tool", async () => {
    const app = await install();
    await openTool(app, "Post template, locked");
    await app.tap("Buy");
    await app.tap("Start");
    await app.tap("Dog", "radio");
    await app.tap("Save");
    await app.expectValue("Headline", "Lost dog");
  });
});

test("Delete everything leaves only the unlock, and no readable text", async () => {
  const app = await startUnlocked({ name: "PRIVATE-NAME" });
  await logCall(app, "Police", { Notes: "PRIVATE-NOTE ".repeat(150) });
  await openTool(app, "Post template");
  await app.type("Where", "PRIVATE-DRAFT");
  await app.tap("Save draft");
  await app.type("Headline", "PRIVATE-UNSAVED");
  await openTab(app, "Settings");
  await app.tap("Delete everything");
  await app.tap("Delete");
  await app.expectText("Everything deleted");
  await app.expectControl("button", "Start");
  await app.wait(1000);
  expect((await app.storedBytes()).match(/PRIVATE-\w+/g)).toBeNull();

  await openTool(app, "Post template");
  await app.tap("Save");
  await expectValues(app, { Headline: "Lost pet", Where: "" });
});

test("a tool reached through Setup and a restart has the Tools list beneath", async () => {
  const app = await install();
  await openTool(app, "Phone script");
  await app.tap("Cat", "radio");
  await app.restart();
  await app.tap("Save");
  await app.expectText(/^My cat went missing/);
  await app.tap("Back");
  await app.expectControl("button", "First-steps guide");
});

test("About shows the notices and the privacy policy", async () => {
  const app = await install();
  await openTab(app, "Settings");
  await app.tap("About");
  await app.expectText(/Do not enter private land/);
  await app.expectText(/does not promise that your pet will be found/);
  await app.goOffline();
  await app.tap("Privacy policy");
  await app.expectText(/The publisher receives nothing that you enter/);
  await app.expectControl("heading", "Permissions");
  expect(await app.namesOf("button", /publisher/)).toEqual([]);
});
