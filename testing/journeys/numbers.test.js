import {
  answer,
  fillIn,
  logCall,
  openTab,
  saveAs,
  startOnMonday,
  startUnlocked,
  tapAll,
} from "../owner";

const [RIGHT, TYPO, MOBILE] = ["03-0123-4567", "03-0123-4576", "090-0123-4567"];
const kitaOn = (phone) => ({ "Office name": "Kita", "Phone number": phone });

async function expectToRing(app, phone) {
  await app.tap("Log another call");
  await app.expectValue("Phone number", phone);
  await app.tap("Back");
}

test("a name and number corrected in a call stay when that call is deleted", async () => {
  const app = await startOnMonday();
  await logCall(app, "Police", { ...kitaOn(TYPO), "Office name": "Kitta" });
  await tapAll(app, /^Police/, "Log another call");
  await fillIn(app, { ...kitaOn(RIGHT), Notes: "second" });
  await saveAs(app);
  await answer(app, "Rename Kitta to Kita", /^Correct it.*1 other call\.$/);
  await tapAll(app, /second$/, "Delete", "Delete");
  await app.expectControl("heading", "Kita");
  await expectToRing(app, RIGHT);
  await tapAll(app, /^Edit call/, "Delete");
  await app.expectText(
    /Kita has no other record, so its name and numbers go too/,
  );
});

test("a wrong answer about a number is put right under Other numbers", async () => {
  const app = await startOnMonday();
  await logCall(app, "Police", kitaOn(RIGHT));
  await logCall(app, "Police", { ...kitaOn(MOBILE), answers: [/^Correct it/] });
  await app.restart();
  await openTab(app, "Contacts");
  await tapAll(app, /^Police/, /^Other numbers/, `${RIGHT}, replaced`);
  await expectToRing(app, RIGHT);
});

test("deleting the last call on the office's number asks which to ring, and Cancel deletes nothing", async () => {
  const app = await startOnMonday();
  await logCall(app, "Police", kitaOn(RIGHT));
  await logCall(app, "Police", {
    ...kitaOn(TYPO),
    Notes: "wrong",
    answers: [/^Use it from now on/],
  });
  await tapAll(app, /^Police/, /wrong$/, "Delete", "Delete", "Cancel", "Back");
  await tapAll(app, /wrong$/, "Delete", "Delete", new RegExp(`^${RIGHT}`));
  await app.expectNoText("wrong");
  await expectToRing(app, RIGHT);
});

test("an officer's mobile and the animal's number displace neither the station's nor the report's", async () => {
  const app = await startUnlocked();
  await logCall(app, "Police", { ...kitaOn(RIGHT), "Reference number": "R-1" });
  await logCall(app, "Police", {
    ...kitaOn(MOBILE),
    "Reference number": "D-7",
    date: "2027-01-11",
    outcome: "Possible match",
    answers: [/^Only this call/],
  });
  await tapAll(app, /^Police/, new RegExp(`${MOBILE}.*D-7$`));
  await app.expectText(`This is not the number to ring, which is ${RIGHT}.`);
  await app.tap("Back");
  await expectToRing(app, RIGHT);
  await tapAll(app, "Log another call", "Phone script", "Copy", "Back");
  expect(await app.clipboard()).toMatch(/Reference number: R-1\./);
  await openTab(app, "Now");
  await app.tap("Pet found");
  await app.expectText(`Police, ${RIGHT}, Reference D-7, R-1`);
});

test("calls moved to a twin with no number take the number along", async () => {
  const app = await startOnMonday();
  await logCall(app, "Police", { "Office name": "Kita" });
  await logCall(app, "Police", {
    ...kitaOn(RIGHT),
    "Office name": "Kitta",
    answers: ["New office"],
  });
  await tapAll(app, /^Police/, /^Edit call, Kitta/, "Kita");
  await app.expectText("Kitta has no other record, so it goes from the list.");
  await app.tap("Save");
  await expectToRing(app, RIGHT);
});
