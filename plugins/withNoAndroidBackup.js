// On Android 12+, allowBackup=false stops cloud backup but not the transfer to
// a new phone. Only these rules stop that, and Expo has no option for them.
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");
const fs = require("node:fs");
const path = require("node:path");

const RULES_NAME = "data_extraction_rules";
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const excludes = DOMAINS.map(
  (domain) => `    <exclude domain="${domain}" path="." />`,
).join("\n");

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${excludes}
  </cloud-backup>
  <device-transfer>
${excludes}
  </device-transfer>
</data-extraction-rules>
`;

function pointManifestAtRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults,
  );
  application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
  return config;
}

function writeRules(config) {
  const { platformProjectRoot } = config.modRequest;
  const folder = path.join(platformProjectRoot, "app/src/main/res/xml");
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(path.join(folder, `${RULES_NAME}.xml`), RULES);
  return config;
}

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, pointManifestAtRules), [
    "android",
    writeRules,
  ]);
