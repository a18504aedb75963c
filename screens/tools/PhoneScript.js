import { Card } from "../../components/Card";
import { IconLine } from "../../components/IconLine";
import { Page } from "../../components/Page";
import { t } from "../../helpers/wording/translate";
import { ReadAloud } from "../shared/ReadAloud";
import { ScriptLanguageChoice } from "../shared/ScriptLanguage";

export function PhoneScript() {
  return (
    <Page title={t("tools.script")}>
      <IconLine icon="info" ink="primary">
        {t("script.readAloud")}
      </IconLine>
      <ScriptLanguageChoice />
      <Card>
        <ReadAloud />
      </Card>
    </Page>
  );
}
