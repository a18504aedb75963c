import { t } from "../helpers/wording/translate";
import { Button } from "./Button";
import { DateField } from "./DateField";
import { Note } from "./Note";

/** A day that starts empty and can be emptied again. `hintFor(day)` may remark on it. */
export function OptionalDateField({ hintFor, children, ...field }) {
  const { value, label, onChange } = field;
  const hint = Boolean(value) && hintFor(value);
  return (
    <DateField
      isOptional
      mode="date"
      {...field}
      footer={
        <>
          {hint && <Note tone="hint" text={hint} />}
          {children}
          {value !== null && (
            <Button
              look="plain"
              label={t("date.remove")}
              accessibilityHint={label}
              onPress={() => onChange(null)}
            />
          )}
        </>
      }
    />
  );
}
