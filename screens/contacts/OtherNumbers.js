import { useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { useAsk } from "../../components/Confirm";
import { only } from "../../helpers/app/askInTurn";
import { officeTitle } from "../../helpers/log/logWording";
import { hasOtherNumbers, whichToRing } from "../../helpers/log/officeNumbers";
import { joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { chooseNumber } from "../../redux/contacts";
import { selectCircumstances } from "../../redux/followUp";
import { useWrite } from "../shared/useWrite";

/** Shows all of an office's numbers, and makes the tapped one the number to ring. */
export function OtherNumbers({ office }) {
  const ask = useAsk();
  const write = useWrite();
  const circumstances = useSelector(selectCircumstances);
  if (!hasOtherNumbers(office, circumstances.region)) return null;

  async function choose() {
    const question = whichToRing(office, circumstances);
    const answers = question.answers.map((answer) => ({
      ...answer,
      isTicked: answer.id === office.phone,
    }));
    const phone = await ask(only({ ...question, answers }));
    if (phone) await write(chooseNumber(office.id, phone));
  }

  const label = t("office.otherNumbers");
  return (
    <Button
      look="plain"
      label={label}
      aria-label={joinParts([label, officeTitle(office)])}
      onPress={choose}
    />
  );
}
