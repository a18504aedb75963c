// An owner who knows which real office and animal each call was about, and who
// answers every question truthfully. docs/architecture.md lists what no rule can
// tell apart; those cases are marked LIMIT here.
import * as fc from "fast-check";
import { fill, openEditor, save, tapChip } from "../../testing/editor";
import { diallable } from "../phone/phoneNumbers";
import {
  animalsIn,
  EMPTY_LOG,
  findById,
  NEW,
  officesWithEntries,
} from "./entries";
import { withoutEntry, withRuling } from "./logChanges";
import { officeOf } from "./placement";

// Each is spelt rightly, loosely and wrongly. The first two share a switchboard.
const REAL_OFFICES = [
  {
    names: ["北保健所", " 北 保健所", "北保険所"],
    phones: ["03-0123-4567", "0301234567", "03-0123-4576"],
  },
  {
    names: ["南保健所", "南　保健所", "南保建所"],
    phones: ["03-0123-4567", "(03) 0123 4567", "03-0123-456"],
  },
  {
    names: ["茅ヶ崎保健所", "茅ヶ崎 保健所", "茅ケ崎保健所"],
    phones: ["0467-01-2345", "0467 01 2345", "0467-01-2354"],
  },
  {
    names: ["St Mary's", "ST MARY'S", "St Mary’s"],
    phones: ["06-0123-4567", "06 0123 4567", "06-0123-4568"],
  },
];
const TYPO = 2;

