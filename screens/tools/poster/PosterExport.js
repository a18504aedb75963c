import { useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { IconLine } from "../../../components/IconLine";
import { Problem } from "../../../components/Problem";
import { showToast } from "../../../components/Toasts";
import { openSystemSettings } from "../../../device/app";
import { maySaveImages, saveViewAsImage } from "../../../device/photoLibrary";
import { PosterSheet } from "./PosterSheet";

// A4 at 200 dots an inch. The sheet is laid out at this size, because Android
// would only stretch a smaller capture.
const EXPORT_PIXELS = 1654;
const PREVIEW_WIDTH = 280;

const PROBLEMS = {
  denied:
    "To save the poster, this app needs permission to add to your photos. You can allow it in the phone’s settings.",
  photo: "The photo could not be read. Change or remove it, then export again.",
  failed: "The poster could not be saved. Check your free space and try again.",
};

export function PosterExport({ sections, photoUri, canExport }) {
  const sheet = useRef(null);
  // What is being exported; typing meanwhile does not change it.
  const [job, setJob] = useState(null);
  const [problem, setProblem] = useState(null);

  function stop(reason = null) {
    setJob(null);
    setProblem(reason);
  }

  async function start() {
    if (job || !canExport()) return;
    setProblem(null);
    if (await maySaveImages().catch(() => false)) {
      setJob({ sections, photoUri });
    } else {
      stop("denied");
    }
  }

  async function capture() {
    try {
      // The last measurement reaches the screen with the next frame.
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      showToast(`Poster saved to your ${await saveViewAsImage(sheet.current)}`);
      stop();
    } catch {
      stop("failed");
    }
  }

  return (
    <>
      <View aria-hidden style={styles.preview}>
        <PosterSheet width={PREVIEW_WIDTH} {...{ sections, photoUri }} />
      </View>
      <IconLine icon="info">
        Ask before you put it up. Poles and road signs are not allowed.
      </IconLine>
      {problem && <Problem message={PROBLEMS[problem]} />}
      {problem === "denied" && (
        <Button
          look="outlined"
          label="Open settings"
          onPress={() => openSystemSettings()}
        />
      )}
      <Button
        look="filled"
        icon="save-alt"
        label="Export as an image"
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
