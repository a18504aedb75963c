import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { t } from "../../helpers/wording/translate";
import { removeUnusedPhotos } from "../../redux/drafts";
import { paidScreen } from "../unlock/paidScreen";
import { DraftPage } from "./DraftPage";
import { PhotoField } from "./poster/PhotoField";
import { PosterExport } from "./poster/PosterExport";
import { usePhoto } from "./poster/usePhoto";
import { useDraft } from "./useDraft";

export const Poster = paidScreen(function Poster() {
  const dispatch = useDispatch();
  const draft = useDraft("poster");
  const { form } = draft;
  const photo = usePhoto(form.values.photo);

  useEffect(() => {
    return () => {
      dispatch(removeUnusedPhotos());
    };
  }, [dispatch]);

  return (
    <DraftPage
      title={t("draft.titles.poster")}
      draft={draft}
      afterHeadline={<PhotoField form={form} photo={photo} />}
    >
      <PosterExport draft={draft} photo={photo} />
    </DraftPage>
  );
});
