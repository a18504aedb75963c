import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { Row } from "../../components/Row";
import { kindTitle } from "../../helpers/log/logWording";
import { daysSince } from "../../helpers/timeline/days";
import { formatDaysAgo } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { selectToday } from "../../redux/clock";
import { selectReachedKinds } from "../../redux/contacts";
import { selectKind } from "../../redux/followUp";

function TaskLink({ title, status, ...link }) {
  return (
    <Row
      isInCard
      lines={[[title, "body", "primary"], [status]]}
      style={styles.link}
      {...link}
    />
  );
}

/** What is logged for one kind of office, and the way to its calls. */
function OfficeLink({ officeType, offersToLog }) {
  const today = useSelector(selectToday);
  const latestDay = useSelector((s) => selectKind(s, officeType).latestDay);
  const isReached = useSelector((s) => selectReachedKinds(s)[officeType]);
  const logs = offersToLog && !isReached;
  const status = isReached
    ? formatDaysAgo(daysSince(latestDay, today))
    : t(latestDay ? "now.notReached" : "now.notContacted");
  return (
    <TaskLink
      title={kindTitle(officeType)}
      status={logs ? t("now.logTheCall") : status}
      endIcon={logs ? "add" : undefined}
      to={logs ? "ContactEditor" : "KindList"}
      params={{ officeType }}
    />
  );
}

/** The places that a task leads to. */
export const TaskLinks = memo(function TaskLinks({ task, offersToLog }) {
  const { offices, leadsTo } = task;
  if (offices) {
    return offices.map((type) => (
      <OfficeLink key={type} officeType={type} offersToLog={offersToLog} />
    ));
  }
  return leadsTo ? (
    <TaskLink
      title={t("now.logUnder", { kind: kindTitle(leadsTo) })}
      to="KindList"
      params={{ officeType: leadsTo }}
    />
  ) : (
    <TaskLink title={t("now.writeItDown")} to="PetProfile" />
  );
});

// In line with the task's text, past its checkbox.
const styles = StyleSheet.create({ link: { paddingLeft: 52 } });
