import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useMemo } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Note } from "../../components/Note";
import { TextField } from "../../components/TextField";
import { Wrap } from "../../components/Wrap";
import { currentDay } from "../../device/clock";
import { dial } from "../../device/dialler";
import { checkContactPhone } from "../../helpers/log/contactForm";
import { findById } from "../../helpers/log/entries";
import { typeDetail } from "../../helpers/log/officeDetails";
import { isPlan } from "../../helpers/log/outcomes";
import { hasDigit } from "../../helpers/phone/pastedNumbers";
import { checkPhone, diallable } from "../../helpers/phone/phoneNumbers";
import { t } from "../../helpers/wording/translate";
import { copyWithToast } from "../shared/copyWithToast";

export function PhoneField({ editor, phone }) {
  const navigation = useNavigation();
  const { form, draft, params, isSaved } = editor;
  const { officeType, region, values } = draft;
  const isEmpty = !hasDigit(phone);
  const { isDoubtful } = useMemo(
    () => checkPhone(phone, region),
    [phone, region],
  );

  function withNumber(action) {
    const { value, error } = checkContactPhone(draft);
    return error ? form.showErrors({ phone: error }) : action(value);
  }

  // It rings the office's current number, or this record's if it has none.
  function openNewCall() {
    const { offices, entries } = editor.currentLog();
    const entry = findById(entries, values.id);
    const { officeId, animalId } = entry;
    navigation.replace("ContactEditor", {
      officeType,
      officeId,
      animalId,
      dials: true,
      ...(!findById(offices, officeId).phone && {
        typed: { phone: entry.phone },
      }),
    });
  }

  async function ring(number) {
    // From here a new call is worth keeping even with nothing typed.
    form.change({
      ...(isPlan(values) && { outcome: null }),
      isDialled: true,
      startedOn: currentDay(),
    });
    await form.flush();
    if (await dial(diallable(number))) return;
    await copyWithToast(number, t("phone.copiedInstead"));
  }

  function call() {
    if (!isSaved) return withNumber(ring);
    return form.isEdited ? editor.saveThen(openNewCall) : openNewCall();
  }

  // A form that comes back after a restart has dialled already.
  const callOnOpening = useEffectEvent(() => {
    if (params.dials && !isEmpty && !form.isReopened) call();
  });
  useEffect(() => callOnOpening(), []);

  return (
    <TextField
      icon="call"
      label={t("editor.fields.phone")}
      keyboard="phone"
      {...form.field("phone")}
      onOffer={form.change}
      value={phone}
      onChange={(text) => form.change(typeDetail(draft, "phone", text))}
      footer={
        <>
          <Wrap>
            <Button
              look="filled"
              icon="call"
              label={t("office.call")}
              disabled={isEmpty}
              onPress={call}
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
          {isDoubtful && <Note tone="hint" text={t("phone.doubtful")} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ call: { flexGrow: 1 } });
