import * as fc from "fast-check";
import { openDatabase } from "../database/connection";
import { createStandInBilling } from "../device/billing/standIn";
import { newContactValues } from "../helpers/contactForm";
import { EMPTY_PET } from "../helpers/petForm";
import { disk } from "../testing/phone/sqlite";
import { deleteContact, saveContact } from "./contacts";
import { saveDraft } from "./drafts";
import { buyUnlock } from "./entitlement";
import { deleteEverything, deleteRecords } from "./erase";
import { saveSearch, selectHasCase, setFound } from "./search";
import { createAppStore } from "./store";
import { checklistTicks, taskTicks } from "./ticks";
import { flushForms, keepForm, settleForm } from "./unsavedForms";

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
const recordAt = (state, n) =>
  pickFrom(Object.values(state.contacts).flat(), n);
const form = (text) => ({ screen: "ContactEditor", values: { notes: text } });

const startCase = (text) =>
  saveSearch("form", {
    ...EMPTY_PET,
    name: text,
    missingAt: "2027-01-01T00:00:00.000Z",
  });

// Each gives a thunk from some text, a number and the state on screen.
const EDITS = {
  search: startCase,
  found: (_, n) => setFound(n % 2 === 0),
  tick: (_, n) => taskTicks.set(`task${n % 2}`, n % 3 > 0),
  check: (_, n) => checklistTicks.set(`item${n % 2}`, n % 3 > 0),
  add: (notes, n) =>
    saveContact("form", {
      ...newContactValues("2027-01-12"),
      officeType: pickFrom(["health", "police"], n),
      notes,
    }),
  edit: (notes, n, state) =>
    recordAt(state, n) && saveContact("form", { ...recordAt(state, n), notes }),
  remove: (_, n, state) =>
    recordAt(state, n) && deleteContact("form", recordAt(state, n)),
  draft: (headline) => saveDraft("form", "post", { headline }),
  type: (text) => keepForm("form", form(text), () => {}),
  discard: () => settleForm("form"),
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
    fc.constantFrom(/COMMIT/, /BEGIN/, /INSERT/, /DELETE/, /pets/, /Ticks/),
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
        const thunks = [...alongside, edit].map(({ name, text, number }) =>
          EDITS[name](text, number, store.getState()),
        );
        await Promise.allSettled(thunks.filter(Boolean).map(store.dispatch));
        disk.failing = null;
        await store.dispatch(flushForms());

        const fromDisk = await launch();
        expect(stored(store)).toEqual(stored(fromDisk));
        if (restarts) store = fromDisk;
      }
    }),
    { numRuns: 40 },
  );
});
