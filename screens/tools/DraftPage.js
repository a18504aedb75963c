import { Button } from "../../components/Button";
import { Note } from "../../components/Note";
import { TextField } from "../../components/TextField";
import { showToast } from "../../components/Toasts";
import { Wrap } from "../../components/Wrap";
import {
  draftText,
  editSection,
  keepSection,
} from "../../helpers/drafts/sections";
import { joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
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

function StaleNotice({ draft: { form, source, stale, dropWording }, name }) {
  const section = t(`draft.sections.${name}`);
  const notice = stale[name].includes("unknown")
    ? t("draft.stale.unknown")
    : t("draft.stale.notice", {
        fields: joinParts(stale[name].map((field) => t(`pet.fields.${field}`))),
      });
  return (
    <>
      <Note tone="warning" text={notice} />
      <Wrap>
        <Button
          look="outlined"
          label={t("draft.stale.keep")}
          accessibilityHint={section}
          onPress={() => form.change(keepSection(source, name))}
        />
        <Button
          look="outlined"
          label={t("draft.drop.label")}
          aria-label={joinParts([t("draft.drop.label"), section])}
          onPress={() => dropWording(name)}
        />
      </Wrap>
    </>
  );
}

/** The editor that the post and the poster share. */
export function DraftPage({ title, draft, afterHeadline, children }) {
  const { form, source, sections, stale } = draft;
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
      onChange={(typed) =>
        form.change((edits) => editSection(source, edits, name, typed))
      }
      footer={stale[name] && <StaleNotice {...{ draft, name }} />}
    />
  ));

  async function copyAll() {
    const text = draftText(sections);
    if (!text) return showToast(t("draft.nothingToCopy"));
    if (await draft.confirmFacts()) await copyWithToast(text);
  }

  return (
    <FormPage
      title={title}
      form={form}
      saveLabel={t("draft.save")}
      onSave={async () => (await draft.save()) && showToast(t("draft.saved"))}
    >
      <Note icon="privacy-tip" tone="lead" text={t("notices.publishing")} />
      <ScriptLanguageChoice />
      {headline}
      {afterHeadline}
      {others}
      {!sections.contact.trim() && (
        <Note tone="warning" text={t("draft.noContact")} />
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
