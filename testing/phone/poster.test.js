import { fireEvent, screen } from "@testing-library/react-native";
import fs from "node:fs";
import { Image, PixelRatio, Platform } from "react-native";
import { photoFolder } from "../../device/photos";
import { FittedText } from "../../screens/tools/poster/FittedText";
import { PosterSheet } from "../../screens/tools/poster/PosterSheet";
import {
  openTab,
  openTool,
  saveProfile,
  startUnlocked,
  tapAll,
} from "../owner";
import { pickedPhoto } from "./photos";
import { disk } from "./sqlite";
import { system } from "./system";

const storedPhotos = () => disk.contents().match(/PHOTO-\d/g) ?? [];

async function openPoster() {
  const app = await startUnlocked();
  await openTool(app, "Poster template");
  return app;
}

async function choosePhoto(app, contents) {
  system.picker.answer = pickedPhoto(contents);
  await app.tap(/^(Choose|Change) photo/);
}

const exportSheet = () => screen.UNSAFE_queryAllByType(PosterSheet)[1];

function layOutText(height) {
  for (const text of exportSheet().findAllByType(FittedText)) {
    const [measured] = text.findAll((node) => node.props.onLayout);
    fireEvent(measured, "layout", { nativeEvent: { layout: { height } } });
  }
}

test("the export waits for the text to fit and the photo to load", async () => {
  const app = await openPoster();
  await choosePhoto(app, "PHOTO-1");
  await app.tap("Export as an image");
  const pixels = exportSheet().props.width * PixelRatio.get();
  expect(pixels).toBeGreaterThanOrEqual(1654);

  for (const height of [10_000, 10]) {
    layOutText(height);
    await app.wait(100);
    expect(system.savedImages).toEqual([]);
  }
  fireEvent(exportSheet().findByType(Image), "load");
  await app.wait(100);
  await app.expectText("Poster saved to your photos");
  expect(system.savedImages).toEqual(["captured view"]);
  expect(disk.contents()).not.toContain("captured view");
});

test("an unreadable photo stops the export with its cause", async () => {
  const app = await openPoster();
  await choosePhoto(app, "PHOTO-1");
  await app.tap("Export as an image");
  fireEvent(exportSheet().findByType(Image), "error");
  await app.expectText(/^The photo could not be read/);
  await choosePhoto(app, "PHOTO-2");
  await app.expectNoText(/^The photo could not be read/);
});

test("a photo whose file has gone stops the export", async () => {
  const app = await openPoster();
  await choosePhoto(app, "PHOTO-1");
  await app.tap("Save draft");
  fs.rmSync(photoFolder().list()[0].uri);
  await app.tap("Export as an image");
  await app.expectText(/^The photo could not be read/);
  await app.restart();
  await openTool(app, "Poster template");
  await app.expectText(/^This photo cannot be shown/);
  expect(system.savedImages).toEqual([]);
});

test("text over its limit stops the export", async () => {
  const app = await openPoster();
  await app.type("Headline", "x".repeat(101));
  await app.tap("Export as an image");
  await app.expectText("Too long by 1 character. The limit is 100.");
  expect(exportSheet()).toBeUndefined();
});

test("the export asks before old facts go out", async () => {
  const app = await openPoster();
  await app.type("Description", "Last seen near Kita Park.");
  await openTab(app, "Now");
  await saveProfile(app, { "Lost place": "Minami Station" });
  await openTab(app, "Tools");
  await app.tap("Export as an image");
  await app.tap("Check first");
  expect(exportSheet()).toBeUndefined();
  await app.tap("Export as an image");
  await app.tap("Use as it is");
  expect(exportSheet().props.sections.description).toMatch(/Kita Park/);
});

test.each([
  [[], ["PHOTO-1"]],
  [["Save draft", "Remove photo"], []],
])(
  "after %j, Reset to template leaves the photo as shown",
  async (taps, photos) => {
    const app = await openPoster();
    await choosePhoto(app, "PHOTO-1");
    await tapAll(
      app,
      ...taps,
      "Reset to template",
      "Discard",
      "Back",
      "Poster template",
    );
    await app.expectControl(
      "button",
      photos.length ? "Change photo" : "Choose photo",
    );
    expect(storedPhotos()).toEqual(photos);
  },
);

test("Export saves the draft", async () => {
  const app = await openPoster();
  await choosePhoto(app, "PHOTO-1");
  await tapAll(app, "Export as an image", "Back", "Poster template");
  await app.expectControl("button", "Change photo");
});

