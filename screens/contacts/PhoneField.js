import { useEffect, useEffectEvent } from "react";
import { Platform, StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { TextField } from "../../components/TextField";
import { Wrap } from "../../components/Wrap";
import { dial } from "../../device/dialler";
import { checkContactPhone } from "../../helpers/contactForm";
import { diallable, hasDigit } from "../../helpers/phone";
import { copyWithToast } from "../copyWithToast";

// The iOS phone pad has no hyphen, space or brackets.
const KEYBOARD =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "phone-pad";

export function PhoneField({ form, isNewCall, dialsAtOnce }) {
  const isEmpty = !hasDigit(form.values.phone);

  function withNumber(action) {
    const { value, error } = checkContactPhone(form.values);
    return error ? form.showErrors({ phone: error }) : action(value);
  }

  async function call(phone) {
    // From here a new call is worth keeping even with nothing typed.
    if (isNewCall) form.change({ isDialled: true });
    await form.flush();
    if (await dial(diallable(phone))) return;
    await copyWithToast(phone, "Number copied. Paste it into a phone app.");
  }

  const callOnOpening = useEffectEvent(() => withNumber(call));
  useEffect(() => {
    if (dialsAtOnce) callOnOpening();
  }, [dialsAtOnce]);

  return (
    <TextField
      icon="call"
      label="Phone number"
      keyboardType={KEYBOARD}
      autoCorrect={false}
      {...form.field("phone")}
      footer={
        <Wrap>
          <Button
            look="filled"
            icon="call"
            label="Call"
            disabled={isEmpty}
            onPress={() => withNumber(call)}
            style={styles.call}
          />
          {/* Some tablets accept a call and then do nothing. */}
          <Button
            look="plain"
            label="Copy number"
            disabled={isEmpty}
            onPress={() => withNumber(copyWithToast)}
          />
        </Wrap>
      }
    />
  );
}

const styles = StyleSheet.create({ call: { flexGrow: 1 } });
