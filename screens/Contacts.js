import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { Badge } from "../components/Badge";
import { IconButton } from "../components/Button";
import { StatusCard } from "../components/Card";
import { IconLine } from "../components/IconLine";
import { Page } from "../components/Page";
import { Heading, Text } from "../components/Text";
import { Touch } from "../components/Touch";
import officeKinds from "../content/offices.json";
import { KINDS } from "../helpers/callLog";
import { daysSince } from "../helpers/days";
import { t } from "../helpers/language";
import { kindTitle, waitingLine } from "../helpers/logWording";
import { formatDay, formatDaysAgo, joinParts } from "../helpers/wording";
import { selectToday } from "../redux/clock";
import { selectContactedCount } from "../redux/contacts";
import { selectKind } from "../redux/followUp";
import { GAP } from "../theme/metrics";
import { CopyLogButton } from "./shared/CopyLogButton";
import { useOpenWithCase } from "./shared/useOpenWithCase";

const KindRow = memo(function KindRow({ officeType }) {
  const navigation = useNavigation();
  const openWithCase = useOpenWithCase();
  const today = useSelector(selectToday);
  const kind = useSelector((state) => selectKind(state, officeType));
  const { callCount: count, latestDay } = kind;
  const title = kindTitle(officeType);
  const records = t(count ? "contacts.records" : "contacts.none", { count });
  const latest =
    latestDay &&
    joinParts([
      formatDaysAgo(daysSince(latestDay, today)),
      formatDay(latestDay),
    ]);
  const waiting = waitingLine(kind);
  const match =
    kind.matches.length > 0 && t("match.open", { count: kind.matches.length });

  return (
    <StatusCard isContacted={count > 0} isWaiting={Boolean(match || waiting)}>
      <Touch
        aria-label={joinParts([title, records, latest, match, waiting])}
        onPress={() => navigation.navigate("KindList", { officeType })}
        style={styles.words}
      >
        <Text variant="title">{title}</Text>
        <IconLine icon={officeKinds[officeType].icon}>{records}</IconLine>
        {latest && <IconLine icon="event">{latest}</IconLine>}
        <Badge label={match} />
        <Badge label={waiting} />
      </Touch>
      <IconButton
        look="tonal"
        icon="add"
        label={t("contacts.add", { kind: title })}
        onPress={() => openWithCase("ContactEditor", { officeType })}
        style={styles.add}
      />
    </StatusCard>
  );
});

export function Contacts() {
  const count = useSelector(selectContactedCount);
  return (
    <Page title={t("tabs.ContactsTab")} hasBack={false}>
      <Heading>{t("contacts.contacted", { count })}</Heading>
      <IconLine icon="info" ink="primary">
        {t("contacts.reportToEach")}
      </IconLine>
      {KINDS.map((officeType) => (
        <KindRow key={officeType} officeType={officeType} />
      ))}
      <CopyLogButton />
      <IconLine icon="phone-callback">{t("notices.followUp")}</IconLine>
    </Page>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 4, padding: GAP },
  add: { marginRight: GAP },
});
