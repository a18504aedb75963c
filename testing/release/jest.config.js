module.exports = {
  displayName: "release",
  transform: {},
  testTimeout: 180_000,
};
