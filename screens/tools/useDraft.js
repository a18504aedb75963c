import { useSelector } from "react-redux";
import { useConfirm } from "../../components/Confirm";
import { showToast } from "../../components/Toasts";
import {
  checkEdits,
  editSection,
  sectionRules,
  withEdits,
} from "../../helpers/drafts";
import { t } from "../../helpers/language";
import {
  basisKey,
  basisOf,
  staleSections,
  withNewFacts,
} from "../../helpers/staleFacts";
import { joinParts } from "../../helpers/wording";
import { saveDraft, selectDraft } from "../../redux/drafts";
import { selectMissingAt, selectPet } from "../../redux/search";
import { useForm } from "../forms/useForm";
import { useFormRoute } from "../forms/useFormRoute";
import { useScriptLanguage } from "../shared/ScriptLanguage";

/** A post or poster. Its form holds only the sections that were edited. */
export function useDraft(draftType) {
  const confirm = useConfirm();
  const { language, words } = useScriptLanguage();
  const missingAt = useSelector(selectMissingAt);
  const facts = { ...useSelector(selectPet), missingAt };
  const source = { draftType, facts, words };

  const form = useForm({
    route: useFormRoute(),
    readSaved: (state) => selectDraft(state, draftType),
    check: (edits, saved) => checkEdits(source, edits, saved),
  });
  const { values, saved } = form;
  const stale = staleSections(source, values);
  const write = (formKey, edits) => saveDraft(formKey, draftType, edits);
  const confirmLoss = (question) =>
    confirm({
      title: t(`draft.${question}.title`),
      text: t(`draft.${question}.text`),
      yes: t(`draft.${question}.yes`),
    });

  const keep = (name, text = values[name]) =>
    form.change({ [name]: text, [basisKey(name)]: basisOf(source) });

  async function update(name) {
    const merged = withNewFacts(source, values, name);
    if (merged !== null) return keep(name, merged);
    if (!(await confirmLoss("replace"))) return;
    form.change({ [name]: null, [basisKey(name)]: null });
  }

  // Only wording is reset. The saved photo stays, and so does one just picked.
  async function reset() {
    if (!(await confirmLoss("reset"))) return;
    const photoOnly = saved.photo ? { photo: saved.photo } : {};
    const isReset = await form.commit((formKey) => write(formKey, photoOnly));
    if (isReset && values.photo) form.change({ photo: values.photo });
  }

  /** Old facts never go out unnoticed. */
  async function confirmFacts() {
    if (stale.length === 0) return true;
    const sections = joinParts(
      stale.map((name) => t(`draft.sections.${name}`)),
    );
    return confirm({
      title: t("draft.stale.title"),
      text: t("draft.stale.text", { sections }),
      yes: t("draft.stale.yes"),
      cancel: t("draft.stale.cancel"),
    });
  }

  return {
    form,
    language,
    sections: withEdits(source, values),
    rules: sectionRules(source, saved),
    stale,
    edit: (name, text) => form.change(editSection(source, values, name, text)),
    save: async () => (await form.save(write)) && showToast(t("draft.saved")),
    keep,
    update,
    reset,
    confirmFacts,
  };
}
