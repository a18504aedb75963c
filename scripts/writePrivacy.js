// Writes PRIVACY.md from the policy that the app shows, in every language.
const fs = require("node:fs");
const path = require("node:path");
const languages = require("../content/languages");
const sections = require("../content/privacy.json");

const FILE = path.join(__dirname, "../PRIVACY.md");
const NOTE =
  "<!-- Written by `npm run privacy` from content/. Edit it there. -->";

function policyIn(catalogue) {
  const { privacy } = catalogue();
  const blocks = Object.entries(sections).flatMap(([section, paragraphs]) => [
    `## ${privacy[section].title}`,
    ...paragraphs.map((id) => privacy[section][id]),
  ]);
  return [`# ${privacy.title}`, privacy.summary, ...blocks];
}

const privacyMarkdown = () =>
  `${[NOTE, ...Object.values(languages).flatMap(policyIn)].join("\n\n")}\n`;

if (require.main === module) fs.writeFileSync(FILE, privacyMarkdown());

module.exports = { FILE, privacyMarkdown };
