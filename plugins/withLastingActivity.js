// Keeps Android's one activity alive, as the photo picker and a purchase need.
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// Unless listed, each of these settings recreates the activity, and the picker
// then fails until the app restarts.
const HANDLED_CHANGES = [
  "fontScale",
  "density",
  "locale",
  "layoutDirection",
  "fontWeightAdjustment",
];

module.exports = (config) =>
  withAndroidManifest(config, (withManifest) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(
      withManifest.modResults,
    );
    const listed = activity["android:configChanges"].split("|");
    activity["android:configChanges"] = [
      ...new Set([...listed, ...HANDLED_CHANGES]),
    ].join("|");
    // With singleTask, coming back from a bank's app closes Play's sheet.
    activity["android:launchMode"] = "singleTop";
    return withManifest;
  });
