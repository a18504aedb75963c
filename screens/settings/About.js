import { Card } from "../../components/Card";
import { IconLine } from "../../components/IconLine";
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
        <IconLine icon="schedule">{t("notices.stages")}</IconLine>
        <IconLine icon="phone-callback">{t("notices.followUp")}</IconLine>
        <IconLine icon="public">{t("notices.region")}</IconLine>
      </Card>
      <Card>
        <IconLine icon="lock">{t("notices.privacy")}</IconLine>
      </Card>
      <Row icon="privacy-tip" label={t("privacy.title")} to="Privacy" />
    </Page>
  );
}
