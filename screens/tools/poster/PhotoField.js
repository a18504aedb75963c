import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { Image, StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Field } from "../../../components/Field";
import { showToast } from "../../../components/Toasts";
import { Wrap } from "../../../components/Wrap";
import { pickPhoto, resumePickPhoto } from "../../../device/photos";

const UNREADABLE = { message: "This photo cannot be shown. Choose another." };

export function PhotoField({ form, uri }) {
  const { photo, isPicking } = form.values;
  const [unreadableUri, setUnreadableUri] = useState(null);
  const markUnreadable = useCallback(() => setUnreadableUri(uri), [uri]);

  async function take(picking) {
    const name = await picking.catch(() =>
      showToast("That photo could not be added. Try another."),
    );
    form.change({ isPicking: undefined, ...(name && { photo: name }) });
  }

  // Android may destroy this screen behind the picker. Marking the form gets it
  // reopened, and the photo is collected then.
  async function choose() {
    form.change({ isPicking: true });
    await form.flush();
    await take(pickPhoto());
  }
  const resume = useEffectEvent(() => isPicking && take(resumePickPhoto()));
  useEffect(() => {
    resume();
  }, []);

  return (
    <Field
      icon="photo"
      label="Photo"
      error={uri === unreadableUri ? UNREADABLE : undefined}
    >
      {uri && (
        <Image
          accessible
          aria-label="The poster’s photo"
          source={{ uri }}
          resizeMode="contain"
          onError={markUnreadable}
          style={styles.photo}
        />
      )}
      <Wrap>
        <Button
          icon="add-photo-alternate"
          label={photo ? "Change photo" : "Choose photo"}
          onPress={choose}
        />
        {photo && (
          <Button
            look="plain"
            label="Remove photo"
            onPress={() => form.change({ photo: undefined })}
          />
        )}
      </Wrap>
    </Field>
  );
}

const styles = StyleSheet.create({ photo: { width: "100%", height: 160 } });
