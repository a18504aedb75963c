const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

// Tests see only a copy of process.env, so the real time zone is set from here.
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }
};
