import { Button } from "../../components/Button";
import { IconLine } from "../../components/IconLine";
import { TextField } from "../../components/TextField";
import notices from "../../content/notices.json";
import { draftText, ruleOfSection } from "../../helpers/drafts";
import { capitalise } from "../../helpers/wording";
import { copyWithToast } from "../copyWithToast";
import { FormPage } from "../forms/FormPage";

const ICONS = {
  headline: "title",
  when: "schedule",
  where: "place",
  description: "notes",
  contact: "person",
};

/** The editor that the post and the poster share. */
export function DraftPage({ title, draft, afterHeadline, children }) {
  const { form, sections, edit, save, reset } = draft;
  const [headline, ...others] = Object.entries(sections).map(([name, text]) => (
    <TextField
      key={name}
      icon={ICONS[name]}
      label={capitalise(name)}
      rule={ruleOfSection(name)}
      lines={name === "description" ? 7 : 2}
      {...form.field(name)}
      value={text}
      onChange={(typed) => edit(name, typed)}
    />
  ));

  return (
    <FormPage title={title} form={form} saveLabel="Save draft" onSave={save}>
      <IconLine icon="privacy-tip" ink="primary">
        {notices.publishing}
      </IconLine>
      {headline}
      {afterHeadline}
      {others}
      {!sections.contact.trim() && (
        <IconLine icon="warning" kind="strong" ink="tertiary">
          Contact is empty, so a finder could not reach you.
        </IconLine>
      )}
      {children}
      <Button
        icon="content-copy"
        label="Copy all"
        onPress={() => copyWithToast(draftText(sections))}
      />
      <Button look="plain" label="Reset to template" onPress={reset} />
    </FormPage>
  );
}
