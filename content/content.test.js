import { Linter } from "eslint";
import fs from "node:fs";
import path from "node:path";
import { SPECIES } from "../helpers/timeline/petForm";
import { chooseLanguage, LANGUAGES } from "../helpers/wording/translate";
import { WORDING_RULES } from "../scripts/wordingRules";
import { FILE, privacyMarkdown } from "../scripts/writePrivacy";
import { phrasesIn } from "../testing/words";
import checklist from "./checklist.json";
import guide from "./guide.json";
import offices from "./offices.json";
import outcomes from "./outcomes.json";
import tasks from "./tasks.json";

const english = phrasesIn("en");
const namesIn = (phrase) => [...new Set(phrase.match(/%\{\w+\}/g))].sort();
const namesByKey = (phrases) =>
  Object.fromEntries(Object.entries(phrases).map(([k, p]) => [k, namesIn(p)]));

test.each(LANGUAGES.slice(1))(
  "%s has every key and named value",
  (language) => {
    // Japanese gives this year's moment no year.
    const phrases = phrasesIn(language);
    phrases["date.nearMoment"] += "%{year}";
    // The English script has no line for the kind of animal.
    phrases["script.animal"] = phrases["script.animal"].replace("%{value}", "");
    // A time may be said by its parts.
    for (const key of ["date.spokenTime", "date.spokenHour"])
      phrases[key] = phrases[key].replace(/%\{(hour|minute)\}/g, "%{time}");
    expect(namesByKey(phrases)).toEqual(namesByKey(english));
  },
);

test("every key that the code or the structure names has wording", () => {
  const root = path.join(__dirname, "..");
  const source = [
    "components",
    "device",
    "helpers",
    "lifecycle",
    "navigation",
    "screens",
  ]
    .flatMap((folder) =>
      fs
        .readdirSync(path.join(root, folder), { recursive: true })
        .filter((name) => /(?<!\.test)\.js$/.test(name))
        .map((name) => fs.readFileSync(path.join(root, folder, name), "utf8")),
    )
    .join("");
  const scopes = new Set(Object.keys(english).map((key) => key.split(".")[0]));
  const inCode = [...source.matchAll(/"((\w+)(?:\.\w+)+)"/g)]
    .filter(([, , scope]) => scopes.has(scope))
    .map(([, key]) => key);
  const items = [
    ...tasks.flatMap(({ id, offices: kinds, fills, ...task }) => {
      const versionsOf = (job) =>
        (task.species ?? SPECIES).map((species) => `tasks.${job}.${species}`);
      return [
        ...(task.hasVersions ? versionsOf(id) : [`tasks.${id}`]),
        ...(task.isSearch
          ? ["search-fresh", "search-old"].flatMap(versionsOf)
          : []),
        ...(kinds || fills ? [`tasks.${id}-done`] : []),
        ...(kinds?.length > 1 ? kinds.map((k) => `tasks.${id}-${k}`) : []),
      ];
    }),
    ...guide.map((id) => `guide.${id}`),
    ...Object.values(checklist)
      .flat()
      .map((id) => `checklist.${id}`),
  ];
  const keys = [
    ...inCode,
    ...items.flatMap((item) => [`${item}.text`, `${item}.how`]),
    ...Object.keys(offices).flatMap((kind) =>
      ["title", "about", "search", "hours", "tell"].map(
        (line) => `kinds.${kind}.${line}`,
      ),
    ),
    ...Object.entries(outcomes).flatMap(([name, { fields }]) => [
      `outcome.${name}`,
      ...fields.map((field) => `editor.fields.${field}`),
    ]),
    ...[...source.matchAll(/confirm\("([\w.]+)"/g)].flatMap(([, scope]) =>
      ["title", "text", "yes"].map((line) => `${scope}.${line}`),
    ),
    ...Object.values(offices).flatMap((o) =>
      o.questions.map((id) => `questions.${id}`),
    ),
  ];
  const isKnown = (key) =>
    Object.keys(english).some((known) => `${known}.`.startsWith(`${key}.`));
  expect(inCode.length).toBeGreaterThan(150);
  expect(keys.filter((key) => !isKnown(key))).toEqual([]);
});

test("the Japanese holds no English but names", () => {
  const NAMES =
    /%\{\w+\}|SNS|A4|AIPO|Android|iOS|Apple|App Store|Google( Play)?/g;
  const left = Object.entries(phrasesIn("ja"))
    .filter(([key]) => key !== "date.pickerLocale")
    .filter(([, phrase]) => /[a-z]/i.test(phrase.replace(NAMES, "")));
  expect(left).toEqual([]);
});

test.each([
  [["ja", "en"], "ja"],
  [["fr"], "en"],
  [["fr", "ja"], "ja"],
])("a phone that prefers %j gets %s", (preferred, language) => {
  expect(chooseLanguage(preferred)).toBe(language);
});

test("PRIVACY.md is the policy that the app shows", () => {
  expect(fs.readFileSync(FILE, "utf8")).toBe(privacyMarkdown());
});

test.each([
  ["<Text>Save</Text>", true],
  ["<Text>{`${count} left`}</Text>", true],
  ['<Button label="Save" />', true],
  ['<Button label={isNew ? "Add" : name} />', true],
  ['confirm({ yes: "Delete" })', true],
  ['showToast("Copied")', true],
  ['const line = "保存"', true],
  ['<Button look="plain" label={t("common.save")} />', false],
])("lint on %s refuses: %s", (code, isRefused) => {
  const messages = new Linter({ configType: "eslintrc" }).verify(code, {
    parserOptions: { ecmaVersion: 2022, ecmaFeatures: { jsx: true } },
    rules: { "no-restricted-syntax": ["error", ...WORDING_RULES] },
  });
  expect(messages.some(({ ruleId }) => ruleId === "no-restricted-syntax")).toBe(
    isRefused,
  );
});
