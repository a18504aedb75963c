import fs from "node:fs";
import path from "node:path";
import {
  expectStage,
  fillIn,
  logCall,
  MINUTE,
  openNewCall,
  openTab,
  openTool,
  saveAs,
  startSearch,
  startUnlocked,
  tapAll,
} from "../owner";

test("a second tab says so, and opens once the first is closed", async () => {
  const app = await startSearch({ name: "Mochi" });
  const first = app.page;
  app.page = await first.context().newPage();
  await app.load();
  await app.expectControl("heading", "Already open in another tab");
  await first.close();
  await app.tap("Try again");
  await app.expectText("Mochi has been missing for");
});

test("a reload is not taken for a second tab", async () => {
  const app = await startSearch({ name: "Mochi" });
  for (let reloads = 0; reloads < 5; reloads++) {
    await app.page.reload();
    await app.expectText("Mochi has been missing for");
  }
});

test("a press begun before the stage turns ticks nothing", async () => {
  const app = await startSearch({ since: "2027-01-12T17:01" });
  await app.control("checkbox").first().hover();
  await app.page.mouse.down();
  await app.wait(MINUTE);
  await expectStage(app, "1–3 hours");
  await app.page.mouse.up();
  await app.wait(500);
  await app.expectText("0 of 6 done");
});

async function touchTwice(app, role, name) {
  await app.control(role, name).scrollIntoViewIfNeeded();
  await app.wait(1000);
  const { x, y } = await app.control(role, name).boundingBox();
  await app.page.touchscreen.tap(x + 30, y + 20);
  await app.page.waitForTimeout(150);
  await app.page.touchscreen.tap(x + 32, y + 22);
  await app.wait(1000);
}

test("a double tap leaves open the dialog that it opens", async () => {
  const app = await startSearch();
  await logCall(app, "Police");
  await app.tap(/^Police/);
  await app.tap(/^Edit call/);
  await app.type("Notes", "x");
  await touchTwice(app, "button", "Delete");
  await app.tap("Cancel");
  await touchTwice(app, "button", "Back");
  await app.tap("Discard");
  await app.tap("Log another call");
  await touchTwice(app, "button", "Save");
  await app.tap("No answer", "radio");
  await openTab(app, "Settings");
  await touchTwice(app, "button", "Delete records only");
  await tapAll(app, "Cancel", "Delete records only");
  expect(await app.page.evaluate(() => document.activeElement.innerText)).toBe(
    "Delete records only?",
  );
});

test("a double tap's second touch does not save the form beneath", async () => {
  const app = await startSearch();
  await openNewCall(app, "Police");
  await app.tap("Phone script");
  await app.tap("Edit details");
  await touchTwice(app, "button", "Save");
  await app.expectControl("button", "Edit details");
});

test("a new stage brings the top of the page back", async () => {
  const app = await startSearch({ since: "2027-01-12T17:01" });
  await app.control("button", "Pet profile").scrollIntoViewIfNeeded();
  await app.wait(MINUTE);
  await app.page.waitForTimeout(1000);
  const { y } = await app.control("heading", "1–3 hours").boundingBox();
  expect(y).toBeGreaterThan(56);
});

test("a long unbroken reference wraps inside its card", async () => {
  const app = await startSearch();
  await logCall(app, "Police", { "Reference number": "8".repeat(50) });
  await app.tap(/^Police/);
  const { x, width } = await app.page.getByText(/^Reference 8+$/).boundingBox();
  expect(x + width).toBeLessThan(390);
});

test("a real input method composes across a minute tick", async () => {
  const app = await startSearch();
  await openNewCall(app, "Police");
  await app.page.getByLabel("Office name").focus();
  const session = await app.page.context().newCDPSession(app.page);
  await session.send("Input.imeSetComposition", {
    text: "ほけんじょ",
    selectionStart: 5,
    selectionEnd: 5,
  });
  await app.wait(MINUTE);
  await session.send("Input.insertText", { text: "保健所" });
  await app.expectValue("Office name", "保健所");
});

test("a date typed key by key is kept, and a cleared one is refused", async () => {
  const app = await startSearch();
  await app.tap(/Edit the missing time$/);
  await app.pick("Missing since", "");
  await app.tap("Save");
  await app.expectText("Enter a date and a time.");
  await app.page.getByLabel("Missing since").focus();
  await app.page.keyboard.type("010120270101A");
  await app.expectValue("Missing since", "2027-01-01T01:01");
});

