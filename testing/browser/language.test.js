const { findOnTour } = require("./tour");

/** All that is shown or read aloud, apart from what was typed. */
function wordingOn(page) {
  return page.evaluate(() => {
    const ATTRIBUTES = ["aria-label", "placeholder", "alt", "title"];
    const spoken = [...document.querySelectorAll("#root *")].flatMap((node) =>
      ATTRIBUTES.map((name) => node.getAttribute(name) ?? ""),
    );
    const { innerText } = document.querySelector("#root");
    return [innerText, ...spoken].join("\n");
  });
}

const strayWords = (pattern, allowed) => async (page) =>
  (await wordingOn(page)).replace(allowed, "").match(pattern) ?? [];

test("a Japanese phone shows and says no English", async () => {
  const NAMES =
    /English|SNS|A4|AIPO|Android|iOS|Apple|App Store|Google( Play)?/g;
  const found = await findOnTour(
    { language: "ja" },
    strayWords(/[a-z]+/gi, NAMES),
  );
  expect(found).toEqual([]);
});

test("a French phone gets English, with Japanese only in the offices' own terms", async () => {
  const TERMS =
    /日本語|保健所 迷子|犬と猫のマイクロチップ情報登録|マイクロチップ|清掃事務所|動物病院|役所|“電”/g;
  const JAPANESE_OR_UNFILLED = /[\u3040-\u9fff]+|%\{\w+\}|undefined/g;
  const found = await findOnTour(
    { locale: "fr-FR" },
    strayWords(JAPANESE_OR_UNFILLED, TERMS),
  );
  expect(found).toEqual([]);
});
