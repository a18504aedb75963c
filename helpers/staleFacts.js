// Each edited section is stored beside its basis, the facts that it was written
// from, so that a later change to the profile can be noticed and carried in.
import { SECTIONS, sentencesOf, templateOf } from "./templates";
import { joinLines } from "./wording";

const QUOTABLE_FACTS = [
  "name",
  "lostPlace",
  "ownerContact",
  "breed",
  "coatColour",
  "marks",
];
const PUBLIC_FACTS = [...QUOTABLE_FACTS, "species", "size", "missingAt"];

export const basisKey = (name) => `${name}Basis`;

export const basisOf = ({ facts }) => JSON.stringify(facts, PUBLIC_FACTS);

const sentencesIn = ({ draftType, words }, name, facts) =>
  sentencesOf(SECTIONS[draftType][name], facts, words);

/**
 * The `[old, now]` texts that have changed under an edited section: its own
 * sentences, and any other fact that it quotes. Null if its basis is unknown.
 */
function changesUnder(source, edits, name) {
  const { draftType, facts } = source;
  try {
    const then = { ...facts, ...JSON.parse(edits[basisKey(name)] || "") };
    const now = sentencesIn(source, name, facts);
    const own = SECTIONS[draftType][name].flatMap((part) => part.uses);
    const quoted = QUOTABLE_FACTS.filter(
      (fact) =>
        !own.includes(fact) && then[fact] && edits[name].includes(then[fact]),
    );
    return [
      ...sentencesIn(source, name, then).map((old, i) => [old, now[i]]),
      ...quoted.map((fact) => [then[fact], facts[fact]]),
    ]
      .map((pair) => pair.map(String))
      .filter(([old, text]) => old !== text);
  } catch {
    return null;
  }
}

/** Edited sections whose facts have changed in the profile since. */
export function staleSections(source, edits) {
  return Object.entries(templateOf(source))
    .filter(
      ([name, text]) => ![undefined, "", text].includes(edits[name]?.trim()),
    )
    .map(([name]) => name)
    .filter((name) => changesUnder(source, edits, name)?.length !== 0);
}

/** Null unless `old` stands whole in the text: not inside a longer number. */
function swap(text, [old, now]) {
  if (now && text.includes(now) && !old.includes(now)) {
    return text.split(now).some((rest) => old && rest.includes(old))
      ? null
      : text;
  }
  const pieces = old ? text.split(old) : [];
  const joints = pieces
    .slice(1)
    .map((next, i) => pieces[i].slice(-1) + next.slice(0, 1));
  const isWhole =
    joints.length > 0 && !joints.some((joint) => /\d/.test(joint));
  return isWhole ? pieces.join(now) : null;
}

/**
 * A stale section with what changed swapped and the rest left as the owner
 * wrote it; null if something is no longer there to swap.
 */
export function withNewFacts(source, edits, name) {
  const changes = changesUnder(source, edits, name);
  // A new fact adds to a description, but rivals what another section says.
  const isAddition = ([old]) => !old && name === "description";
  return (
    changes?.reduce((text, change) => {
      if (text === null) return null;
      return isAddition(change)
        ? joinLines([text.trimEnd(), change[1]])
        : swap(text, change);
    }, edits[name]) ?? null
  );
}
