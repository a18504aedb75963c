import * as fc from "fast-check";
import { EMPTY_PET } from "./petForm";
import { NOT_ENTERED, scriptSentences, scriptText } from "./script";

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
  [{ marks: "Bent tail\nShy" }, `My pet ${opening}. Marks: Bent tail Shy.`],
  [{ name: "$& [name]" }, `My pet ${opening}. Name: $& [name].`],
])("%j is copied as a grammatical script", (pet, text) => {
  expect(scriptText({ ...EMPTY_PET, ...pet }, missingAt)).toBe(text);
});

test("on screen each empty field is marked", () => {
  expect(scriptSentences(EMPTY_PET, missingAt, NOT_ENTERED).join(" ")).toBe(
    `My pet ${opening} near (not entered). Name: (not entered). Coat: (not entered), size: (not entered). Marks: (not entered). Contact: (not entered).`,
  );
});

test("any set of fields is all there, with no stray punctuation", () => {
  fc.assert(
    fc.property(fc.subarray(Object.entries(FULL_PET)), (entries) => {
      const pet = { ...EMPTY_PET, ...Object.fromEntries(entries) };
      const text = scriptText(pet, missingAt);
      entries.forEach(([, value]) => expect(text).toContain(value));
      expect(text).not.toMatch(/[.,:] ?[.,]| {2}|\. [a-z]|near\.|null/);
    }),
  );
});
