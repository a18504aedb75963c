import { Button } from "../components/Button";
import { ChoiceField } from "../components/ChoiceField";
import { Detail } from "../components/Text";
import { SIZES } from "../helpers/timeline/petForm";
import { labelsOf, t } from "../helpers/wording/translate";
import { FormPage } from "./forms/FormPage";
import {
  MissingSinceField,
  PetTextField,
  SpeciesAndNameFields,
} from "./forms/PetFields";
import { usePetForm } from "./forms/usePetForm";

export function PetProfile() {
  const { form, save } = usePetForm();
  return (
    <FormPage title={t("pet.title")} form={form} onSave={save}>
      <Detail>{t("pet.intro")}</Detail>
      <MissingSinceField form={form} />
      <PetTextField
        form={form}
        name="lostPlace"
        icon="place"
        placeholder={t("pet.hints.lostPlace")}
      />
      <SpeciesAndNameFields form={form} />
      <PetTextField form={form} name="breed" icon="category" />
      <PetTextField form={form} name="coatColour" icon="palette" />
      <ChoiceField
        icon="straighten"
        isOptional
        label={t("pet.fields.size")}
        options={labelsOf("size", SIZES)}
        {...form.field("size")}
      />
      <PetTextField
        form={form}
        name="marks"
        icon="star"
        placeholder={t("pet.hints.marks")}
      />
      <PetTextField
        form={form}
        name="idInfo"
        icon="memory"
        autoCorrect={false}
      />
      <PetTextField
        form={form}
        name="ownerContact"
        icon="person"
        placeholder={t("pet.hints.ownerContact")}
      />
      <Button look="filled" label={t("common.done")} onPress={save} />
    </FormPage>
  );
}
