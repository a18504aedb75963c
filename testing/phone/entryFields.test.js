import { ENTRY_FIELDS } from "../../helpers/log/entryFields";
import { hasField, OUTCOMES } from "../../helpers/log/outcomes";
import { t } from "../../helpers/wording/translate";
import { logCall, openTab, startSearch, tapAll } from "../owner";

const typed = (text) => ({
  give: (app, label) => app.type(label, text),
  expectGiven: (app, label) => app.expectValue(label, text),
});
const picked = (day) => ({
  give: (app, label) => app.pick(label, day),
  expectGiven: (app, label) => app.expectDay(label, day),
});
const chosen = (name) => ({
  give: (app) => app.tap(name, "radio"),
  expectGiven: (app) => app.expectControl("radio", name, { checked: true }),
});

const SAMPLES = {
  text: typed("見本 'sample'"),
  phone: typed("03-0123-4567"),
  callDay: picked("2027-01-11"),
  laterDay: picked("2027-01-20"),
  seenTime: picked("2027-01-12T15:00"),
  outcome: chosen("No answer"),
  id: chosen(/^Same animal/),
};

test.each(Object.entries(ENTRY_FIELDS))(
  "the declared field %s survives Save and a relaunch",
  async (name, { kind }) => {
    const label = t(`editor.fields.${name}`);
    const outcome = OUTCOMES.find((each) => hasField({ outcome: each }, name));
    const app = await startSearch({ since: "2027-01-12T14:00" });
    const isSighting = outcome === "sighting";
    const row = isSighting ? "Anyone else" : "Police";
    await logCall(app, row, {
      outcome: t(`outcome.${outcome}`),
      [isSighting ? "Name" : "Office name"]: "Kita",
      ...(isSighting && { Where: "Park" }),
    });
    // An animal that the call can be linked to.
    await logCall(app, "Animal welfare centre", {
      outcome: "Possible match",
      answers: outcome === "match" ? ["Another animal"] : [],
    });
    const openCall = () => tapAll(app, new RegExp(`^${row}`), /^Edit call/);
    await openCall();

    await SAMPLES[kind].give(app, label);
    await app.restart();
    await SAMPLES[kind].expectGiven(app, label);
    await app.tap("Save");
    await app.restart();
    await openTab(app, "Contacts");
    await openCall();
    await SAMPLES[kind].expectGiven(app, label);
  },
);
