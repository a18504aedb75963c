// A draft holds only the sections that the owner edited, each beside its basis:
// the facts that it was written from. `source` is `{ draftType, facts, words }`.
import { checkTexts, gatherChecks } from "./forms";
import { HEADLINE_LIMIT, SECTIONS, sentencesOf, templateOf } from "./templates";
import { cleanText, countCharacters } from "./text";
import { joinLines, joinParts } from "./wording";

const SECTION_LIMIT = 500;

export const basisKey = (name) => `${name}Basis`;

export const factsUsed = (draftType, name) =>
  SECTIONS[draftType][name].flatMap((part) => part.uses);

export const basisOf = ({ draftType, facts }, name) =>
  JSON.stringify(facts, factsUsed(draftType, name));

const template = ({ draftType, facts, words }) =>
  templateOf(draftType, facts, words);

const mapSections = (sections, valueOf) =>
  Object.fromEntries(
    Object.entries(sections).map(([name, text]) => [name, valueOf(name, text)]),
  );

/** The template with the owner's edits over it. */
export const withEdits = (source, edits) =>
  mapSections(template(source), (name, text) => edits[name] ?? text);

/** Text that the app filled in or accepted before is never too long. */
export function sectionRules(source, saved) {
  return mapSections(template(source), (name, text) => {
    if (name === "headline") return { limit: HEADLINE_LIMIT };
    const lengths = [text, saved[name] ?? ""].map(countCharacters);
    return { limit: Math.max(SECTION_LIMIT, ...lengths), multiline: true };
  });
}

/** The change for typing `text`. The template's own text is no edit. */
export function editSection(source, edits, name, text) {
  if (text === template(source)[name]) {
    return { [name]: null, [basisKey(name)]: null };
  }
  const basis = edits[name] == null && basisOf(source, name);
  return { [name]: text, ...(basis && { [basisKey(name)]: basis }) };
}

/** Edited sections whose facts have changed in the profile since. */
export function staleSections(source, edits) {
  return Object.entries(template(source))
    .filter(
      ([name, text]) => ![undefined, "", text].includes(edits[name]?.trim()),
    )
    .map(([name]) => name)
    .filter((name) => edits[basisKey(name)] !== basisOf(source, name));
}

function sentencesAt({ draftType, facts, words }, name, basis) {
  try {
    const then = { ...facts, ...JSON.parse(basis) };
    return sentencesOf(SECTIONS[draftType][name], then, words);
  } catch {
    return null;
  }
}

/**
 * A stale section with its changed sentences swapped and the rest left as the
 * owner wrote it; null if one of them is no longer there to swap.
 */
export function withNewFacts(source, edits, name) {
  const before = sentencesAt(source, name, edits[basisKey(name)]);
  if (!before) return null;
  let text = edits[name];
  for (const [index, now] of sentencesAt(source, name, "{}").entries()) {
    const old = before[index];
    if (old === now) continue;
    if (!text.includes(old)) return null;
    text = old ? text.split(old).join(now) : joinLines([text.trimEnd(), now]);
  }
  return text;
}

/** Checks the edited sections. Space at the ends of one is no edit. */
export function checkEdits(source, edits, saved) {
  const rules = sectionRules(source, saved);
  const checks = edits.photo ? { photo: { value: edits.photo } } : {};
  for (const [name, text] of Object.entries(template(source))) {
    if (cleanText(edits[name] ?? text, rules[name]) === text) continue;
    Object.assign(checks, checkTexts(edits, { [name]: rules[name] }), {
      [basisKey(name)]: { value: edits[basisKey(name)] ?? "" },
    });
  }
  return gatherChecks(checks);
}

export function draftText(sections) {
  const texts = Object.values(sections).map((text) => text.trim());
  return joinParts(texts, "\n\n");
}
