import * as fc from "fast-check";
import { checkPetForm, EMPTY_PET } from "../timeline/petForm";
import { wordsIn } from "../wording/translate";
import { extraSentences, scriptText } from "./phoneScript";
import { posterText } from "./posterText";
import {
  checkEdits,
  draftText,
  editSection,
  keepSection,
  sourceOf,
  staleSections,
  withEdits,
} from "./sections";

const FACTS = {
  ...EMPTY_PET,
  missingAt: "2027-01-12T09:20:00Z",
  today: "2027-01-12",
};
const sourceFor = (facts, draftType = "poster", language = "en") =>
  sourceOf(draftType, { ...FACTS, ...facts }, language);
const templateOf = (...source) => sourceFor(...source).template;

test.each(["post", "poster"])("a %s never holds the microchip text", (type) => {
  const pet = { idInfo: "SECRET", marks: "Bent tail" };
  const edit = editSection(sourceFor(pet, type), {}, "description", "x");
  const text = JSON.stringify([templateOf(pet, type), edit]);
  expect(text).toContain("Marks: Bent tail.");
  expect(text).not.toContain("SECRET");
});

test("a name too long for the headline goes in the description, whole", () => {
  const name = "n".repeat(200);
  const { headline, description } = templateOf({ name });
  expect(headline).toBe("Lost pet");
  expect(description).toContain(`Name: ${name}.`);
});

test("the Japanese poster says that the pet is sought, with a fact to a line", () => {
  const pet = {
    species: "cat",
    name: "もち",
    lostPlace: "コーポかえで",
    coatColour: "茶トラです。",
    marks: "名前を呼ぶと返事をします♪",
  };
  expect(templateOf(pet, "poster", "ja")).toEqual({
    headline: "迷子の猫を探しています\n名前：もち",
    description:
      "日時：1月12日(火) 18時20分ごろ\n場所：コーポかえで\n毛色：茶トラです。\n特徴：名前を呼ぶと返事をします♪\n見かけたら追わずに、時刻と場所をご連絡ください。",
    contact: "",
  });
});

test("the Japanese post labels its contact", () => {
  expect(templateOf({ ownerContact: "山田" }, "post", "ja").contact).toBe(
    "連絡先：山田",
  );
});

test("only real edits and the photo are stored", () => {
  const source = sourceFor({ ownerContact: "110" });
  const edits = {
    headline: " Help ",
    headlineBasis: "b",
    contact: " 110\n",
    photo: "a.jpg",
  };
  expect(checkEdits(source, edits, {})).toEqual({
    clean: { headline: "Help", headlineBasis: "b", photo: "a.jpg" },
    errors: {},
  });
});

test.each([
  ["headline", 100],
  ["contact", 500],
])("the %s holds %i characters", (name, limit) => {
  const errorAt = (length) =>
    checkEdits(sourceFor({}), { [name]: "x".repeat(length) }, {}).errors[name];
  expect(errorAt(limit)).toBeUndefined();
  expect(errorAt(limit + 1).message).toMatch(`The limit is ${limit}.`);
});

test("a filled-in section over the limit can be shortened, but not lengthened", () => {
  const long = "x".repeat(200);
  const pet = { lostPlace: long, coatColour: long, marks: long };
  const { description } = templateOf(pet);
  const errorsOf = (text) =>
    checkEdits(sourceFor(pet), { description: text }, {}).errors;
  expect(errorsOf(description.slice(1))).toEqual({});
  expect(errorsOf(`${description}x`)).toHaveProperty("description");
});

