// An owner who first settles what is true, then uses the editor and answers its
// questions truthfully. The log is read only for ids, as a finger finds a row.
import { askInTurn } from "../../helpers/app/askInTurn";
import { withCardValues } from "../../helpers/log/cardForm";
import { decideDelete, decideSave } from "../../helpers/log/decideSave";
import { EMPTY_LOG, findById, NEW } from "../../helpers/log/entries";
import { withNumber } from "../../helpers/log/officeNumbers";
import { shiftDay } from "../../helpers/timeline/days";
import { fill, newId, openEditor, tapChip, TODAY } from "../log";
import { createTruth, digitsOf } from "./truth";

const inFullWidth = (phone) =>
  phone
    .replace(/\d/g, (digit) => "０１２３４５６７８９"[digit])
    .replace(/-/g, " ");
const pickFrom = (list, number) => list[number % list.length];
const isCentre = ({ kind }) => kind === "health" || kind === "welfare";
const isOpen = ({ status }) => status === "there" || status === "sent";
const answerWith =
  (phone) =>
  ({ answers }) =>
    answers.find(({ label }) => digitsOf(label) === digitsOf(phone))?.id;

// An office that the call came from is asked about only for a new spelling.
const isTheirs = (officeId, { values }) =>
  officeId !== NEW && values.officeId === officeId ? "rename" : officeId;

/** "office" for "Which office?", and so on. */
export const nameOf = ({ scope }) =>
  scope.endsWith(".which") ? "office" : scope.replace("asks.", "");

