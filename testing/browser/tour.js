const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { writeSampleSearch } = require("../sampleSearch");
const { LOCALES, wordsIn } = require("../words");
const { openApp } = require("./openApp");

// A Thursday, in office hours.
const NOW = "2027-01-14T10:00:00+09:00";

const TYPED = {
  en: {
    office: "Nishi health centre",
    animal: "White cat, red collar",
    place: "Behind Kita Shrine, heading for the river",
    witness: "Next door",
  },
  ja: {
    office: "西区保健所",
    animal: "白い猫、赤い首輪",
    place: "北神社の裏。川の方へ歩いて行った",
    witness: "お隣さん",
  },
};

/** The app holding a sample search. Other options are `writeSampleSearch`'s. */
async function openSample({ browser, locale, now = NOW, ...search } = {}) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "lost-pet-search-"));
  const databaseFile = path.join(folder, "sample.db");
  await writeSampleSearch(databaseFile, {
    now: Date.parse(now),
    hoursMissing: 76,
    callCount: 3,
    ...search,
  });
  const app = await openApp({
    ...{ now, zone: "Asia/Tokyo", databaseFile, browser },
    locale: locale ?? LOCALES[search.language ?? "en"],
  });
  fs.rmSync(folder, { recursive: true });
  return app;
}

const startingWith = (text) => new RegExp(`^${text}`);

const cardWith = (t, key) => new RegExp(`^${t(key, { name: ".+" })}`);

const answer = (name) => ({ name, role: "radio" });

async function tourLog({ app, t, show, typed }) {
  const health = t("kinds.health.title");
  const add = t("contacts.add", { kind: health });
  const back = t("common.back");
  const save = t("common.save");
  await show("contacts", ["ContactsTab"]);
  await show("no-calls", startingWith(`${t("kinds.microchip.title")}[,、]`));
  await show(
    "anyone-else",
    back,
    startingWith(`${t("kinds.other.title")}[,、]`),
  );
  await show("calls", back, startingWith(`${health}[,、]`));
  await app.control("button", t("office.logAnother")).first().click();
  await show("editor");
  for (const panel of ["script", "ask", "earlier"])
    await show(`editor-${panel}`, t(`editor.panels.${panel}`));
  await app.tap(t("editor.panels.earlier"));
  await app.type(t("party.office.name"), typed.office);
  await app.type(t("editor.fields.phone"), "03-0123-0000");
  await app.type(t("editor.fields.askFor"), "214");
  await show("ask-outcome", save);
  await show("ask-office", answer(t("outcome.match")));
  await show("ask-number", answer(/^Rename|に直す$/));
  await show("ask-by-when", answer(startingWith(t("asks.number.fromNow"))));
  await show("by-when-error", save);
  await app.pick(t("editor.fields.goBy"), "2027-01-16");
  await show("by-when-date");
  await app.tap(save);
  await app.tap(cardWith(t, "party.office.match"));
  await app.type(t("editor.fields.description"), typed.animal);
  await show("card");
  await show("card-in-list", save);
  await show("other-numbers", startingWith(t("office.otherNumbers")));
  await show("new-call", t("common.cancel"), add);
  await app.type(t("editor.fields.phone"), "電話:03-0123-4560（代表）");
  await app.type(t("editor.fields.referenceNo"), "1".repeat(51));
  await app.pick(t("editor.fields.contactDate"), "2027-02-01");
  await show("editor-error", save);
  await show("discard", back);
  await app.tap(t("form.discard.yes"));
  await app.tap(add);
  await app.type(t("editor.fields.phone"), "812-3456");
  await app.tap(t("outcome.notCalled"), "radio");
  await app.tap(t("party.office.new"));
  await show("plan", save);
}

async function tourMatches({ app, t, show, typed }) {
  const save = t("common.save");
  const spoke = answer(t("outcome.spoke"));
  const welfare = t("kinds.welfare.title");
  const sameAnimal = answer(
    startingWith(t("asks.animal.same", { animal: "" })),
  );
  const card = cardWith(t, "party.office.match");
  const sentCard = cardWith(t, "party.office.sentMatch");
  await show("match", ["NowTab"]);
  await app.tap(t("office.callName", { name: typed.office }));
  await app.wait(10_000);
  await app.tap(t("outcome.match"), "radio");
  await app.pick(t("editor.fields.goBy"), "2027-01-19");
  await app.returnAt("2027-01-15T10:00:00+09:00");
  await show("ask-date", save, sameAnimal);
  await show("editor-with-match", t("asks.date.cancel"), spoke);
  await show("ask-news", save);
  await show("sent-elsewhere", answer(t("matchStatus.sent")));
  await show("card-sent", sentCard);
  await app.tap(t("matchStatus.there"), "radio");
  await show(
    "new-office",
    save,
    ["ContactsTab"],
    t("contacts.add", { kind: welfare }),
  );
  await app.tap(t("outcome.match"), "radio");
  await app.pick(t("editor.fields.goBy"), "2027-01-15");
  await show("editor-outcome");
  await show("ask-animal", save);
  await show("ask-where", sameAnimal);
  await show(
    "saved-match",
    answer(startingWith(welfare)),
    startingWith(`${welfare}[,、]`),
    startingWith(t("call.edit")),
  );
  await show("card-warning", spoke);
  await show("delete-call", t("common.delete"));
  await app.tap(t("common.delete"));
  await show(
    "ask-here",
    ["NowTab"],
    card,
    answer(t("matchStatus.sent")),
    save,
    t("common.openContacts"),
    t("contacts.add", { kind: welfare }),
    spoke,
    save,
  );
  await show(
    "not-my-pet",
    answer(t("asks.here.isNot")),
    ["NowTab"],
    sentCard,
    answer(t("matchStatus.notMine")),
  );
  await show("taken-off", save);
  await app.leave();
  await app.returnAt("2027-01-15T21:00:00+09:00");
  await show("at-night");
}

