import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Detail, Text } from "../../components/Text";
import { Wrap } from "../../components/Wrap";
import officeKinds from "../../content/offices.json";
import { purposeOf } from "../../helpers/drafts/phoneScript";
import { besideEntry } from "../../helpers/log/entries";
import { t } from "../../helpers/wording/translate";
import { ReadAloud } from "../shared/ReadAloud";
import {
  ScriptLanguageChoice,
  useScriptLanguage,
} from "../shared/ScriptLanguage";
import { KindGuide } from "./KindGuide";
import { EarlierCalls, SaidLast } from "./SaidBefore";

function Questions({ officeType }) {
  const { language, words, isForeign } = useScriptLanguage();
  return officeKinds[officeType].questions.map((id) => (
    <View key={id}>
      <Text language={language}>{words(`questions.${id}`)}</Text>
      {isForeign && <Detail>{t(`questions.${id}`)}</Detail>}
    </View>
  ));
}

/** What to say and ask, and what was said, beside where the answers go. */
export const CallPrompts = memo(function CallPrompts({
  officeType,
  log,
  office,
  entryId,
  animalId,
  isFound,
  today,
}) {
  const [opened, setOpened] = useState({});
  const known = besideEntry(log, office, entryId);
  const { calls } = known;
  const panels = {
    ...(!office?.phone &&
      calls.length === 0 && {
        find: () => <KindGuide officeType={officeType} />,
      }),
    script: () => <ReadAloud call={purposeOf(known, isFound)} />,
    ...(!isFound && { ask: () => <Questions officeType={officeType} /> }),
    ...(calls.length > 0 && {
      earlier: () => <EarlierCalls {...{ calls, today }} />,
    }),
  };
  const names = Object.keys(panels);

  return (
    <>
      <SaidLast office={known} {...{ animalId, today }} />
      <Wrap>
        {names.map((name) => (
          <Button
            look="chip"
            key={name}
            label={t(`editor.panels.${name}`)}
            icon={opened[name] ? "expand-less" : "expand-more"}
            aria-expanded={Boolean(opened[name])}
            onPress={() => setOpened({ ...opened, [name]: !opened[name] })}
            style={styles.opener}
          />
        ))}
      </Wrap>
      {(opened.script || opened.ask) && <ScriptLanguageChoice />}
      {names
        .filter((name) => opened[name])
        .map((name) => (
          <Card key={name}>{panels[name]()}</Card>
        ))}
    </>
  );
});

const styles = StyleSheet.create({
  opener: { flexGrow: 1, borderWidth: 0, paddingHorizontal: 4, gap: 0 },
});
