import { useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { Note, Problem } from "../../../components/Note";
import { showToast } from "../../../components/Toasts";
import { openSystemSettings } from "../../../device/app";
import { maySaveImages, saveViewAsImage } from "../../../device/photoLibrary";
import { photoUri } from "../../../device/photos";
import { draftText } from "../../../helpers/drafts/sections";
import { checkText } from "../../../helpers/forms/typedText";
import { t } from "../../../helpers/wording/translate";
import { PosterSheet } from "./PosterSheet";

// A4 at 200 dots an inch. The sheet is laid out at this size, because Android
// would only stretch a smaller capture.
const EXPORT_PIXELS = 1654;
const PREVIEW_WIDTH = 280;

export function PosterExport({ draft, photo }) {
  const { sections, language, rules } = draft;
  // Such text cannot be exported, and fitting it would hold up the typing.
  const isTooLong = Object.entries(rules).some(
    ([name, rule]) => checkText(sections[name], rule).error,
  );
  const poster = { sections, language, photoUri: photo.uri };
  const sheet = useRef(null);
  // What is being exported; typing meanwhile does not change it.
  const [job, setJob] = useState(null);
  const [failed, setFailed] = useState({});
  // A problem with one photo is no problem with the next.
  const problem = failed.photoName === photo.name && failed.problem;

  function stop(reason = null) {
    setJob(null);
    setFailed({ problem: reason, photoName: photo.name });
  }

  async function start() {
    if (job || !draft.form.validate()) return;
    if (!photo.name && !draftText(sections))
      return showToast(t("poster.nothingToExport"));
    // Asked now, as the file may have gone since the screen opened.
    const isMissing =
      photo.name && !(await photoUri(photo.name).catch(() => null));
    if (isMissing || photo.isBroken) return stop("photo");
    if (!(await draft.confirmFacts())) return;
    stop();
    // A failure shows under the header, and need not hold up the poster.
    await draft.save();
    if (await maySaveImages().catch(() => false)) {
      setJob(poster);
    } else {
      stop("denied");
    }
  }

  async function capture() {
    try {
      // The last measurement reaches the screen with the next frame.
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      showToast(t(`poster.savedTo.${await saveViewAsImage(sheet.current)}`));
      stop();
    } catch {
      stop("failed");
    }
  }

  return (
    <>
      <View aria-hidden style={styles.preview}>
        {!isTooLong && <PosterSheet width={PREVIEW_WIDTH} {...poster} />}
      </View>
      <Note text={t("poster.askFirst")} />
      {problem && <Problem message={t(`poster.problems.${problem}`)} />}
      {problem === "denied" && (
        <Button
          look="outlined"
          label={t("poster.openSettings")}
          onPress={() => openSystemSettings()}
        />
      )}
      <Button
        look="filled"
        icon="save-alt"
        label={t("poster.export")}
        isBusy={job !== null}
        onPress={start}
      />
      {job && (
        <View aria-hidden style={styles.offScreen}>
          <PosterSheet
            ref={sheet}
            width={Math.ceil(EXPORT_PIXELS / PixelRatio.get())}
            {...job}
            onReady={capture}
            onError={() => stop("photo")}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center", paddingTop: 8 },
  offScreen: { position: "absolute", bottom: 0, left: -3 * EXPORT_PIXELS },
});
