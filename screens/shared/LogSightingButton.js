import { Button } from "../../components/Button";
import { t } from "../../helpers/wording/translate";

export const newSightingLink = () => ({
  to: "ContactEditor",
  params: { officeType: "other", outcome: "sighting" },
});

export function LogSightingButton() {
  return (
    <Button
      look="outlined"
      icon="visibility"
      label={t("sighting.log")}
      {...newSightingLink()}
    />
  );
}
