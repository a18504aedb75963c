import fs from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { cardsIn, isOpen } from "../helpers/log/cards";
import { checkContactForm } from "../helpers/log/contactForm";
import { officeWithEntries } from "../helpers/log/entries";
import { followUpOf } from "../helpers/log/followUp";
import { diallable } from "../helpers/phone/phoneNumbers";
import { openEditor } from "../testing/log";
import { disk } from "../testing/phone/sqlite";
import { openDatabase } from "./connection";

const FIXTURES = path.join(__dirname, "../testing/fixtures");
const PLAYED = path.join(FIXTURES, "played");

const SEEDS = fs
  .readdirSync(PLAYED)
  .flatMap((name) => /^(\d+)\.db/.exec(name)?.[1] ?? []);
const played = (name) =>
  gunzipSync(fs.readFileSync(path.join(PLAYED, `${name}.gz`)));
const byFirstCall = (cards) =>
  [...cards].sort((a, b) => a.callIds[0].localeCompare(b.callIds[0]));

// Release 1.2.0 wrote each file from random use, beside JSON of what it then showed.
test.each(SEEDS)(
  "a log played with seed %s shows what it did",
  async (seed) => {
    fs.writeFileSync(disk.file, played(`${seed}.db`));
    const { today, offices, forms } = JSON.parse(played(`${seed}.json`));
    const log = await openDatabase("en").contents;

    expect(log.offices).toHaveLength(offices.length);
    for (const { cards, entries, ...shown } of offices) {
      const office = officeWithEntries(log, shown.id);
      expect({
        ...office,
        ...followUpOf(office, { today, inJapan: true }),
        dials: diallable(office.phone),
      }).toMatchObject(shown);
      expect(office.entries).toMatchObject(
        entries.map(({ ownName, notes, ...entry }) => ({
          ...entry,
          notes: ownName ? `${notes}\nOffice name: ${ownName}`.trim() : notes,
        })),
      );
      const own = cardsIn(log, today)
        .filter((card) => card.office.id === shown.id)
        .map((card) => ({
          callIds: card.calls.map(({ id }) => id),
          goBy: card.goBy,
          isOpen: isOpen(card),
        }));
      expect(byFirstCall(own)).toEqual(byFirstCall(cards));
    }
    expect(log.unsavedForms).toMatchObject(forms);
    for (const { id } of log.entries) {
      expect(checkContactForm(openEditor(log, { id, today })).errors).toEqual(
        {},
      );
    }
  },
);

test.each([1, 2, 3, 4])(
  "a failure at any statement leaves a format %i file as it was",
  async (format) => {
    const original = fs.readFileSync(
      path.join(FIXTURES, `format-${format}.db`),
    );
    async function upgradeFailingAt(failingIndex) {
      const statements = [];
      fs.writeFileSync(disk.file, original);
      disk.failing = {
        test: (sql) => statements.push(sql) === failingIndex + 1,
      };
      const [{ status }] = await Promise.allSettled([
        openDatabase("en").contents,
      ]);
      disk.disconnect();
      return { status, statements };
    }

    const lastIndex = (await upgradeFailingAt(Infinity)).statements.lastIndexOf(
      "COMMIT",
    );
    expect(lastIndex).toBeGreaterThan(7);
    for (let index = 0; index <= lastIndex; index++) {
      const { status } = await upgradeFailingAt(index);
      expect([
        index,
        status,
        fs.readFileSync(disk.file).equals(original),
      ]).toEqual([index, "rejected", true]);
    }
  },
);

test("a plan that was postponed 18 times comes out in a small file", async () => {
  fs.copyFileSync(path.join(FIXTURES, "format-3.db"), disk.file);
  const readPlan = () =>
    disk.query("SELECT * FROM contactRecords WHERE outcome = 'notCalled'")[0];
  for (let count = 0; count < 18; count++) {
    disk.query(
      "UPDATE contactRecords SET joinedPlan = ? WHERE outcome = 'notCalled'",
      [JSON.stringify(readPlan())],
    );
  }
  expect(fs.statSync(disk.file).size).toBeGreaterThan(10_000_000);
  await openDatabase("en").contents;
  expect(readPlan().notes).toBe("Ext. 12");
  expect(fs.statSync(disk.file).size).toBeLessThan(200_000);
});

test.each([
  ["only the first", [[0, "09"]], "09"],
  ["only the second", [[1, "11"]], "11"],
  [
    "both",
    [
      [0, "09"],
      [1, "11"],
    ],
    "11",
  ],
  [
    "both, the first last",
    [
      [0, "12"],
      [1, "11"],
    ],
    "12",
  ],
  [
    "one, and the other unticked",
    [
      [0, "09"],
      [1, null],
    ],
    "09",
  ],
])(
  "two tasks that become one job keep a tick on %s",
  async (_, ticks, date) => {
    fs.copyFileSync(path.join(FIXTURES, "format-4.db"), disk.file);
    disk.query("DELETE FROM taskTicks");
    const JOINED = {
      "2-post": ["2-word", "5-word"],
      "4-posters": ["4-word", "5-posters"],
      "1-neighbours": ["1-neighbours", "5-neighbours"],
      "0-way-in-cat": ["0-way-in-cat", "5-feeding-cat"],
    };
    for (const pair of Object.values(JOINED)) {
      for (const [index, on] of ticks) {
        const day = on && `2027-01-${on}`;
        disk.query("INSERT INTO taskTicks SELECT id, ?, ?, ?, ? FROM cases", [
          pair[index],
          on !== null,
          day && `${day}T03:00:00.000Z`,
          day,
        ]);
      }
    }
    const tick = {
      doneAt: `2027-01-${date}T03:00:00.000Z`,
      doneDay: `2027-01-${date}`,
    };
    expect((await openDatabase("en").contents).taskTicks).toEqual(
      Object.fromEntries(Object.keys(JOINED).map((id) => [id, tick])),
    );
  },
);
