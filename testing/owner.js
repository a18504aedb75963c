// What an owner does, written once. The journeys run through these steps under
// both phone presets and, with the other driver mapped in, in Chromium.
//
// A driver acts with tap, tapFirst, doubleTap, longPress, type, pick and goOffline; moves
// time with wait, leave and returnAt; relaunches with restart (in a new zone
// if given) and kill; changes language with setLocale; and checks with
// expectText, expectNoText, expectControl, expectValue, expectDay, namesOf,
// clipboard and storedBytes. Controls are found by role and accessible name.
import { openApp } from "./phone/openApp";

export const MINUTE = 60_000;

/** A fresh install, by default on a Tuesday evening in Tokyo. */
export function install(options) {
  return openApp({
    now: "2027-01-12T18:00:00+09:00",
    zone: "Asia/Tokyo",
    ...options,
  });
}

/** A fresh install taken through Setup. `since` is a local date and time. */
export async function startSearch({ since, species, name, ...options } = {}) {
  const app = await install(options);
  await app.tap("Start");
  if (since) await app.pick("Missing since", since);
  if (species) await app.tap(species, "radio");
  if (name) await app.type("Name", name);
  await app.tap("Save");
  return app;
}

/** In office hours. */
export const startOnMonday = () =>
  startSearch({ now: "2027-01-18T10:00:00+09:00" });

export async function tapAll(app, ...names) {
  for (const name of names) await app.tap(name);
}

export const openTab = (app, name) => app.tap(name, "tab");

export async function openTool(app, name) {
  await openTab(app, "Tools");
  await app.tap(name);
}

export async function fillIn(app, texts) {
  for (const [label, text] of Object.entries(texts))
    await app.type(label, text);
}

export async function expectValues(app, texts) {
  for (const [label, text] of Object.entries(texts)) {
    await app.expectValue(label, text);
  }
}

export async function openNewCall(app, kind) {
  await openTab(app, "Contacts");
  await app.tap(`Add contact, ${kind}`);
}

/** Chooses how the open call went, and saves it. */
export async function saveAs(app, outcome = "Spoke to them") {
  await app.tap(outcome, "radio");
  await app.tap("Save");
}

/** Answers the questions in the dialog on Save. */
export async function answer(app, ...names) {
  for (const name of names) await app.tap(name, "radio");
}

/**
 * Logs a call from the Contacts tab. `dates` and other keys are by label, and
 * `answers` are to Save's questions.
 */
export async function logCall(
  app,
  kind,
  { date, outcome = "Spoke to them", dates = {}, answers = [], ...texts } = {},
) {
  await openNewCall(app, kind);
  if (date) await app.pick("Contact date", date);
  await app.tap(outcome, "radio");
  await fillIn(app, texts);
  for (const [label, day] of Object.entries(dates)) await app.pick(label, day);
  await app.tap("Save");
  await answer(app, ...answers);
}

/** Logs a sighting from Now. The keys other than `seenAt` are by label. */
export async function logSighting(app, { seenAt, ...texts }) {
  await app.tapFirst("Log a sighting");
  await fillIn(app, texts);
  if (seenAt) await app.pick("Seen at", seenAt);
  await app.tap("Save");
}

/** Puts the phone away, and takes it out at a time in Tokyo. */
export async function comeBack(app, local) {
  await app.leave();
  await app.returnAt(`${local}+09:00`);
}

export async function saveProfile(app, texts) {
  await app.tap("Pet profile");
  await fillIn(app, texts);
  await app.tap("Save");
}

export const expectTicked = (app, name, checked = true) =>
  app.expectControl("checkbox", name, { checked });

export const expectStage = async (app, title) => {
  await app.expectControl("heading", title);
  expect(await app.namesOf("heading")).toEqual([title]);
};

export async function setTestStore(app, choice) {
  await openTab(app, "Settings");
  await app.tap(choice, "radio");
}

/** A started search with the unlock bought, back on Now. */
export async function startUnlocked(options) {
  const app = await startSearch(options);
  await openTool(app, "Post template, locked");
  await app.tap("Buy");
  await app.expectControl("button", "Copy all");
  await app.tap("Back");
  await openTab(app, "Now");
  return app;
}
