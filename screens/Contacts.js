import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { Badge } from "../components/Badge";
import { Button } from "../components/Button";
import { Card, stripFor } from "../components/Card";
import { Note } from "../components/Note";
import { Page } from "../components/Page";
import { Detail, Heading, Text } from "../components/Text";
import { Touch } from "../components/Touch";
import officeKinds from "../content/offices.json";
import { isAnyoneElse, KINDS } from "../helpers/log/entries";
import { kindTitle, waitingLine } from "../helpers/log/logWording";
import { daysSince } from "../helpers/timeline/days";
import {
  formatDay,
  formatDaysAgo,
  joinParts,
  labelled,
} from "../helpers/wording/format";
import { t } from "../helpers/wording/translate";
import { selectToday } from "../redux/clock";
import { selectContactedCount } from "../redux/contacts";
import { selectKind } from "../redux/followUp";
import { selectIsFound } from "../redux/search";
import { GAP } from "../theme/metrics";
import { CopyLogButton } from "./shared/CopyLogButton";
import { useOpenWithCase } from "./shared/useOpenWithCase";

const KindRow = memo(function KindRow({ officeType }) {
  const openWithCase = useOpenWithCase();
  const today = useSelector(selectToday);
  const { count, latestDay, badges } = useSelector((state) => {
    const kind = selectKind(state, officeType);
    return {
      count: kind.callCount,
      latestDay: kind.latestDay,
      badges: waitingLine(kind),
    };
  }, shallowEqual);
  const title = kindTitle(officeType);
  const isQuiet = isAnyoneElse({ officeType });
  const none = isQuiet ? "contacts.others" : "contacts.none";
  const records = t(count ? "contacts.records" : none, { count });
  const latest =
    latestDay &&
    joinParts([
      formatDaysAgo(daysSince(latestDay, today)),
      formatDay(latestDay),
    ]);
  const Frame = isQuiet ? View : Card;

  return (
    <Frame strip={stripFor(count > 0, badges)} style={styles.row}>
      <Touch
        aria-label={joinParts([title, records, latest, badges])}
        to="KindList"
        params={{ officeType }}
        style={styles.words}
      >
        {isQuiet ? (
          <Detail>{labelled(title, records)}</Detail>
        ) : (
          <>
            <Text variant="title">{title}</Text>
            <Note icon={officeKinds[officeType].icon} text={records} />
            {latest && <Note icon="event" text={latest} />}
          </>
        )}
        {badges !== "" && <Badge label={badges} />}
      </Touch>
      <Button
        isSquare
        look={isQuiet ? "quiet" : "tonal"}
        icon="add"
        label={t("contacts.add", { kind: title })}
        onPress={() => openWithCase("ContactEditor", { officeType })}
      />
    </Frame>
  );
});

export function Contacts() {
  const count = useSelector(selectContactedCount);
  const isFound = useSelector(selectIsFound);
  return (
    <Page title={t("tabs.ContactsTab")} hasBack={false}>
      <Heading>{t("contacts.contacted", { count })}</Heading>
      <Note
        tone="lead"
        text={t(isFound ? "contacts.tellEach" : "contacts.reportToEach")}
      />
      {KINDS.map((officeType) => (
        <KindRow key={officeType} officeType={officeType} />
      ))}
      <CopyLogButton />
      {!isFound && <Note icon="phone-callback" text={t("notices.followUp")} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: "center", gap: 4, padding: GAP },
  row: { flexDirection: "row", alignItems: "center", paddingRight: GAP },
});
