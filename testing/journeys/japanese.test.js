import {
  comeBack,
  expectStage,
  expectTicked,
  fillIn,
  install,
  openNewCall,
  openTab,
  openTool,
  startUnlocked,
  tapAll,
} from "../owner";

async function startInJapanese() {
  const app = await install({ locale: "ja-JP" });
  await app.tap("はじめる");
  await app.pick("いなくなった日時", "2027-01-12T15:30");
  await app.tap("猫", "radio");
  await app.type("ペットの名前", "もち");
  await app.tap("保存");
  return app;
}

test("the timeline runs in Japanese, from the start to found and back", async () => {
  const app = await startInJapanese();
  await expectStage(app, "1〜3時間");
  await app.expectText("2時間30分");
  await app.tap(/^近所の人に一軒ずつ/, "checkbox");
  await app.restart();
  await expectTicked(app, /^近所の人に一軒ずつ/);
  await comeBack(app, "2027-01-28T16:30");
  await expectStage(app, "24時間以降");
  await app.expectText(/捕獲器/);
  await tapAll(
    app,
    "見つかった",
    "キャンセル",
    "まだ探している",
    "捜索中に戻す",
  );
  await app.expectText("もちがいなくなってから");
});

test("a call is logged, falls due and is made again in Japanese", async () => {
  const app = await startInJapanese();
  await openTab(app, "連絡");
  await app.tap("保健所への連絡を記録する");
  await fillIn(app, {
    窓口の名前: "北保健所",
    電話番号:
      "電話：０３－０１２３－４５６７　ファクス：０３－０１２３－４５６８",
  });
  await app.tap("保存");
  await app.expectText(/^電話番号に「電」は使えません/);
  await app.tap("03-0123-4567を使う");
  await app.tap("保存");
  await app.tap("話せた", "radio");
  await comeBack(app, "2027-01-15T09:00");
  await app.expectText("3日前、2027年1月12日(火)");
  await openTab(app, "やること");
  await app.expectText("かける予定の日を1日過ぎています");
  await app.tap("北保健所に電話する");
  await app.tap("似た子の情報あり", "radio");
  await app.tap("保存");
  await app.expectText("北保健所に、似た子がいます");
});

test("the script and the post are Japanese on a Japanese phone", async () => {
  const app = await startInJapanese();
  await app.tap("ペットの情報");
  await fillIn(app, { いなくなった場所: "多摩川の近く", 毛色: "白。" });
  await app.tap("保存");
  await openTab(app, "手助け");
  await app.tap("電話で読む文");
  await app.tap("コピー");
  await app.expectText("コピーしました");
  expect(await app.clipboard()).toBe(
    "うちの猫が、1月12日(火) 15時30分ごろに迷子になりました。\n場所：多摩川の近く\n名前：もち\n毛色：白。",
  );
  await tapAll(app, "戻る", "投稿文を作る（有料）", "購入する");
  await app.expectText("すべての機能を使えるようになりました");
  await app.expectValue("見出し", "迷子の猫を探しています\n名前：もち");
});

test("the post's buttons say that today's details come in, and they do", async () => {
  const app = await startInJapanese();
  await openTab(app, "手助け");
  await tapAll(app, "投稿文を作る（有料）", "購入する");
  await fillIn(app, { 見出し: "もちを探しています", 場所: "池のそば" });
  await openTab(app, "やること");
  await app.tap("ペットの情報");
  await app.type("いなくなった場所", "南駅");
  await app.tap("保存");
  await openTab(app, "手助け");
  await tapAll(app, "いまの情報で作り直す、場所", "作り直す");
  await app.expectValue("場所", "場所：南駅");
  await app.expectValue("見出し", "もちを探しています");
  await tapAll(app, "いまの情報ですべて作り直す", "作り直す");
  await app.expectNoText(/^この欄を書いた後に/);
  await app.expectValue("見出し", "迷子の猫を探しています\n名前：もち");
});

test("on a French phone the app is English, and one choice turns what others read", async () => {
  const app = await startUnlocked({ locale: "fr-FR", species: "Dog" });
  await openTool(app, "Phone script");
  await app.expectText(/^My dog went missing/);
  await app.tap("日本語", "radio");
  await app.expectText(/^うちの犬が/);
  await app.expectText(/^My dog went missing/);
  await app.expectText("Name: (not entered).");
  await app.expectText(/eigo o hanaseru kata/);
  await app.tap("Copy");
  expect(await app.clipboard()).not.toMatch(/[a-z]/);
  await app.restart();
  await openTool(app, "Poster template");
  await app.expectValue("Headline", "迷子の犬を探しています");
  await openNewCall(app, "Police");
  await app.tap("Ask them");
  await app.expectText("受理番号を教えていただけますか？");
  await app.expectText("What is my report number (受理番号)?");
  await app.tap("English", "radio");
  await app.expectNoText("受理番号を教えていただけますか？");
});

test("a call with no answer says that nobody was spoken to", async () => {
  const app = await startInJapanese();
  await openTab(app, "連絡");
  await tapAll(app, "警察への連絡を記録する", "保存");
  await app.tap("つながらない", "radio");
  await openTab(app, "やること");
  await app.expectControl(
    "button",
    "警察、まだ話せていません、1月12日(火)はつながりませんでした",
  );
  await app.tap(/いなくなった日時を直す$/);
  await app.expectControl("heading", "日時を直す");
});
