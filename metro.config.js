const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite's engine in a browser.
config.resolver.assetExts.push("wasm");

// Imports that are answered with a smaller file.
const REPLACED = [
  // Only the icons that are drawn; see scripts/subsetIcons.js.
  [/\/Fonts\/MaterialIcons\.ttf$/, "./assets/MaterialIcons.ttf"],
  [/\/glyphmaps\/MaterialIcons\.json$/, "./assets/MaterialIcons.json"],
  // Polyglot's polyfills, 30 modules at launch for what every engine has.
  [/^object\.entries$/, "./scripts/builtIns/entries.js"],
  [/^hasown$/, "./scripts/builtIns/hasOwn.js"],
];

config.resolver.resolveRequest = (context, name, platform) => {
  const [, file] = REPLACED.find(([pattern]) => pattern.test(name)) ?? [];
  const request = file ? require.resolve(file) : name;
  return context.resolveRequest(context, request, platform);
};

// Runs each module when it is first used, not all of them at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