test.each([
  [{ name: "くろまる" }, "ja", ["name"]],
  [{ coatColour: "黒白" }, "ja", ["coatColour"]],
  [
    { size: "small", missingAt: "2027-01-11T00:00:00Z" },
    "ja",
    ["size", "missingAt"],
  ],
  [{ ownerContact: "080-0000-1111" }, "ja", ["ownerContact"]],
  [{}, "en", ["language"]],
  [{ idInfo: "392", today: "2028-01-01" }, "ja", undefined],
])(
  "after %j in %s, every edited section names %j",
  (change, language, fields) => {
    const pet = { name: "クロ", coatColour: "黒" };
    const typed = {
      where: "目黒駅",
      description: "マイクロチップが入っています。",
    };
    const edit = (name) =>
      editSection(sourceFor(pet, "post", "ja"), {}, name, typed[name]);
    const edits = { ...edit("where"), ...edit("description") };
    const source = sourceFor({ ...pet, ...change }, "post", language);
    expect(staleSections(source, edits)).toEqual({
      where: fields,
      description: fields,
    });
    expect(withEdits(source, edits)).toMatchObject(typed);
  },
);

const anyText = fc.oneof(
  fc.string({ unit: "grapheme", minLength: 1, maxLength: 20 }),
  fc
    .array(
      fc.constantFrom(
        ..."です で にて 。 、 ！ ♪ 付近 near %{name} |||| $& ー ャ a@b.jp 090 -12 （ ）".split(
          " ",
        ),
        " ",
        "\n",
      ),
      { maxLength: 30 },
    )
    .map((pieces) => pieces.join("")),
);
const PUBLIC = {
  name: "名前：",
  breed: "品種：",
  coatColour: "毛色：",
  marks: "特徴：",
  lostPlace: "場所：",
  ownerContact: "",
};

test("any text in any profile field reaches the Japanese script, post and poster unaltered", () => {
  const ja = wordsIn("ja");
  // A poster may add invisible joiners, and narrow a number.
  const plain = (text) =>
    text
      .replace(/\u2060/g, "")
      .normalize("NFKC")
      .replace(/[\p{Dash}ー]/gu, "-");
  const typed = fc.record(
    Object.fromEntries(
      [...Object.keys(PUBLIC), "idInfo"].map((field) => [field, anyText]),
    ),
  );
  fc.assert(
    fc.property(typed, (pet) => {
      const facts = {
        ...FACTS,
        ...checkPetForm({ ...FACTS, ...pet }, { now: Infinity }).clean,
      };
      const script = [scriptText(facts, ja), ...extraSentences(facts, ja)].join(
        "\n",
      );
      const [post, poster] = ["post", "poster"].map((type) =>
        draftText(templateOf(facts, type, "ja")),
      );
      for (const [field, label] of Object.entries(PUBLIC)) {
        if (!facts[field]) continue;
        const line = `${label}${facts[field]}\n`;
        for (const text of [script, post, poster])
          expect(`${text}\n`).toContain(line);
      }
      expect(script).toContain(facts.idInfo);
      expect(plain(posterText(poster))).toBe(plain(poster));
    }),
    { numRuns: 300 },
  );
});

test("no change of fact or language, Keep mine or Save alters an edited section", () => {
  const step = fc.record({
    action: fc.constantFrom(
      "fact",
      "language",
      "keep",
      "save",
      "typeElsewhere",
    ),
    field: fc.constantFrom(...Object.keys(PUBLIC)),
    text: anyText,
  });
  fc.assert(
    fc.property(anyText, fc.array(step), (typed, steps) => {
      const mine = `《${typed}》`;
      let [pet, language] = [{ name: typed, coatColour: typed }, "ja"];
      const source = () => sourceFor(pet, "post", language);
      let edits = editSection(source(), {}, "description", mine);
      let vouched = source().facts;
      for (const { action, field, text } of steps) {
        if (action === "fact") pet = { ...pet, [field]: text };
        if (action === "language") language = language === "ja" ? "en" : "ja";
        if (action === "save") edits = checkEdits(source(), edits, {}).clean;
        if (action === "typeElsewhere")
          edits = { ...edits, ...editSection(source(), edits, "where", text) };
        if (action === "keep") {
          edits = { ...edits, ...keepSection(source(), "description") };
          vouched = source().facts;
        }
        expect(withEdits(source(), edits).description).toBe(mine);
        expect("description" in staleSections(source(), edits)).toBe(
          JSON.stringify(vouched) !== JSON.stringify(source().facts),
        );
      }
    }),
  );
});
