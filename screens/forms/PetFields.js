import { ChoiceField } from "../../components/ChoiceField";
import { DateField } from "../../components/DateField";
import { TextField } from "../../components/TextField";
import choices from "../../content/choices.json";
import { PET_RULES } from "../../helpers/petForm";

export function PetTextField({ form, name, ...props }) {
  return (
    <TextField
      rule={PET_RULES[name]}
      lines={2}
      {...form.field(name)}
      {...props}
    />
  );
}

export function MissingSinceField({ form, footer }) {
  return (
    <DateField
      mode="datetime"
      icon="schedule"
      label="Missing since"
      footer={footer}
      {...form.field("missingAt")}
    />
  );
}

export function SpeciesAndNameFields({ form }) {
  return (
    <>
      <ChoiceField
        icon="pets"
        label="Species"
        options={choices.species}
        {...form.field("species")}
      />
      <PetTextField
        form={form}
        name="name"
        icon="label"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  );
}
