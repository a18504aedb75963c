import { useState } from "react";
import { Button } from "../components/Button";
import { Choices } from "../components/ChoiceField";
import { Notices } from "../components/Notices";
import { Detail } from "../components/Text";
import { currentTime } from "../device/clock";
import { labelsOf, t } from "../helpers/language";
import { MINUTE_MS } from "../helpers/stages";
import { FormPage } from "./forms/FormPage";
import { MissingSinceField, SpeciesAndNameFields } from "./forms/PetFields";
import { usePetForm } from "./forms/usePetForm";

const MINUTES_AGO = [0, 30, 60, 180];

function QuickTimes({ form }) {
  const [picked, setPicked] = useState({});

  function pick(minutes) {
    const time = currentTime() - minutes * MINUTE_MS;
    const missingAt = new Date(time).toISOString();
    setPicked({ [missingAt]: minutes });
    form.change({ missingAt });
  }

  return (
    <Choices
      label={t("setup.howLongAgo")}
      options={labelsOf("setup.ago", MINUTES_AGO)}
      value={picked[form.values.missingAt]}
      onChange={pick}
      least="40%"
    />
  );
}

export function Setup() {
  const { form, save, isRestarting } = usePetForm();
  return (
    <FormPage
      title={t(isRestarting ? "setup.newTitle" : "setup.title")}
      form={form}
      onSave={save}
    >
      <Detail>{t(isRestarting ? "setup.newIntro" : "setup.intro")}</Detail>
      <MissingSinceField form={form} footer={<QuickTimes form={form} />} />
      <SpeciesAndNameFields form={form} />
      <Notices />
      <Button look="filled" label={t("setup.continue")} onPress={save} />
    </FormPage>
  );
}
