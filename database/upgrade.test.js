import fs from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { cardsIn, isOpen } from "../helpers/log/cards";
import { checkContactForm } from "../helpers/log/contactForm";
import { officeWithEntries } from "../helpers/log/entries";
import { followUpOf } from "../helpers/log/followUp";
import { diallable } from "../helpers/phone/phoneNumbers";
import { shownBy } from "../testing/fixtures/player/shown";
import { openEditor } from "../testing/log";
import { disk } from "../testing/phone/sqlite";
import { openDatabase } from "./connection";

const FIXTURES = path.join(__dirname, "../testing/fixtures");

const seedsOf = (format) =>
  fs
    .readdirSync(path.join(FIXTURES, `played-${format}`))
    .flatMap((name) => /^(\d+)\.db/.exec(name)?.[1] ?? []);
const played = (format, name) =>
  gunzipSync(
    fs.readFileSync(path.join(FIXTURES, `played-${format}/${name}.gz`)),
  );

/** Opens a file that was played, and gives the JSON beside it too. */
async function openPlayed(format, seed) {
  fs.writeFileSync(disk.file, played(format, `${seed}.db`));
  const log = await openDatabase("en").contents;
  return { log, ...JSON.parse(played(format, `${seed}.json`)) };
}

const byFirstCall = (cards) =>
  [...cards].sort((a, b) => a.callIds[0].localeCompare(b.callIds[0]));

// Release 1.2.0 wrote each file from random use, beside JSON of what it then showed.
test.each(seedsOf(3))(
  "a format 3 log played with seed %s shows what it did",
  async (seed) => {
    const { log, today, offices, forms } = await openPlayed(3, seed);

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

const APP_NOTE = /Old date|Date mentioned/;

/** What 1.3.0 showed, but for what the changelog says has changed. */
function withRulesSince({ offices, cards }, { entries }) {
  const entryOf = (id) => entries.find((entry) => entry.id === id);
  const isUnanswered = ({ entryIds }) =>
    entryOf(entryIds[0]).outcome === "noAnswer";
  const ownersDays = ({ entryIds }) =>
    entryIds
      .map(entryOf)
      .map(({ callAgainOn, callOn }) => callAgainOn ?? callOn);
  const lastDateThere = ({ callIds, officeId }) =>
    callIds.map(entryOf).find((call) => call.officeId === officeId && call.goBy)
      ?.goBy;
  return {
    offices: offices.map(({ dueDay, ...office }) => ({
      ...office,
      dueDay: isUnanswered(office)
        ? expect.toBeAmong([dueDay, ...ownersDays(office).filter(Boolean)])
        : dueDay,
    })),
    cards: cards.map((card) => ({
      ...card,
      description: APP_NOTE.test(card.description)
        ? expect.not.stringMatching(APP_NOTE)
        : card.description,
      goBy: card.goBy ?? lastDateThere(card) ?? null,
    })),
  };
}

expect.extend({
  toBeAmong: (value, allowed) => ({ pass: allowed.includes(value) }),
});

test.each(seedsOf(4))(
  "a format 4 log played with seed %s shows what it did",
  async (seed) => {
    const { log, today, stored, shown } = await openPlayed(4, seed);
    expect(log).toMatchObject(stored);
    expect(shownBy(log, today)).toEqual(withRulesSince(shown, stored));
    for (const { id } of log.entries)
      expect(checkContactForm(openEditor(log, { id, today })).errors).toEqual(
        {},
      );
  },
);

test.each([
  ...[1, 2, 3, 4].map((format) => [
    format,
    fs.readFileSync(path.join(FIXTURES, `format-${format}.db`)),
  ]),
  [4, played(4, `${seedsOf(4)[0]}.db`)],
])(
  "a failure at any statement leaves a format %i file as it was",
  async (_, original) => {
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
