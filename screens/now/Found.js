import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { useConfirm } from "../../components/Confirm";
import { MenuRow } from "../../components/MenuRow";
import { AfterFoundNotice } from "../../components/Notices";
import { showWriteFailure } from "../../components/Toasts";
import { t } from "../../helpers/wording/translate";
import { selectIsUnlocked } from "../../redux/entitlement";
import { resumeSearch } from "../../redux/search";
import { useMissingAgain } from "../shared/useMissingAgain";
import { ContactedCard } from "./ContactedCard";
import { Hero } from "./Hero";

export function Found() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const missingAgain = useMissingAgain();
  const isUnlocked = useSelector(selectIsUnlocked);

  async function resume() {
    const isConfirmed = await confirm({
      title: t("found.resume.title"),
      text: t("found.resume.text"),
      yes: t("found.resume.yes"),
    });
    if (isConfirmed) await dispatch(resumeSearch()).catch(showWriteFailure);
  }

  return (
    <>
      <Hero />
      <AfterFoundNotice />
      <MenuRow
        icon="call"
        variant="body"
        label={t("contacts.tellEach")}
        onPress={() => navigation.navigate("ContactsTab")}
      />
      <MenuRow
        icon="checklist"
        label={t("tools.checklist")}
        isLocked={!isUnlocked}
        onPress={() => navigation.navigate("FoundChecklist")}
      />
      <ContactedCard />
      <Button
        look="outlined"
        icon="undo"
        label={t("found.resume.label")}
        onPress={resume}
      />
      <Button
        look="outlined"
        icon="search"
        label={t("found.again.label")}
        onPress={() => missingAgain()}
      />
    </>
  );
}
