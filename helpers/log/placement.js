// Which office an entry belongs to. A `draft` is the editor's `values` beside
// what was `saved`, the kind's `log` and the phone's `region`.
import { cleanText, nameKey } from "../forms/typedText";
import { lineOf } from "../phone/phoneNumbers";
import { findById, isIdentified, NEW } from "./entries";

export const NEW_OFFICE = { id: NEW, name: "", phone: "" };

const KEYS = { name: nameKey, phone: lineOf };

/** Whether two names, or two numbers, agree. A blank agrees with nothing. */
export const isSame = (detail, a, b, region) =>
  Boolean(a && b) &&
  (a === b || KEYS[detail](a, region) === KEYS[detail](b, region));

/** The office that the entry came from or whose chip was tapped, if any. */
export const pickedOffice = ({ log, values }) =>
  findById([...log.offices, NEW_OFFICE], values.officeId);

/** The change for picking an office. A field that was emptied is filled again. */
export const pickOffice = ({ officeName, phone }, officeId) => ({
  officeId,
  officeName: officeName?.trim() ? officeName : null,
  phone: phone?.trim() ? phone : null,
  isNameFresh: false,
  isPhoneFresh: false,
});

const typedIn = ({ officeName, phone }) => ({
  name: cleanText(officeName ?? ""),
  phone: cleanText(phone ?? ""),
});

export function chosenOffice(draft) {
  const { log, values, region } = draft;
  const typed = typedIn(values);
  const agrees = (office, detail) =>
    isSame(detail, typed[detail], office[detail], region);
  const differs = (office, detail) =>
    typed[detail] && office[detail] && !agrees(office, detail);

  const picked = pickedOffice(draft);
  if (picked) {
    const isTakenBack = picked.name
      ? values.isNameFresh && differs(picked, "name")
      : (values.isPhoneFresh && differs(picked, "phone")) ||
        (values.isNameFresh && log.offices.some((o) => agrees(o, "name")));
    return isTakenBack ? undefined : picked;
  }

  const near = log.offices.filter(
    (o) => agrees(o, "name") || agrees(o, "phone"),
  );
  const fitting = near.filter(
    (o) => !differs(o, "name") && !differs(o, "phone"),
  );
  // On a shared switchboard, only name and number together tell which it is.
  const [office] = fitting;
  const isWhole = office && agrees(office, "name") && agrees(office, "phone");
  return fitting.length === 1 && (near.length === 1 || isWhole)
    ? office
    : undefined;
}

/** The chosen office, or the only one that it can be. Without one, Save asks. */
export function officeOf(draft) {
  const { offices, entries } = draft.log;
  const chosen = chosenOffice(draft);
  if (chosen || offices.length > 1) return chosen;
  const [only = NEW_OFFICE] = offices;
  const holdsNoOther = entries.every(({ id }) => id === draft.values.id);
  const isBlank = !isIdentified(only) && !isIdentified(typedIn(draft.values));
  return holdsNoOther || isBlank ? only : undefined;
}
