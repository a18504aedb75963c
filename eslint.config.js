const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");
const { WORDING_RULES } = require("./scripts/wordingRules");

// Imports run one way.
const OPEN_TO_ALL = ["helpers", "content", "assets", "node_modules"];
const MAY_IMPORT = {
  navigation: ["screens", "components", "redux", "theme"],
  screens: ["components", "redux", "device", "theme"],
  lifecycle: ["components", "redux", "device"],
  components: ["theme"],
  redux: ["database", "device"],
  device: ["modules"],
  database: [],
  helpers: [],
  modules: [],
  theme: [],
};
const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `./${folder}`,
  from: ".",
  except: [...new Set([folder, ...allowed, ...OPEN_TO_ALL])],
  message: `${folder}/ may not import this; see docs/architecture.md.`,
}));

const ON_PHONES =
  /^((set|clear)Timeout|requestAnimationFrame|require|process|__DEV__)$/;
// Expo allows these, and so a forgotten import of one's namesake would pass.
const BROWSER_ONLY = expo
  .flatMap(({ languageOptions }) => Object.keys(languageOptions?.globals ?? {}))
  .filter((name) => !(name in globals.builtin) && !ON_PHONES.test(name));

const TESTS = ["**/*.test.js", "testing/**"];

module.exports = defineConfig([
  globalIgnores(["**/.expo", "build", "**/dist", "ios", "android"]),
  expo,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "no-shadow": "error",
      "prefer-const": "error",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: Object.keys(MAY_IMPORT).map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
    },
  },
  {
    files: [
      "App.js",
      ...Object.keys(MAY_IMPORT).map((folder) => `${folder}/**`),
    ],
    ignores: [...TESTS, "**/*.web.js"],
    rules: { "no-restricted-globals": ["error", ...new Set(BROWSER_ONLY)] },
  },
  {
    files: ["database/formats/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(?!\\./)",
              message: "A migration imports nothing that could later change.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["App.js", "{components,lifecycle,navigation,screens}/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Colours belong in theme/.",
        },
        ...WORDING_RULES,
      ],
    },
  },
  {
    files: ["**/*.config.js", "{plugins,scripts}/**", ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
]);
