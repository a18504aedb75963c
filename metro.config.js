const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite's engine in a browser.
config.resolver.assetExts.push("wasm");

// Paper's default icon font is 1.3 MB and never drawn; give it ours.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith("/MaterialCommunityIcons")
      ? "@expo/vector-icons/MaterialIcons"
      : name,
    platform,
  );

// Runs each module when it is first used, not all of them at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
