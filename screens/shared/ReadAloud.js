import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Detail, Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { Wrap } from "../../components/Wrap";
import { t } from "../../helpers/language";
import {
  extraSentences,
  scriptSentences,
  scriptText,
} from "../../helpers/script";
import { selectFacts } from "../../redux/search";
import { copyWithToast } from "./copyWithToast";
import { useScriptLanguage } from "./ScriptLanguage";

function Lines({ sentences, gap, ...type }) {
  return (
    <Text {...type}>
      {sentences
        .join("\n")
        .split(gap)
        .map((piece, index) => (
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
  const navigation = useNavigation();
  const facts = { ...useSelector(selectFacts), ...call };
  const { language, words } = useScriptLanguage();
  const gap = words("script.notEntered");
  const copy = () => copyWithToast(scriptText(facts, words));
  return (
    <>
      <Touch accessibilityHint={t("script.longPress")} onLongPress={copy}>
        <Lines
          variant="title"
          sentences={scriptSentences(facts, words, gap)}
          {...{ language, gap }}
        />
      </Touch>
      <Detail>{t("script.mayAsk")}</Detail>
      <Lines
        sentences={extraSentences(facts, words, gap)}
        {...{ language, gap }}
      />
      <Detail>
        {t(facts.species === "dog" ? "script.beReadyDog" : "script.beReady")}
      </Detail>
      <Wrap>
        <Button icon="content-copy" label={t("script.copy")} onPress={copy} />
        <Button
          look="outlined"
          icon="edit"
          label={t("script.editDetails")}
          onPress={() => navigation.navigate("PetProfile")}
        />
      </Wrap>
    </>
  );
}
