import { useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ChoiceField } from "../../components/ChoiceField";
import { Text } from "../../components/Text";
import { findById, NEW } from "../../helpers/log/entries";
import { animalAnswers, animalsOffered } from "../../helpers/log/saveQuestions";
import { t } from "../../helpers/wording/translate";
import { ruleOnMatch, selectLog } from "../../redux/contacts";
import { useWrite } from "../shared/useWrite";

/** A saved match: what to bring, or that it was ruled out and how to undo that. */
export function MatchStatus({ officeType, id }) {
  const write = useWrite();
  const call = useSelector((s) =>
    findById(selectLog(s, officeType).entries, id),
  );
  if (!call?.isRuledOut) {
    return (
      <Card tone="urgent">
        <Text variant="detail" ink="onTertiaryContainer">
          {t("match.bring")}
        </Text>
      </Card>
    );
  }
  const undo = () => write(ruleOnMatch(call, false));
  return (
    <Card>
      <Text>{t("match.isRuledOut")}</Text>
      <Button icon="undo" label={t("match.undo")} onPress={undo} />
    </Card>
  );
}

/** Puts right an earlier answer to "Same animal?". */
export function AnimalField({ draft, office, value, ...field }) {
  const animals = animalsOffered(draft, office);
  if (animals.length === 0) return null;
  const isAnswered = value === NEW || office.id === draft.saved.officeId;
  return (
    <ChoiceField
      icon="pets"
      options={animalAnswers(draft, animals)}
      value={findById(animals, value)?.id ?? (isAnswered && NEW)}
      least="100%"
      {...field}
    />
  );
}
