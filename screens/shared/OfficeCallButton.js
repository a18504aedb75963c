import { Button } from "../../components/Button";
import { officeOrKindTitle } from "../../helpers/log/logWording";
import { t } from "../../helpers/wording/translate";

/** Opens a new call to the office. It dials from there, so none goes unlogged. */
export function OfficeCallButton({
  office,
  dials = Boolean(office.phone),
  ...props
}) {
  const { id: officeId, officeType } = office;
  const name = officeOrKindTitle(office);
  return (
    <Button
      icon={dials ? "call" : "edit"}
      label={t(dials ? "office.call" : "office.log")}
      aria-label={t(dials ? "office.callName" : "office.logName", { name })}
      to="ContactEditor"
      params={{ officeType, officeId, dials }}
      {...props}
    />
  );
}
