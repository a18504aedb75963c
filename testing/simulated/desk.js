// The simulated owner's hold on the app: its log, its editor and its questions.
// The log is read only for ids, as a finger finds a row.
import { askInTurn } from "../../helpers/app/askInTurn";
import { readForm } from "../../helpers/forms/storedForms";
import { withCardValues } from "../../helpers/log/cardForm";
import { decideDelete, decideSave } from "../../helpers/log/decideSave";
import { EMPTY_LOG, findById, NEW } from "../../helpers/log/entries";
import { withNumber } from "../../helpers/log/officeNumbers";
import { shiftDay } from "../../helpers/timeline/days";
import { fill, newId, openEditor, TODAY } from "../log";
import { createTruth, digitsOf } from "./truth";

/** "office" for "Which office?", and so on. */
export const nameOf = ({ scope }) =>
  scope.endsWith(".which") ? "office" : scope.replace("asks.", "");

function answerIn(question, answers) {
  const given = answers[nameOf(question)];
  const answer = typeof given === "function" ? given(question) : given;
  if (question.day && answer !== "none") {
    expect(question.day.check(answer)).toEqual({ value: answer });
    return answer;
  }
  // A number is known by its digits, however it was typed.
  const isMeant = ({ id }) =>
    nameOf(question) === "ring"
      ? digitsOf(id) === digitsOf(answer)
      : id === answer;
  const meant = question.answers.filter(isMeant);
  expect([nameOf(question), meant.length]).toEqual([nameOf(question), 1]);
  return meant[0].id;
}

/** The editor as it comes back from its stored copy after a kill. */
function reopened({ log, values, baseline, officeType, today }) {
  const params = {
    officeType,
    ...(baseline.officeId && { officeId: baseline.officeId }),
  };
  const json = JSON.stringify({ screen: "ContactEditor", params, values });
  const form = readForm(json, { activeCase: {}, ...log });
  return fill(
    openEditor(log, { ...form.params, id: form.values.id, today }),
    form.values,
  );
}

/** `hear(question, answer)` gives the answer that reaches the app. */
export function createDesk(hear) {
  let count = 0;

  /** `answers` are by the question's name. An unexpected question fails. */
  function run(questions, answers, stopAt) {
    let asked = 0;
    return askInTurn(questions, (question) => {
      if (asked++ === stopAt) return null;
      return !question.answers || hear(question, answerIn(question, answers));
    });
  }

  async function finish(decide, editing, answers = {}) {
    const decided =
      (await run(decide(editing, newId), answers, desk.interruptedAt)) ??
      (await run(decide(reopened(editing), newId), answers));
    expect(decided.errors).toBeUndefined();
    desk.log = decided.log;
  }

  const desk = {
    truth: createTruth(),
    log: EMPTY_LOG,
    today: TODAY,
    /** The index of the question at which the app is killed, if it asks that many. */
    interruptedAt: null,
    inDays: (days) => (days === null ? null : shiftDay(desk.today, days)),
    nextDay() {
      desk.today = desk.inDays(1);
    },
    rowOf: (entry) => findById(desk.log.entries, entry?.id),
    officeIdOf: (real) =>
      desk.rowOf(desk.truth.entriesAt(real)[0])?.officeId ?? NEW,
    open: (real, from) =>
      openEditor(desk.log, {
        officeType: real.kind,
        today: desk.today,
        ...from,
      }),
    save: (...given) => finish(decideSave, ...given),
    remove: (...given) => finish(decideDelete, ...given),
    editCard(animalId, values) {
      desk.log = withCardValues(desk.log, animalId, values);
    },
    chooseNumber(real, phone) {
      desk.log = withNumber(desk.log, desk.officeIdOf(real), phone);
    },
    /** An entry for the diary, and the texts to type for it. */
    newEntry(
      editing,
      { real, outcome, reference = "" },
      phone = desk.truth.offices.get(real).phone,
    ) {
      const texts = { notes: `note ${++count}`, referenceNo: reference };
      const { id } = editing.values;
      return [{ id, real, day: desk.today, outcome, phone, ...texts }, texts];
    },
  };
  return desk;
}
