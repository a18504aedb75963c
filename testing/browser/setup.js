const { closeApps } = require("./openApp");

afterEach(async () => {
  expect(await closeApps()).toEqual([]);
});