test("an empty poster is not exported", async () => {
  const app = await openPoster();
  await app.type("Headline", " ");
  await app.type("Description", "");
  await app.tap("Export as an image");
  await app.expectText(/nothing to export/);
  expect(exportSheet()).toBeUndefined();
});

test.each([[["Save draft"]], [[]]])(
  "after %j, Missing again keeps the photo and drops the wording",
  async (taps) => {
    const app = await openPoster();
    await choosePhoto(app, "PHOTO-1");
    await app.type("Headline", "Old words");
    await tapAll(app, ...taps);
    await openTab(app, "Now");
    await tapAll(
      app,
      "Pet found",
      "Back",
      "Missing again",
      "New search",
      "Save",
      "Same pet",
    );
    await app.restart();
    await openTool(app, "Poster template");
    await app.expectValue("Headline", "Lost pet");
    await app.expectControl("button", "Change photo");
    expect(storedPhotos()).toEqual(["PHOTO-1"]);
  },
);

test("a new search for another pet removes the photo", async () => {
  const app = await openPoster();
  await choosePhoto(app, "PHOTO-1");
  await app.tap("Save draft");
  await openTab(app, "Now");
  await tapAll(app, "Pet found", "Back", "Missing again", "New search");
  await app.tap("Dog", "radio");
  await tapAll(app, "Save", "Another pet");
  expect(storedPhotos()).toEqual([]);
});

const runsOn = (androidApi) =>
  jest.spyOn(Platform, "Version", "get").mockReturnValue(androidApi);

test.each([30, 32, 33])(
  "only iOS asks before saving, not Android API %i",
  async (api) => {
    runsOn(api);
    const app = await openPoster();
    system.mayAddPhotos = Platform.OS === "ios";
    await app.tap("Export as an image");
    layOutText(10);
    await app.wait(100);
    expect(system.savedImages).toEqual(["captured view"]);
    expect(system.permissionRequests).toBe(Platform.OS === "ios" ? 1 : 0);
  },
);

test("denied permission is explained, with a link to the settings", async () => {
  runsOn(29);
  const app = await openPoster();
  system.mayAddPhotos = false;
  await app.tap("Export as an image");
  await app.expectText(/needs permission to add to your photos/);
  await app.tap("Open settings");
  expect(system.opened).toEqual(["settings"]);
});

test("only the saved photo is kept, until Delete everything", async () => {
  const app = await openPoster();
  await choosePhoto(app, "PHOTO-1");
  await app.tap("Save draft");
  await choosePhoto(app, "PHOTO-2");
  await app.tap("Back");
  await app.tap("Discard");
  expect(storedPhotos()).toEqual(["PHOTO-1"]);

  await app.restart();
  pickedPhoto("PHOTO-3");
  expect(storedPhotos()).toHaveLength(2);
  await openTab(app, "Settings");
  await app.tap("Delete everything");
  await app.tap("Delete");
  expect(storedPhotos()).toEqual([]);
});

test("cancelling the picker leaves nothing to discard", async () => {
  const app = await openPoster();
  system.picker.answer = { canceled: true, assets: null };
  await app.tap("Choose photo");
  await app.tap("Back");
  await app.expectControl("heading", "Tools");
});

describe("once Android has recreated the activity", () => {
  async function expectRestartOffer(app) {
    await choosePhoto(app, "PHOTO-1");
    await app.expectText(/^Nothing is wrong with your photo/);
    await app.tap("Restart");
    expect(system.restarts).toBe(1);
    await app.expectValue("Headline", "Typed");
  }

  test("the dead picker is explained, and a restart keeps the typing", async () => {
    const app = await openPoster();
    await app.type("Headline", "Typed");
    system.picker.isRegistered = false;
    await expectRestartOffer(app);
  });

  test("a picker that was open is not taken for one that was cancelled", async () => {
    let endProcess;
    const app = await openPoster();
    await app.type("Headline", "Typed");
    system.picker.answer = new Promise((resolve) => (endProcess = resolve));
    await app.tap("Choose photo");
    // The screens are drawn afresh, while the app's modules live on.
    await app.kill();
    await expectRestartOffer(app);
    endProcess({ canceled: true, assets: null });
  });
});

test("an unreadable photo and an empty contact are pointed out at once", async () => {
  const app = await openPoster();
  await choosePhoto(app, "PHOTO-1");
  fireEvent(screen.getByLabelText("The poster’s photo"), "error");
  await app.expectText(/^This photo cannot be shown/);
  await app.expectText(/^Contact is empty/);
  await choosePhoto(app, "PHOTO-2");
  await app.type("Contact", "090-0123-4567");
  await app.expectNoText(/^This photo cannot be shown|^Contact is empty/);
});
