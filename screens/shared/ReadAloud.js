import { Fragment } from "react";
import { useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Detail, Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { Wrap } from "../../components/Wrap";
import {
  extraSentences,
  scriptSentences,
  scriptText,
} from "../../helpers/drafts/phoneScript";
import { t } from "../../helpers/wording/translate";
import { selectFacts } from "../../redux/search";
import { copyWithToast } from "./copyWithToast";
import { useScriptLanguage } from "./ScriptLanguage";

/** What `write(words, gap)` gives, with each gap for an empty field in grey. */
function Lines({ write, words, ...type }) {
  const gap = words("script.notEntered");
  const pieces = write(words, gap).join("\n").split(gap);
  return (
    <Text {...type}>
      {pieces.map((piece, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text {...type} ink="onSurfaceFaint">
              {gap}
            </Text>
          )}
          {piece}
        </Fragment>
      ))}
    </Text>
  );
}

/** The phone script, on its own screen and during a `call`. */
export function ReadAloud({ call }) {
  const facts = { ...useSelector(selectFacts), ...call };
  const { language, words, isForeign } = useScriptLanguage();
  const script = (...wording) => scriptSentences(facts, ...wording);
  const extras = (...wording) => extraSentences(facts, ...wording);
  const copy = () => copyWithToast(scriptText(facts, words));
  const askForHelp = isForeign && t("script.askForInterpreter");
  const meaning = { words: t, variant: "detail", ink: "onSurfaceVariant" };
  return (
    <>
      {Boolean(askForHelp) && <Text variant="strong">{askForHelp}</Text>}
      <Touch
        accessibilityHint={t("script.longPress")}
        accessibilityLanguage={language}
        onLongPress={copy}
      >
        <Lines variant="title" write={script} {...{ language, words }} />
      </Touch>
      {isForeign && <Detail>{t("script.meaning")}</Detail>}
      {isForeign && <Lines write={script} {...meaning} />}
      <Detail>{t("script.mayAsk")}</Detail>
      <Lines write={extras} {...{ language, words }} />
      {isForeign && <Lines write={extras} {...meaning} />}
      <Detail>
        {t(facts.species === "dog" ? "script.beReadyDog" : "script.beReady")}
      </Detail>
      <Wrap>
        <Button icon="content-copy" label={t("script.copy")} onPress={copy} />
        <Button
          look="outlined"
          icon="edit"
          label={t("script.editDetails")}
          to="PetProfile"
        />
      </Wrap>
    </>
  );
}
