import {
  comeBack,
  expectTicked,
  MINUTE,
  openNewCall,
  startSearch,
} from "../owner";
import { disk } from "./sqlite";
import { system } from "./system";

test("a restart waits for a slow write, and the database then opens", async () => {
  let release;
  const app = await startSearch();
  disk.held = new Promise((resolve) => (release = resolve));
  await app.tap(/^Check indoors/, "checkbox");
  system.zone = "Asia/Seoul";
  await app.wait(2 * MINUTE);
  expect(system.restarts).toBe(0);
  release();
  await app.wait(0);
  expect(system.restarts).toBe(1);
  await expectTicked(app, /^Check indoors/);
});

test("a change of zone does not restart over a form until that is stored", async () => {
  const app = await startSearch();
  await openNewCall(app, "Police");
  disk.failing = /unsavedForms/;
  await app.type("Notes", "Keep me");
  system.zone = "Asia/Seoul";
  await comeBack(app, "2027-01-12T18:05");
  await app.wait(MINUTE);
  expect(system.restarts).toBe(0);
  disk.failing = null;
  await app.wait(MINUTE);
  expect(system.restarts).toBe(1);
  await app.expectValue("Notes", "Keep me");
});

test("Try again opens a file whose fault has passed", async () => {
  const app = await startSearch({ name: "Mochi" });
  disk.failing = /AS everything/;
  await app.kill();
  disk.failing = null;
  await app.tap("Try again");
  await app.expectText("Mochi has been missing for");
});
