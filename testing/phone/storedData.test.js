// Rows that an older version, or damage, left in the database.
import * as fc from "fast-check";
import fs from "node:fs";
import path from "node:path";
import { FORM_FIELDS } from "../../helpers/log/entryFields";
import { EMPTY_PET } from "../../helpers/timeline/petForm";
import {
  answer,
  expectTicked,
  expectValues,
  install,
  logCall,
  openTab,
  openTool,
  startUnlocked,
} from "../owner";
import { disk } from "./sqlite";

const storeForm = (formKey, form) =>
  disk.query("REPLACE INTO unsavedForms (formKey, form) VALUES (?, ?)", [
    formKey,
    typeof form === "string" ? form : JSON.stringify(form),
  ]);

const storeDraft = (draftType, json) =>
  disk.query("REPLACE INTO drafts SELECT id, ?, ?, '' FROM cases", [
    draftType,
    json,
  ]);

describe("a format 1 file", () => {
  function upgradeWith(prepare) {
    fs.copyFileSync(path.join(__dirname, "../fixtures/format-1.db"), disk.file);
    disk.query("DELETE FROM unsavedForms");
    prepare();
    return install({ now: "2027-01-13T10:00:00+09:00" });
  }

  const storeCall = (id, date, name, phone, outcome = "noAnswer") =>
    disk.query(
      `INSERT INTO contactRecords
       SELECT NULL, ?, id, 'welfare', ?, ?, ?, '', '', ?, createdAt FROM cases`,
      [id, `2027-01-${date}`, name, phone, outcome],
    );

  test("is grouped as its release showed it", async () => {
    await upgradeWith(() => {
      storeCall("a", 10, "Kita", "03-0123-1111");
      storeCall("b", 11, "ＫＩＴＡ", "");
      storeCall("c", 11, "Minami", "+81 (0)3-0123-1111", "spoke");
      storeCall("d", 12, "", "0301231111");
      storeCall("e", 10, "Higashi", "03-0123-2222");
      storeCall("f", 11, "Higashi", "03-0123-3333");
      storeCall("g", 10, "", "");
      storeCall("h", 11, "", "");
    });
    const offices = disk.query(`
      SELECT name, offices.phone, group_concat(calls.id, '' ORDER BY calls.id) AS ids
      FROM offices JOIN contactRecords AS calls ON officeId = offices.id
      WHERE offices.officeType = 'welfare' GROUP BY offices.id ORDER BY ids`);
    expect(offices.map(Object.values)).toEqual([
      ["Minami", "0301231111", "abcd"],
      ["Higashi", "03-0123-2222", "e"],
      ["Higashi", "03-0123-3333", "f"],
      ["", "", "gh"],
    ]);
  });

  test("keeps a finished office finished when its name was corrected", async () => {
    const app = await upgradeWith(() => {
      storeCall("a", 10, "Kita polce", "03-0123-1111");
      storeCall("b", 11, "Kita polce", "03-0123-1111", "spoke");
      storeCall("c", 12, "Kita police", "03-0123-1111", "finished");
    });
    expect(await app.namesOf("button", /Kita pol/)).toEqual([]);
    await openTab(app, "Contacts");
    await app.tap(/^Animal welfare centre, 3 records/);
    expect(await app.namesOf("heading", /^Kita/)).toEqual(["Kita police"]);
    await app.expectText("Office name: Kita polce");
  });

  test("ticks the task of a call that got through", async () => {
    const app = await upgradeWith(() => disk.query("DELETE FROM taskTicks"));
    await expectTicked(app, /^File a lost-property report/);
    await expectTicked(app, /^Reach the health centre/, false);
  });

  test.each([
    [
      "that the owner had unticked",
      "UPDATE taskTicks SET done = 0, doneAt = NULL",
      "spoke",
    ],
    ["whose call had no answer", "DELETE FROM taskTicks", "noAnswer"],
  ])("leaves open a task %s", async (_, sql, outcome) => {
    const app = await upgradeWith(() => {
      disk.query(sql);
      disk.query("UPDATE contactRecords SET outcome = ?", [outcome]);
    });
    await expectTicked(app, /report (with|to) the police/, false);
  });

  test("keeps the later of two ticks that now share a job", async () => {
    const app = await upgradeWith(() =>
      disk.query(`INSERT INTO taskTicks
        SELECT id, '5-vets', 1, '2027-01-11T18:30:00.000Z' FROM cases UNION ALL
        SELECT id, '2-vets', 1, '2027-01-02T03:00:00.000Z' FROM cases`),
    );
    await expectTicked(app, /^Ring nearby vets.*Mon 18 Jan/);
  });

  test("lets no call dated ahead outrank one logged since", async () => {
    const app = await upgradeWith(() => {
      storeCall("a", 28, "Shelter", "03-0123-1111", "finished");
      storeCall("b", 11, "Shelter", "03-0123-1111");
    });
    await app.expectControl("button", "Call Shelter");
  });

  test("that fails to upgrade for a passing reason is not offered for erasing", async () => {
    const app = await upgradeWith(() => (disk.failing = /INTO offices/));
    await app.expectControl("heading", "Your search could not be opened");
    await app.expectNoText("Erase and start again");
    disk.failing = null;
    await app.kill();
    await app.expectText("Contacted: 3/4 offices");
  });

  test("keeps the meaning of ticks whose ids changed", async () => {
    const app = await upgradeWith(() => {
      for (const [id, done] of [
        ["2-vets", 1],
        ["5-vets", 0],
        ["3-next-areas", 1],
        ["0-seen-dog", 1],
      ]) {
        disk.query(
          "INSERT INTO taskTicks SELECT id, ?, ?, iif(?, createdAt, NULL) FROM cases",
          [id, done, done],
        );
      }
    });
    await expectTicked(app, /^Ring nearby vets/);
    await expectTicked(app, /^Tell the town hall/);
    expect(disk.query("SELECT taskId FROM taskTicks")).toContainEqual({
      taskId: "0-seen",
    });
  });

  test("reopens a repeat call at its office", async () => {
    const carried = {
      officeName: "Kita station",
      phone: "+81 3-0123-0110",
      referenceNo: "007",
    };
    const params = { officeType: "police", carried };
    const values = {
      ...carried,
      contactDate: "2027-01-12",
      notes: "Typed",
      outcome: "spoke",
      isDialled: true,
    };
    const app = await upgradeWith(() =>
      storeForm(JSON.stringify(["ContactEditor", params]), {
        screen: "ContactEditor",
        params,
        values,
      }),
    );
    await app.expectDay("Contact date", "2027-01-12");
    await app.type("Phone number", "03-0123-0000");
    await app.tap("Call");
    await app.expectDay("Contact date", "2027-01-13");
    await app.tap("Save");
    await answer(app, "Spoke to them", /^Only this call/);
    await openTab(app, "Contacts");
    await app.expectControl("button", /^Police, 2 records/);
    expect(disk.query("SELECT * FROM unsavedForms")).toEqual([]);
  });

  test("reopens a post without the edit that it had undone, and checks old facts", async () => {
    const values = {
      contact: "Ring 090-0000-0000",
      where: "Last seen near 北公園. Thanks!",
    };
    const app = await upgradeWith(() =>
      storeForm('["Post",null]', { screen: "Post", values }),
    );
    await expectValues(app, {
      Headline: "Lost cat: Mochi",
      Contact: values.contact,
      Where: values.where,
    });
    expect(await app.namesOf("button", /^Use the template/)).toEqual([
      "Use the template, Where",
      "Use the template, Contact",
    ]);
  });

  test("goes on from an unsaved Setup to its tool", async () => {
    const next = {
      name: "Tabs",
      params: { screen: "ToolsTab", params: { screen: "PhoneScript" } },
    };
    const form = {
      screen: "Setup",
      params: { next },
      values: { name: "Kuro" },
    };
    const app = await upgradeWith(() => storeForm("key", form));
    await app.tap("Save");
    await app.expectText(/Name: Kuro\./);
  });
});

