// Has a release's own code write database files from seeded random use, into
// testing/fixtures/played-<format>/, each beside JSON of what it stored and showed:
//   npm run fixtures -- fa1fda9 1 2 3
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const ROOT = path.join(__dirname, "..");
const FIXTURES = path.join(ROOT, "testing/fixtures");
// Inside the project, so that the release finds the installed packages.
const RELEASE = path.join(ROOT, "build/release");
const [commit, ...seeds] = process.argv.slice(2);

fs.rmSync(RELEASE, { recursive: true, force: true });
fs.mkdirSync(RELEASE, { recursive: true });
try {
  execFileSync("tar", ["-x", "-C", RELEASE], {
    input: execFileSync("git", ["archive", commit], {
      cwd: ROOT,
      maxBuffer: Infinity,
    }),
  });
  fs.cpSync(
    path.join(FIXTURES, "player"),
    path.join(RELEASE, "testing/fixtures/player"),
    { recursive: true },
  );
  fs.renameSync(
    path.join(RELEASE, "testing/fixtures/player/play.js"),
    path.join(RELEASE, "testing/fixtures/player/play.test.js"),
  );
  execFileSync(
    process.execPath,
    [
      require.resolve("jest/bin/jest"),
      "player/play",
      "--selectProjects=android",
    ],
    {
      cwd: RELEASE,
      stdio: "inherit",
      env: { ...process.env, FIXTURES, SEEDS: seeds.join(" ") },
    },
  );
} finally {
  fs.rmSync(RELEASE, { recursive: true });
}
