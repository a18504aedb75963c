import { Card } from "../../components/Card";
import { Note } from "../../components/Note";
import { Notices } from "../../components/Notices";
import { Page } from "../../components/Page";
import { Row } from "../../components/Row";
import { Detail, Heading } from "../../components/Text";
import { appVersion } from "../../device/app";
import { t } from "../../helpers/wording/translate";

export function About() {
  return (
    <Page title={t("about.title")}>
      <Heading>{t("app.name")}</Heading>
      <Detail>{t("about.version", { version: appVersion() })}</Detail>
      <Card>
        <Notices />
        <Note icon="schedule" text={t("notices.stages")} />
        <Note icon="phone-callback" text={t("notices.followUp")} />
        <Note icon="public" text={t("notices.region")} />
      </Card>
      <Card>
        <Note icon="lock" text={t("notices.privacy")} />
      </Card>
      <Row icon="privacy-tip" label={t("privacy.title")} to="Privacy" />
    </Page>
  );
}
