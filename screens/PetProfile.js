import { Detail } from "../components/Text";
import { t } from "../helpers/wording/translate";
import { FormPage } from "./forms/FormPage";
import { MissingSinceField, PetFields } from "./forms/PetFields";
import { usePetForm } from "./forms/usePetForm";

export function PetProfile() {
  const { form, save } = usePetForm();
  return (
    <FormPage
      title={t("pet.title")}
      form={form}
      onSave={save}
      endLabel={t("common.done")}
    >
      <Detail>{t("pet.intro")}</Detail>
      <MissingSinceField form={form} />
      <PetFields form={form} />
    </FormPage>
  );
}
