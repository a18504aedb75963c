const iconSubset = require("./scripts/iconSubset");

const ES_MODULE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs",
  "immer",
  "react-redux",
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: "<rootDir>/testing/phone/environment.js",
  setupFilesAfterEnv: ["<rootDir>/testing/phone/setup.js"],
  moduleNameMapper: iconSubset,
  testMatch: ["<rootDir>/**/*.test.js"],
  testPathIgnorePatterns: [
    "/node_modules/",
    "<rootDir>/testing/(browser|release)/",
  ],
  modulePathIgnorePatterns: ["<rootDir>/(build|dist|ios|android)/"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  projects: [phone("ios"), phone("android")],
  testTimeout: 120_000,
};
