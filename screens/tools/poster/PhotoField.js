import { useRef } from "react";
import { Image, StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { useConfirm } from "../../../components/Confirm";
import { Field } from "../../../components/Field";
import { showToast } from "../../../components/Toasts";
import { Wrap } from "../../../components/Wrap";
import { needsRestart, pickPhoto } from "../../../device/photos";
import { t } from "../../../helpers/wording/translate";
import { restartApp } from "../../../redux/restart";
import { useWrite } from "../../shared/useWrite";

export function PhotoField({ form, photo }) {
  const confirm = useConfirm();
  const write = useWrite();
  const isChoosing = useRef(false);

  async function explain(error) {
    if (!needsRestart(error)) return showToast(t("photo.notAdded"));
    if (await confirm("photo.restart")) await write(restartApp());
  }

  async function choose() {
    if (isChoosing.current) return;
    isChoosing.current = true;
    // Android may destroy this screen behind the picker.
    await form.flush();
    await pickPhoto().then(
      (name) => name && form.change({ photo: name }),
      explain,
    );
    isChoosing.current = false;
  }

  return (
    <Field
      icon="photo"
      label={t("photo.label")}
      error={photo.isBroken && { message: t("photo.broken") }}
    >
      {photo.uri && (
        <Image
          accessible
          aria-label={t("photo.description")}
          source={{ uri: photo.uri }}
          resizeMode="contain"
          onError={photo.markBroken}
          style={styles.photo}
        />
      )}
      <Wrap>
        <Button
          icon="add-photo-alternate"
          label={t(photo.name ? "photo.change" : "photo.choose")}
          onPress={choose}
        />
        {photo.name && (
          <Button
            look="plain"
            label={t("photo.remove")}
            onPress={() => form.change({ photo: null })}
          />
        )}
      </Wrap>
    </Field>
  );
}

const styles = StyleSheet.create({ photo: { width: "100%", height: 160 } });
