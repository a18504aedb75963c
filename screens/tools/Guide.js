import { Card } from "../../components/Card";
import { SafetyNotice } from "../../components/Notices";
import { Page } from "../../components/Page";
import { Heading, Text } from "../../components/Text";
import steps from "../../content/guide.json";

export function Guide() {
  return (
    <Page title="First-steps guide" pinned={<SafetyNotice />} isReading>
      {steps.map(({ text, how }, index) => (
        <Card key={text}>
          <Heading kind="title">{`${index + 1}. ${text}`}</Heading>
          <Text ink="onSurfaceVariant">{how}</Text>
        </Card>
      ))}
    </Page>
  );
}
