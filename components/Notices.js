import { t } from "../helpers/wording/translate";
import { IconLine } from "./IconLine";

export function SafetyNotice() {
  return (
    <IconLine icon="warning" ink="primary">
      {t("notices.safety")}
    </IconLine>
  );
}

export function Notices() {
  return (
    <>
      <SafetyNotice />
      <IconLine icon="info">{t("notices.noGuarantee")}</IconLine>
    </>
  );
}
