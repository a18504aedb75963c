import { Button } from "../../components/Button";
import { IconLine } from "../../components/IconLine";
import { TextField } from "../../components/TextField";
import { Wrap } from "../../components/Wrap";
import { draftText } from "../../helpers/drafts";
import { t } from "../../helpers/language";
import { FormPage } from "../forms/FormPage";
import { copyWithToast } from "../shared/copyWithToast";
import { ScriptLanguageChoice } from "../shared/ScriptLanguage";

const ICONS = {
  headline: "title",
  when: "schedule",
  where: "place",
  description: "notes",
  contact: "person",
};

function StaleNotice({ draft, name }) {
  const section = t(`draft.sections.${name}`);
  return (
    <>
      <IconLine icon="warning" variant="strong" ink="tertiary">
        {t("draft.stale.notice")}
      </IconLine>
      <Wrap>
        <Button
          label={t("draft.stale.update", { section })}
          onPress={() => draft.update(name)}
        />
        <Button
          look="plain"
          label={t("draft.stale.keep")}
          accessibilityHint={section}
          onPress={() => draft.keep(name)}
        />
      </Wrap>
    </>
  );
}

/** The editor that the post and the poster share. */
export function DraftPage({ title, draft, afterHeadline, children }) {
  const { form, sections, stale } = draft;
  const [headline, ...others] = Object.entries(sections).map(([name, text]) => (
    <TextField
      key={name}
      icon={ICONS[name]}
      label={t(`draft.sections.${name}`)}
      rule={draft.rules[name]}
      lines={name === "description" ? 7 : 2}
      language={draft.language}
      {...form.field(name)}
      value={text}
      onChange={(typed) => draft.edit(name, typed)}
      footer={stale.includes(name) && <StaleNotice {...{ draft, name }} />}
    />
  ));

  async function copyAll() {
    if (await draft.confirmFacts()) await copyWithToast(draftText(sections));
  }

  return (
    <FormPage
      title={title}
      form={form}
      saveLabel={t("draft.save")}
      onSave={draft.save}
    >
      <IconLine icon="privacy-tip" ink="primary">
        {t("notices.publishing")}
      </IconLine>
      <ScriptLanguageChoice />
      {headline}
      {afterHeadline}
      {others}
      {!sections.contact.trim() && (
        <IconLine icon="warning" variant="strong" ink="tertiary">
          {t("draft.noContact")}
        </IconLine>
      )}
      {children}
      <Button
        icon="content-copy"
        label={t("draft.copyAll")}
        onPress={copyAll}
      />
      <Button
        look="plain"
        label={t("draft.reset.label")}
        onPress={draft.reset}
      />
    </FormPage>
  );
}
