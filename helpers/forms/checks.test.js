import * as fc from "fast-check";
import { fill, openEditor } from "../../testing/log";
import { checkContactForm } from "../log/contactForm";
import { mayBeNewSearch } from "../timeline/newSearch";
import { checkMissingAt } from "../timeline/petForm";
import { checkText, cleanText, isOversized } from "./typedText";

const today = "2027-01-12";
function checked(change, baseline) {
  const editing = fill(openEditor(undefined, { today }), {
    outcome: "match",
    ...change,
  });
  return checkContactForm({
    ...editing,
    baseline: { ...editing.baseline, ...baseline },
  });
}
const contactErrors = (change, contactDate) =>
  checked(change, { contactDate }).errors;

test.each([
  ["officeName", 100],
  ["referenceNo", 50],
  ["notes", 2000],
  ["description", 100],
])("%s holds %i code points and refuses more", (name, limit) => {
  expect(contactErrors({ [name]: ` ${"𠮷".repeat(limit)}\n` })).toEqual({});
  expect(contactErrors({ [name]: "𠮷".repeat(limit + 1) })).toEqual({
    [name]: { message: `Too long by 1 character. The limit is ${limit}.` },
  });
});

test("text is stored whole or refused, never cut", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 12 }), (typed) => {
      const { value } = checkText(typed, { limit: 6 });
      const whole = typed.trim();
      expect(value).toBe([...whole].length <= 6 ? whole : undefined);
    }),
  );
});

test("pasted line breaks and control characters are tidied", () => {
  expect(cleanText("a\r\nb\tc\0d")).toBe("a b cd");
  expect(cleanText("a\r\n\r\nb\u2028c", { multiline: true })).toBe("a\n\nb\nc");
});

test("a saved date that travel put in the future does not block an edit", () => {
  const contactDate = "2027-01-13";
  expect(contactErrors({ contactDate }, contactDate)).toEqual({});
  expect(contactErrors({ contactDate }, today)).toHaveProperty("contactDate");
});

test.each([
  ["", "Enter the date of the call."],
  ["0009-01-09", "Check the year. It must be 2000 or later."],
])("the date %j is refused with its cause", (contactDate, message) => {
  expect(contactErrors({ contactDate })).toEqual({ contactDate: { message } });
});

test("yesterday is offered only for a later time today", () => {
  const now = Date.parse("2027-01-12T00:15+09:00");
  const offerFor = (time) =>
    checkMissingAt(time, { now }).error.offers[0]?.change;
  expect(offerFor("2027-01-12T23:30+09:00")).toEqual({
    missingAt: "2027-01-11T14:30:00.000Z",
  });
  expect(offerFor("2027-01-13T00:10+09:00")).toBeUndefined();
});

test.each([
  [{ callAgainOn: "2027-01-11" }, "This date cannot be before the call."],
  [
    { callAgainOn: "2207-01-14" },
    "Check the year. This date is more than a year away.",
  ],
  [{ callAgainOn: "" }, "This is not a whole date. Finish it, or remove it."],
  [{ callAgainOn: today }, undefined],
  [{ callAgainOn: "2027-01-11", outcome: "finished" }, undefined],
])("the next date in %j gives %s", (change, message) => {
  expect(contactErrors(change).callAgainOn?.message).toBe(message);
});

test("a match with no date is stored with none", () => {
  const { clean } = checked({ outcome: "match", contactDate: "2027-01-10" });
  expect(clean.goBy).toBeNull();
});

test("notes that an earlier release stored too long do not block an edit", () => {
  const notes = "n".repeat(3000);
  expect(checked({ notes }, { notes }).errors).toEqual({});
  expect(checked({ notes: `${notes}n` }, { notes }).errors).toHaveProperty(
    "notes",
  );
});

test("a field holds 20,000 code points before Save, and no more", () => {
  const texts = ["🐈".repeat(20_000), "a".repeat(20_001), "a".repeat(1e7)];
  expect(texts.map(isOversized)).toEqual([false, true, true]);
});

test("yesterday is not offered if it is after the pet was found", () => {
  const times = {
    now: Date.parse("2027-01-12T00:15+09:00"),
    foundAt: "2027-01-05T00:00Z",
  };
  expect(checkMissingAt("2027-01-12T23:30+09:00", times).error.offers).toEqual(
    [],
  );
});

test("small moves of the time do not creep past the question of a new search", () => {
  const at = (hours) => new Date(hours * 3_600_000).toISOString();
  const asks = (stored, hours) =>
    mayBeNewSearch(at(hours), { createdAt: at(0), missingAt: at(stored) });
  expect([asks(0, 24), asks(23, 46), asks(46, 47), asks(46, 71)]).toEqual([
    false,
    true,
    false,
    true,
  ]);
});
