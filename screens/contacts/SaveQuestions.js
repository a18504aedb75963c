import { Fragment, useState } from "react";
import { Choices } from "../../components/ChoiceField";
import { Detail, Heading } from "../../components/Text";
import { excerpt } from "../../helpers/forms/typedText";
import { isMatch } from "../../helpers/log/outcomes";
import {
  changeFor,
  openQuestions,
  withChange,
} from "../../helpers/log/saveQuestions";
import { joinLines, joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";

function Typed({ officeName, phone }) {
  const details = excerpt(joinParts([officeName, phone]).trim(), 60);
  if (!details) return null;
  const lines = [
    t("editor.typed", { details }),
    phone && t("editor.takesNumber"),
  ];
  return <Detail>{joinLines(lines)}</Detail>;
}

/** An answered question folds to its answer, which a second tap takes back. */
function Questions({ draft, onAnswer }) {
  const [answers, setAnswers] = useState({});
  const openAfter = (given) =>
    openQuestions(withChange(draft, changeFor(draft, given)));
  const questions = { ...openQuestions(draft), ...openAfter(answers) };

  function answer(field, id) {
    const given = { ...answers, [field]: id };
    // A match has a date to set, so it goes back to the form.
    const isLast = isMatch(given) || Object.keys(openAfter(given)).length === 0;
    if (isLast) onAnswer(given);
    else setAnswers(given);
  }

  return Object.entries(questions).map(([field, labels], index) => {
    const id = answers[field];
    const label = t(`editor.asks.${field}.title`);
    return (
      <Fragment key={field}>
        {index > 0 && <Heading variant="question">{label}</Heading>}
        {field === "officeId" && !id && <Typed {...draft.values} />}
        <Choices
          isOptional
          label={label}
          options={id ? { [id]: labels[id] } : labels}
          value={id}
          onChange={(chosen) => answer(field, chosen)}
          least={field === "outcome" ? undefined : "100%"}
        />
      </Fragment>
    );
  });
}

/** The one dialog on Save. It resolves to the answers, by field. */
export const askOnSave = (confirm, draft, questions) =>
  confirm(`editor.asks.${Object.keys(questions)[0]}`, {
    Body: ({ onAnswer }) => <Questions {...{ draft, onAnswer }} />,
  });
