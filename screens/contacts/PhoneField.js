import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useMemo } from "react";
import { Platform, StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { IconLine } from "../../components/IconLine";
import { TextField } from "../../components/TextField";
import { Wrap } from "../../components/Wrap";
import { currentDay } from "../../device/clock";
import { dial } from "../../device/dialler";
import {
  checkContactPhone,
  mayRedial,
  withCallMade,
} from "../../helpers/contactForm";
import { changesFrom } from "../../helpers/forms";
import { t } from "../../helpers/language";
import { checkPhone, diallable } from "../../helpers/phone";
import { hasDigit } from "../../helpers/phoneText";
import { copyWithToast } from "../shared/copyWithToast";

// The iOS phone pad has no hyphen, space or brackets.
const KEYBOARD =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "phone-pad";

export function PhoneField({
  editor: { form, mode, context, dials, currentLog },
}) {
  const navigation = useNavigation();
  const { officeType, region } = context;
  const { values, saved } = form;
  const isEmpty = !hasDigit(values.phone);
  const { isDoubtful } = useMemo(
    () => checkPhone(values.phone, region),
    [values.phone, region],
  );

  function withNumber(action) {
    const { value, error } = checkContactPhone(values, region);
    return error ? form.showErrors({ phone: error }) : action(value);
  }

  // The old record stays as it is, and stays open if it holds unsaved edits.
  function openNewCall() {
    const { officeName, phone } = values;
    navigation[form.isEdited ? "push" : "replace"]("ContactEditor", {
      officeType,
      officeId: saved.officeId,
      typed: changesFrom(saved, { officeName, phone }),
      dials: true,
    });
  }

  async function call(phone) {
    const today = currentDay();
    if (mode !== "saved") {
      // From here a new call is worth keeping even with nothing typed.
      form.change({
        ...withCallMade(values),
        isDialled: true,
        startedOn: today,
      });
    } else if (!mayRedial(saved, currentLog(), today)) {
      return openNewCall();
    }
    await form.flush();
    if (await dial(diallable(phone))) return;
    await copyWithToast(phone, t("phone.copiedInstead"));
  }

  // A form that comes back after a restart has dialled already.
  const callOnOpening = useEffectEvent(() => {
    if (dials && !isEmpty && !form.isReopened) withNumber(call);
  });
  useEffect(() => callOnOpening(), []);

  return (
    <TextField
      icon="call"
      label={t("editor.fields.phone")}
      keyboardType={KEYBOARD}
      autoCorrect={false}
      {...form.field("phone")}
      footer={
        <>
          <Wrap>
            <Button
              look="filled"
              icon="call"
              label={t("office.call")}
              disabled={isEmpty}
              onPress={() => withNumber(call)}
              style={styles.call}
            />
            {/* Some tablets accept a call and then do nothing. */}
            <Button
              look="plain"
              label={t("phone.copy")}
              disabled={isEmpty}
              onPress={() => withNumber(copyWithToast)}
            />
          </Wrap>
          {isDoubtful && (
            <IconLine icon="info" ink="tertiary">
              {t("phone.doubtful")}
            </IconLine>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ call: { flexGrow: 1 } });
