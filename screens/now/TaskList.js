import { memo } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { Card } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { Note } from "../../components/Note";
import { Detail, Text } from "../../components/Text";
import { Wrap } from "../../components/Wrap";
import { isNight } from "../../helpers/timeline/hours";
import { taskWording } from "../../helpers/timeline/taskWording";
import { t } from "../../helpers/wording/translate";
import { selectHour, selectToday } from "../../redux/clock";
import { selectClosingLine } from "../../redux/tasks";
import { taskTicks } from "../../redux/ticks";
import { themedStyles } from "../../theme/themes";
import { useWrite } from "../shared/useWrite";
import { hasLinks, TaskLinks } from "./TaskLinks";

/** One of `selectTasks`' rows, with the places that it leads to unless it `isSunk`. */
export const Task = memo(function Task({ isSunk, ...row }) {
  const write = useWrite();
  const { task, isTicked, isDone } = row;
  const checkbox = (
    <CheckRow
      {...taskWording(row, useSelector(selectToday))}
      isDone={isTicked}
      isBrief={isSunk && isDone}
      onChange={(isSet) => write(taskTicks.set(task.id, isSet))}
    />
  );
  if (isSunk || !hasLinks(task)) return checkbox;
  return (
    <Card isFlush>
      {checkbox}
      <TaskLinks task={task} offersToLog={isTicked && !isDone} />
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

/** Nothing by day. */
export function NightLine() {
  const isShown = useSelector((state) => isNight(selectHour(state)));
  return isShown && <Note icon="bedtime" tone="lead" text={t("now.night")} />;
}

export function Progress({ rows }) {
  const styles = useStyles();
  const done = rows.filter((row) => row.isTicked).length;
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
