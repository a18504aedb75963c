import * as fc from "fast-check";
import { EMPTY_PET } from "../timeline/petForm";
import { wordsIn } from "../wording/translate";
import { scriptParts, scriptText } from "./phoneScript";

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
  [{ lostPlace: "Near the park" }, `My pet ${opening} Near the park.`],
  [{}, `My pet ${opening}.`],
  [{ species: "other", size: "small" }, `My pet ${opening}. Size: small.`],
  [
    { coatColour: "黒。", size: "large", marks: "Shy!", lostPlace: "Elm St." },
    `My pet ${opening} near Elm St. Coat: 黒。 Size: large. Marks: Shy!`,
  ],
  [{ marks: "Bent tail\nShy" }, `My pet ${opening}. Marks: Bent tail\nShy.`],
  [
    { marks: "Bent tail.\n\nShy." },
    `My pet ${opening}. Marks: Bent tail.\n\nShy.`,
  ],
  [
    { lostPlace: "In front of the station" },
    `My pet ${opening} In front of the station.`,
  ],
  [{ lostPlace: "Inari shrine" }, `My pet ${opening} near Inari shrine.`],
  [{ name: "%{place} |||| x" }, `My pet ${opening}. Name: %{place} |||| x.`],
  [{ name: "$& [name]" }, `My pet ${opening}. Name: $& [name].`],
])("%j is copied as a grammatical script", (pet, text) => {
  expect(scriptText({ ...EMPTY_PET, ...pet, missingAt }, en)).toBe(text);
});

test("on screen each empty field is marked", () => {
  expect(
    scriptParts({ ...EMPTY_PET, missingAt }, en, "(not entered)")
      .filter(Boolean)
      .join(" "),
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

test.each([
  ["2027-01-12T08:06", "1月12日(火) 8時6分ごろ", "08:06 on Tue 12 Jan"],
  ["2027-01-12T08:00", "1月12日(火) 8時ごろ", "08:00 on Tue 12 Jan"],
  ["2027-01-12T00:30", "1月12日(火) 0時30分ごろ", "00:30 on Tue 12 Jan"],
  ["2026-12-31T23:00", "2026年12月31日(木) 23時ごろ", "23:00 on Thu 31 Dec"],
])("%s is read aloud as %s, or %s", (local, japanese, english) => {
  const facts = {
    ...EMPTY_PET,
    missingAt: `${local}+09:00`,
    today: "2027-01-12",
  };
  expect(scriptText(facts, ja)).toContain(`が、${japanese}に`);
  expect(scriptText(facts, en)).toContain(english);
});

const JA_OPENING =
  "うちのペットが、1月12日(火) 18時20分ごろに迷子になりました。";

test.each([
  [{}, []],
  [{ lostPlace: "コーポかえで" }, ["場所：コーポかえで"]],
  [{ lostPlace: "北町2丁目（北公園付近）" }, ["場所：北町2丁目（北公園付近）"]],
  [
    { lostPlace: "北公園の近くで見失いました。" },
    ["場所：北公園の近くで見失いました。"],
  ],
  [
    { coatColour: "茶トラです。", size: "small" },
    ["毛色：茶トラです。", "大きさ：小型"],
  ],
  [{ coatColour: "黒", size: "small" }, ["毛色：黒", "大きさ：小型"]],
  [{ marks: "名前を呼ぶと返事をします♪" }, ["特徴：名前を呼ぶと返事をします♪"]],
  [
    { ownerContact: "山田までご連絡下さい。" },
    ["連絡先：山田までご連絡下さい。"],
  ],
  [
    { species: "other", breed: "ウサギ", name: "もち" },
    ["動物の種類：ウサギ", "名前：もち"],
  ],
])("in Japanese, %j follows its label as typed", (pet, lines) => {
  const facts = { ...EMPTY_PET, ...pet, missingAt, today: "2027-01-12" };
  expect(scriptText(facts, ja).split("\n")).toEqual([JA_OPENING, ...lines]);
});
