import { Button } from "../../components/Button";
import { DateField } from "../../components/DateField";
import { Note } from "../../components/Note";
import { suggestedDay } from "../../helpers/log/contactForm";
import { isClosedDay } from "../../helpers/log/officeHours";
import { isMatch, meaningOf } from "../../helpers/log/outcomes";
import { t } from "../../helpers/wording/translate";

/** The date that the outcome calls for. It follows the rule until it is set. */
export function NextDayField({ form, draft, office }) {
  const { values, today, inJapan, isFound } = draft;
  const name = meaningOf(values).date;
  if (!name || isFound) return null;
  const suggested = suggestedDay(draft, office);
  const day = values[name] ?? suggested;
  const isClosed = Boolean(values[name]) && isClosedDay(day, inJapan);
  return (
    <DateField
      key={name}
      mode="date"
      icon={isMatch(values) ? "directions-walk" : "phone-callback"}
      label={t(`editor.fields.${name}`)}
      startAt={today}
      {...form.field(name)}
      value={day}
      footer={
        <>
          {isClosed && <Note tone="hint" text={t("editor.usuallyClosed")} />}
          {values[name] !== null && (
            <Button
              look="plain"
              label={t(suggested ? "editor.usualDay" : "editor.noDay")}
              onPress={() => form.change({ [name]: null })}
            />
          )}
        </>
      }
    />
  );
}
