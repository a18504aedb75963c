// expo-image-picker 57 asks iOS whether every picked photo is a Live Photo, which
// can crash on iOS 27.1 (expo/expo#50435). The app never wants one, so testing
// that first avoids the question.
//
// npm runs this as the "dependencies" script, whenever it changes node_modules.
// With a "postinstall" script, it cannot install a git URL globally.
const fs = require("node:fs");
const path = require("node:path");

const ASKS_IOS = "itemProvider.canLoadObject(ofClass: PHLivePhoto.self)";
const IS_WANTED = "options.mediaTypes.contains(.livePhotos)";

const picker = path.dirname(require.resolve("expo-image-picker/package.json"));
const file = path.join(picker, "ios/MediaHandler.swift");
const source = fs.readFileSync(file, "utf8");
const patched = source.replace(
  `if ${ASKS_IOS} && ${IS_WANTED} {`,
  `if ${IS_WANTED} && ${ASKS_IOS} { // Patched by Lost Pet Search`,
);
if (patched !== source) fs.writeFileSync(file, patched);
