import { useMemo } from "react";
import { useSelector } from "react-redux";
import { useConfirm } from "../../components/Confirm";
import {
  checkEdits,
  dropSection,
  sectionRules,
  sourceOf,
  staleSections,
  withEdits,
} from "../../helpers/drafts/sections";
import { joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { saveDraft, selectDraft } from "../../redux/drafts";
import { selectFactChanges } from "../../redux/factChanges";
import { selectScriptLanguage } from "../../redux/locale";
import { selectFacts } from "../../redux/search";
import { useForm } from "../forms/useForm";
import { useFormRoute } from "../forms/useFormRoute";

/** A post or poster. Its form holds only the sections that were edited. */
export function useDraft(draftType) {
  const confirm = useConfirm();
  const language = useSelector(selectScriptLanguage);
  const facts = useSelector(selectFacts);
  const changeCounts = useSelector(selectFactChanges);
  const source = useMemo(
    () => sourceOf(draftType, facts, language, changeCounts),
    [draftType, facts, language, changeCounts],
  );

  const form = useForm({
    route: useFormRoute(),
    readBaseline: (state) => selectDraft(state, draftType),
    check: (edits, baseline) => checkEdits(source, edits, baseline),
  });
  const { values, baseline } = form;
  const sections = withEdits(source, values);
  const stale = staleSections(source, values);
  const write = (formKey, edits) => saveDraft(formKey, draftType, edits);

  // Only wording is reset. The photo stays as it is shown.
  async function reset() {
    if (!(await confirm("draft.reset"))) return;
    const photoOnly = values.photo ? { photo: values.photo } : {};
    await form.commit((formKey) => write(formKey, photoOnly));
  }

  // Saved wording can still be had back, by leaving without saving.
  async function dropWording(name) {
    const isSaved = values[name] === baseline[name];
    const section = t(`draft.sections.${name}`);
    if (isSaved || (await confirm("draft.drop", { section })))
      form.change(dropSection(name));
  }

  /** Old facts never go out unnoticed. */
  async function confirmFacts() {
    const names = Object.keys(sections).filter((name) => stale[name]);
    if (names.length === 0) return true;
    const isConfirmed = await confirm("draft.stale", {
      sections: joinParts(names.map((name) => t(`draft.sections.${name}`))),
    });
    if (!isConfirmed) form.reveal(names[0]);
    return isConfirmed;
  }

  return {
    form,
    source,
    language,
    sections,
    stale,
    reset,
    dropWording,
    confirmFacts,
    rules: sectionRules(source, baseline),
    /** Resolves to whether it was stored. */
    save: () => form.save(write),
  };
}
