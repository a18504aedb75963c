import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Detail, Text } from "../../components/Text";
import { Wrap } from "../../components/Wrap";
import officeKinds from "../../content/offices.json";
import { purposeOf } from "../../helpers/drafts/phoneScript";
import { officeWithEntries } from "../../helpers/log/entries";
import { isCall } from "../../helpers/log/outcomes";
import { t } from "../../helpers/wording/translate";
import { ReadAloud } from "../shared/ReadAloud";
import {
  ScriptLanguageChoice,
  useScriptLanguage,
} from "../shared/ScriptLanguage";
import { KindGuide } from "./KindGuide";
import { AtAGlance, EarlierEntries } from "./KnownBefore";

function Questions({ officeType }) {
  const { language, words, isForeign } = useScriptLanguage();
  return officeKinds[officeType].questions.map((id) => (
    <View key={id}>
      <Text language={language}>{words(`questions.${id}`)}</Text>
      {isForeign && <Detail>{t(`questions.${id}`)}</Detail>}
    </View>
  ));
}

/** What to say and ask, and what was said, one at a time beside where the answers go. */
export const CallPrompts = memo(function CallPrompts({
  officeType,
  log,
  officeId,
  entryId,
  isFound,
  today,
}) {
  const [opened, setOpened] = useState(null);
  const office = officeWithEntries(log, officeId);
  const entries = office.entries.filter(({ id }) => id !== entryId);
  const known = { id: officeId, officeType, entries };
  const panels = {
    ...(!office.phone &&
      !entries.some(isCall) && {
        find: () => <KindGuide officeType={officeType} />,
      }),
    script: () => <ReadAloud call={purposeOf(known, isFound)} />,
    ...(!isFound && { ask: () => <Questions officeType={officeType} /> }),
    ...(entries.length > 0 && {
      earlier: () => <EarlierEntries {...{ entries, today }} />,
    }),
  };
  const names = Object.keys(panels);

  return (
    <>
      <AtAGlance office={known} today={today} />
      <Wrap>
        {names.map((name) => (
          <Button
            look="chip"
            key={name}
            label={t(`editor.panels.${name}`)}
            icon={opened === name ? "expand-less" : "expand-more"}
            aria-expanded={opened === name}
            onPress={() => setOpened(opened === name ? null : name)}
            style={styles.opener}
          />
        ))}
      </Wrap>
      {(opened === "script" || opened === "ask") && <ScriptLanguageChoice />}
      {panels[opened] && <Card>{panels[opened]()}</Card>}
    </>
  );
});

const styles = StyleSheet.create({
  opener: { flexGrow: 1, borderWidth: 0, paddingHorizontal: 4, gap: 0 },
});
