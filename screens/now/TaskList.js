import { memo } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { Card } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { Note } from "../../components/Note";
import { Detail, Text } from "../../components/Text";
import { Wrap } from "../../components/Wrap";
import { taskWording } from "../../helpers/timeline/taskWording";
import { t } from "../../helpers/wording/translate";
import { selectToday } from "../../redux/clock";
import { selectClosingLine } from "../../redux/tasks";
import { taskTicks } from "../../redux/ticks";
import { themedStyles } from "../../theme/themes";
import { useWrite } from "../shared/useWrite";
import { TaskLinks } from "./TaskLinks";

/** One of `selectTasks`' rows, with the places that it leads to unless it `isSunk`. */
export const Task = memo(function Task({ isSunk, ...row }) {
  const write = useWrite();
  const { task, tick, isDone } = row;
  const checkbox = (
    <CheckRow
      {...taskWording(row, useSelector(selectToday))}
      isDone={tick !== null}
      isBrief={isSunk && isDone}
      onChange={(isTicked) => write(taskTicks.set(task.id, isTicked))}
    />
  );
  if (isSunk || !(task.offices ?? task.leadsTo ?? task.fills)) return checkbox;
  return (
    <Card isFlush>
      {checkbox}
      <TaskLinks task={task} offersToLog={tick !== null && !isDone} />
    </Card>
  );
});

export function ClosingLine() {
  return (
    <Card>
      <Note icon="flag" tone="body" text={useSelector(selectClosingLine)} />
    </Card>
  );
}

export function Progress({ rows }) {
  const styles = useStyles();
  const done = rows.filter((row) => row.isDone).length;
  return (
    <Wrap isSpread style={styles.titles}>
      <Text variant="section">{t("now.whatToDo")}</Text>
      <Detail>{t("now.progress", { done, total: rows.length })}</Detail>
      <View style={[styles.bar, { width: `${(done / rows.length) * 100}%` }]} />
    </Wrap>
  );
}

const useStyles = themedStyles((colors) => ({
  titles: {
    paddingBottom: 8,
    borderBottomWidth: 4,
    borderColor: colors.surfaceVariant,
  },
  bar: {
    position: "absolute",
    left: 0,
    bottom: -4,
    height: 4,
    backgroundColor: colors.primary,
  },
}));
