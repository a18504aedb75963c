// The contact editor without its screen: the same rules, called in the same order.
import { contactValues } from "../helpers/log/contactForm";
import { decideSave } from "../helpers/log/decideSave";
import { EMPTY_LOG } from "../helpers/log/entries";
import { withEntry } from "../helpers/log/logChanges";
import { typeDetail } from "../helpers/log/officeDetails";
import { pickOffice } from "../helpers/log/placement";
import { changeFor, withChange } from "../helpers/log/saveQuestions";

let lastId = 0;

/** Opens the entry `id`, a new call to `officeId`, or with neither the "+". */
export function openEditor(log = EMPTY_LOG, from = {}, today = "2027-01-19") {
  const saved = contactValues(log, { id: `entry-${++lastId}`, ...from });
  return {
    log,
    saved,
    values: saved,
    today,
    officeType: "health",
    inJapan: true,
    region: "JP",
  };
}

/** Types a `name` and a `phone`, and sets any other values. */
export function fill(draft, { name, phone, ...values }) {
  return Object.entries({ name, phone })
    .filter(([, text]) => text !== undefined)
    .reduce(
      (each, typed) => withChange(each, typeDetail(each, ...typed)),
      withChange(draft, values),
    );
}

export const tapChip = (draft, officeId) =>
  withChange(draft, pickOffice(draft.values, officeId));

/**
 * Taps Save, giving `answer(field, labels)` to each question. Returns the `log`
 * afterwards, the fields that were `asked`, and any `errors`.
 */
export function save(draft, answer, asked = []) {
  const { errors, questions, clean } = decideSave(draft);
  if (questions) {
    const [[field, labels]] = Object.entries(questions);
    const id = answer(field, labels);
    expect(Object.keys(labels)).toContain(id);
    return save(withChange(draft, changeFor(draft, { [field]: id })), answer, [
      ...asked,
      field,
    ]);
  }
  const log = clean
    ? withEntry(draft.log, clean, { ...draft, newId: `new-${++lastId}` })
    : draft.log;
  return { log, asked, errors };
}
