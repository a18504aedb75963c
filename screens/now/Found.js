import { useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { useConfirm } from "../../components/Confirm";
import { Note } from "../../components/Note";
import { Row } from "../../components/Row";
import { t } from "../../helpers/wording/translate";
import { selectIsUnlocked } from "../../redux/entitlement";
import { resumeSearch } from "../../redux/search";
import { useMissingAgain } from "../shared/useMissingAgain";
import { useWrite } from "../shared/useWrite";
import { ContactedCard } from "./ContactedCard";
import { Hero } from "./Hero";

export function Found() {
  const write = useWrite();
  const confirm = useConfirm();
  const missingAgain = useMissingAgain();
  const isLocked = !useSelector(selectIsUnlocked);
  const resume = async () =>
    (await confirm("found.resume")) && write(resumeSearch());
  return (
    <>
      <Hero />
      <Note icon="healing" tone="body" text={t("notices.afterFound")} />
      <Row
        icon="call"
        lines={[
          { text: t("contacts.tellEach"), variant: "body", ink: "onSurface" },
        ]}
        to="ContactsTab"
      />
      <Row
        icon="checklist"
        label={t("tools.checklist")}
        isLocked={isLocked}
        to="FoundChecklist"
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
        onPress={missingAgain}
      />
    </>
  );
}
