module.exports = {
  ...require("./app.json"),
  ...require("./timeline.json"),
  ...require("./contacts.json"),
  ...require("./tools.json"),
  ...require("./privacy.json"),
  // Constant in a phone's release build, which so leaves these out.
  ...(process.env.NODE_ENV !== "production" || process.env.EXPO_OS === "web"
    ? require("./testStore.json")
    : null),
};
