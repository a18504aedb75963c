import { useState } from "react";
import { Button } from "../components/Button";
import { Choices } from "../components/ChoiceField";
import { Notices } from "../components/Notices";
import { Detail } from "../components/Text";
import { currentTime } from "../device/clock";
import { MINUTE_MS } from "../helpers/stages";
import { FormPage } from "./forms/FormPage";
import { MissingSinceField, SpeciesAndNameFields } from "./forms/PetFields";
import { usePetForm } from "./forms/usePetForm";

const MINUTES_AGO = {
  0: "Just now",
  30: "30 min ago",
  60: "1 h ago",
  180: "3 h ago",
};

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
      label="How long ago"
      options={MINUTES_AGO}
      value={picked[form.values.missingAt]}
      onChange={pick}
      minWidth="40%"
    />
  );
}

export function Setup() {
  const { form, save } = usePetForm();
  return (
    <FormPage title="Setup" form={form} onSave={save}>
      <Detail>
        When did you notice that your pet was missing? A rough time is enough,
        and the rest can wait.
      </Detail>
      <MissingSinceField form={form} footer={<QuickTimes form={form} />} />
      <SpeciesAndNameFields form={form} />
      <Notices />
      <Button look="filled" label="Continue" onPress={save} />
    </FormPage>
  );
}
