import {
  expectValues,
  fillIn,
  logCall,
  openNewCall,
  openTab,
  saveAs,
  startSearch,
} from "../owner";

const TYPED = { "Reference number": "R-2027", Notes: "Ring back after two" };

async function typeInNewCall() {
  const app = await startSearch();
  await openNewCall(app, "Police");
  await fillIn(app, TYPED);
  return app;
}

test("killed a second after typing, the editor comes back", async () => {
  const app = await typeInNewCall();
  await app.wait(1000);
  await app.kill();
  await expectValues(app, TYPED);
  await app.tap("Back");
  await app.tap("Discard");
  await app.expectControl("button", "Contacted: 0/4 offices");
  await app.kill();
  await app.expectControl("button", "Contacted: 0/4 offices");
});

test("a reopened editor saves one record and does not come back", async () => {
  const app = await typeInNewCall();
  await app.leave();
  await app.kill();
  await app.type("Office name", "Kita");
  await saveAs(app);
  await app.wait(1000);
  await app.kill();
  await openTab(app, "Contacts");
  await app.expectControl("button", /^Police, 1 record/);
});

test("a profile opened over a call reopens with both", async () => {
  const app = await typeInNewCall();
  await app.tap("Phone script");
  await app.tap("Edit details");
  await app.type("Coat colour", "brown");
  await app.wait(500);
  await app.kill();
  await app.expectValue("Coat colour", "brown");
  await app.tap("Save");
  await expectValues(app, TYPED);
});

test("Back asks first, and only if something changed", async () => {
  const app = await typeInNewCall();
  await app.tap("Back");
  await app.tap("Keep editing");
  await expectValues(app, TYPED);
  await app.wait(500);
  await fillIn(app, { "Reference number": "", Notes: "" });
  await app.tap("Back");
  await app.expectText("Contacted: 0/4 offices");
  await app.kill();
  await app.expectControl("tab", "Now", { selected: true });
});

test("an unsaved edit leaves the record as it was", async () => {
  const app = await startSearch();
  await logCall(app, "Police", { Notes: "saved" });
  await app.tap(/^Police/);
  await app.tap(/^Edit call/);
  await app.type("Notes", "unsaved");
  await app.wait(500);
  await app.kill();
  await app.expectValue("Notes", "unsaved");
  await app.tap("Back");
  await app.tap("Discard");
  await openTab(app, "Contacts");
  await app.tap(/^Police/);
  await app.expectControl("button", /^Edit call.*, saved$/);
});

test("a double tap on Save makes one record", async () => {
  const app = await typeInNewCall();
  await app.tap("No answer", "radio");
  await app.doubleTap("Save");
  await app.expectControl("button", /^Police, 1 record/);
  await app.restart();
  await openTab(app, "Contacts");
  await app.expectControl("button", /^Police, 1 record/);
});

test("a huge paste is refused at once, and the field keeps what it held", async () => {
  const app = await typeInNewCall();
  await app.type("Notes", "x".repeat(1_000_000));
  await app.expectText(/^That text was over 20,000 characters/);
  await app.wait(500);
  await expectValues(app, TYPED);
  await app.kill();
  await expectValues(app, TYPED);
});

test("a change of the phone's language keeps ticks and the open form", async () => {
  const app = await startSearch();
  await app.tap(/^Check indoors/, "checkbox");
  await openNewCall(app, "Police");
  await fillIn(app, TYPED);
  await app.setLocale("ja-JP");
  await app.expectControl("heading", "今回の電話");
  await app.expectValue("メモ", TYPED.Notes);
  await app.tap("保存");
  await app.tap("話せた", "radio");
  await app.expectText("連絡した窓口 1/4");
  await openTab(app, "やること");
  await app.expectControl("checkbox", /^家からの迷子なら/, {
    checked: true,
  });
});
