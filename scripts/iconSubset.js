// Metro and Jest answer these imports with the files that subsetIcons.js writes.
module.exports = {
  "/Fonts/MaterialIcons\\.ttf$": require.resolve("../assets/MaterialIcons.ttf"),
  "/glyphmaps/MaterialIcons\\.json$":
    require.resolve("../assets/MaterialIcons.json"),
};
