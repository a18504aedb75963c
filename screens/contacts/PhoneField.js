import { useEffect, useEffectEvent, useMemo } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Note } from "../../components/Note";
import { TextField } from "../../components/TextField";
import { Wrap } from "../../components/Wrap";
import { dial } from "../../device/dialler";
import { checkContactPhone } from "../../helpers/log/contactForm";
import { askForsIn, entriesAt } from "../../helpers/log/entries";
import { askForLine } from "../../helpers/log/logWording";
import { isPlan } from "../../helpers/log/outcomes";
import { hasDigit } from "../../helpers/phone/pastedNumbers";
import {
  checkPhone,
  diallable,
  isSameLine,
} from "../../helpers/phone/phoneNumbers";
import { joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { copyWithToast } from "../shared/copyWithToast";
import { dialledNow } from "./useContactForm";

export function PhoneField({ editor, office, hasCall }) {
  const { form, editing, dials, isInLog } = editor;
  const { officeType, region, log, values } = editing;
  const { phone } = values;
  const isNotOffices = Boolean(
    isInLog && office?.phone && !isSameLine(phone, office.phone, region),
  );
  const askFor = useMemo(() => {
    const others = entriesAt(log, office?.id).filter(
      ({ id }) => id !== values.id,
    );
    return askForLine(joinParts(askForsIn(others)));
  }, [log, office?.id, values.id]);
  const isEmpty = !hasDigit(phone);
  const { isDoubtful } = useMemo(
    () => checkPhone(phone, region),
    [phone, region],
  );

  function withNumber(action) {
    const { value, error } = checkContactPhone(editing);
    return error ? form.showErrors({ phone: error }) : action(value);
  }

  const openNewCall = (number) =>
    editor.goOnTo(({ officeId }) => ({
      name: "ContactEditor",
      params: { officeType, officeId, dials: true, phone: number },
    }));

  async function ring(number) {
    form.change({ ...(isPlan(values) && { outcome: null }), ...dialledNow() });
    await form.flush();
    if (await dial(diallable(number))) return;
    await copyWithToast(number, t("phone.copiedInstead"));
  }

  const call = () => withNumber(isInLog ? openNewCall : ring);

  // A form that comes back after a restart has dialled already.
  const callOnOpening = useEffectEvent(() => {
    if (dials && !isEmpty && !form.isReopened) call();
  });
  useEffect(() => callOnOpening(), []);

  return (
    <TextField
      icon="call"
      label={t("editor.fields.phone")}
      keyboard="phone"
      {...form.field("phone")}
      onOffer={form.change}
      footer={
        <>
          {hasCall && (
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
          )}
          {hasCall && askFor !== "" && (
            <Note icon="support-agent" tone="body" selectable text={askFor} />
          )}
          {isNotOffices && (
            <Note
              text={t("editor.notOfficesNumber", { phone: office.phone })}
            />
          )}
          {isDoubtful && <Note tone="hint" text={t("phone.doubtful")} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ call: { flexGrow: 1 } });
