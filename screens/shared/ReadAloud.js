import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Detail, Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { Wrap } from "../../components/Wrap";
import {
  extraSentences,
  scriptParts,
  scriptText,
} from "../../helpers/drafts/phoneScript";
import { withWholePhones } from "../../helpers/drafts/wholeNumbers";
import { joinLines } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { selectFacts } from "../../redux/search";
import { copyWithToast } from "./copyWithToast";
import { useScriptLanguage } from "./ScriptLanguage";

/** Text in the language of `words`, with each gap for an empty field in grey. */
function Passage({ text, words, ...type }) {
  const gap = words("script.notEntered");
  const pieces = withWholePhones(text).split(gap);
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

/** The `parts` of the facts. In a foreign language, each has its meaning beneath. */
function Lines({ parts, facts, variant }) {
  const { language, words, isForeign } = useScriptLanguage();
  const partsIn = (wording) =>
    parts(facts, wording, wording("script.notEntered"));
  const spoken = { words, language, variant };
  if (!isForeign)
    return <Passage text={joinLines(partsIn(words))} {...spoken} />;
  const meanings = partsIn(t);
  return partsIn(words).map(
    (text, index) =>
      Boolean(text) && (
        <View key={index}>
          <Passage text={text} {...spoken} />
          <Passage
            // Only Japanese has a line for the kind of animal.
            text={meanings[index] || t("facts.breed", { value: facts.breed })}
            words={t}
            variant="detail"
            ink="onSurfaceVariant"
          />
        </View>
      ),
  );
}

/** The phone script, opening with the purpose of any `call`. */
export function ReadAloud({ call }) {
  const facts = { ...useSelector(selectFacts), ...call };
  const { language, words, isForeign } = useScriptLanguage();
  const copy = () => copyWithToast(scriptText(facts, words));
  const askForHelp = isForeign && t("script.askForInterpreter");
  return (
    <>
      {Boolean(askForHelp) && <Text variant="strong">{askForHelp}</Text>}
      <Touch
        accessibilityHint={t("script.longPress")}
        accessibilityLanguage={language}
        // One element has one voice, so two languages are read line by line.
        accessible={!isForeign}
        onLongPress={copy}
        style={styles.script}
      >
        <Lines variant="title" parts={scriptParts} facts={facts} />
      </Touch>
      <Detail>{t("script.mayAsk")}</Detail>
      <Lines parts={extraSentences} facts={facts} />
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

const styles = StyleSheet.create({ script: { gap: 8 } });
