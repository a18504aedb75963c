import { checkEdits, editSection, withEdits } from "./drafts";
import { wordsIn } from "./language";
import { EMPTY_PET } from "./petForm";
import { posterText } from "./posterText";
import { staleSections, withNewFacts } from "./staleFacts";

const sourceOf = (facts, draftType = "poster", language = "en") => ({
  draftType,
  words: wordsIn(language),
  facts: { ...EMPTY_PET, missingAt: "2027-01-12T09:20:00Z", ...facts },
});
const templateOf = (...source) => withEdits(sourceOf(...source), {});

test.each(["post", "poster"])("a %s never holds the microchip text", (type) => {
  const pet = { idInfo: "SECRET", marks: "Bent tail" };
  const edit = editSection(sourceOf(pet, type), {}, "description", "x");
  const text = JSON.stringify([templateOf(pet, type), edit]);
  expect(text).toContain("Marks: Bent tail.");
  expect(text).not.toContain("SECRET");
});

test("a name too long for the headline is left out, not cut", () => {
  expect(templateOf({ name: "n".repeat(200) }).headline).toBe("Lost pet");
});

test("the Japanese poster reads well with facts missing", () => {
  const pet = {
    species: "cat",
    name: "もち",
    lostPlace: "駅の近く",
    marks: "短い尾。",
  };
  expect(templateOf(pet, "poster", "ja")).toEqual({
    headline: "迷子の猫「もち」",
    description:
      "1月12日(火) 18:20ごろから迷子です。\n最後に見た場所は駅の近くです。\n特徴：短い尾。\n見かけたら追わずに、時刻と場所をご連絡ください。",
    contact: "",
  });
});

test("only real edits and the photo are stored", () => {
  const source = sourceOf({ ownerContact: "110" });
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
    checkEdits(sourceOf({}), { [name]: "x".repeat(length) }, {}).errors[name];
  expect(errorAt(limit)).toBeUndefined();
  expect(errorAt(limit + 1).message).toMatch(`The limit is ${limit}.`);
});

test("a filled-in section over the limit can be shortened, but not lengthened", () => {
  const long = "x".repeat(200);
  const pet = { lostPlace: long, coatColour: long, marks: long };
  const { description } = templateOf(pet);
  const errorsOf = (text) =>
    checkEdits(sourceOf(pet), { description: text }, {}).errors;
  expect(errorsOf(description.slice(1))).toEqual({});
  expect(errorsOf(`${description}x`)).toHaveProperty("description");
});

describe("an edited section", () => {
  const pet = { lostPlace: "Kita Park", marks: "Bent tail, scar" };
  let edits;
  beforeEach(() => {
    const text = templateOf(pet).description.replace(", scar", "");
    edits = editSection(sourceOf(pet), {}, "description", text);
  });
  const after = (change, ...rest) => sourceOf({ ...pet, ...change }, ...rest);

  test("is stale only once a fact that it uses has changed", () => {
    expect(
      staleSections(after({ name: "Kuro" }, "poster", "ja"), edits),
    ).toEqual([]);
    expect(staleSections(after({ size: "small" }), edits)).toEqual([
      "description",
    ]);
  });

  test("takes new facts without giving away the mark that was held back", () => {
    const source = after({
      lostPlace: "$& Station",
      missingAt: "2027-01-11T00:00:00Z",
      breed: "Shiba",
    });
    expect(withNewFacts(source, edits, "description")).toBe(
      "Missing since 09:00 on Mon 11 Jan 2027.\nLast seen near $& Station.\nMarks: Bent tail.\nPlease do not chase. Note the time and place, and tell us.\nBreed: Shiba.",
    );
  });

  test("cannot be merged where the owner rewrote what changed", () => {
    expect(
      withNewFacts(after({ marks: "Shy" }), edits, "description"),
    ).toBeNull();
  });
});

test.each([
  [
    "contact",
    "090-1111-222",
    "Ring 090-1111-2222",
    "090-1111-2222",
    "Ring 090-1111-2222",
  ],
  ["contact", "090-1111-222", "Ring 090-1111-2223", "080-3333-4444", null],
  [
    "contact",
    "090-1111-2222",
    "090-1111-2222 (Ken)",
    "090-1111-222",
    "090-1111-222 (Ken)",
  ],
  [
    "contact",
    "090-1111-2222",
    "090-1111-2222 or 080-3333-4444",
    "080-3333-4444",
    null,
  ],
  ["contact", "", "090-1111-2222", "080-3333-4444", null],
  [
    "headline",
    "090-1111-2222",
    "Ring 090-1111-2222",
    "080-3333-4444",
    "Ring 080-3333-4444",
  ],
])(
  "a %s written beside %j as %j, after a change to %j, becomes %j",
  (name, old, typed, now, updated) => {
    const edits = editSection(sourceOf({ ownerContact: old }), {}, name, typed);
    const source = sourceOf({ ownerContact: now });
    expect(staleSections(source, edits)).toEqual([name]);
    expect(withNewFacts(source, edits, name)).toBe(updated);
  },
);

test("a poster keeps a few lines and runs many together", () => {
  expect(posterText("a\n\n\n b\n", "JP")).toBe("a\nb");
  expect(posterText("a\n".repeat(9), "JP")).toBe(
    Array(9).fill("a").join(" · "),
  );
});

// Here ~ is a word joiner and _ a no-break space.
test.each([
  ["Ring 090-0123 4567 or e-mail", "Ring 090-~0123_4567 or e-mail"],
  ["センター０９０－０１２３－４５６７まで", "センター090-~0123-~4567まで"],
  ["090-0123-4567 03-0123-4567", "090-~0123-~4567 03-~0123-~4567"],
  ["090 0123 4567 03 0123 4567", "090_0123_4567 03_0123_4567"],
  ["03(0123)4567", "03~(0123)~4567"],
])("a poster breaks %s only between numbers", (typed, shown) => {
  expect(
    posterText(typed, "JP")
      .replace(/\u2060/g, "~")
      .replace(/\u00a0/g, "_"),
  ).toBe(shown);
});
