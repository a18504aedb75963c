// Runs one of the project's tools, first installing whatever is missing:
//   node scripts/run.js expo start --web
const { spawnSync } = require("node:child_process");
const path = require("node:path");

const root = path.join(__dirname, "..");
const [tool, ...toolArguments] = process.argv.slice(2);

const npm = (command, stdio) =>
  spawnSync(`npm ${command} --include=dev`, { cwd: root, shell: true, stdio });

if (npm("ls", "ignore").status !== 0) {
  const { status } = npm("install", "inherit");
  if (status !== 0) process.exit(status ?? 1);
}

// npm has not run this if it installed the project as a package, or ignored scripts.
require("./patchImagePicker");

const folder = path.join(root, "node_modules", tool);
const { bin } = require(path.join(folder, "package.json"));
const entry = path.join(folder, bin[tool] ?? bin);
const { status } = spawnSync(process.execPath, [entry, ...toolArguments], {
  cwd: root,
  stdio: "inherit",
  // Offline, Expo asks for no account and reports nothing.
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env },
});
process.exit(status ?? 1);