/** `hear(question, answer)` gives the answer that reaches the app. */
export function createOwner(hear) {
  const truth = createTruth();
  let log = EMPTY_LOG;
  let today = TODAY;
  let count = 0;

  const rowOf = (entry) => findById(log.entries, entry?.id);
  const officeIdOf = (real) => rowOf(truth.entriesAt(real)[0])?.officeId ?? NEW;
  const open = (real, from) =>
    openEditor(log, { officeType: real.kind, today, ...from });
  const animalIn = ({ values }) =>
    truth.diary.find(({ description, notes }) =>
      values.card
        .split("\n")
        .some(
          (line) => line === description || `${line} `.startsWith(`${notes} `),
        ),
    ).animal;
  const inDays = (days) => (days === null ? null : shiftDay(today, days));

  /** `answers` are by the question's name. An unexpected question fails. */
  async function run(questions, answers) {
    const decided = await askInTurn(questions, (question) => {
      if (!question.answers) return true;
      const given = answers[nameOf(question)];
      const id = typeof given === "function" ? given(question) : given;
      expect(question.answers.map((answer) => answer.id)).toContain(id);
      return hear(question, id);
    });
    expect(decided.errors).toBeUndefined();
    log = decided.log;
    return decided;
  }
  const save = (editing, answers = {}) =>
    run(decideSave(editing, newId), answers);

  /** Settles on one of the office's numbers, and gives the answer that says so. */
  function chooseNumber(real, number) {
    const phone = pickFrom(truth.numbersAt(real), number);
    truth.ringOn(real, phone);
    return answerWith(phone);
  }

  function meanNumber(real, phone, meaning) {
    const old = truth.offices.get(real).phone;
    if (old && meaning === "once") return;
    truth.ringOn(real, phone);
    if (!old || meaning !== "correct") return;
    for (const entry of truth.entriesAt(real)) {
      if (entry.phone === old) entry.phone = phone;
    }
  }

  /** The editor for a new entry at `real`, reached by one of four routes. */
  function reach({ real, other, route, spelling, line, isWide, meaning }) {
    const officeId = officeIdOf(real);
    // Under Anyone else another name is another person, so the owner keeps to one.
    const officeName =
      (real.kind === "other" &&
        route !== "office" &&
        truth.offices.get(real)?.name) ||
      real.names[spelling];
    const isTypedOver =
      route === "typedOver" &&
      other !== real &&
      other.kind === real.kind &&
      truth.offices.has(other);
    if (officeId === NEW)
      truth.offices.set(real, { name: officeName, phone: "", had: [] });
    const office = truth.offices.get(real);

    let editing = fill(open(real), { officeName });
    if (isTypedOver) {
      editing = fill(open(real, { officeId: officeIdOf(other) }), {
        officeName,
      });
    } else if (route === "chip") {
      editing = tapChip(editing, officeId);
    } else if (route === "office" && officeId !== NEW) {
      editing = fill(open(real, { officeId }), { officeName });
      office.name = officeName;
    }
    const phone = !isTypedOver && real.phones[line];
    if (!phone) return { editing, officeId, phone: office.phone };
    const isKnown = truth
      .entriesAt(real)
      .some((entry) => entry.phone === phone);
    meanNumber(real, phone, isKnown ? "once" : meaning);
    return {
      editing: fill(editing, { phone: isWide ? inFullWidth(phone) : phone }),
      officeId,
      phone,
    };
  }

  /** A match is about a new animal, or one that is on Now or under this office. */
  function meanMatch(step, entry) {
    const { real } = step;
    const isKnownHere = (animal) =>
      animal.at === real ||
      (animal.at.kind === "other" ? animal.status === "sent" : isOpen(animal));
    const known =
      real.kind === "other"
        ? []
        : [...truth.animals().values()].filter(isKnownHere);
    const animal = pickFrom([undefined, ...known], step.pick);
    const name = animal?.name ?? `animal-${count}`;
    const typed = {
      description: `${name} as seen in ${count}`,
      goBy: inDays(step.goBy),
    };
    const staysAway =
      animal?.status === "there" && animal.at !== real && !step.isHere;
    const isStillSent = animal?.at === real && animal.status === "sent";
    Object.assign(
      entry,
      staysAway
        ? {
            outcome: "spoke",
            alsoNoted: step.isHurried ? "" : typed.description,
          }
        : { ...typed, animal: name, status: isStillSent ? "sent" : "there" },
    );
    // In a hurry, the card's own screen takes the date, and a new animal's looks.
    if (step.isHurried && animal) entry.description = "";
    // There, a date that is left as it was is no new date.
    if (step.isHurried && animal?.at === real && animal.goBy === typed.goBy)
      entry.goBy = null;
    const onScreen = {
      ...(typed.goBy && { goBy: typed.goBy }),
      ...(!animal && typed),
    };
    return {
      typed: step.isHurried ? {} : typed,
      onScreens: step.isHurried && !staysAway ? [[entry, onScreen]] : [],
      answers: {
        animal: rowOf(animal?.lastHeard)?.animalId ?? NEW,
        where: staysAway ? "there" : "here",
      },
    };
  }

  /** Any other talk brings news of the animals there, and may find one handed on. */
  function meanNews(step, entry) {
    const { real } = step;
    const animals = [...truth.animals().values()];
    const goBy = inDays(step.goBy ?? 1);
    const news = {};
    const onScreens = [];
    const here = animals.filter(
      (a) => a.at === real && a.status === "there" && real.kind !== "other",
    );
    for (const [index, { name, lastHeard, goBy: old }] of here.entries()) {
      news[name] = pickFrom(
        ["none", "date", "sent", "notMine"],
        step.pick + index,
      );
      if (news[name] === "date") {
        onScreens.push([lastHeard, { goBy }]);
        if (goBy !== old) lastHeard.goBy = goBy;
      } else if (news[name] !== "none") lastHeard.status = news[name];
    }
    const arrived =
      step.isHere &&
      isCentre(real) &&
      animals.find(
        (a) =>
          a.at !== real &&
          (a.status === "sent" ||
            (a.status === "there" && a.at.kind === "police")),
      );
    if (arrived) {
      Object.assign(entry, {
        outcome: "match",
        animal: arrived.name,
        status: "there",
        goBy,
      });
      onScreens.push([entry, { goBy }]);
    }
    return {
      onScreens,
      answers: {
        news: (question) => news[animalIn(question)],
        here: (question) =>
          animalIn(question) === arrived?.name ? "yes" : "no",
      },
    };
  }

  function newEntry(editing, { real, outcome, reference }, phone) {
    count += 1;
    const texts = { notes: `note ${count}`, referenceNo: reference };
    return [
      {
        id: editing.values.id,
        real,
        day: today,
        outcome,
        phone,
        description: "",
        ...texts,
      },
      texts,
    ];
  }

  async function call(given) {
    const hasCalls = truth
      .entriesAt(given.real)
      .some(({ outcome }) => outcome !== "notCalled");
    const outcome =
      hasCalls && given.outcome === "notCalled" ? "spoke" : given.outcome;
    const step = { ...given, outcome };
    const { editing, officeId, phone } = reach(step);
    const [entry, texts] = newEntry(editing, step, phone);
    if (!step.isHurried && outcome !== "finished")
      entry.promised = inDays(step.promise);
    const chosen = {
      outcome,
      [outcome === "notCalled" ? "callOn" : "callAgainOn"]:
        entry.promised ?? null,
    };
    const mean = { match: meanMatch, spoke: meanNews, finished: meanNews }[
      outcome
    ];
    const { typed, answers, onScreens = [] } = mean?.(step, entry) ?? {};
    truth.diary.push(entry);

    const { cardsToOpen = [] } = await save(
      fill(editing, { ...texts, ...typed, ...(!step.isHurried && chosen) }),
      {
        outcome,
        office: isTheirs(officeId, editing),
        number: step.meaning,
        ...answers,
      },
    );
    const expected = onScreens.map(([heard]) => rowOf(heard).animalId);
    expect([...cardsToOpen].sort()).toEqual(expected.sort());
    for (const [heard, values] of onScreens)
      log = withCardValues(log, rowOf(heard).animalId, values);
  }

  const actions = {
    call,
    nextDay() {
      today = inDays(1);
    },
    async correct({ spelling, line, meaning, reference }, entry) {
      const { real } = entry;
      const office = truth.offices.get(real);
      const phone = real.phones[line] ?? entry.phone;
      const isOfficesBusiness =
        !office.phone || !entry.phone || entry.phone === office.phone;
      if (phone !== entry.phone && isOfficesBusiness)
        meanNumber(real, phone, meaning);
      office.name = real.names[spelling];
      const typed = {
        phone,
        referenceNo: reference,
        notes: `corrected ${++count}`,
      };
      Object.assign(entry, typed, { alsoNoted: "" });
      await save(
        fill(open(real, { id: entry.id }), {
          ...typed,
          officeName: office.name,
        }),
        {
          office: "rename",
          number: meaning,
        },
      );
    },
    async remove({ pick }, entry) {
      const { real, phone } = entry;
      truth.diary.splice(truth.diary.indexOf(entry), 1);
      const rest = truth.entriesAt(real);
      const wasLastOnNumber =
        phone &&
        phone === truth.offices.get(real).phone &&
        rest.every((other) => other.phone !== phone);
      const ring = wasLastOnNumber && chooseNumber(real, pick);
      if (rest.length === 0) truth.offices.delete(real);
      await run(decideDelete(open(real, { id: entry.id })), { ring });
    },
    otherNumber({ pick }, { real }) {
      const phone = pickFrom(truth.numbersAt(real), pick);
      if (!phone) return;
      truth.ringOn(real, phone);
      log = withNumber(log, officeIdOf(real), phone);
    },
    editCard({ pick, goBy }) {
      const animal = pickFrom([...truth.animals().values()], pick);
      if (!animal) return;
      const values = {
        goBy: inDays(goBy ?? 4),
        matchStatus: pickFrom(["there", "sent", "notMine", "done"], pick >> 2),
      };
      if (values.goBy !== animal.goBy) animal.lastHeard.goBy = values.goBy;
      animal.lastHeard.status = values.matchStatus;
      log = withCardValues(log, rowOf(animal.lastHeard).animalId, values);
    },
    // A match that is logged next day, by when the card's date may be the newer.
    async logLate(step) {
      const dated = [...truth.animals().values()].filter(
        ({ at, status, goBy }) =>
          at.kind !== "other" && status === "there" && goBy,
      );
      const animal = pickFrom(dated, step.pick);
      if (!animal) return;
      const real = animal.at;
      const typed = { outcome: "match", contactDate: today, goBy: inDays(7) };
      actions.nextDay();
      const editing = open(real, { officeId: officeIdOf(real) });
      const [entry, texts] = newEntry(
        editing,
        { ...step, real, outcome: "match" },
        truth.offices.get(real).phone,
      );
      truth.diary.push({
        ...entry,
        day: typed.contactDate,
        animal: animal.name,
        status: "there",
        ...(step.isCardNewer
          ? { alsoNoted: "Old date" }
          : { goBy: typed.goBy }),
      });
      await save(fill(editing, { ...texts, ...typed }), {
        animal: rowOf(animal.lastHeard).animalId,
        date: step.isCardNewer ? animal.goBy : typed.goBy,
      });
    },
    // A call filed under another office, or a twin of its own, and then moved.
    async misfile(step, { real }) {
      const { other, line, pick } = step;
      const wrongId =
        other !== real && other.kind === real.kind ? officeIdOf(other) : NEW;
      const twin = wrongId === NEW && {
        officeName: real.names[2],
        phone: real.phones[line] ?? "",
      };
      const editing = tapChip(open(real), wrongId);
      const office = truth.offices.get(real);
      const [entry, texts] = newEntry(
        editing,
        { ...step, real, outcome: "noAnswer" },
        twin?.phone || office.phone,
      );
      truth.diary.push(entry);
      if (twin) office.had.push(twin.phone);
      const isInDoubt =
        twin && (twin.phone || truth.numbersAt(real).length > 1);
      // The other office is asked about if only this call held its number.
      const ring = twin
        ? isInDoubt && chooseNumber(real, pick)
        : answerWith(truth.offices.get(other).phone);
      await save(fill(editing, { ...texts, ...twin, outcome: "noAnswer" }));
      const moved = tapChip(open(real, { id: entry.id }), officeIdOf(real));
      await save(fill(moved, { phone: entry.phone }), { ring });
    },
  };

  return async function take(step) {
    const entry = pickFrom(truth.diary, step.pick);
    await (entry ? actions[step.action] : call)(step, entry);
    return { truth, log, today };
  };
}