async function tourSightings({ app, t, show, typed }) {
  const save = t("common.save");
  await app.wait(10_000);
  await app.tapFirst(t("sighting.log"));
  await show("new-sighting");
  await app.type(t("editor.fields.seenPlace"), typed.place);
  await app.type(t("party.person.name"), typed.witness);
  await app.tap(t("setup.ago.60"), "radio");
  await show("sighting", save);
  await show("sightings", new RegExp(`${typed.place}$`));
  await show("saved-sighting", startingWith(t("call.edit")));
  await app.tap(t("common.back"));
  await app.tap(t("contacts.add", { kind: t("kinds.other.title") }));
  await show("anyone-else-outcome", save);
  await show("sighting-error", answer(startingWith(t("outcome.sighting"))));
  for (const key of ["common.back", "form.discard.yes", "common.back"])
    await app.tap(t(key));
  await app.leave();
  await app.returnAt("2027-01-15T23:10:00+09:00");
  await show("late-at-night");
}

async function tourTools({ app, t, show }) {
  const back = t("common.back");
  await show("tools", ["ToolsTab"]);
  await show("guide", t("tools.guide"));
  await show("script", back, t("tools.script"));
  await show("profile", t("script.editDetails"));
  await show("unlock", back, ["NowTab"], t("now.petFound"));
  await show("checklist", t("unlock.buy"));
  await app.wait(10_000);
  await show("found", back);
  await show("still-searching", t("found.resume.label"));
  await show("missing-again", t("common.cancel"), t("found.again.label"));
  await show("new-search", t("found.again.yes"));
  await show("same-pet", t("common.save"));
  await app.tap(t("common.cancel"));
  await show("post", back, ["ToolsTab"], back, t("tools.post"));
  await app.type(t("draft.sections.contact"), "090-0123-4567 ☎");
  await app.tap(t("draft.save"));
  await show("poster", back, t("tools.poster"));
  await app.tap(back);
  await app.tap(t("pet.title"));
  await app.type(t("pet.fields.ownerContact"), "090-0123-0000");
  await app.wait(10_000);
  await show(
    "old-details",
    t("common.save"),
    t("tools.post"),
    t("draft.copyAll"),
  );
  await show("old-section", t("draft.stale.cancel"));
  await app.type(t("draft.sections.contact"), "090-0123-0000 ☎");
  await show("use-template", startingWith(t("draft.drop.label")));
  await app.tap(t("draft.drop.yes"));
  await show("settings", ["SettingsTab"]);
  await show("about", t("about.title"));
  await show("privacy", t("privacy.title"));
}

async function tourStart({ app, t, show }) {
  const back = t("common.back");
  await show("delete-all", back, back, t("settings.everything.label"));
  await app.tap(t("common.delete"));
  await app.wait(10_000);
  await show("welcome");
  await show("setup", t("welcome.start"));
  await app.pick(t("pet.fields.missingAt"), "2027-01-15T23:50");
  await show("setup-error", t("common.save"));
  await app.pick(t("pet.fields.missingAt"), "2027-01-15T20:30");
  await app.tap(t("species.cat"), "radio");
  await app.tap(t("common.save"));
  await app.tap(startingWith(t("tasks.1-describe.text")), "checkbox");
  await show("now", ["ContactsTab"], ["NowTab"]);
  await app.returnAt("2027-05-17T10:00:00+09:00");
  await app.wait(10_000);
  await show("months-later");
  await app.tap(
    new RegExp(`${t("now.editTime", { lead: "", duration: "" }).trim()}$`),
  );
  await app.tap(t("setup.ago.0"), "radio");
  await app.tap(t("species.dog"), "radio");
  await show("later-time", t("common.save"));
}

/**
 * Opens every screen, dialog and kind of error in turn, calling
 * `visit(name, page)` on each. `options` are `openSample`'s.
 */
async function tour(options, visit) {
  const tickedIds = ["police", "1-describe"];
  const app = await openSample({ tickedIds, ...options });
  const t = wordsIn(options.language ?? "en");
  // Taps the buttons in turn, an `answer`, or a tab given as [route].
  async function show(name, ...taps) {
    for (const tap of taps) {
      await (Array.isArray(tap)
        ? app.tap(t(`tabs.${tap[0]}`), "tab")
        : app.tap(tap.name ?? tap, tap.role));
    }
    // Long enough for the press to fade and a dialog to appear.
    await app.wait(400);
    await visit(name, app.page);
  }

  await show("after-24-hours");
  await show(
    "earlier-stage",
    t("now.position.earlier", { stage: t("stages.2.title") }),
  );
  await app.tap(t("now.backToCurrent"));
  for (const part of [
    tourLog,
    tourMatches,
    tourSightings,
    tourTools,
    tourStart,
  ])
    await part({ app, t, show, typed: TYPED[options.language ?? "en"] });

  const secondTab = await app.page.context().newPage();
  await secondTab.goto(app.origin);
  await secondTab.getByRole("button", { name: t("faults.tryAgain") }).waitFor();
  await visit("fault", secondTab);
}

/** What `inspect(page)` finds on every screen, each under the screen's name. */
async function findOnTour(options, inspect) {
  const found = [];
  await tour(options, async (name, page) => {
    found.push(...(await inspect(page)).map((fault) => `${name}: ${fault}`));
  });
  return found;
}

module.exports = { findOnTour, openSample, tour };
