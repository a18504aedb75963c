import * as fc from "fast-check";
import { longestWord } from "./posterSizes";
import { posterBlocks, posterText } from "./posterText";

// Here ~ is a word joiner and _ a no-break space.
const shown = (typed) =>
  posterText(typed)
    .replace(/\u2060+/g, "~")
    .replace(/\u00a0/g, "_");

test.each([
  ["Ring 090-0123 4567 now", "Ring 090~-~0123~_~4567 now"],
  ["090-0123-4567 03-0123-4567", "090~-~0123~-~4567 03~-~0123~-~4567"],
  ["160-0022 03-0123-4567", "160~-~0022~_~03~-~0123~-~4567"],
  ["03(0123)4567", "03~(~0123~)~4567"],
  ["山田（０９０－０１２３－４５６７）", "山田（090~-~0123~-~4567）"],
  ["佐藤 ０８０・０１２３・４５６７", "佐藤 080~・~0123~・~4567"],
  ["北町２丁目", "北町２~丁~目"],
  ["謝礼１０，０００円です", "謝礼１~０~，~０~０~０~円です"],
  [
    "佐藤　０８０－１１１１－３３３３　２４時間いつでも",
    "佐藤　080~-~1111~-~3333　２~４~時~間いつでも",
  ],
  ["１８：３０から", "１~８~：~３~０から"],
  ["03-0123-4567，090-0123-4567", "03~-~0123~-~4567，090~-~0123~-~4567"],
  ["or +44 20 7946 0958", "or +~44~_~20~_~7946~_~0958"],
  ["連絡先1：090 0123 4567", "連絡先1~：~090~_~0123~_~4567"],
  ["山田 hanako-yamada@example.jp", "山田 hanako~-~yamada~@~example~.~jp"],
  ["090\u20090123\u200a4567", "090~_~0123~_~4567"],
  ["探してます ラッキー", "探してます ラ~ッ~キ~ー"],
  ["捜索中ですチョコ", "捜索中ですチ~ョ~コ"],
  ["a\n\n b\n".repeat(9), "a\n\n b\n".repeat(9)],
])("a poster sets %j as %j", (typed, set) => {
  expect(shown(typed)).toBe(set);
});

const PIECES = [..."0127０１２７-－.．,，：/ 　()（）+円時あa"];
const typing = fc.string({ unit: fc.constantFrom(...PIECES), size: "medium" });

test("no full-width digit can be parted from the next", () => {
  fc.assert(
    fc.property(typing, (typed) => {
      expect(posterText(typed)).not.toMatch(
        /[０-９][，．：－]?[\d０-９]|\d[０-９]/,
      );
    }),
  );
});

const unjoined = (typed) => posterText(typed).replace(/\u2060/g, "");

test.each([
  "２０２７．１．６",
  "２０２７．１．１６　１８時ごろ",
  "２０２７．０１．０６　１８：００",
  "０９．０１．０６　１８時",
  "２０２７・１・１６",
  "２０２７－０１－０６",
  "１．０００．０００円",
  "チップ３９２１４１０００１２３４５６",
  "〒１６０－００２２",
])("%s is no phone number, and stays as typed", (typed) => {
  expect(unjoined(typed)).toBe(typed);
});

test.each([
  ["＋８１　９０－０１２３－４５６７", "+81 90-0123-4567"],
  ["０１２０－１２３－４５６", "0120-123-456"],
  ["０３　０１２３　４５６７　２４時間", "03 0123 4567 ２４時間"],
  [
    "２０２７．０１．０６　０９００１２３４５６７",
    "２０２７．０１．０６ 09001234567",
  ],
  [
    "０６０－０００１　０９０－０１２３－４５６７",
    "０６０－０００１ 090-0123-4567",
  ],
])("in %s only the phone number is made narrow", (typed, set) => {
  expect(unjoined(typed).replace(/\u00a0/g, " ")).toBe(set);
});

test("an address is measured whole, and prose by its longest word", () => {
  const ems = (typed) => longestWord(posterText(typed));
  expect(ems("連絡は mugi.sagashiteimasu@example.com まで")).toBeGreaterThan(
    31 * 0.65,
  );
  expect(ems("謝礼は１０，０００円です")).toBeGreaterThanOrEqual(7);
  expect(ems("Ring us at any time 迷子の猫を探しています")).toBeLessThan(4);
});

test.each([
  [
    "詳細https://example.jp/a?b=0901234567まで",
    ["https://example.jp/a?b=0901234567"],
  ],
  [
    "example.com/mochi or www.example.jp",
    ["example.com/mochi", "www.example.jp"],
  ],
  ["a@example.jp/090-0123-4567", []],
  ["wa.me/+819001234567", ["wa.me/+819001234567"]],
  ["example.org/Shiba_(dog)?a[]=1,2", ["example.org/Shiba_(dog)?a[]=1,2"]],
])("in %j the links are %j", (typed, links) => {
  expect(
    posterBlocks(typed)
      .filter(({ isLink }) => isLink)
      .map(({ text }) => text),
  ).toEqual(links);
});

const piecesOf = (typed) =>
  posterBlocks(typed).map(({ text }) =>
    text.replace(/\u2060/g, "").replace(/\u00a0/g, " "),
  );

test.each([
  [["Sato ", "(line.me/ti/p/AbCdEf)", "090-1234-5678"]],
  [["佐藤", "（line.me/ti/p/AbCdEf）。", "いつでも"]],
  [["<https://example.jp/a>", "TEL09012345678"]],
  [["[example.jp/a]", "Sato"]],
  [["example.jp/a,", "09012345678"]],
  [["example.jp/mochi/", "090 1234 5678"]],
  [["line.me/ti/p/AbCdEf", "090-1234-5678"]],
  [["090-1234-5678", "line.me/ti/p/AbCdEf"]],
  [["example.jp/a", "(090-1234-5678)"]],
  [["example.jp/a", "(03)1234-5678"]],
  [["example.jp/a;", "sato@example.jp"]],
])("typed with no space between them, %j are set apart", (pieces) => {
  expect(piecesOf(pieces.join(""))).toEqual(pieces.map((text) => text.trim()));
});

test("setting links apart loses nothing and keeps the order", () => {
  const pieces = ["example.jp/", "www.", "090-1234-5678", ..."a1()[],、 \n"];
  const bare = (text) => text.replace(/\s/g, "");
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...pieces) }), (typed) => {
      expect(bare(piecesOf(typed).join(""))).toBe(bare(typed));
    }),
  );
});
