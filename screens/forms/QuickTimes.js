import { useSelector } from "react-redux";
import { Choices } from "../../components/ChoiceField";
import { currentTime } from "../../device/clock";
import { MINUTE_MS } from "../../helpers/timeline/stages";
import { labelsOf, t } from "../../helpers/wording/translate";
import { selectNow } from "../../redux/clock";

const MINUTES_AGO = [0, 30, 60, 180];
// A choice shows as chosen only while it is still about true.
const LEEWAY_MS = 3 * MINUTE_MS;

/** One-tap choices for a field that holds a recent instant. */
export function QuickTimes({ value, onChange }) {
  const elapsed = useSelector(selectNow) - Date.parse(value);
  const isTrue = (minutes) =>
    Math.abs(elapsed - minutes * MINUTE_MS) < LEEWAY_MS;
  const pick = (minutes) =>
    onChange(new Date(currentTime() - minutes * MINUTE_MS).toISOString());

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
