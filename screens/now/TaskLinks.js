import { memo } from "react";
import { useSelector } from "react-redux";
import { Words } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { kindTitle } from "../../helpers/log/logWording";
import { daysSince } from "../../helpers/timeline/days";
import { formatDaysAgo, joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { selectToday } from "../../redux/clock";
import { selectReachedKinds } from "../../redux/contacts";
import { selectKind } from "../../redux/followUp";
import { GAP } from "../../theme/metrics";
import { themedStyles } from "../../theme/themes";
import { newSightingLink } from "../shared/LogSightingButton";

function TaskLink({ title, status, ...link }) {
  return (
    <Touch
      aria-label={joinParts([title, status])}
      style={useStyles().link}
      {...link}
    >
      <Words
        lines={[
          { text: `${title} ›`, variant: "body", ink: "primary" },
          { text: status },
        ]}
      />
    </Touch>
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
      to={logs ? "ContactEditor" : "KindList"}
      params={{ officeType }}
    />
  );
}

export const hasLinks = (task) =>
  Boolean(task.isSearch ?? task.offices ?? task.leadsTo ?? task.fills);

/** The places that a task leads to. */
export const TaskLinks = memo(function TaskLinks({ task, offersToLog }) {
  const { offices, leadsTo } = task;
  if (task.isSearch)
    return <TaskLink title={t("sighting.log")} {...newSightingLink()} />;
  if (offices) {
    return offices.map((type) => (
      <OfficeLink key={type} officeType={type} offersToLog={offersToLog} />
    ));
  }
  if (leadsTo === "contacts")
    return <TaskLink title={t("common.openContacts")} to="ContactsTab" />;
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

const useStyles = themedStyles((colors) => ({
  link: {
    justifyContent: "center",
    // In line with the task's text, past its checkbox.
    paddingLeft: 52,
    paddingRight: GAP,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderColor: colors.background,
  },
}));
