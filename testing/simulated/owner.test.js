import * as fc from "fast-check";
import { cardsIn } from "../../helpers/log/cards";
import {
  NEW,
  officesWithEntries,
  referencesOf,
} from "../../helpers/log/entries";
import { followUpOf } from "../../helpers/log/followUp";
import { numbersOf } from "../../helpers/log/officeNumbers";
import { nameOf } from "./desk";
import { createOwner } from "./owner";
import { digitsOf, REAL_OFFICES } from "./truth";

const byName = (items) =>
  [...items].sort((a, b) => a.name.localeCompare(b.name));
const linesOf = (phones) => phones.map(digitsOf).sort();
const isPlan = ({ outcome }) => outcome === "notCalled";

function asShown({ log, today }) {
  const offices = officesWithEntries(log).map((office) => {
    const { isOwnersDay, dueDay } = followUpOf(office, { today });
    return {
      name: office.name,
      dials: digitsOf(office.phone),
      numbers: linesOf(numbersOf(office, "JP")),
      references: referencesOf(office),
      promised: isOwnersDay ? dueDay : null,
      entries: office.entries
        .map((e) => [
          e.id,
          e.contactDate,
          e.outcome,
          digitsOf(e.phone),
          // A date that did not stand joins the notes.
          e.notes.replace(/\n(Old date|Date mentioned).*/g, ""),
        ])
        .reverse(),
    };
  });
  const animals = cardsIn(log, today).map((card) => ({
    name: card.description,
    at: card.office.name,
    goBy: card.goBy,
    status: card.matchStatus,
  }));
  return {
    count: log.offices.length,
    offices: byName(offices),
    animals: byName(animals),
  };
}

function asKnown({ truth }) {
  const notesOf = ({ notes, alsoNoted }) =>
    alsoNoted ? `${notes}\n${alsoNoted}` : notes;
  const offices = [...truth.offices].map(([real, { name, phone }]) => {
    const entries = truth.entriesAt(real).sort((a, b) => isPlan(b) - isPlan(a));
    return {
      name,
      dials: digitsOf(phone),
      numbers: linesOf(truth.numbersAt(real)),
      references: [
        ...new Set(entries.map((e) => e.referenceNo).filter(Boolean)),
      ],
      promised: truth.promiseAt(real),
      entries: entries.map((e) => [
        e.id,
        e.day,
        e.outcome,
        digitsOf(e.phone),
        notesOf(e),
      ]),
    };
  });
  const animals = truth.animals.map((animal) => ({
    name: animal.looks,
    at: truth.offices.get(animal.at).name,
    goBy: truth.goByOf(animal),
    status: animal.status,
  }));
  return {
    count: truth.offices.size,
    offices: byName(offices),
    animals: byName(animals),
  };
}

const oneOf = (words) => fc.constantFrom(...words.split(" "));
const step = fc.record({
  action: oneOf(
    "call call call call call call nextDay correct remove otherNumber editCard misfile " +
      "duplicate logLate logLateElsewhere misdate joinAndPart",
  ),
  route: oneOf("plus office chip typedOver"),
  real: fc.constantFrom(...REAL_OFFICES),
  other: fc.constantFrom(...REAL_OFFICES),
  spelling: fc.nat(2),
  line: fc.constantFrom(null, null, 0, 1, 2),
  isWide: fc.boolean(),
  meaning: oneOf("once fromNow correct"),
  outcome: oneOf("spoke spoke noAnswer match match finished notCalled"),
  reference: fc.constantFrom("", "", "R-1", "R-2", "D-3"),
  promise: fc.constantFrom(null, null, 0, 2, 5),
  goBy: fc.constantFrom(null, 0, 2, 6),
  isHurried: fc.constantFrom(false, false, true),
  isHere: fc.boolean(),
  isCardNewer: fc.boolean(),
  interruptedAt: fc.constantFrom(null, null, null, 0, 1, 2, 3),
  pick: fc.nat(999),
});

const agreesWithTruth = (hear) =>
  fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: "max" }),
    async (steps) => {
      const take = createOwner(hear);
      for (const each of steps) {
        const state = await take(each);
        expect(asShown(state)).toEqual(asKnown(state));
      }
    },
  );

test("the log shows what the owner knows, after every step", () =>
  fc.assert(
    agreesWithTruth((_, answer) => answer),
    // Shrinking forty steps takes minutes.
    { numRuns: 300, endOnFailure: true },
  ));

// Proof that the test above can fail: each answer in turn has another's effect.
test.each([
  ["outcome", /^No answer/, "finished"],
  ["office", /^Rename/, NEW],
  ["office", /^(?!Rename|Join|New office|Someone)/, NEW],
  ["office", /^Join/, NEW],
  ["office", /^New office/, "the first"],
  ["number", /^Only this call/, "fromNow"],
  ["number", /^Use it from now on/, "once"],
  ["number", /^Use it from now on/, "correct"],
  ["number", /^Correct it/, "fromNow"],
  ["ring", /^0/, "the first"],
  ["animal", /^Same animal/, NEW],
  ["animal", /^Another animal/, "the first"],
  ["where", /It is here/, "there"],
  ["where", /Still there/, "here"],
  ["date", /From this call/, "the first"],
  ["date", /From the call of/, "the last"],
  ["byWhen", /^\d/, "none"],
  ["news", /^No change/, "sent"],
  ["news", /^New date/, "none"],
  ["news", /^Sent elsewhere/, "none"],
  ["news", /^Not my pet/, "none"],
  ["here", /^Yes/, "no"],
  ["here", /^No/, "the first"],
])(
  "the owner notices if, asked of the %s, %s acts as %s",
  async (name, pattern, effect) => {
    function hear({ scope, answers }, id) {
      const { label = id, detail } =
        answers.find((answer) => answer.id === id) ?? {};
      if (nameOf({ scope }) !== name || !pattern.test(`${label} ${detail}`))
        return id;
      const byPlace = { "the first": answers[0], "the last": answers.at(-1) };
      return byPlace[effect]?.id ?? effect;
    }
    const { failed } = await fc.check(agreesWithTruth(hear), {
      numRuns: 1000,
      endOnFailure: true,
    });
    expect(failed).toBe(true);
  },
);
