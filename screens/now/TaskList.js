import { memo } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Card } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { IconLine } from "../../components/IconLine";
import { ProgressBar } from "../../components/ProgressBar";
import { Detail, Text } from "../../components/Text";
import { showWriteFailure } from "../../components/Toasts";
import { Wrap } from "../../components/Wrap";
import { taskWording } from "../../helpers/timeline/taskWording";
import { t } from "../../helpers/wording/translate";
import { selectToday } from "../../redux/clock";
import { selectClosingLine } from "../../redux/tasks";
import { taskTicks } from "../../redux/ticks";
import { KindLink, OfficeLink, ProfileLink } from "./TaskLinks";

const TaskRow = memo(function TaskRow({ isBrief, ...row }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const setTick = (isTicked) =>
    dispatch(taskTicks.set(row.task.id, isTicked)).catch(showWriteFailure);
  return (
    <CheckRow
      {...taskWording(row, today)}
      isDone={row.tick !== null}
      isBrief={isBrief}
      onChange={setTick}
    />
  );
});

/** One of `selectTasks`' rows, in full and with the places that it leads to. */
export const Task = memo(function Task(row) {
  const { task, tick, isDone } = row;
  return (
    <Card isFlush>
      <TaskRow {...row} />
      {task.offices?.map((officeType) => (
        <OfficeLink
          key={officeType}
          officeType={officeType}
          offersToLog={tick !== null && !isDone}
        />
      ))}
      {task.leadsTo && <KindLink officeType={task.leadsTo} />}
      {task.fills && <ProfileLink />}
    </Card>
  );
});

export function DoneTasks({ rows }) {
  if (rows.length === 0) return null;
  return (
    <Card isFlush>
      {rows.map((row) => (
        <TaskRow key={row.task.id} isBrief={row.isDone} {...row} />
      ))}
    </Card>
  );
}

export function ClosingLine() {
  return (
    <Card>
      <IconLine icon="flag" variant="body" ink="onSurface">
        {useSelector(selectClosingLine)}
      </IconLine>
    </Card>
  );
}

export function Progress({ rows }) {
  const done = rows.filter((row) => row.isDone).length;
  return (
    <>
      <Wrap style={styles.titles}>
        <Text variant="section">{t("now.whatToDo")}</Text>
        <Detail>{t("now.progress", { done, total: rows.length })}</Detail>
      </Wrap>
      <ProgressBar fraction={done / rows.length} />
    </>
  );
}

const styles = StyleSheet.create({
  titles: {
    justifyContent: "space-between",
    alignItems: "baseline",
    rowGap: 0,
  },
});
