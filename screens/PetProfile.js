import { Button } from "../components/Button";
import { ChoiceField } from "../components/ChoiceField";
import { Detail } from "../components/Text";
import choices from "../content/choices.json";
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
    <FormPage title="Pet profile" form={form} onSave={save}>
      <Detail>These details fill your phone script. Skip any you like.</Detail>
      <MissingSinceField form={form} />
      <PetTextField
        form={form}
        name="lostPlace"
        icon="place"
        label="Lost place"
        placeholder="A park, station or street"
      />
      <SpeciesAndNameFields form={form} />
      <PetTextField form={form} name="breed" icon="category" label="Breed" />
      <PetTextField
        form={form}
        name="coatColour"
        icon="palette"
        label="Coat colour"
      />
      <ChoiceField
        icon="straighten"
        label="Size"
        options={choices.size}
        {...form.field("size")}
      />
      <PetTextField
        form={form}
        name="marks"
        icon="star"
        label="Distinguishing marks"
        placeholder="Sex, age, ears, tail, patches"
      />
      <PetTextField
        form={form}
        name="idInfo"
        icon="memory"
        label="Collar or microchip"
        autoCorrect={false}
      />
      <PetTextField
        form={form}
        name="ownerContact"
        icon="person"
        label="Your contact details"
        placeholder="Who to ring, and the number"
      />
      <Button look="filled" label="Done" onPress={save} />
    </FormPage>
  );
}
