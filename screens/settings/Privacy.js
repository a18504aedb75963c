import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Page } from "../../components/Page";
import { Heading, Text } from "../../components/Text";
import { showToast } from "../../components/Toasts";
import sections from "../../content/privacy.json";
import { openLink, privacyPolicyUrl } from "../../device/app";
import { t } from "../../helpers/wording/translate";

/** The policy that PRIVACY.md is written from, so it needs no connection. */
export function Privacy() {
  const url = privacyPolicyUrl();
  const openOnline = () =>
    openLink(url).catch(() => showToast(t("privacy.notOpened")));
  return (
    <Page title={t("privacy.title")} isReading>
      <Text>{t("privacy.summary")}</Text>
      {Object.entries(sections).map(([section, paragraphs]) => (
        <Card key={section}>
          <Heading variant="title">{t(`privacy.${section}.title`)}</Heading>
          {paragraphs.map((id) => (
            <Text key={id} ink="onSurfaceVariant">
              {t(`privacy.${section}.${id}`)}
            </Text>
          ))}
        </Card>
      ))}
      {url && (
        <Button
          look="outlined"
          icon="open-in-new"
          label={t("privacy.online")}
          onPress={openOnline}
        />
      )}
    </Page>
  );
}
