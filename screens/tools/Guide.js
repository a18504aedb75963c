import { Card } from "../../components/Card";
import { SafetyNotice } from "../../components/Notices";
import { Page } from "../../components/Page";
import { Heading, Text } from "../../components/Text";
import steps from "../../content/guide.json";
import { t } from "../../helpers/wording/translate";

export function Guide() {
  return (
    <Page title={t("tools.guide")} pinned={<SafetyNotice />} isReading>
      {steps.map((id, index) => (
        <Card key={id}>
          <Heading variant="title">
            {`${index + 1}. ${t(`guide.${id}.text`)}`}
          </Heading>
          <Text ink="onSurfaceVariant">{t(`guide.${id}.how`)}</Text>
        </Card>
      ))}
    </Page>
  );
}
