import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { Badge } from "../components/Badge";
import { IconButton } from "../components/Button";
import { StatusCard } from "../components/Card";
import { IconLine } from "../components/IconLine";
import { Page } from "../components/Page";
import { Detail, Heading, Text } from "../components/Text";
import { Touch } from "../components/Touch";
import officeKinds from "../content/offices.json";
import { isAside, KINDS } from "../helpers/log/entries";
import { kindTitle, waitingLine } from "../helpers/log/logWording";
import { daysSince } from "../helpers/timeline/days";
import { formatDay, formatDaysAgo, joinParts } from "../helpers/wording/format";
import { t } from "../helpers/wording/translate";
import { selectToday } from "../redux/clock";
import { selectContactedCount } from "../redux/contacts";
import { selectKind } from "../redux/followUp";
import { selectIsFound } from "../redux/search";
import { GAP } from "../theme/metrics";
import { CopyLogButton } from "./shared/CopyLogButton";
import { useOpenWithCase } from "./shared/useOpenWithCase";

const KindRow = memo(function KindRow({ officeType }) {
  const navigation = useNavigation();
  const openWithCase = useOpenWithCase();
  const today = useSelector(selectToday);
  const kind = useSelector((state) => selectKind(state, officeType));
  const { callCount: count, latestDay, matches } = kind;
  const title = kindTitle(officeType);
  const isQuiet = isAside({ officeType });
  const none = isQuiet ? "contacts.others" : "contacts.none";
  const records = t(count ? "contacts.records" : none, { count });
  const latest =
    latestDay &&
    joinParts([
      formatDaysAgo(daysSince(latestDay, today)),
      formatDay(latestDay),
    ]);
  const waiting = waitingLine(kind);
  const match =
    matches.length > 0 && t("match.open", { count: matches.length });

  const row = (
    <>
      <Touch
        aria-label={joinParts([title, records, latest, match, waiting])}
        onPress={() => navigation.navigate("KindList", { officeType })}
        style={styles.words}
      >
        {isQuiet ? (
          <Detail>{joinParts([title, records], t("grammar.colon"))}</Detail>
        ) : (
          <>
            <Text variant="title">{title}</Text>
            <IconLine icon={officeKinds[officeType].icon}>{records}</IconLine>
            {latest && <IconLine icon="event">{latest}</IconLine>}
          </>
        )}
        <Badge label={match} />
        <Badge label={waiting} />
      </Touch>
      <IconButton
        look={isQuiet ? "plain" : "tonal"}
        icon="add"
        label={t("contacts.add", { kind: title })}
        onPress={() => openWithCase("ContactEditor", { officeType })}
        style={styles.add}
      />
    </>
  );
  if (isQuiet) return <View style={styles.quiet}>{row}</View>;
  return (
    <StatusCard isContacted={count > 0} isWaiting={Boolean(match || waiting)}>
      {row}
    </StatusCard>
  );
});

export function Contacts() {
  const count = useSelector(selectContactedCount);
  const isFound = useSelector(selectIsFound);
  return (
    <Page title={t("tabs.ContactsTab")} hasBack={false}>
      <Heading>{t("contacts.contacted", { count })}</Heading>
      <IconLine icon="info" ink="primary">
        {t(isFound ? "contacts.tellEach" : "contacts.reportToEach")}
      </IconLine>
      {KINDS.map((officeType) => (
        <KindRow key={officeType} officeType={officeType} />
      ))}
      <CopyLogButton />
      {!isFound && (
        <IconLine icon="phone-callback">{t("notices.followUp")}</IconLine>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: "center", gap: 4, padding: GAP },
  quiet: { flexDirection: "row", alignItems: "center" },
  add: { marginRight: GAP },
});
