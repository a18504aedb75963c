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

const BRAND = "#E8243C";
const supportedLocales = Object.keys(languages);
const wordingIn = (language) => languages[language]().app;
const { name, photosPermission, savePhotosPermission } = wordingIn("en");

function nativeStrings(language) {
  const wording = wordingIn(language);
  return {
    ios: {
      CFBundleDisplayName: wording.name,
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
    // Built with Xcode 27, an app without scenes stops at launch on iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-localization", { supportedLocales }],
    [
      "expo-image-picker",
      {
        photosPermission,
        cameraPermission: false,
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