describe("a format 2 file", () => {
  const KITA = "c2a6a891-2f0c-4b6f-ae4b-cf3e4f4a339d";
  const PLAN = "6c56ca2e-a5ed-4c35-ac40-b4a2d7726adc";
  const BLANK = {
    id: "x",
    referenceNo: "",
    notes: "Typed",
    nextDay: null,
    contactDate: null,
  };

  function upgradeWith(prepare, options) {
    fs.copyFileSync(path.join(__dirname, "../fixtures/format-2.db"), disk.file);
    disk.query("DELETE FROM unsavedForms");
    prepare();
    return install({ now: "2027-01-13T10:00:00+09:00", ...options });
  }

  const storeCall = (params, values) =>
    storeForm("key", {
      screen: "ContactEditor",
      params,
      values: { ...BLANK, ...values },
    });

  test("keeps two matches as two animals, and one with no date without", async () => {
    const app = await upgradeWith(() =>
      disk.query(`INSERT INTO contactRecords
        SELECT NULL, 'b', caseId, officeId, officeType, contactDate, 2, officeName,
          phone, '', 'Grey cat', outcome, NULL, 0, updatedAt
        FROM contactRecords WHERE outcome = 'match'`),
    );
    expect(await app.namesOf("button", /^Possible match/)).toEqual([
      "Possible match at Shelter, Go today, Grey cat, Noted on Tue 12 Jan",
      "Possible match at Shelter, Go by Thu 14 Jan, White cat, Noted on Tue 12 Jan",
    ]);
  });

  test.each([
    ["ja", "English"],
    [null, "日本語"],
  ])(
    "with the script in %s, flags a draft only once something changes",
    async (stored, other) => {
      const app = await upgradeWith(
        () => stored ?? disk.query("DELETE FROM preferences"),
      );
      await openTool(app, "Post template");
      await app.expectValue("Headline", "Have you seen Mochi?");
      await app.expectNoText("Keep mine");
      await app.tap(other, "radio");
      await app.expectText("Changed since you edited this: Language.");
    },
  );

  test("leaves open a task that the owner had unticked", async () => {
    const app = await upgradeWith(() =>
      disk.query("UPDATE taskTicks SET done = 0 WHERE taskId = 'police'"),
    );
    await expectTicked(app, /report (with|to) the police/, false);
  });

  test("reopens a new call with its date, and asks how it went", async () => {
    const filled = {
      officeId: KITA,
      officeName: "Kita station",
      phone: "+81 3-0123-0110",
      referenceNo: "007",
    };
    const app = await upgradeWith(() =>
      storeCall(
        { officeType: "police", officeId: KITA },
        { ...filled, outcome: "spoke", nextDay: "2027-01-20" },
      ),
    );
    await expectValues(app, {
      "Phone number": filled.phone,
      "Reference number": "007",
      Notes: "Typed",
    });
    await app.expectDay("Call again on", "2027-01-20");
    await app.type("Office name", "Minami");
    await app.tap("Save");
    await answer(app, "Spoke to them");
    await answer(app, /^New office/);
    expect(
      disk.query(
        "SELECT phone, referenceNo, callAgainOn FROM contactRecords WHERE id = 'x'",
      ),
    ).toEqual([{ phone: "", referenceNo: "007", callAgainOn: "2027-01-20" }]);
  });

  test.each([
    ["notCalled", "Call on"],
    ["match", "Go by"],
    ["noAnswer", "Call again on"],
  ])("reopens a plan that was being edited as %s", async (outcome, label) => {
    const values = {
      id: PLAN,
      officeId: PLAN,
      officeName: "南保健所",
      phone: "03-0123-0000",
      outcome,
      nextDay: "2027-01-20",
    };
    const app = await upgradeWith(() =>
      storeCall({ officeType: "health", id: PLAN }, values),
    );
    await app.expectDay(label, "2027-01-20");
    await app.tap("Save");
    await answer(app, /^Correct it/);
    if (outcome === "match") await answer(app, "Another animal");
    expect(
      disk.query("SELECT name, phone FROM offices WHERE officeType = 'health'"),
    ).toEqual([
      { name: "北区保健所", phone: "03-0123-4567" },
      { name: "南保健所", phone: "03-0123-0000" },
    ]);
  });
});

