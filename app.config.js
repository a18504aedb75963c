const { version } = require("./package.json");

const BRAND = "#E8243C";

module.exports = {
  name: "Lost Pet Search",
  slug: "lost-pet-search",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: "com.example.lostpetsearch",
    // Without this, asking whether the phone can dial throws.
    infoPlist: { LSApplicationQueriesSchemes: ["tel"] },
  },
  android: {
    package: "com.example.lostpetsearch",
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND,
    },
  },
  web: { favicon: "./assets/favicon.png" },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: BRAND },
    ],
  ],
};
