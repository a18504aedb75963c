// Fills in the contact editor's values and answers its questions, with no screen.
import { askInTurn } from "../helpers/app/askInTurn";
import { contactValues } from "../helpers/log/contactForm";
import { decideDelete, decideSave } from "../helpers/log/decideSave";
import { EMPTY_LOG } from "../helpers/log/entries";
import { chipChange } from "../helpers/log/whichOffice";

// A Tuesday.
export const TODAY = "2027-01-19";

let lastId = 0;
export const newId = () => `id-${++lastId}`;

/** The editor on the entry `id`, a new call to `officeId`, or with neither "+". */
export function openEditor(
  log = EMPTY_LOG,
  { id = newId(), officeId, ...context } = {},
) {
  const baseline = contactValues(log, { id, officeId });
  const { officeType = "health" } =
    log.offices.find((o) => o.id === baseline.officeId) ?? {};
  return {
    log,
    baseline,
    values: baseline,
    officeType,
    now: Date.parse(`${context.today ?? TODAY}T12:00+09:00`),
    missingAt: "2027-01-05T09:00:30.000Z",
    today: TODAY,
    inJapan: true,
    region: "JP",
    ...context,
  };
}

export const fill = (editing, typed) => ({
  ...editing,
  values: { ...editing.values, ...typed },
});

export const tapChip = (editing, officeId) =>
  fill(editing, chipChange(editing, officeId));

/** Gives the days, or the answers whose labels start so, in `replies`. All must be asked for. */
async function reply(questions, replies) {
  const asked = [];
  const decided = await askInTurn(questions, (question) => {
    if (!question.answers) return true;
    const start = replies[asked.length];
    asked.push(question);
    if (question.day && /^\d{4}-/.test(start)) return start;
    const answer = question.answers.find(({ label }) =>
      label.startsWith(start),
    );
    if (!answer) throw new Error(`${question.scope} has no answer "${start}"`);
    return answer.id;
  });
  expect(asked).toHaveLength(replies.length);
  return { ...decided, asked };
}

export const save = (editing, ...replies) =>
  reply(decideSave(editing, newId), replies);

export const remove = async (log, { id }, ...replies) =>
  (await reply(decideDelete(openEditor(log, { id })), replies)).log;

/** The log after a Save. It opens `from` a place, taps any `chip`, and types the rest. */
export async function enter(log, { from, chip, ...typed }, ...replies) {
  const opened = openEditor(log, from);
  const outcome = opened.values.outcome ?? "spoke";
  const decided = await save(
    fill(chip ? tapChip(opened, chip) : opened, { outcome, ...typed }),
    ...replies,
  );
  expect(decided.errors).toBeUndefined();
  return decided.log;
}

/** Each step is what `enter` takes, alone or in a list with its replies. */
export async function logOf(...steps) {
  let log = EMPTY_LOG;
  for (const step of steps) log = await enter(log, ...[step].flat());
  return log;
}

export const fromOffice = (log, index = 0) => ({
  officeId: log.offices[index].id,
});

export const fromEntry = (log, index = -1) => ({
  id: log.entries.at(index).id,
});
