import { useCallback, useEffect, useState } from "react";
import { photoUri } from "../../../device/photos";

/** The named photo's `uri`, and whether its file `isBroken`: gone or not a picture. */
export function usePhoto(name) {
  const [photos, setPhotos] = useState({});
  const remember = useCallback(
    (photo) => setPhotos((known) => ({ ...known, [name]: photo })),
    [name],
  );
  // A browser loads an image again whenever its handler changes.
  const markBroken = useCallback(
    () => remember({ isBroken: true }),
    [remember],
  );
  useEffect(() => {
    if (name) photoUri(name).then((uri) => remember({ uri }), markBroken);
  }, [name, remember, markBroken]);
  return { name, ...photos[name], markBroken };
}
