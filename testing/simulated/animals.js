// What the simulated owner hears of animals, and the mistakes that they make and
// repair. `desk` is the owner's hold on the editor; see desk.js.
import { NEW } from "../../helpers/log/entries";
import { fill } from "../log";
import { pickFrom } from "./truth";

const HANDED_ON = ["other", "police", "health", "welfare"];
const NEWS = ["none", "date", "sent", "notMine"];

const isThere = ({ status }) => status === "there";

const dateAnswer = (goBy) => goBy ?? "none";

export function aboutAnimals(desk) {
  const { truth } = desk;
  const animalIdOf = (animal) => desk.rowOf(animal.firstCall).animalId;
  const namedIn = (text) =>
    truth.animals.find(({ looks }) => text.includes(looks));

  /** A match is about a new animal, or one that is on Now or under this office. */
  function meanMatch(step, entry) {
    const { real, isHurried } = step;
    const known = truth.animals.filter(
      ({ at, status }) =>
        at === real || status === "there" || status === "sent",
    );
    const old = pickFrom([undefined, ...known], step.pick);
    const animal = old ?? truth.meet(entry);
    const goBy = desk.inDays(step.goBy);
    const typed = { goBy, description: old ? "thinner now" : animal.looks };
    const staysAway = old && isThere(old) && old.at !== real && !step.isHere;
    if (staysAway)
      Object.assign(entry, {
        outcome: "spoke",
        alsoNoted: isHurried ? "" : typed.description,
      });
    else truth.hear(animal, real, goBy);
    return {
      typed: isHurried ? {} : typed,
      answers: {
        animal: old ? animalIdOf(old) : NEW,
        where: staysAway ? "there" : "here",
        byWhen: dateAnswer(goBy),
      },
      // In a hurry, a new animal's looks wait for the card's own screen.
      afterwards: () =>
        isHurried &&
        !old &&
        desk.editCard(animalIdOf(animal), { description: animal.looks }),
    };
  }

  /** Any other talk brings news of the animals there, and may find one handed on. */
  function meanNews(
    step,
    entry,
    newsOf = (_, index) => pickFrom(NEWS, step.pick + index),
  ) {
    const { real } = step;
    const stepOf = ({ kind }) => HANDED_ON.indexOf(kind);
    const mayArrive = ({ at, status }) =>
      at !== real &&
      (status === "sent" || (status === "there" && stepOf(at) < stepOf(real)));
    const arrived =
      step.isHere && pickFrom(truth.animals.filter(mayArrive), step.pick);
    const here = truth.animals.filter(
      (animal) => isThere(animal) && animal.at === real,
    );
    const news = new Map(
      here.map((animal, index) => [animal, newsOf(animal, index)]),
    );
    const dated = [
      ...here.filter((animal) => news.get(animal) === "date"),
      ...(arrived ? [arrived] : []),
    ];
    const dateOf = (animal) =>
      desk.inDays(
        step.goBy === null ? null : step.goBy + dated.indexOf(animal),
      );

    for (const [animal, heard] of news)
      if (heard === "sent" || heard === "notMine") animal.status = heard;
    for (const animal of dated) truth.hear(animal, real, dateOf(animal));
    if (dated.length > 0) entry.outcome = "match";
    return {
      answers: {
        news: ({ values }) => news.get(namedIn(values.card)),
        here: ({ answers }) =>
          answers.find(({ label }) => arrived && label.includes(arrived.looks))
            ?.id ?? "no",
        byWhen: ({ values }) => dateAnswer(dateOf(namedIn(values.animal))),
      },
    };
  }

  /** Logs a Possible match at `real` that is said to be about `animal`. */
  async function logMatch(animal, real, typed, answers) {
    const editing = desk.open(real, { officeId: desk.officeIdOf(real) });
    const [entry, texts] = desk.newEntry(editing, { real, outcome: "match" });
    await desk.save(fill(editing, { ...texts, outcome: "match", ...typed }), {
      animal: animalIdOf(animal),
      ...answers,
    });
    return entry;
  }

  async function ringForNewDate(animal, step) {
    const { at: real } = animal;
    const editing = desk.open(real, { officeId: desk.officeIdOf(real) });
    const [entry, texts] = desk.newEntry(editing, { real, outcome: "spoke" });
    const { answers } = meanNews(
      { ...step, real, isHere: false },
      entry,
      (each) => (each === animal ? "date" : "none"),
    );
    truth.diary.push(entry);
    await desk.save(fill(editing, { ...texts, outcome: "spoke" }), answers);
  }

  function typeOnCard(animal, goBy) {
    animal.told.set(animal.at, goBy);
    desk.editCard(animalIdOf(animal), { goBy });
  }

  const trueDate = (animal) => ({
    date: () => dateAnswer(truth.goByOf(animal)),
  });

  /** Yesterday's date is the last word, unless the card has a newer. */
  function hearLate(animal, { isCardNewer }) {
    const goBy = desk.inDays(11);
    if (!isCardNewer || !truth.goByOf(animal))
      truth.hear(animal, animal.at, goBy);
    return goBy;
  }

  // Each is about an animal that is still at its office.
  const mistakes = {
    async duplicate(step, animal) {
      const known = truth.goByOf(animal);
      const goBy = known >= desk.today ? known : null;
      const { id } = await logMatch(animal, animal.at, { goBy });
      desk.nextDay();
      if (step.isHurried) typeOnCard(animal, desk.inDays(step.goBy));
      else await ringForNewDate(animal, step);
      await desk.remove(desk.open(animal.at, { id }), {
        ...trueDate(animal),
        ring: truth.offices.get(animal.at).phone,
      });
    },
    async logLate(step, animal) {
      const typed = {
        contactDate: desk.inDays(-1),
        goBy: hearLate(animal, step),
      };
      const entry = await logMatch(animal, animal.at, typed, trueDate(animal));
      truth.diary.push({ ...entry, day: typed.contactDate });
    },
    async logLateElsewhere({ other }, animal) {
      if (other === animal.at || !truth.offices.has(other)) return;
      const contactDate = desk.inDays(-1);
      let outcome = "match";
      function where() {
        outcome = "spoke";
        return "there";
      }
      const entry = await logMatch(animal, other, { contactDate }, { where });
      truth.diary.push({ ...entry, outcome, day: contactDate });
    },
    async misdate(step, animal) {
      const entry = await logMatch(animal, animal.at, {
        goBy: hearLate(animal, step),
      });
      const contactDate = desk.inDays(-1);
      const editing = desk.open(animal.at, { id: entry.id });
      await desk.save(fill(editing, { contactDate }), trueDate(animal));
      truth.diary.push({ ...entry, day: contactDate });
    },
    async joinAndPart(step, animal) {
      const typed = { description: truth.nextLooks(), goBy: desk.inDays(9) };
      const entry = await logMatch(animal, animal.at, typed);
      truth.diary.push(entry);
      if (step.isHere) await ringForNewDate(animal, step);
      await desk.save(
        fill(desk.open(animal.at, { id: entry.id }), { animalId: NEW }),
      );
      truth.hear(truth.meet(entry), animal.at, typed.goBy);
    },
  };

  const actions = {
    editCard({ pick, goBy }) {
      const animal = pickFrom(truth.animals, pick);
      if (!animal) return;
      typeOnCard(animal, desk.inDays(goBy));
      animal.status = pickFrom(
        ["there", "there", "sent", "notMine", "done"],
        pick >> 2,
      );
      desk.editCard(animalIdOf(animal), { matchStatus: animal.status });
    },
  };
  for (const [name, make] of Object.entries(mistakes)) {
    actions[name] = (step) => {
      const animal = pickFrom(truth.animals.filter(isThere), step.pick);
      return animal && make(step, animal);
    };
  }
  return { meanMatch, meanNews, actions };
}