function createOwner() {
  let log = EMPTY_LOG;
  // By entry id: its `real` office, and the `animal` of a match.
  const truths = new Map();
  const ruledOut = new Set();
  // By real office: the last `phone` given, `by` which entry, and `all` ever given.
  const given = REAL_OFFICES.map(() => ({ phone: "", all: [""] }));

  const entriesOf = (isIt) =>
    log.entries.filter(({ id }) => isIt(truths.get(id)));
  const officeIdOf = (real) =>
    entriesOf((truth) => truth.real === real)[0]?.officeId ?? NEW;
  const phoneOf = (real) =>
    findById(log.offices, officeIdOf(real))?.phone ?? "";
  const isCalled = (id) =>
    log.entries.some((e) => e.officeId === id && e.outcome !== "notCalled");
  const typedFor = ({ real, name, phone }) => ({
    name: REAL_OFFICES[real].names[name],
    phone: REAL_OFFICES[real].phones[phone],
  });

  function submit(draft, truth) {
    const answers = {
      outcome: truth.outcome,
      officeId: officeIdOf(truth.real),
      animalId:
        entriesOf(({ animal }) => animal === truth.animal)[0]?.animalId ?? NEW,
    };
    const saved = save(draft, (field) => answers[field]);
    expect(saved.errors).toEqual({});
    const { id, phone } = draft.values;
    log = saved.log;
    truths.set(id, truth);
    if (phone === null) return id;
    Object.assign(given[truth.real], {
      phone,
      by: id,
      isInOldRecord: draft.saved.outcome !== null,
    });
    given[truth.real].all.push(phone);
    return id;
  }

  function opened(step) {
    const { real, route, other } = step;
    const [own, foreign] = [real, other].map(officeIdOf);
    const typed = typedFor(step);
    if (route === "office" && own !== NEW)
      return fill(openEditor(log, { officeId: own }), typed);
    if (route === "chip") return fill(tapChip(openEditor(log), own), typed);
    // LIMIT: without a name on both sides, typing over an office is a correction.
    if (
      route === "typedOver" &&
      typed.name &&
      findById(log.offices, foreign)?.name
    ) {
      return fill(openEditor(log, { officeId: foreign }), typed);
    }
    const draft = fill(openEditor(log), typed);
    const taken = officeOf(draft);
    if (!taken || taken.id === own) return draft;
    // LIMIT: only a missing name can mislead, and then the chip shows it.
    expect(Boolean(typed.name && taken.name)).toBe(false);
    return tapChip(draft, own);
  }

  function truthOf({ real, outcome, animal }) {
    const key = `${real}:${animal}`;
    const isMatch = outcome === "match" && !ruledOut.has(key);
    const plain = outcome === "match" ? "spoke" : outcome;
    return {
      real,
      outcome: isMatch ? outcome : plain,
      animal: isMatch ? key : undefined,
    };
  }

  function call(step) {
    const truth = truthOf(step);
    return submit(
      fill(opened(step), step.isHurried ? {} : { outcome: truth.outcome }),
      truth,
    );
  }

  function remove(id) {
    const { real, animal } = truths.get(id);
    log = withoutEntry(log, id, "JP");
    if (entriesOf((truth) => truth.animal === animal).length === 0)
      ruledOut.delete(animal);
    // LIMIT: a number outlives its giver in the later calls that rang it.
    const giver = given[real].by;
    if (!findById(log.entries, giver))
      Object.assign(given[real], { phone: phoneOf(real), by: null });
  }

  const actions = {
    call,
    plan(step) {
      if (isCalled(officeIdOf(step.real)) || step.name === undefined) return;
      call({ ...step, outcome: "notCalled" });
    },
    correct(step, { id }) {
      const truth = truths.get(id);
      const typed = typedFor({
        real: truth.real,
        name: step.name && 0,
        phone: step.phone && 0,
      });
      submit(fill(openEditor(log, { id }), typed), truth);
    },
    remove: (_, { id }) => remove(id),
    // A call on a wrong number, deleted at once.
    slip(step) {
      const before = { ...given[step.real] };
      // LIMIT: the fallback is the latest call's number, and a plan has gone into its call.
      if (before.isInOldRecord || !isCalled(officeIdOf(step.real))) return;
      // LIMIT: a number that an earlier call holds too may be that call's correction.
      const { phone } = typedFor({ ...step, phone: TYPO });
      if (log.entries.some((entry) => entry.phone === phone)) return;
      remove(call({ ...step, phone: TYPO }));
      Object.assign(given[step.real], before);
    },
    // A call filed under the wrong chip, then moved by the right one.
    misfile(step) {
      const wrong = officeIdOf(step.other);
      if (step.other === step.real || wrong === NEW) return;
      const truth = truthOf(step);
      const draft = fill(tapChip(openEditor(log), wrong), {
        outcome: truth.outcome,
      });
      const { id } = draft.values;
      const own = officeIdOf(step.real);
      const animalId =
        entriesOf(({ animal }) => animal === truth.animal)[0]?.animalId ?? NEW;
      const moved = save(
        tapChip(openEditor(save(draft, () => NEW).log, { id }), own),
        () => animalId,
      );
      log = moved.log;
      truths.set(id, truth);
    },
    rule(_, entry) {
      const { animal } = truths.get(entry.id);
      if (!animal) return;
      const isOut = !ruledOut.delete(animal);
      if (isOut) ruledOut.add(animal);
      log = withRuling(log, entry, isOut);
    },
  };

  function expectTheTruth() {
    const offices = officesWithEntries(log);
    const realsOf = (entries, key) => [
      ...new Set(entries.map(({ id }) => truths.get(id)[key])),
    ];
    const cards = offices
      .flatMap((o) => animalsIn(o.calls))
      .filter((a) => !a.isRuledOut);
    const open = realsOf(log.entries, "animal").filter(
      (a) => a && !ruledOut.has(a),
    );
    expect(offices).toHaveLength(log.offices.length);
    expect(
      offices.map((o) => realsOf(o.entries, "real").join()).sort(),
    ).toEqual(realsOf(log.entries, "real").map(String).sort());
    expect(cards.map((a) => realsOf(a.calls, "animal").join()).sort()).toEqual(
      open.sort(),
    );
    for (const { name, phone, entries } of offices) {
      const { real } = truths.get(entries[0].id);
      expect(diallable(phone)).toBe(diallable(given[real].phone));
      expect(given[real].all).toContain(phone);
      expect(["", ...REAL_OFFICES[real].names.map((n) => n.trim())]).toContain(
        name,
      );
      for (const { id, outcome } of entries)
        expect(outcome).toBe(truths.get(id).outcome);
    }
  }

  return (step) => {
    const entry = log.entries[step.pick % log.entries.length];
    (entry ? actions[step.action] : call)(step, entry);
    expectTheTruth();
  };
}

test("the log's offices and cards are the real ones, and Call dials the last number given", () => {
  const spelling = fc.constantFrom(undefined, undefined, 0, 1, TYPO);
  const step = fc.record({
    action: fc.constantFrom(
      "call",
      "call",
      "call",
      "plan",
      "correct",
      "remove",
      "slip",
      "misfile",
      "rule",
    ),
    route: fc.constantFrom("plus", "plus", "office", "chip", "typedOver"),
    real: fc.nat(REAL_OFFICES.length - 1),
    other: fc.nat(REAL_OFFICES.length - 1),
    name: spelling,
    phone: spelling,
    outcome: fc.constantFrom("spoke", "noAnswer", "match", "match", "finished"),
    animal: fc.nat(1),
    isHurried: fc.boolean(),
    pick: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: "max" }), (steps) =>
      steps.forEach(createOwner()),
    ),
    { numRuns: 400 },
  );
});
