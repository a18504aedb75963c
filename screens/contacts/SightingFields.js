import { DateField } from "../../components/DateField";
import { TextField } from "../../components/TextField";
import { currentInstant } from "../../device/clock";
import { ENTRY_FIELDS } from "../../helpers/log/entryFields";
import { t } from "../../helpers/wording/translate";
import { QuickTimes } from "../forms/QuickTimes";
import { labelledField } from "./labelledField";

export function SightingFields({ form, startsTyping }) {
  const seenAt = labelledField(form, "seenAt");
  return (
    <>
      <TextField
        icon="place"
        placeholder={t("sighting.placeHint")}
        rule={ENTRY_FIELDS.seenPlace}
        autoFocus={startsTyping}
        {...labelledField(form, "seenPlace")}
      />
      <DateField
        mode="datetime"
        icon="schedule"
        startAt={currentInstant()}
        onOffer={form.change}
        footer={<QuickTimes {...seenAt} />}
        {...seenAt}
      />
    </>
  );
}
