import * as fc from "fast-check";
import cases from "../testing/cases/phones.json";
import { checkPhone, diallable, phoneIdentity } from "./phone";

const MESSAGES = {
  characters: /^A phone number cannot hold “.+”/,
  "too-long": /^Too long by \d+ characters?\. The limit is 20\.$/,
  "no-digits": /needs at least one digit/,
};

test.each(cases.filter(({ error }) => !error))(
  "accepts: $why",
  ({ typed, stored, dial }) => {
    expect(checkPhone(typed)).toEqual({ value: stored });
    expect(diallable(stored)).toBe(dial?.replace("tel:", "") ?? "");
  },
);

test.each(cases.filter(({ error }) => error))(
  "refuses: $why",
  ({ typed, error, offer }) => {
    const checked = checkPhone(typed);
    expect(checked.error.message).toMatch(MESSAGES[error]);
    expect(checked.error.number).toBe(offer);
  },
);

test.each([
  ["TEL 03-0123-4567 8:30〜17:15", "03-0123-4567"],
  ["03-0123-4567（平日9時～17時）", "03-0123-4567"],
  ["03-0123-4567 24時間", "03-0123-4567"],
  ["020 7946 0123 9am to 5pm", "020 7946 0123"],
  ["03-0123-4567 (2nd floor)", "03-0123-4567"],
  ["(202) 555-0123 (2nd floor)", "(202) 555-0123"],
  ["保健所（03-0123-4567 代表）", "03-0123-4567"],
  ["保健所（03-0123-4567）", "03-0123-4567"],
  ["(TEL)03-0123-4567", "03-0123-4567"],
  ["〒160-0022 TEL.03-0123-4567", "03-0123-4567"],
  ["1. 03-0123-4567.", "03-0123-4567"],
  ["tel:+81-3-0123-4567", "+81-3-0123-4567"],
  ["03・0123・4567", "03-0123-4567"],
  ["03-0123-4567 (234)", "03-0123-4567"],
  ["03-0123-4567 (9-17)", "03-0123-4567"],
  ["03-0123-4567\n9-17", "03-0123-4567"],
  ["TEL 03-0123-4567\n9-17", "03-0123-4567"],
  ["TEL 03-\n0123-4567", "03- 0123-4567"],
  ["TEL 03-0123-4567 03-0123-4568", null],
])("in %s the number is %s", (typed, number) => {
  expect(checkPhone(typed).error.number).toBe(number);
});

test.each(["+44 20 7946 (0123)", "(03-0123-4567)", "03-0123-\n4567"])(
  "%j is one number, brackets or line break and all",
  (typed) => {
    expect(checkPhone(typed)).toEqual({ value: typed.replace("\n", " ") });
  },
);

test("the refused character is named whole", () => {
  expect(checkPhone("📞03-0123-4567").error.message).toContain("“📞”");
});

test("a number is the same office from abroad and at home", () => {
  expect(phoneIdentity("+81 (0)3-0123-4567")).toBe(phoneIdentity("0301234567"));
});

test("width, dash style and hidden marks never change the number", () => {
  const disguised = fc
    .tuple(
      fc.nat(9),
      fc.boolean(),
      fc.constantFrom("", "-", "ー", "−", "‐", "―", "－", "ｰ", "─", "　"),
      fc.constantFrom("", "\u200b", "\u202d", "\u2068", "\ufeff", "\0"),
    )
    .map(([digit, isWide, separator, mark]) => ({
      digit,
      typed:
        mark + (isWide ? "０１２３４５６７８９"[digit] : digit) + separator,
    }));
  fc.assert(
    fc.property(fc.array(disguised, { maxLength: 10 }), (parts) => {
      const { value } = checkPhone(parts.map((part) => part.typed).join(""));
      expect(diallable(value)).toBe(parts.map((part) => part.digit).join(""));
    }),
  );
});

test("whatever is stored or offered is accepted again unchanged", () => {
  const unit = fc.constantFrom(..."0123456789012345-() +.:x内ー９\n");
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 26, size: "max" }), (typed) => {
      const { value, error } = checkPhone(typed);
      const number = value ?? error.number ?? "";
      expect(number).toMatch(/^[\d+\-() ]{0,20}$/);
      expect(checkPhone(number)).toEqual({ value: number });
    }),
    { numRuns: 2000 },
  );
});