test.each([
  ["Go by", "0120"],
  ["Call again on", "02302027"],
])("%s typed as %s is refused, until it is removed", async (label, keys) => {
  const app = await startSearch();
  await openNewCall(app, "Police");
  await app.tap("Possible match", "radio");
  await app.page.getByLabel(label).focus();
  await app.page.keyboard.type(keys);
  await app.tap("Save");
  await app.expectText(/^This is not a whole date/);
  await app.tap("Remove the date");
  expect(
    await app.page
      .getByLabel(label)
      .evaluate((input) => input.validity.badInput),
  ).toBe(false);
  await app.page.getByLabel(label).focus();
  await app.page.keyboard.type("01202027");
  await app.expectValue(label, "2027-01-20");
  await app.tap("Save");
  await app.expectControl("button", /^Police, 1 record/);
});

test("Call copies the number, since a browser may have no dialler", async () => {
  const app = await startSearch();
  await openNewCall(app, "Police");
  await fillIn(app, {
    "Phone number": "０３ー０１２３ー４５６７",
    Notes: "On hold",
  });
  await app.tap("Call");
  await app.expectText(/^Number copied/);
  expect(await app.clipboard()).toBe("03-0123-4567");
  await saveAs(app);
  await app.expectText("Contacted: 1/4 offices");
});

test("a copy that the browser refuses is not reported as done", async () => {
  const app = await startSearch();
  await openTool(app, "Phone script");
  await app.page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error("Denied"));
  });
  await app.tap("Copy");
  await app.expectText("Could not copy. Try again.");
});

