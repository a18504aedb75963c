import * as fc from "fast-check";
import { wordsIn } from "./language";
import { EMPTY_PET } from "./petForm";
import { scriptSentences, scriptText } from "./script";

const [en, ja] = ["en", "ja"].map(wordsIn);
const missingAt = "2027-01-12T09:20:00Z";
const opening = "went missing around 18:20 on Tue 12 Jan 2027";
const FULL_PET = {
  name: "Mochi",
  species: "cat",
  coatColour: "grey",
  size: "small",
  marks: "Bent tail",
  lostPlace: "Kita Park",
  ownerContact: "090-0123-4567",
};

test.each([
  [
    FULL_PET,
    `My cat ${opening} near Kita Park. Name: Mochi. Coat: grey, size: small. Marks: Bent tail. Contact: 090-0123-4567.`,
  ],
  [{ lostPlace: "Near the park" }, `My pet ${opening} near the park.`],
  [{}, `My pet ${opening}.`],
  [{ species: "other", size: "small" }, `My pet ${opening}. Size: small.`],
  [
    { coatColour: "黒。", size: "large", marks: "Shy!", lostPlace: "Elm St." },
    `My pet ${opening} near Elm St. Coat: 黒, size: large. Marks: Shy!`,
  ],
  [{ marks: "Bent tail\nShy" }, `My pet ${opening}. Marks: Bent tail, Shy.`],
  [
    { marks: "Bent tail.\n\nShy." },
    `My pet ${opening}. Marks: Bent tail. Shy.`,
  ],
  [
    { lostPlace: "In front of the station" },
    `My pet ${opening} in front of the station.`,
  ],
  [{ lostPlace: "Inari shrine" }, `My pet ${opening} near Inari shrine.`],
  [{ name: "%{place} |||| x" }, `My pet ${opening}. Name: %{place} |||| x.`],
  [{ name: "$& [name]" }, `My pet ${opening}. Name: $& [name].`],
])("%j is copied as a grammatical script", (pet, text) => {
  expect(scriptText({ ...EMPTY_PET, ...pet, missingAt }, en)).toBe(text);
});

test("on screen each empty field is marked", () => {
  expect(
    scriptSentences({ ...EMPTY_PET, missingAt }, en, "(not entered)").join(" "),
  ).toBe(
    `My pet ${opening} near (not entered). Name: (not entered). Coat: (not entered), size: (not entered). Marks: (not entered). Contact: (not entered).`,
  );
});

test("any set of fields is all there, with no stray punctuation", () => {
  fc.assert(
    fc.property(fc.subarray(Object.entries(FULL_PET)), (entries) => {
      const pet = { ...EMPTY_PET, ...Object.fromEntries(entries) };
      const text = scriptText({ ...pet, missingAt }, en);
      entries.forEach(([, value]) => expect(text).toContain(value));
      expect(text).not.toMatch(/[.,:] ?[.,]| {2}|\. [a-z]|near\.|null/);
    }),
  );
});

const JA_OPENING =
  "飼っているペットが迷子になりました。届け出をお願いします。いなくなったのは1月12日(火) 18:20ごろ";

test.each([
  [{}, "です。"],
  [{ lostPlace: "多摩川河川敷" }, "で、場所は多摩川河川敷付近です。"],
  [{ lostPlace: "北公園の近く" }, "で、場所は北公園の近くです。"],
  [{ lostPlace: "駅前で。" }, "で、場所は駅前です。"],
  [{ lostPlace: "北公園付近です" }, "で、場所は北公園付近です。"],
  [{ coatColour: "黒。", size: "small" }, "です。毛色は黒、大きさは小型です。"],
  [{ coatColour: "白です。" }, "です。毛色は白です。"],
  [
    { marks: "短いしっぽ\n人懐っこいです。。" },
    "です。特徴をお伝えします。短いしっぽ、人懐っこいです。",
  ],
  [{ coatColour: "白！" }, "です。毛色は白！"],
])("%j reads as Japanese", (pet, rest) => {
  expect(scriptText({ ...EMPTY_PET, ...pet, missingAt }, ja)).toBe(
    JA_OPENING + rest,
  );
});
