import { useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { DateField } from "../../components/DateField";
import { Note } from "../../components/Note";
import { isAnyoneElse } from "../../helpers/log/entries";
import { isClosedDay } from "../../helpers/log/officeHours";
import { t } from "../../helpers/wording/translate";
import { selectCircumstances } from "../../redux/followUp";

/** A day on which to ring or visit, which starts empty and can be emptied again. */
export function OptionalDayField({ officeType, startAt, children, ...field }) {
  const { today, inJapan } = useSelector(selectCircumstances);
  const { value, label, onChange } = field;
  const isClosed =
    Boolean(value) &&
    !isAnyoneElse({ officeType }) &&
    isClosedDay(value, inJapan);
  return (
    <DateField
      isOptional
      mode="date"
      startAt={startAt || today}
      {...field}
      footer={
        <>
          {isClosed && <Note tone="hint" text={t("editor.usuallyClosed")} />}
          {children}
          {value !== null && (
            <Button
              look="plain"
              label={t("editor.noDay")}
              accessibilityHint={label}
              onPress={() => onChange(null)}
            />
          )}
        </>
      }
    />
  );
}
