import { useNavigation } from "@react-navigation/native";
import { useSelector, useStore } from "react-redux";
import { useConfirm } from "../../components/Confirm";
import { currentDay } from "../../device/clock";
import { newId } from "../../device/ids";
import { hasCalls, NOT_CALLED } from "../../helpers/callLog";
import { checkContact, contactValues } from "../../helpers/contactForm";
import { t } from "../../helpers/language";
import { officeTitle } from "../../helpers/logWording";
import { placeEntry } from "../../helpers/placement";
import { joinParts } from "../../helpers/wording";
import { selectToday } from "../../redux/clock";
import { deleteEntry, saveEntry, selectLog } from "../../redux/contacts";
import { selectInJapan, selectRegion } from "../../redux/locale";
import { useForm } from "../forms/useForm";
import { useFormRoute } from "../forms/useFormRoute";

const sameOfficeQuestion = (office, { officeName, phone }) => ({
  title: t("editor.same.title", { name: officeTitle(office) }),
  text: t("editor.same.text", {
    known: joinParts([office.name, office.phone]),
    typed: joinParts([officeName, phone]),
  }),
  yes: t("editor.same.yes"),
  other: t("editor.same.other"),
  cancel: t("form.keepEditing"),
});

function modeOf({ saved, values }) {
  if (saved.contactDate) return "saved";
  const isPlan = saved.outcome === NOT_CALLED && !values.isDialled;
  return isPlan ? "plan" : "new";
}

/** The editor's form, with its `mode` (new, saved or plan) and its two ends. */
export function useContactForm() {
  const navigation = useNavigation();
  const store = useStore();
  const confirm = useConfirm();
  const route = useFormRoute();
  const { officeType, officeId, dials } = route.params;
  const context = {
    officeType,
    today: useSelector(selectToday),
    inJapan: useSelector(selectInJapan),
    region: useSelector(selectRegion),
  };
  const currentLog = () => selectLog(store.getState(), officeType);

  const plainForm = useForm({
    route,
    opening: dials && { isDialled: true, startedOn: context.today },
    incidental: "startedOn",
    // A new call has its id from the start, so saving it twice makes one.
    readSaved(state, values) {
      const id = values.id ?? route.params.id ?? newId();
      return contactValues(selectLog(state, officeType), { id, officeId });
    },
    check: (values, saved) =>
      checkContact(values, saved, { ...context, today: currentDay() }),
    discardQuestion: ({ isDialled }) =>
      isDialled && {
        title: t("editor.unlogged.title"),
        text: t("editor.unlogged.text"),
      },
  });

  // The first edit dates the call, unless the owner sets the date.
  const change = (patch) =>
    plainForm.change({
      ...(!plainForm.isEdited &&
        !plainForm.isReopened && { startedOn: currentDay() }),
      ...patch,
    });
  const field = (name) => ({
    ...plainForm.field(name),
    onChange: (value) => change({ [name]: value }),
  });
  const form = { ...plainForm, change, field };
  const mode = modeOf(form);
  const { id } = form.saved;
  const leave = () => navigation.goBack();

  async function save() {
    const fields = form.validate();
    if (!fields) return;
    const entry = { ...fields, id, officeType };
    const log = currentLog();
    const { office, isCertain } = placeEntry(log, entry, context.region);
    const isSame =
      isCertain || (await confirm(sameOfficeQuestion(office, entry)));
    if (isSame === null) return;

    const place = {
      officeId: isSame ? office?.id : null,
      isConfirmed: !isCertain,
    };
    const isCalled = mode === "saved" || hasCalls(log, place.officeId);
    if (entry.outcome === NOT_CALLED && isCalled) {
      return form.showErrors({ outcome: { message: t("editor.hasCalls") } });
    }
    await form.commit((formKey) => saveEntry(formKey, entry, place), leave);
  }

  async function remove() {
    const isConfirmed = await confirm({
      title: t(`editor.remove.${mode}.title`),
      text: t(`editor.remove.${mode}.text`),
      yes: t("common.delete"),
    });
    if (!isConfirmed) return;
    form.commit((formKey) => deleteEntry(formKey, { officeType, id }), leave);
  }

  return { form, mode, context, dials, currentLog, save, remove };
}
