import { Card } from "../../components/Card";
import { IconLine } from "../../components/IconLine";
import { Notices } from "../../components/Notices";
import { Page } from "../../components/Page";
import { Detail, Heading } from "../../components/Text";
import notices from "../../content/notices.json";
import { appVersion } from "../../device/app";

export function About() {
  return (
    <Page title="About" isReading>
      <Heading>Lost Pet Search</Heading>
      <Detail>{`Version ${appVersion()}`}</Detail>
      <Card>
        <Notices />
        <IconLine icon="schedule">{notices.stages}</IconLine>
        <IconLine icon="phone-callback">{notices.followUp}</IconLine>
        <IconLine icon="public">{notices.region}</IconLine>
      </Card>
      <Heading>Privacy</Heading>
      <Card>
        <IconLine icon="lock">{notices.privacy}</IconLine>
      </Card>
    </Page>
  );
}
