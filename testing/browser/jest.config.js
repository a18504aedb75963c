module.exports = {
  displayName: "browser",
  rootDir: "../..",
  roots: ["<rootDir>/testing/journeys", "<rootDir>/testing/browser"],
  setupFilesAfterEnv: ["<rootDir>/testing/browser/setup.js"],
  // The same journeys as on the phone presets, with the other driver.
  moduleNameMapper: { "/phone/openApp$": "<rootDir>/testing/browser/openApp" },
  // Code sent into the page must not gain Babel's helpers.
  transform: {
    "\\.js$": [
      "babel-jest",
      {
        configFile: false,
        plugins: ["@babel/plugin-transform-modules-commonjs"],
      },
    ],
  },
  testTimeout: 180_000,
};
