import { ChoiceField } from "../../components/ChoiceField";
import { DateField } from "../../components/DateField";
import { TextField } from "../../components/TextField";
import { PET_RULES, SIZES, SPECIES } from "../../helpers/timeline/petForm";
import { labelsOf, t } from "../../helpers/wording/translate";
import { useMissingAgain } from "../shared/useMissingAgain";

const FIELDS = {
  lostPlace: { icon: "place", hasHint: true },
  species: { icon: "pets", choices: SPECIES },
  name: { icon: "label", keyboard: "name" },
  breed: { icon: "category" },
  coatColour: { icon: "palette" },
  size: { icon: "straighten", choices: SIZES },
  marks: { icon: "star", hasHint: true },
  idInfo: { icon: "memory", keyboard: "code" },
  ownerContact: { icon: "person", hasHint: true },
};

/** The pet's fields that are named, or all of them. */
export function PetFields({ form, names = Object.keys(FIELDS) }) {
  return names.map((name) => {
    const { choices, hasHint, ...looks } = FIELDS[name];
    const field = {
      label: t(`pet.fields.${name}`),
      ...looks,
      ...form.field(name),
    };
    const placeholder = hasHint && t(`pet.hints.${name}`);
    return choices ? (
      <ChoiceField
        key={name}
        isOptional
        options={labelsOf(name, choices)}
        {...field}
      />
    ) : (
      <TextField
        key={name}
        rule={PET_RULES[name]}
        lines={2}
        {...{ placeholder, ...field }}
      />
    );
  });
}

export function MissingSinceField({ form, footer }) {
  const missingAgain = useMissingAgain();
  const field = form.field("missingAt");
  return (
    <DateField
      mode="datetime"
      icon="schedule"
      label={t("pet.fields.missingAt")}
      startAt={form.baseline.missingAt}
      onOffer={(change) => (change ? form.change(change) : missingAgain(form))}
      footer={footer}
      {...field}
    />
  );
}
