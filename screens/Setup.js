import { useState } from "react";
import { useSelector } from "react-redux";
import { Choices } from "../components/ChoiceField";
import { Notices } from "../components/Notices";
import { Detail } from "../components/Text";
import { currentTime } from "../device/clock";
import { MINUTE_MS } from "../helpers/timeline/stages";
import { labelsOf, t } from "../helpers/wording/translate";
import { selectNow } from "../redux/clock";
import { selectHasCase } from "../redux/search";
import { FormPage } from "./forms/FormPage";
import { MissingSinceField, PetFields } from "./forms/PetFields";
import { usePetForm } from "./forms/usePetForm";
import { NewSearchButton } from "./shared/NewSearchButton";

const MINUTES_AGO = [0, 30, 60, 180];
// A choice shows as chosen only while it is still about true.
const LEEWAY_MS = 3 * MINUTE_MS;

function QuickTimes({ form }) {
  const elapsed = useSelector(selectNow) - Date.parse(form.values.missingAt);
  const isTrue = (minutes) =>
    Math.abs(elapsed - minutes * MINUTE_MS) < LEEWAY_MS;
  const pick = (minutes) =>
    form.change({
      missingAt: new Date(currentTime() - minutes * MINUTE_MS).toISOString(),
    });

  return (
    <Choices
      label={t("setup.howLongAgo")}
      options={labelsOf("setup.ago", MINUTES_AGO)}
      value={MINUTES_AGO.find(isTrue)?.toString()}
      onChange={pick}
      least="40%"
    />
  );
}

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
      <MissingSinceField form={form} footer={<QuickTimes form={form} />} />
      <PetFields form={form} names={["species", "name"]} />
      {isCorrecting && <NewSearchButton form={form} />}
      <Notices />
    </FormPage>
  );
}
