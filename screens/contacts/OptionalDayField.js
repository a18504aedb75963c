import { useSelector } from "react-redux";
import { OptionalDateField } from "../../components/OptionalDateField";
import { closedDayHint } from "../../helpers/log/logWording";
import { selectCircumstances } from "../../redux/followUp";

/** A day on which to ring or visit an office of this kind. */
export function OptionalDayField({ officeType, startAt, ...field }) {
  const { today, inJapan } = useSelector(selectCircumstances);
  return (
    <OptionalDateField
      startAt={startAt || today}
      hintFor={(day) => closedDayHint({ officeType }, day, inJapan)}
      {...field}
    />
  );
}
