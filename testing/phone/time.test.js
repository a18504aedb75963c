import { screen } from "@testing-library/react-native";
import { CheckRow } from "../../components/CheckRow";
import {
  comeBack,
  expectStage,
  install,
  logCall,
  MINUTE,
  openNewCall,
  saveProfile,
  startSearch,
  tapAll,
} from "../owner";
import { answerPicker, pickerTime } from "./pickers";
import { disk } from "./sqlite";
import { system } from "./system";

const storedDates = () =>
  disk
    .query("SELECT contactDate FROM contactRecords")
    .map((r) => r.contactDate);

test.each([
  ["Asia/Tokyo", "2027-01-12T08:30:00+09:00"],
  ["America/New_York", "2027-01-12T20:00:00-05:00"],
])("in %s the picker reopens on the stored day", async (zone, now) => {
  const app = await startSearch({ zone, now });
  await logCall(app, "Police");
  expect(storedDates()).toEqual(["2027-01-12"]);
  await app.tap(/^Police/);
  await app.tap(/^Edit call/);
  await app.tap("Contact date");
  expect(new Date(pickerTime()).getDate()).toBe(12);
});

test("an open picker is not moved or reopened by ticks", async () => {
  const app = await install();
  await app.tap("Start");
  await app.tap("Missing since");
  const shown = pickerTime();
  await app.wait(2 * MINUTE);
  expect(pickerTime()).toBe(shown);
  await answerPicker("2027-01-11T21:00");
  await app.tap("Save");
  expect(disk.query("SELECT missingAt FROM cases")).toEqual([
    { missingAt: "2027-01-11T12:00:00.000Z" },
  ]);
});

test("the Japanese era calendar does not reach stored dates", async () => {
  const { DateTimeFormat } = Intl;
  const inReiwa = (_, options) =>
    new DateTimeFormat("en-u-ca-japanese", options);
  const spy = jest.spyOn(Intl, "DateTimeFormat").mockImplementation(inReiwa);
  const app = await startSearch();
  const toLocal = jest
    .spyOn(Date.prototype, "toLocaleDateString")
    .mockReturnValue("0009-01-09");
  await logCall(app, "Police", { date: "2027-01-09" });
  spy.mockRestore();
  toLocal.mockRestore();
  expect(storedDates()).toEqual(["2027-01-09"]);
  await app.expectText("3 days ago, Sat 9 Jan 2027");
});

test("the stage turns on the case's own second", async () => {
  const app = await startSearch({ now: "2027-01-12T18:00:37+09:00" });
  const due = Date.parse("2027-01-12T19:00:37+09:00") + 20;
  await app.wait(due - Date.now() - 100);
  await expectStage(app, "Up to 1 hour");
  await app.wait(100);
  await expectStage(app, "1–3 hours");
  await app.expectText("New stage: 1–3 hours. The tasks have changed.");
});

// A phone gives a press to the view that it began on, or to none.
test("no row is reused when the stage turns, so a press cannot stray", async () => {
  const app = await startSearch({ since: "2027-01-12T17:01" });
  const rows = screen.getAllByRole("checkbox");
  await app.wait(MINUTE);
  await expectStage(app, "1–3 hours");
  const reused = screen
    .getAllByRole("checkbox")
    .filter((r) => rows.includes(r));
  expect(reused).toHaveLength(0);
});

test("a minute tick redraws the clock and not the tasks", async () => {
  const app = await startSearch();
  const rowProps = () =>
    screen.UNSAFE_getAllByType(CheckRow).map((r) => r.props);
  const before = rowProps();
  await app.wait(2 * MINUTE);
  await app.expectText("2 min");
  rowProps().forEach((props, index) => expect(props).toBe(before[index]));
});

test("a clock set back does not block editing the profile", async () => {
  const app = await startSearch();
  await comeBack(app, "2027-01-10T09:00");
  await saveProfile(app, { Name: "Mochi" });
  await app.expectText("Mochi has been missing for");
});

// Only the phone's zone moves here. Like Hermes, the process keeps its own.
test.each([
  ["in the background", (app) => comeBack(app, "2027-01-12T18:05")],
  ["with the app open", (app) => app.wait(MINUTE)],
])(
  "a change of zone %s restarts the app once, and keeps what was typed",
  async (_, pass) => {
    const app = await startSearch();
    await openNewCall(app, "Police");
    await pass(app);
    expect(system.restarts).toBe(0);
    system.zone = "Pacific/Honolulu";
    await app.type("Notes", "On hold");
    await pass(app);
    await app.wait(MINUTE);
    expect(system.restarts).toBe(1);
    await app.restart(system.zone);
    await app.expectValue("Notes", "On hold");
    expect(system.restarts).toBe(1);
  },
);

test("an empty date can take the day that its picker opens on, and be emptied again", async () => {
  const app = await startSearch();
  await openNewCall(app, "Police");
  await app.tap("Possible match", "radio");
  await app.pick("Go by", "2027-01-12");
  await app.pick("Call again on", "2027-01-15");
  await app.tap("Save");
  expect(disk.query("SELECT goBy, callAgainOn FROM contactRecords")).toEqual([
    { goBy: "2027-01-12", callAgainOn: "2027-01-15" },
  ]);
  await tapAll(app, /^Police/, /^Possible match at/, "Remove the date", "Save");
  await app.expectText("Go today");
});
