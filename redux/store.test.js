import * as fc from "fast-check";
import { openDatabase } from "../database/connection";
import { createStandInBilling } from "../device/billing/standIn";
import { askInTurn } from "../helpers/app/askInTurn";
import { decideDelete, decideSave } from "../helpers/log/decideSave";
import { EMPTY_PET } from "../helpers/timeline/petForm";
import { fill, newId, openEditor } from "../testing/log";
import { disk } from "../testing/phone/sqlite";
import { chooseNumber, saveCard, saveLog } from "./contacts";
import { saveDraft } from "./drafts";
import { buyUnlock } from "./entitlement";
import { deleteEverything, deleteRecords, startNewSearch } from "./erase";
import { chooseScriptLanguage } from "./locale";
import { saveProfile } from "./profile";
import { markFound, resumeSearch, selectHasCase } from "./search";
import { createAppStore } from "./store";
import { checklistTicks, taskTicks } from "./ticks";
import { keepForm, commitForm } from "./unsavedForms";

async function launch() {
  const database = openDatabase();
  const store = createAppStore({ database, billing: createStandInBilling() });
  await database.contents;
  await database.write(() => {});
  return store;
}

const stored = (store) => {
  const { clock, storage, ...rest } = store.getState();
  return rest;
};

const pickFrom = (list, number) => list[number % list.length];
const recordAt = (state, n) => pickFrom(state.contacts.entries, n);
const form = (notes) => ({
  screen: "ContactEditor",
  params: { officeType: "police" },
  values: { notes },
});

const PET_FORM = { ...EMPTY_PET, missingAt: "2027-01-01T00:00:00.000Z" };

/** The thunk for Save or Delete, with the `n`th answer to every question. */
async function decided(decide, editing, n) {
  const { log } = await askInTurn(
    decide(editing, newId),
    ({ answers }) => !answers || pickFrom(answers, n).id,
  );
  return log && saveLog("form", editing.log, log);
}

const openRecord = (state, n) =>
  openEditor(state.contacts, { id: recordAt(state, n).id });

const startCase = (name) =>
  saveProfile("form", { ...PET_FORM, name, lostPlace: name });

// Each gives a thunk from some text, a number and the state on screen.
const EDITS = {
  search: startCase,
  profile: (lostPlace) => saveProfile("form", { ...PET_FORM, lostPlace }),
  found: (_, n) => (n % 2 ? markFound() : resumeSearch()),
  tick: (_, n) => taskTicks.set(pickFrom(["police", "vets"], n), n % 3 > 0),
  check: (_, n) => checklistTicks.set(`item${n % 2}`, n % 3 > 0),
  add: (notes, n, state) => {
    const officeType = pickFrom(["health", "police"], n);
    const outcome = pickFrom(
      ["spoke", "noAnswer", "match", "notCalled"],
      n >> 1,
    );
    const values = {
      officeName: "Kita",
      phone: `03-${n}`,
      referenceNo: "7",
      outcome,
      notes,
    };
    return decided(
      decideSave,
      fill(openEditor(state.contacts, { officeType }), values),
      n,
    );
  },
  edit: (notes, n, state) =>
    recordAt(state, n) &&
    decided(
      decideSave,
      fill(openRecord(state, n), { notes, officeName: notes }),
      n,
    ),
  card: (description, n, state) =>
    recordAt(state, n)?.animalId &&
    saveCard("form", recordAt(state, n).animalId, {
      description,
      matchStatus: "sent",
    }),
  number: (_, n, state) =>
    recordAt(state, n) && chooseNumber(recordAt(state, n).officeId, `06-${n}`),
  remove: (_, n, state) =>
    recordAt(state, n) && decided(decideDelete, openRecord(state, n), n),
  again: (name) => startNewSearch({ ...PET_FORM, name }),
  language: (_, n) => chooseScriptLanguage(pickFrom(["en", "ja"], n)),
  draft: (headline) => saveDraft("form", "post", { headline }),
  type: (text) => keepForm("form", form(text)),
  discard: () => commitForm("form"),
  buy: buyUnlock,
  deleteRecords,
  deleteEverything,
};

// A form's write blocks its screen, but ticks and typing overlap with anything.
const overlapping = ["tick", "check", "type"];
const editOf = (names) =>
  fc.record({
    name: fc.constantFrom(...names),
    text: fc.string({ unit: "grapheme", maxLength: 5 }),
    number: fc.nat(11),
  });

const step = fc.record({
  edit: editOf(Object.keys(EDITS)),
  alongside: fc.array(editOf(overlapping), { maxLength: 3 }),
  failing: fc.option(
    fc.constantFrom(
      /COMMIT/,
      /BEGIN/,
      /INSERT/,
      /DELETE/,
      /pets/,
      /Ticks/,
      /offices/,
    ),
    { freq: 2 },
  ),
  restarts: fc.boolean(),
});

test("through edits, failed writes and restarts, the screens' state is the database's", async () => {
  const steps = fc.array(step, { minLength: 5, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      disk.eject();
      disk.insert();
      let store = await launch();

      for (const { edit, alongside, failing, restarts } of sequence) {
        if (!selectHasCase(store.getState()))
          await store.dispatch(startCase(""));
        disk.failing = failing;
        const thunks = await Promise.all(
          [...alongside, edit].map(({ name, text, number }) =>
            EDITS[name](text, number, store.getState()),
          ),
        );
        await Promise.allSettled(thunks.filter(Boolean).map(store.dispatch));
        disk.failing = null;
        // A form's copy that failed is written with the next keystroke.
        const typing = store.getState().unsavedForms.form;
        if (typing) await store.dispatch(keepForm("form", typing));

        const fromDisk = await launch();
        expect(stored(store)).toEqual(stored(fromDisk));
        if (restarts) store = fromDisk;
      }
    }),
    { numRuns: 40 },
  );
});

test("a Save decided on a log that has since changed is refused, and undoes nothing", async () => {
  const store = await launch();
  await store.dispatch(startCase(""));
  const newCall = (notes) =>
    decided(
      decideSave,
      fill(openEditor(store.getState().contacts), { outcome: "spoke", notes }),
      0,
    );
  const [first, stale] = [await newCall("first"), await newCall("stale")];
  await store.dispatch(first);
  await expect(store.dispatch(stale)).rejects.toThrow(
    "The log changed during Save",
  );
  expect(disk.query("SELECT notes FROM contactRecords")).toEqual([
    { notes: "first" },
  ]);
});
