// What an unsaved form or a draft may hold. Anything else found in the database
// is left out, so that no stored row can keep a screen from opening.
import { basisKey } from "../drafts/basis";
import { SECTIONS } from "../drafts/templates";
import { findCard, MATCH_STATUSES } from "../log/cards";
import { KINDS } from "../log/entries";
import { CARD_FIELDS, FORM_FIELDS } from "../log/entryFields";
import { OUTCOMES } from "../log/outcomes";
import { PET_RULES, SIZES, SPECIES } from "../timeline/petForm";
import { isObject, mapValues, parseObject, pickEntries } from "./checks";
import { isOversized } from "./typedText";

const isText = (value) => typeof value === "string" && !isOversized(value);
const isFlag = (value) => typeof value === "boolean";
const isAmong = (options) => (value) => options.includes(value);
const isEmptyOr = (isValid) => (value) => value === null || isValid(value);
const isDateLike = (pattern) => (value) =>
  isText(value) && pattern.test(value) && !Number.isNaN(Date.parse(value));
const isDay = isDateLike(/^\d{4}-\d\d-\d\d$/);
const isInstant = isDateLike(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
const isFileName = (value) => isText(value) && /^\w[\w.-]*$/.test(value);
// A date field that is half typed holds "".
const isTyped = (isValid) => (value) => value === "" || isValid(value);

const each = (names, isValid) =>
  Object.fromEntries(names.map((name) => [name, isValid]));

const pick = (shape, stored) =>
  pickEntries(isObject(stored) ? stored : {}, (name, value) =>
    Object.hasOwn(shape, name) ? shape[name](value) : false,
  );

const fits = (shape) => (stored) =>
  isObject(stored) &&
  Object.keys(pick(shape, stored)).length === Object.keys(stored).length;

function draftShape(draftType) {
  const names = Object.keys(SECTIONS[draftType]);
  return {
    ...each([...names, ...names.map(basisKey)], isEmptyOr(isText)),
    ...(draftType === "poster" && { photo: isEmptyOr(isFileName) }),
  };
}

function petForm() {
  const values = {
    ...each(Object.keys(PET_RULES), isText),
    species: isEmptyOr(isAmong(SPECIES)),
    size: isEmptyOr(isAmong(SIZES)),
    missingAt: isTyped(isInstant),
  };
  const next = (route) =>
    route?.name === "ContactEditor"
      ? KINDS.includes(route.params?.officeType) &&
        fits(callForm().params)(route.params)
      : SCREENS_AFTER_SETUP.includes(route?.name) && !route.params;
  return { values, params: { next, isNewSearch: isFlag, typed: fits(values) } };
}

const FIELD_KINDS = {
  text: isText,
  phone: isText,
  id: isEmptyOr(isText),
  day: isEmptyOr(isDay),
  laterDay: isEmptyOr(isDay),
  callDay: isEmptyOr(isTyped(isDay)),
  seenTime: isEmptyOr(isTyped(isInstant)),
  flag: isFlag,
  outcome: isEmptyOr(isAmong(OUTCOMES)),
  matchStatus: isAmong(MATCH_STATUSES),
};

const shapeOf = (fields) => mapValues(fields, ({ kind }) => FIELD_KINDS[kind]);

const callForm = () => ({
  values: shapeOf(FORM_FIELDS),
  params: {
    officeType: isAmong(KINDS),
    id: isText,
    officeId: isText,
    outcome: isAmong(["sighting"]),
  },
  needs: "officeType",
});

const cardForm = (log) => ({
  values: shapeOf(CARD_FIELDS),
  params: { animalId: (id) => findCard(log, id) !== undefined },
  needs: "animalId",
});

const SCREENS_AFTER_SETUP = [
  "PetProfile",
  "PhoneScript",
  "Post",
  "Poster",
  "FoundChecklist",
];

const FORMS = new Map([
  ["Setup", petForm],
  ["PetProfile", petForm],
  ["ContactEditor", callForm],
  ["CardEditor", cardForm],
  ["Post", () => ({ values: draftShape("post"), params: {} })],
  ["Poster", () => ({ values: draftShape("poster"), params: {} })],
]);

export const isLogForm = ({ screen }) =>
  [callForm, cardForm].includes(FORMS.get(screen));

/** `{ screen, params, values, refused }`, or null if it cannot be reopened. */
export function readForm(json, { activeCase, ...log }) {
  const stored = parseObject(json);
  const { screen } = stored;
  const shapes = FORMS.get(screen)?.(log);
  if (!shapes || !(activeCase || screen === "Setup")) return null;
  const params = pick(shapes.params, stored.params);
  if (shapes.needs && !params[shapes.needs]) return null;
  const values = pick(shapes.values, stored.values);
  const refused = Object.keys(shapes.values).filter((name) =>
    isOversized(stored.values?.[name]),
  );
  return { screen, params, values, ...(refused.length > 0 && { refused }) };
}

export const readDraft = (draftType, json) =>
  pickEntries(
    pick(draftShape(draftType), parseObject(json)),
    (_, value) => value !== null,
  );
