import { Button } from "../../components/Button";
import { ChoiceField } from "../../components/ChoiceField";
import { DateField } from "../../components/DateField";
import { TextField } from "../../components/TextField";
import {
  changesFrom,
  checkTexts,
  gatherChecks,
} from "../../helpers/forms/checks";
import { PET_RULES, SPECIES } from "../../helpers/timeline/petForm";
import { labelsOf, t } from "../../helpers/wording/translate";
import { useMissingAgain } from "../shared/useMissingAgain";

export function PetTextField({ form, name, ...props }) {
  return (
    <TextField
      label={t(`pet.fields.${name}`)}
      rule={PET_RULES[name]}
      lines={2}
      {...form.field(name)}
      {...props}
    />
  );
}

// What was typed goes along, except text that Setup could not show an error for.
function MissingAgainOffer({ form: { values, saved } }) {
  const missingAgain = useMissingAgain();
  function start() {
    const { missingAt, species, size } = values;
    const { clean } = gatherChecks(checkTexts(values, PET_RULES));
    missingAgain(changesFrom(saved, { ...clean, missingAt, species, size }));
  }
  return <Button label={t("found.again.label")} onPress={start} />;
}

export function MissingSinceField({ form, footer }) {
  const field = form.field("missingAt");
  return (
    <DateField
      mode="datetime"
      icon="schedule"
      label={t("pet.fields.missingAt")}
      startAt={form.saved.missingAt}
      footer={
        <>
          {field.error?.isAfterFound && <MissingAgainOffer form={form} />}
          {footer}
        </>
      }
      {...field}
    />
  );
}

export function SpeciesAndNameFields({ form }) {
  return (
    <>
      <ChoiceField
        isOptional
        icon="pets"
        label={t("pet.fields.species")}
        options={labelsOf("species", SPECIES)}
        {...form.field("species")}
      />
      <PetTextField
        form={form}
        name="name"
        icon="label"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  );
}