describe("the poster", () => {
  const PHOTO = path.join(__dirname, "../../assets/icon.png");
  const PREVIEW_WIDTH = 280;
  const OUTPUT = path.join(__dirname, "../../build/posters");
  const NUMBER_AND_LINK = `山田 花子\n090-0123-4567\nhttps://example.com/share/${"aB3xK9".repeat(20)}`;
  const LINK = "line.me/ti/p/AbCdEf";
  const TWO_LINES = "佐藤 花子（いつでもお電話ください）\n090-1234-5678";
  const SIX_LINES = "白地に茶色のぶちの猫を探しています。\n".repeat(6).trim();
  const AMOUNTS = {
    Description:
      "２０２７．１．１６　１８時ごろ\n見つけてくださった方には、お礼に１０，０００円をお渡しします。",
    Contact: "佐藤　０８０－１１１１－３３３３　２４時間いつでも",
  };
  const longest = (words) => ({
    Headline: words.repeat(100).slice(0, 100),
    Description: words.repeat(100).slice(0, 500),
    Contact: words.repeat(100).slice(0, 500),
  });

  async function openPoster({ hasPhoto }) {
    const app = await startUnlocked({ browser: { deviceScaleFactor: 3 } });
    await openTool(app, "Poster template");
    if (hasPhoto) {
      const chooser = app.page.waitForEvent("filechooser");
      await app.tap("Choose photo");
      await (await chooser).setFiles(PHOTO);
      await app.expectControl("button", "Change photo");
    }
    return app;
  }

  // Whether each section of the preview lies inside the box that it was given.
  const sectionsFit = (app) =>
    app.page.waitForFunction(() => {
      const texts = [...document.querySelectorAll('[style*="line-height"]')];
      const heightOf = (node) => node.getBoundingClientRect().height;
      const fits = (text) =>
        heightOf(text.parentElement) <=
        heightOf(text.parentElement.parentElement) + 1;
      return texts.length >= 3 && texts.every(fits);
    });

  test.each([
    ["english", false, { Contact: "090-0123-4567" }],
    ["english-photo", true, { Contact: "090-0123-4567" }],
    ["english-longest-photo", true, longest("White cat with ginger patches. ")],
    [
      "japanese-longest",
      false,
      longest("白地に茶色のぶちの猫を探しています。"),
    ],
    [
      "japanese-longest-photo",
      true,
      longest("白地に茶色のぶちの猫を探しています。"),
    ],
    [
      "wide-numbers",
      false,
      { Contact: "山田まで０９０－０１２３－４５６７ 03-0123-4567" },
    ],
    [
      "address",
      false,
      {
        Headline: "迷子の犬を探してます ラッキー",
        Contact:
          "山田（０９０－０１２３－４５６７） mugi.sagashiteimasu@example.com",
      },
    ],
    ["link-photo", true, { Contact: NUMBER_AND_LINK }],
    [
      "links-photo",
      true,
      {
        Description: `${SIX_LINES}\n${LINK}`,
        Contact: `${TWO_LINES}\n${LINK}`,
      },
    ],
    ["link-in-brackets", false, { Contact: `Sato (${LINK})090-1234-5678` }],
    ["many-links-photo", true, longest("a.jp/x ")],
    ["amounts", false, AMOUNTS],
    ["many-lines-photo", true, { Description: "a\n".repeat(250) }],
  ])("%s fits and downloads as A4, offline", async (name, hasPhoto, texts) => {
    const app = await openPoster({ hasPhoto });
    await app.goOffline();
    await fillIn(app, texts);
    await sectionsFit(app);
    const download = app.page.waitForEvent("download");
    await app.tap("Export as an image");
    // Left in build/posters for a person to look at.
    const file = path.join(OUTPUT, `${name}.png`);
    await (await download).saveAs(file);
    const png = fs.readFileSync(file);
    const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
    expect(width).toBeGreaterThanOrEqual(1654);
    expect(height / width).toBeCloseTo(297 / 210, 2);
  });

  /** The height of the type that `hasText`, in millimetres of A4. */
  async function typeSize(app, texts, hasText) {
    await fillIn(app, texts);
    await sectionsFit(app);
    const size = await app.page
      .locator('[style*="line-height"]', { hasText })
      .evaluate((text) => parseFloat(text.style.fontSize));
    return Math.round((size / PREVIEW_WIDTH) * 2100) / 10;
  }

  test.each([NUMBER_AND_LINK, `Sato (${LINK})090-0123-4567`])(
    "the number is full size in %j",
    async (Contact) => {
      const app = await openPoster({});
      expect(await typeSize(app, { Contact }, "4567")).toBe(15);
    },
  );

  test.each([
    ["under two lines of Contact", { Contact: `${TWO_LINES}\n${LINK}` }, 8],
    ["after the Description", { Description: `${SIX_LINES}\n${LINK}` }, 7],
    ["after a full one", { Description: `${"猫".repeat(480)}${LINK}` }, 4],
    ["however long", { Contact: `${TWO_LINES}${LINK}${"x".repeat(400)}` }, 4],
  ])("a link can be read on a wall %s", async (_, texts, least) => {
    const app = await openPoster({ hasPhoto: true });
    expect(await typeSize(app, texts, LINK)).toBeGreaterThanOrEqual(least);
  });

  // Each line of the preview's sections, as the browser broke them.
  const linesOf = (app) =>
    app.page.evaluate(() =>
      [...document.querySelectorAll('[style*="line-height"]')].flatMap(
        ({ firstChild: text }) => {
          const lines = new Map();
          for (let index = 0; index < text.length; index++) {
            if (text.data[index] === "\u2060") continue;
            const range = new Range();
            range.setStart(text, index);
            range.setEnd(text, index + 1);
            const top = Math.round(range.getBoundingClientRect().top / 4);
            lines.set(top, (lines.get(top) ?? "") + text.data[index]);
          }
          return [...lines.values()];
        },
      ),
    );

  test.each([
    [
      "迷子の犬を探してます ラッキー",
      "mugi.sagashiteimasu@example.com",
      "mugi.sagashiteimasu@example.com",
    ],
    [
      "迷子の三毛猫を捜索中ですチョコ",
      "山田 hanako-yamada@example.jp",
      "hanako-yamada@example.jp",
    ],
    [
      "迷子の三毛猫を探すチョコ",
      "佐藤 ０８０・０１２３・４５６７",
      "080・0123・4567",
    ],
  ])(
    "%s starts no line with a small kana, and %s stays whole",
    async (Headline, Contact, whole) => {
      const app = await openPoster({});
      await app.tap("日本語", "radio");
      await fillIn(app, { Headline, Contact });
      await sectionsFit(app);
      const lines = await linesOf(app);
      expect(lines).toContainEqual(expect.stringContaining(whole));
      expect(lines.filter((line) => /^[ーッョ]/.test(line))).toEqual([]);
    },
  );

  test("no amount or time breaks, wherever the line ends", async () => {
    const app = await openPoster({});
    for (let length = 10; length < 20; length++) {
      await fillIn(app, {
        Description: `${"あ".repeat(length)}１０，０００円です`,
        Contact: `${"あ".repeat(length - 10)}　０８０－１１１１－３３３３　２４時間いつでも`,
      });
      await sectionsFit(app);
      const lines = await linesOf(app);
      for (const whole of ["１０，０００円", "080-1111-3333", "２４時間"])
        expect(lines).toContainEqual(expect.stringContaining(whole));
    }
  });

  test("its photo outlives a restart but not Delete everything", async () => {
    const app = await openPoster({ hasPhoto: true });
    const photoCount = () =>
      app.page.evaluate(async () => {
        const root = await navigator.storage.getDirectory();
        const folder = await root.getDirectoryHandle("photos");
        return (await Array.fromAsync(folder.keys())).length;
      });
    await app.tap("Save draft");
    await app.restart();
    expect(await photoCount()).toBe(1);
    await openTab(app, "Settings");
    await app.tap("Delete everything");
    await app.tap("Delete");
    await app.expectText("Everything deleted");
    expect(await photoCount()).toBe(0);
  });
});

test.each(["ko-KR", "it-IT"])(
  "a browser in %s on Japan's time knows its holidays",
  async (locale) => {
    const app = await startSearch({ locale, now: "2027-01-11T10:00:00+09:00" });
    await app.expectText(/closed until 08:30 on Tue 12 Jan/);
  },
);
