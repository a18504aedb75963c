import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { photoUri } from "../../device/photos";
import { removeUnusedPhotos } from "../../redux/drafts";
import { DraftPage } from "./DraftPage";
import { Paid } from "./Paid";
import { PhotoField } from "./poster/PhotoField";
import { PosterExport } from "./poster/PosterExport";
import { useDraft } from "./useDraft";

function usePhotoUri(name) {
  const [uris, setUris] = useState({});
  useEffect(() => {
    if (!name) return;
    const remember = (uri) => setUris((known) => ({ ...known, [name]: uri }));
    photoUri(name).then(remember, () => remember(undefined));
  }, [name]);
  return uris[name];
}

function PosterEditor() {
  const dispatch = useDispatch();
  const draft = useDraft("poster");
  const { form, sections } = draft;
  const uri = usePhotoUri(form.values.photo);

  useEffect(() => {
    return () => {
      dispatch(removeUnusedPhotos());
    };
  }, [dispatch]);

  return (
    <DraftPage
      title="Poster"
      draft={draft}
      afterHeadline={<PhotoField form={form} uri={uri} />}
    >
      <PosterExport
        sections={sections}
        photoUri={uri}
        canExport={form.validate}
      />
    </DraftPage>
  );
}

export function Poster() {
  return (
    <Paid>
      <PosterEditor />
    </Paid>
  );
}
