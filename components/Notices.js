import { t } from "../helpers/wording/translate";
import { Note } from "./Note";

export function SafetyNotice() {
  return <Note icon="warning" tone="lead" text={t("notices.safety")} />;
}

export function Notices() {
  return (
    <>
      <SafetyNotice />
      <Note text={t("notices.noGuarantee")} />
    </>
  );
}
