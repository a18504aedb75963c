import * as fc from "fast-check";
import cases from "../../testing/cases/phones.json";
import { checkPhone, diallable, isSameLine } from "./phoneNumbers";

const check = (typed) => checkPhone(typed, "JP");

test.each(cases.filter(({ offers }) => !offers))(
  "accepts: $why",
  ({ typed, region = "JP", stored, dial, hint = false }) => {
    expect(checkPhone(typed, region)).toEqual({
      value: stored,
      isDoubtful: hint,
    });
    expect(diallable(stored)).toBe(dial?.replace("tel:", "") ?? "");
  },
);

test.each(cases.filter(({ offers }) => offers))(
  "refuses: $why",
  ({ typed, region = "JP", offers }) => {
    const { message, numbers } = checkPhone(typed, region).error;
    expect(message).toMatch(
      /cannot hold “.+”|digits beside|at least one digit/,
    );
    expect(numbers.map(diallable)).toEqual(offers);
  },
);

test.each([
  ["TEL 03-0123-4567 8:30〜17:15", "03-0123-4567"],
  ["03-0123-4567（平日9時～17時）", "03-0123-4567"],
  ["03-0123-4567 24時間", "03-0123-4567"],
  ["03-0123-4567 (2nd floor)", "03-0123-4567"],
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
  ["TEL 03-0123-4567 03-0123-4568", "03-0123-4567, 03-0123-4568"],
  ["03 0123 4567 03 0123 4568", "03 0123 4567, 03 0123 4568"],
  ["03 0123 4567 3456", "03 0123 4567"],
  ["06-0123-4567 1", "06-0123-4567"],
  ["052-012-3456・7", "052-012-3456"],
  ["03-0123-4567-8", "03-0123-4567"],
  ["(03)0123-4567(直通)", "(03)0123-4567"],
  ["電話0120-000-000（フリーダイヤル）", "0120-000-000"],
  ["TEL 03-0123-456 9時から", ""],
  ["電話 090-1234-567", ""],
  ["TEL 03-0123-4567、03-0123-4568（FAX）", "03-0123-4567"],
  ["ページ番号123456789", ""],
  ["ＦＡＸ：03-0123-4568 ＴＥＬ：03-0123-4567", "03-0123-4567"],
  ["Fax.03-0123-4568／Tel.03-0123-4567", "03-0123-4567"],
  ["電話番号：03-0123-4567 ファクシミリ：03-0123-4568", "03-0123-4567"],
  ["電話 03-0123-4567 ﾌｧｯｸｽ 03-0123-4568", "03-0123-4567"],
  ["03-0123-4567（電話）03-0123-4568（FAX）", "03-0123-4567"],
  ["03-0123-4568（FAX） 03-0123-4567", "03-0123-4567"],
  ["(TEL)03-0123-4567 (FAX)03-0123-4568", "03-0123-4567"],
  ["電話：03-0123-4567（FAX：03-0123-4568）", "03-0123-4567"],
  ["電話：03-0123-4567（FAX）03-0123-4568", "03-0123-4567"],
  ["電話番号 ファクス番号 0463-58-0000 0463-59-0000", "0463-58-0000"],
  ["FAX\tTelephone\n0463-59-0000\t0463-58-0000", "0463-58-0000"],
  ["TEL/FAX 0463-58-0000 / 0463-59-0000", "0463-58-0000"],
  ["電話 FAX 0463-58-0000", "0463-58-0000"],
  ["0742-34-0000（ファクス共通）", "0742-34-0000"],
  ["0742-34-0000（FAX同じ）", "0742-34-0000"],
  ["0742-34-0000 (also fax)", "0742-34-0000"],
  ["電話 0742-34-0000 FAX（各課共通） 0742-34-0001", "0742-34-0000"],
  ["電話・FAX 03-0123-4567", "03-0123-4567"],
  ["03-0123-4567（FAX兼用）", "03-0123-4567"],
  ["電話 03-0123-4567 FAX 03-0123-4568・03-0123-4569", "03-0123-4567"],
])("in %s the numbers are %s", (typed, numbers) => {
  expect(check(typed).error.numbers.join(", ")).toBe(numbers);
});

test.each(["+44 20 7946 (0123)", "(03-0123-4567)", "03-0123-\n4567"])(
  "%j is one number, brackets or line break and all",
  (typed) => {
    expect(check(typed).value).toBe(typed.replace("\n", " "));
  },
);

test("the refused character is named whole", () => {
  expect(check("📞03-0123-4567").error.message).toContain("“📞”");
});

test.each([
  ["+81 (0)3-0123-4567", true],
  ["０３（０１２３）４５６７", true],
  ["3-0123-4567", false],
  ["06-0123-4567", false],
  ["Main desk 03-0123-4567", false],
  ["", false],
])("%j is the line 0301234567: %s", (typed, isSame) => {
  expect(isSameLine(typed, "0301234567", "JP")).toBe(isSame);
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
      const { value } = check(parts.map((part) => part.typed).join(""));
      expect(diallable(value)).toBe(parts.map((part) => part.digit).join(""));
    }),
  );
});

test("whatever is stored or offered is accepted again unchanged", () => {
  const unit = fc.constantFrom(..."0123456789012345-() +.:x内ー９\n");
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 26, size: "max" }), (typed) => {
      const { value, error } = check(typed);
      for (const number of error?.numbers ?? [value]) {
        expect(number).toMatch(/^[\d+\-() ]{0,20}$/);
        expect(check(number).value).toBe(number);
      }
    }),
    { numRuns: 2000 },
  );
});

test("digits beside a whole number are never glued to it", () => {
  const digits = (length) => fc.stringMatching(new RegExp(`^\\d{${length}}$`));
  const number = fc
    .tuple(fc.constantFrom("03-", "06-", "090-", "050-"), digits(4), digits(4))
    .map(([area, middle, end]) => `${area}${middle}-${end}`);
  const link = fc.constantFrom(" ", "・", "\n", " (", "/", "〜", " 内線", ",");
  fc.assert(
    fc.property(number, link, fc.nat(9999), (whole, between, extra) => {
      expect(check(whole + between + extra).error.numbers).toEqual([whole]);
    }),
    { numRuns: 1000 },
  );
});

test.each(["090-1234-567", "0742-00-11112", "072-123-45678", "301234567"])(
  "%s, a digit short or long, gets the hint",
  (typed) => {
    expect(check(typed)).toEqual({ value: typed, isDoubtful: true });
  },
);

test("a house number or postcode is never taken for a number's start", () => {
  const house = fc
    .array(fc.integer({ min: 1, max: 150 }), { minLength: 1, maxLength: 3 })
    .map((parts) => `北町${parts.join("-")}`);
  const postcode = fc.stringMatching(/^〒0\d\d-\d{4}$/);
  const number = fc.constantFrom(
    "088-612-3456",
    "0885-31-2345",
    "03-0123-4567",
    "017-734-0000",
    "090-0123-4567",
    "0886123456",
    "088(612)3456",
  );
  fc.assert(
    fc.property(fc.oneof(house, postcode), number, (address, phone) => {
      expect(check(`${address} ${phone}`).error.numbers).toEqual([phone]);
    }),
    { numRuns: 1000 },
  );
});

test.each(["088 612 3456", "(088)612-3456", "+81 88-612-3456"])(
  "after a house number, %s is the only offer",
  (phone) => {
    expect(check(`北町2-12 ${phone}`).error.numbers).toEqual([phone]);
  },
);
