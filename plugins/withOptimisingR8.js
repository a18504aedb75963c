// Expo's template names the R8 rules that turn optimisation off, and has no
// option for the others. Play requires a release to be optimised.
const { withAppBuildGradle } = require("expo/config-plugins");

module.exports = (config) =>
  withAppBuildGradle(config, (withGradle) => {
    const gradle = withGradle.modResults;
    gradle.contents = gradle.contents.replace(
      "proguard-android.txt",
      "proguard-android-optimize.txt",
    );
    return withGradle;
  });
