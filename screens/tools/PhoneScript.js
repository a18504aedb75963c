import { useSelector } from "react-redux";
import { Card } from "../../components/Card";
import { Note } from "../../components/Note";
import { Page } from "../../components/Page";
import { t } from "../../helpers/wording/translate";
import { selectIsFound } from "../../redux/search";
import { ReadAloud } from "../shared/ReadAloud";
import { ScriptLanguageChoice } from "../shared/ScriptLanguage";

export function PhoneScript() {
  const isFound = useSelector(selectIsFound);
  return (
    <Page title={t("tools.script")}>
      <Note tone="lead" text={t("script.readAloud")} />
      <ScriptLanguageChoice />
      <Card>
        <ReadAloud call={isFound && { purpose: "found" }} />
      </Card>
    </Page>
  );
}
