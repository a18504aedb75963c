const languages = require("./content/languages");
const { version } = require("./package.json");

// A publisher sets these four; see docs/releasing.md.
const APP_ID = "com.example.lostpetsearch";
const BUILD_NUMBER = 1;
// When the app became a free download, such as "2027-02-01T00:00:00+09:00".
// While it is unset, nobody is a legacy buyer.
const FREE_SINCE = undefined;
// Where PRIVACY.md is published. About links to it once this is set.
const PRIVACY_URL = undefined;

// Without an offset, each phone would read the time in its own zone.
const isInstant = (text) =>
  /T.+(Z|[+-]\d\d:\d\d)$/.test(text) && !Number.isNaN(Date.parse(text));
if (FREE_SINCE && !isInstant(FREE_SINCE)) {
  throw new Error("FREE_SINCE must be an ISO date and time with an offset.");
}

// Expo builds a native call's options by reflection, which R8's optimiser breaks
// (expo/expo#49081). Opening the database is such a call.
const KEPT_FROM_R8 = [
  "expo.modules.kotlin.allocators",
  "expo.modules.kotlin.records",
  "expo.modules.kotlin.types",
  "lostpetsearch.storebridge",
];

const BRAND = "#E8243C";
const supportedLocales = Object.keys(languages);
const wordingIn = (language) => languages[language]().app;
const { name, cameraPermission, photosPermission, savePhotosPermission } =
  wordingIn("en");

function nativeStrings(language) {
  const wording = wordingIn(language);
  return {
    ios: {
      CFBundleDisplayName: wording.name,
      NSCameraUsageDescription: wording.cameraPermission,
      NSPhotoLibraryUsageDescription: wording.photosPermission,
      NSPhotoLibraryAddUsageDescription: wording.savePhotosPermission,
    },
    android: { app_name: wording.name },
  };
}

module.exports = {
  name,
  slug: "lost-pet-search",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  extra: { freeSince: FREE_SINCE, privacyUrl: PRIVACY_URL },
  locales: Object.fromEntries(
    supportedLocales.map((language) => [language, nativeStrings(language)]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    // Without this, asking whether the phone can dial throws.
    infoPlist: { LSApplicationQueriesSchemes: ["tel"] },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND,
    },
    // Expo's template and libraries would add these.
    blockedPermissions: [
      "android.permission.CAMERA",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
    ],
  },
  web: { favicon: "./assets/favicon.png" },
  plugins: [
    "./plugins/withNoAndroidBackup",
    "./plugins/withLastingActivity",
    "./plugins/withOptimisingR8",
    [
      "expo-build-properties",
      {
        // Built with Xcode 27, an app without scenes stops at launch on iOS 27.
        ios: { enableSceneSupport: true },
        android: {
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
          extraProguardRules: KEPT_FROM_R8.map(
            (classes) => `-keep class ${classes}.** { *; }`,
          ).join("\n"),
        },
      },
    ],
    ["expo-localization", { supportedLocales }],
    [
      "expo-image-picker",
      {
        photosPermission,
        // The picker links the camera API, so Apple's upload check wants this.
        cameraPermission,
        microphonePermission: false,
      },
    ],
    [
      "expo-media-library",
      {
        photosPermission,
        savePhotosPermission,
        granularPermissions: [],
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: BRAND },
    ],
  ],
};
