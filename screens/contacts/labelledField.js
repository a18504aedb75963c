import { t } from "../../helpers/wording/translate";

/** The props of the control for one of a call's or a card's fields. */
export const labelledField = (form, name) => ({
  label: t(`editor.fields.${name}`),
  ...form.field(name),
});
