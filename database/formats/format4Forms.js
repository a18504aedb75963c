// A format 3 form held a name or number only once it was typed. Its release worked
// out what the field showed by the rules here, which must therefore stay as they are.
import { nameKey, numberKey } from "./format2Offices";
import { animalIdAt } from "./format4Entries";

const DETAILS = {
  officeName: { ofOffice: "name", ofPlan: "planName", keyOf: nameKey },
  phone: { ofOffice: "phone", ofPlan: "planPhone", keyOf: numberKey },
};
const NEW_OFFICE = { id: "new", name: "", phone: "" };

function isOnlyHolder(field, entry, entries) {
  const { ofPlan, keyOf } = DETAILS[field];
  const others = entries.filter(
    (e) => e !== entry && e.officeId === entry.officeId,
  );
  return ![...others.map((other) => other[field]), entry[ofPlan]].some(
    (held) => held && keyOf(held) === keyOf(entry[field]),
  );
}

/** An untyped field. A moved entry took along only what it alone had given. */
function filledIn(field, { office, entry, entries }) {
  const offices = office[DETAILS[field].ofOffice];
  if (entry?.officeId === office.id) return entry[field];
  if (offices || !entry?.[field]) return offices;
  const isOwn = field === "officeName" || entry.isOwnPhone;
  return isOwn && isOnlyHolder(field, entry, entries) ? entry[field] : "";
}

function upgradedAnimalId(animalId, { office, entry, entries }) {
  const isThere = entries.some(
    (e) => e.officeId === office.id && e.animalId === animalId,
  );
  if (isThere) return animalIdAt(office.id, animalId);
  return animalId === entry?.animalId
    ? animalIdAt(entry.officeId, animalId)
    : "new";
}

export function upgradedForm(form, { offices, entries }) {
  if (form.screen !== "ContactEditor") return null;
  const { typed, animalId, ...params } = form.params ?? {};
  const { isNameFresh, isPhoneFresh, ...values } = { ...typed, ...form.values };
  const entry = entries.find(({ id }) => id === (values.id ?? params.id));
  const cameFrom = entry?.officeId ?? params.officeId;
  const officeId = values.officeId ?? cameFrom;
  const office = offices.find(({ id }) => id === officeId) ?? NEW_OFFICE;
  const context = { office, entry, entries };
  // Picking another office put its name over a typed one.
  const isNameCovered = !isNameFresh && officeId !== cameFrom && office.name;
  // A half-typed or cleared date was "", and was saved as none.
  for (const name of ["goBy", "callAgainOn", "callOn"]) {
    if (values[name] === "") values[name] = null;
  }
  return {
    screen: form.screen,
    params,
    values: {
      ...values,
      officeName:
        (isNameCovered ? null : values.officeName) ??
        filledIn("officeName", context),
      phone: values.phone ?? filledIn("phone", context),
      ...(values.animalId && {
        animalId: upgradedAnimalId(values.animalId, context),
      }),
    },
  };
}
