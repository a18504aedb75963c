// Drafts and unsaved forms, from format 2.
import { parseObject } from "./frozen";

const DATE_FIELDS = { match: "goBy", notCalled: "callOn" };

/** Format 2 did not keep an edit's language, so it is taken to be today's. */
export function withLanguage(edits, language) {
  const upgraded = { ...edits };
  for (const [name, basis] of Object.entries(upgraded)) {
    if (!name.endsWith("Basis") || !basis) continue;
    upgraded[name] = JSON.stringify({ language, ...parseObject(basis) });
  }
  return upgraded;
}

export function upgradedForm(form, { offices, entries, language }) {
  if (form.screen === "Post" || form.screen === "Poster") {
    return { ...form, values: withLanguage(form.values, language) };
  }
  if (form.screen !== "ContactEditor") return null;
  // What `typed` began the form with is in its values too.
  const { typed, ...params } = form.params ?? {};
  const { nextDay, ...values } = form.values ?? {};
  const entry = entries.find(({ id }) => id === (values.id ?? params.id));
  const office = offices.find(
    ({ id }) => id === (values.officeId ?? params.officeId),
  );
  const filled = entry ?? {
    officeName: office?.name ?? "",
    phone: office?.phone ?? "",
  };
  const ifTyped = (field) =>
    values[field] === filled[field] ? null : values[field];
  // A new call began as "spoke", which nobody chose.
  const isNewCall = !entry || entry.outcome === "notCalled";
  return {
    screen: form.screen,
    params,
    values: {
      ...values,
      officeName: ifTyped("officeName"),
      phone: ifTyped("phone"),
      isNameFresh: true,
      isPhoneFresh: true,
      ...(isNewCall && values.outcome === "spoke" && { outcome: null }),
      [DATE_FIELDS[values.outcome] ?? "callAgainOn"]: nextDay,
    },
  };
}
