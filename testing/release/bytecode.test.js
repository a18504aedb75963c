const fs = require("node:fs");
const { exportedFiles, shippedBytes } = require("./exported");

describe.each(["ios", "android"])("the %s release export", (platform) => {
  const { bytecode, assets } = exportedFiles(platform);
  const bytes = fs.readFileSync(bytecode);
  // Hermes stores a string as ASCII if it can, and otherwise as UTF-16.
  const holds = (text) =>
    bytes.includes(text, 0, "latin1") || bytes.includes(text, 0, "utf16le");

  test("is Hermes bytecode of this app", () => {
    expect(bytes.subarray(0, 4).toString("hex")).toBe("c61fbc03");
    expect(["Awaiting approval", "1–3 hours", "承認待ち"].every(holds)).toBe(
      true,
    );
  });

  test("has no test store", () => {
    const signs = ["Test store", "createStandInBilling", "¥0 (test)"];
    expect(signs.filter(holds)).toEqual([]);
  });

  test("has one font and stays within 3.55 MB", () => {
    expect(assets.filter(({ ext }) => ext === "ttf")).toHaveLength(1);
    expect(shippedBytes(platform)).toBeLessThanOrEqual(3_550_000);
  });
});
