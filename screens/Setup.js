import { useState } from "react";
import { useSelector } from "react-redux";
import { Notices } from "../components/Notices";
import { Detail } from "../components/Text";
import { t } from "../helpers/wording/translate";
import { selectHasCase } from "../redux/search";
import { FormPage } from "./forms/FormPage";
import { MissingSinceField, PetFields } from "./forms/PetFields";
import { QuickTimes } from "./forms/QuickTimes";
import { usePetForm } from "./forms/usePetForm";
import { NewSearchButton } from "./shared/NewSearchButton";

export function Setup() {
  const { form, save, isNewSearch } = usePetForm();
  // As it was on opening, so that saving the first search does not change the page.
  const [hadCase] = useState(useSelector(selectHasCase));
  const isCorrecting = hadCase && !isNewSearch;
  const title = isCorrecting ? "setup.correctTitle" : "setup.title";
  return (
    <FormPage
      title={t(isNewSearch ? "setup.newTitle" : title)}
      form={form}
      onSave={save}
      endLabel={t("setup.continue")}
    >
      <Detail>{t(isNewSearch ? "setup.newIntro" : "setup.intro")}</Detail>
      <MissingSinceField
        form={form}
        footer={<QuickTimes {...form.field("missingAt")} />}
      />
      <PetFields form={form} names={["species", "name"]} />
      {isCorrecting && <NewSearchButton form={form} />}
      <Notices />
    </FormPage>
  );
}
