import { fireEvent, screen } from "@testing-library/react-native";
import { Image, PixelRatio } from "react-native";
import { FittedText } from "../../screens/tools/poster/FittedText";
import { PosterSheet } from "../../screens/tools/poster/PosterSheet";
import { openTab, openTool, startUnlocked } from "../owner";
import { imagePicker, pickedPhoto } from "./photos";
import { disk } from "./sqlite";
import { system } from "./system";

const storedPhotos = () => disk.contents().match(/PHOTO-\d/g) ?? [];

async function openPoster() {
  const app = await startUnlocked();
  await openTool(app, "Poster template");
  return app;
}

async function choosePhoto(app, contents) {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(pickedPhoto(contents));
  await app.tap(/^(Choose|Change) photo/);
}

const exportSheet = () => screen.UNSAFE_getAllByType(PosterSheet)[1];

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
});

test("denied permission is explained, with a link to the settings", async () => {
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
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: null });
  await app.tap("Choose photo");
  await app.tap("Back");
  await app.expectControl("heading", "Tools");
});

test("a photo picked while the screen was destroyed still arrives", async () => {
  const app = await openPoster();
  imagePicker.launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
  await app.tap("Choose photo");
  system.pendingPick = pickedPhoto("PHOTO-1");
  await app.kill();
  await app.expectControl("button", "Change photo");
  await app.wait(500);
  await app.kill();
  await app.expectControl("button", "Change photo");
  expect(storedPhotos()).toEqual(["PHOTO-1"]);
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
