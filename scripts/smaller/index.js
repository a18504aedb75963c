// Imports that Metro, and Jest with it, answer with a smaller file.
module.exports = {
  // Only the icons that are drawn; see scripts/subsetIcons.js.
  "/Fonts/MaterialIcons\\.ttf$":
    require.resolve("../../assets/MaterialIcons.ttf"),
  "/glyphmaps/MaterialIcons\\.json$":
    require.resolve("../../assets/MaterialIcons.json"),
  // Polyglot's polyfills, for what every engine has.
  "^object\\.entries$": require.resolve("./entries"),
  "^hasown$": require.resolve("./hasOwn"),
  "^libphonenumber-js/min$": require.resolve("./phoneNumbers"),
};
