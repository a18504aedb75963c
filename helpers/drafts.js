// A draft holds only the sections that the owner edited. `source` is what fills
// the rest: `{ draftType, facts, words }`.
import { gatherChecks } from "./forms";
import { basisKey, basisOf, staleSections } from "./staleFacts";
import { HEADLINE_LIMIT, templateOf } from "./templates";
import { checkText, cleanText, countCharacters } from "./text";
import { joinParts } from "./wording";

const SECTION_LIMIT = 500;

const mapSections = (sections, valueOf) =>
  Object.fromEntries(
    Object.entries(sections).map(([name, text]) => [name, valueOf(name, text)]),
  );

/** The template with the owner's edits over it. */
export const withEdits = (source, edits) =>
  mapSections(templateOf(source), (name, text) => edits[name] ?? text);

/** Text that the app filled in or accepted before is never too long. */
export function sectionRules(source, saved) {
  return mapSections(templateOf(source), (name, text) => {
    if (name === "headline") return { limit: HEADLINE_LIMIT };
    const lengths = [text, saved[name] ?? ""].map(countCharacters);
    return { limit: Math.max(SECTION_LIMIT, ...lengths), multiline: true };
  });
}

/** The change for typing `text`. The template's own text is no edit. */
export function editSection(source, edits, name, text) {
  if (text === templateOf(source)[name]) {
    return { [name]: null, [basisKey(name)]: null };
  }
  // Typing does not vouch for a section that is already out of date.
  if (staleSections(source, edits).includes(name)) return { [name]: text };
  return { [name]: text, [basisKey(name)]: basisOf(source) };
}

/** Checks the edited sections. Space at the ends of one is no edit. */
export function checkEdits(source, edits, saved) {
  const rules = sectionRules(source, saved);
  const checks = edits.photo ? { photo: { value: edits.photo } } : {};
  for (const [name, text] of Object.entries(templateOf(source))) {
    if (cleanText(edits[name] ?? text, rules[name]) === text) continue;
    checks[name] = checkText(edits[name], rules[name]);
    checks[basisKey(name)] = { value: edits[basisKey(name)] ?? "" };
  }
  return gatherChecks(checks);
}

export function draftText(sections) {
  const texts = Object.values(sections).map((text) => text.trim());
  return joinParts(texts, "\n\n");
}
