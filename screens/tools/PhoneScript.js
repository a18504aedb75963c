import { Card } from "../../components/Card";
import { IconLine } from "../../components/IconLine";
import { Page } from "../../components/Page";
import { Script } from "./Script";

export function PhoneScript() {
  return (
    <Page title="Phone script">
      <IconLine icon="info" ink="primary">
        Read this aloud on each call. A long press copies it.
      </IconLine>
      <Card>
        <Script />
      </Card>
    </Page>
  );
}
