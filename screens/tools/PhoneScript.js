import { Card } from "../../components/Card";
import { Note } from "../../components/Note";
import { Page } from "../../components/Page";
import { t } from "../../helpers/wording/translate";
import { ReadAloud } from "../shared/ReadAloud";
import { ScriptLanguageChoice } from "../shared/ScriptLanguage";

export function PhoneScript() {
  return (
    <Page title={t("tools.script")}>
      <Note tone="lead" text={t("script.readAloud")} />
      <ScriptLanguageChoice />
      <Card>
        <ReadAloud />
      </Card>
    </Page>
  );
}