async function withOneCall() {
  const app = await startUnlocked();
  await logCall(app, "Police", { Notes: "Saved" });
  return app;
}

test("a stored form with huge text opens without it, and says so", async () => {
  const app = await withOneCall();
  const values = { notes: "x".repeat(10_000_000), referenceNo: "R-1" };
  storeForm("key", {
    screen: "ContactEditor",
    params: { officeType: "police" },
    values,
  });
  await app.kill();
  await expectValues(app, { Notes: "", "Reference number": "R-1" });
  await app.expectText(/^That text was over 20,000 characters/);
  await app.wait(500);
  expect(
    disk.query("SELECT form FROM unsavedForms")[0].form.length,
  ).toBeLessThan(1000);
});

test("a delete also takes the forms that could not be read", async () => {
  const app = await withOneCall();
  storeForm("key", '{"notes": "PRIVATE');
  await app.kill();
  await openTab(app, "Settings");
  await app.tap("Delete records only");
  await app.tap("Delete");
  expect(disk.contents()).not.toContain("PRIVATE");
});

test("no stored form or draft keeps the owner from the log or a screen", async () => {
  const app = await withOneCall();
  const anything = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(
      "",
      "police",
      "match",
      "notCalled",
      "dog",
      "2027-01-12",
      "2027-02-31",
      "0000-01-01",
      "2027-01-12T00:00:00Z",
      "{}",
      "null",
      '{"size":"vast","name":5}',
      true,
    ),
  );
  const objectOf = (names) =>
    fc.dictionary(fc.constantFrom(...names), anything, { maxKeys: 8 });
  const sections = objectOf([
    "headline",
    "headlineBasis",
    "description",
    "descriptionBasis",
    "contact",
    "photo",
    "__proto__",
  ]);
  const values = fc.oneof(
    anything,
    sections,
    objectOf(Object.keys(FORM_FIELDS)),
    objectOf([...Object.keys(EMPTY_PET), "missingAt"]),
  );
  const params = objectOf([
    "id",
    "officeId",
    "animalId",
    "next",
    "typed",
    "isNewSearch",
    "formKey",
  ]).map((some) => ({ officeType: "police", ...some }));
  const form = fc.record({
    screen: fc.constantFrom(
      "Setup",
      "PetProfile",
      "ContactEditor",
      "ContactEditor",
      "CardEditor",
      "Post",
      "Poster",
      "Tabs",
      "toString",
    ),
    params: fc.oneof({ arbitrary: params, weight: 4 }, anything),
    values,
  });
  const rowOf = (shaped) =>
    fc.oneof(
      { arbitrary: shaped.map(JSON.stringify), weight: 6 },
      fc.json(),
      fc.string(),
    );
  const examples = ["null", "{}", "{"].map((row) => [row, '{"headline":5}']);

  await fc.assert(
    fc.asyncProperty(
      rowOf(form),
      rowOf(sections),
      async (formRow, draftRow) => {
        disk.query("DELETE FROM unsavedForms");
        storeForm("key", formRow);
        storeDraft("poster", draftRow);
        await app.kill();
        for (const name of ["Back", "Discard"]) {
          if ((await app.namesOf("button", name)).length > 0)
            await app.tap(name);
        }
        await openTool(app, "Poster template");
        await app.expectControl("button", "Copy all");
        await openTab(app, "Contacts");
        await app.expectControl("button", /^Police, 1 record/);
      },
    ),
    { numRuns: 60, examples },
  );
});

test("a date that was cleared in a format 3 form stays cleared", async () => {
  fs.copyFileSync(path.join(__dirname, "../fixtures/format-3.db"), disk.file);
  disk.query("DELETE FROM unsavedForms");
  const [{ id, officeType }] = disk.query(
    "SELECT * FROM contactRecords WHERE outcome = 'match' AND nextDay NOT NULL",
  );
  storeForm("key", {
    screen: "ContactEditor",
    params: { officeType, id },
    values: { id, goBy: "" },
  });
  const app = await install({ now: "2027-01-13T10:00:00+09:00" });
  await app.tap("Save");
  expect(
    disk.query("SELECT goBy FROM contactRecords WHERE id = ?", [id]),
  ).toEqual([{ goBy: null }]);
});
