// Cuts MaterialIcons down to the icons that the app names. Metro ships these
// two files in place of the library's, which are an eighth of the app's size.
const fs = require("node:fs");
const path = require("node:path");

const ROOT = path.join(__dirname, "..");
const LIBRARY = path.join(
  ROOT,
  "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons",
);
const SOURCES = ["components", "content", "navigation", "screens"];

/** The code point of every quoted word in the source that is an icon's name. */
function namedGlyphs() {
  const glyphs = JSON.parse(
    fs.readFileSync(path.join(LIBRARY, "glyphmaps/MaterialIcons.json")),
  );
  const quoted = SOURCES.flatMap((folder) =>
    fs
      .readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter((name) =>
        /(?<!\.test)\.js$|^(offices|outcomes)\.json$/.test(name),
      )
      .map((name) => fs.readFileSync(path.join(ROOT, folder, name), "utf8")),
  ).flatMap((source) => source.match(/(?<=")[a-z-]+(?=")/g) ?? []);
  const names = new Set(quoted);
  return Object.fromEntries(
    Object.entries(glyphs).filter(([name]) => names.has(name)),
  );
}

async function subsetIcons() {
  const glyphs = namedGlyphs();
  const font = await require("subset-font")(
    fs.readFileSync(path.join(LIBRARY, "Fonts/MaterialIcons.ttf")),
    String.fromCodePoint(...Object.values(glyphs)),
    { targetFormat: "truetype" },
  );
  const output = path.join(ROOT, "assets/MaterialIcons");
  fs.writeFileSync(`${output}.ttf`, font);
  fs.writeFileSync(`${output}.json`, `${JSON.stringify(glyphs, null, 2)}\n`);
}

if (require.main === module) subsetIcons();

module.exports = { namedGlyphs };
