const { version } = require("./package.json");

// A publisher sets these three; see docs/releasing.md.
const APP_ID = "com.example.lostpetsearch";
const BUILD_NUMBER = 1;
// When the app became a free download, such as "2027-02-01T00:00:00+09:00".
// While it is unset, nobody is a legacy buyer.
const FREE_SINCE = undefined;

// Without an offset, each phone would read the time in its own zone.
const isInstant = (text) =>
  /T.+(Z|[+-]\d\d:\d\d)$/.test(text) && !Number.isNaN(Date.parse(text));
if (FREE_SINCE && !isInstant(FREE_SINCE)) {
  throw new Error("FREE_SINCE must be an ISO date and time with an offset.");
}

const BRAND = "#E8243C";
const photosPermission =
  "Lost Pet Search uses only the photo that you choose for your poster. It stays on this phone.";

module.exports = {
  name: "Lost Pet Search",
  slug: "lost-pet-search",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  extra: { freeSince: FREE_SINCE },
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
        savePhotosPermission:
          "Lost Pet Search saves your poster to your photos, so that you can print or share it.",
        granularPermissions: [],
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: BRAND },
    ],
  ],
};
