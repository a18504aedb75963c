// A draft holds only the sections that the owner edited. Its `source` is the
// `template` that fills the rest, and the `facts` behind that with their language.
import { gatherChecks, mapValues, pickEntries } from "../forms/checks";
import { checkText, countCharacters } from "../forms/typedText";
import { joinParts } from "../wording/format";
import { wordsIn } from "../wording/translate";
import { basisKey, basisOf, changedSince } from "./basis";
import { HEADLINE_LIMIT, templateOf } from "./templates";

const SECTION_LIMIT = 500;

export const sourceOf = (draftType, facts, language, changeCounts = {}) => ({
  template: templateOf(draftType, facts, wordsIn(language)),
  facts: { ...facts, language },
  changeCounts,
});

/** The template with the owner's edits over it. */
export const withEdits = ({ template }, edits) =>
  mapValues(template, (text, name) => edits[name] ?? text);

/** Space at the ends of a section is no edit. */
const editedIn = ({ template }, edits) =>
  pickEntries(
    edits,
    (name, text) =>
      name in template && text !== null && text.trim() !== template[name],
  );

/** What has changed under each edited section, for those where anything has. */
export const staleSections = (source, edits) =>
  pickEntries(
    mapValues(editedIn(source, edits), (_, name) =>
      changedSince(source, edits, name),
    ),
    (_, fields) => fields.length > 0,
  );

/** Text that the app filled in or accepted before is never too long. */
export const sectionRules = ({ template }, baseline) =>
  mapValues(template, (text, name) => {
    if (name === "headline") return { limit: HEADLINE_LIMIT, multiline: true };
    const lengths = [text, baseline[name] ?? ""].map(countCharacters);
    return { limit: Math.max(SECTION_LIMIT, ...lengths), multiline: true };
  });

/** The change for "Keep mine". */
export const keepSection = (source, name) => ({
  [basisKey(name)]: basisOf(source),
});

/** The change for "Use the template". */
export const dropSection = (name) => ({ [name]: null, [basisKey(name)]: null });

/** The change for typing `text`. A flagged section keeps its notice. */
export function editSection(source, edits, name, text) {
  if (text === source.template[name]) return dropSection(name);
  const isStale = name in staleSections(source, edits);
  return { [name]: text, ...(!isStale && keepSection(source, name)) };
}

export function checkEdits(source, edits, baseline) {
  const rules = sectionRules(source, baseline);
  const checks = edits.photo ? { photo: { value: edits.photo } } : {};
  const edited = editedIn(source, edits);
  for (const name of Object.keys(rules)) {
    if (!(name in edited)) continue;
    checks[name] = checkText(edits[name], rules[name]);
    checks[basisKey(name)] = { value: edits[basisKey(name)] ?? "" };
  }
  return gatherChecks(checks);
}

export function draftText(sections) {
  const texts = Object.values(sections).map((text) => text.trim());
  return joinParts(texts, "\n\n");
}
