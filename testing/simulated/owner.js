// An owner who first settles what is true, then uses the editor and answers its
// questions truthfully.
import { NEW } from "../../helpers/log/entries";
import { fill, tapChip } from "../log";
import { aboutAnimals } from "./animals";
import { createDesk } from "./desk";
import { pickFrom } from "./truth";

const inFullWidth = (phone) =>
  phone
    .replace(/\d/g, (digit) => "０１２３４５６７８９"[digit])
    .replace(/-/g, " ");

// An office that the call came from is asked about only for a new spelling.
const officeAnswer = (officeId, { values }) =>
  officeId !== NEW && values.officeId === officeId ? "rename" : officeId;

/** `hear(question, answer)` gives the answer that reaches the app. */
export function createOwner(hear) {
  const desk = createDesk(hear);
  const { truth, open, officeIdOf } = desk;
  const { meanMatch, meanNews, actions: animalActions } = aboutAnimals(desk);

  /** Picks one of the office's numbers to ring from now on. */
  function chooseNumber(real, number) {
    const phone = pickFrom(truth.numbersAt(real), number);
    truth.ringOn(real, phone);
    return phone;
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
    const keepsName = real.kind === "other" && route !== "office";
    const officeName =
      (keepsName && truth.offices.get(real)?.name) || real.names[spelling];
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

  async function call(given) {
    const hasCalls = truth
      .entriesAt(given.real)
      .some(({ outcome }) => outcome !== "notCalled");
    const outcome =
      hasCalls && given.outcome === "notCalled" ? "spoke" : given.outcome;
    const step = { ...given, outcome };
    const { editing, officeId, phone } = reach(step);
    const [entry, texts] = desk.newEntry(editing, step, phone);
    if (!step.isHurried && outcome !== "finished")
      entry.promised = desk.inDays(step.promise);
    const chosen = {
      outcome,
      [outcome === "notCalled" ? "callOn" : "callAgainOn"]:
        entry.promised ?? null,
    };
    const mean = { match: meanMatch, spoke: meanNews, finished: meanNews }[
      outcome
    ];
    const { typed, answers, afterwards } = mean?.(step, entry) ?? {};
    truth.diary.push(entry);

    await desk.save(
      fill(editing, { ...texts, ...typed, ...(!step.isHurried && chosen) }),
      {
        outcome,
        office: officeAnswer(officeId, editing),
        number: step.meaning,
        ...answers,
      },
    );
    afterwards?.();
  }

  const actions = {
    ...animalActions,
    call,
    nextDay: desk.nextDay,
    async correct({ spelling, line, meaning, reference, pick }, entry) {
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
        notes: `corrected ${pick}`,
      };
      Object.assign(entry, typed, { alsoNoted: "" });
      await desk.save(
        fill(open(real, { id: entry.id }), {
          ...typed,
          officeName: office.name,
        }),
        { office: "rename", number: meaning },
      );
    },
    async remove({ pick }, entry) {
      const { real, phone } = entry;
      // A match that was never made is one of the mistakes in animals.js.
      if (entry.outcome === "match") return;
      truth.diary.splice(truth.diary.indexOf(entry), 1);
      const rest = truth.entriesAt(real);
      const wasLastOnNumber =
        phone &&
        phone === truth.offices.get(real).phone &&
        rest.every((other) => other.phone !== phone);
      const ring = wasLastOnNumber && chooseNumber(real, pick);
      if (rest.length === 0) truth.offices.delete(real);
      await desk.remove(open(real, { id: entry.id }), { ring });
    },
    otherNumber({ pick }, { real }) {
      if (truth.numbersAt(real).length > 0)
        desk.chooseNumber(real, chooseNumber(real, pick));
    },
    // A call filed under another office, or a twin of its own, and then moved or joined.
    async misfile(step, { real }) {
      const { other, line, pick } = step;
      const wrongId =
        other !== real && other.kind === real.kind ? officeIdOf(other) : NEW;
      const twin = wrongId === NEW && {
        officeName: "Twin",
        phone: real.phones[line] ?? "",
      };
      const editing = tapChip(open(real), wrongId);
      const office = truth.offices.get(real);
      const [entry, texts] = desk.newEntry(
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
        : truth.offices.get(other).phone;
      await desk.save(
        fill(editing, { ...texts, ...twin, outcome: "noAnswer" }),
      );
      const misfiled = open(real, { id: entry.id });
      const moved =
        twin && step.isHere
          ? fill(misfiled, { officeName: office.name })
          : tapChip(misfiled, officeIdOf(real));
      await desk.save(fill(moved, { phone: entry.phone }), {
        ring,
        office: ({ answers }) =>
          answers.find(({ label }) => /^Join/.test(label)).id,
      });
    },
  };

  return async function take(step) {
    desk.interruptedAt = step.interruptedAt;
    const entry = pickFrom(truth.diary, step.pick);
    await (entry ? actions[step.action] : call)(step, entry);
    return desk;
  };
}
