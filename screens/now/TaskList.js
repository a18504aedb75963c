import { memo } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Card } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { Later } from "../../components/Later";
import { ProgressBar } from "../../components/ProgressBar";
import { Detail, Text } from "../../components/Text";
import { showWriteFailure } from "../../components/Toasts";
import { Wrap } from "../../components/Wrap";
import { isTaskDone, tasksFor } from "../../helpers/tasks";
import { selectSearchDay } from "../../redux/clock";
import { selectPet } from "../../redux/search";
import { taskTicks } from "../../redux/ticks";
import { OfficeLink, ProfileLink } from "./TaskLinks";

// The rest are mostly below the fold.
const FIRST_DRAWN = 2;

const Task = memo(function TaskCard({ task, isDone, isReadOnly }) {
  const dispatch = useDispatch();
  const tick = (isNowDone) =>
    dispatch(taskTicks.set(task.id, isNowDone)).catch(showWriteFailure);
  return (
    <Card isFlush>
      <CheckRow
        text={task.text}
        how={task.how}
        note={task.daily && "Every day"}
        isDone={isDone}
        onChange={isReadOnly ? undefined : tick}
      />
      {task.offices?.map((officeType) => (
        <OfficeLink key={officeType} officeType={officeType} />
      ))}
      {task.editsProfile && <ProfileLink />}
    </Card>
  );
});

function Progress({ doneCount, total }) {
  return (
    <>
      <Wrap style={styles.titles}>
        <Text kind="section">What to do now</Text>
        <Detail>{`${doneCount} of ${total} done`}</Detail>
      </Wrap>
      <ProgressBar fraction={doneCount / total} />
    </>
  );
}

export const TaskList = memo(function Tasks({ stage, isReadOnly }) {
  const { species } = useSelector(selectPet);
  const marks = useSelector(taskTicks.selectMarks);
  const searchDay = useSelector(selectSearchDay);
  const tasks = tasksFor(stage, species);
  const isDone = (task) => isTaskDone(task, marks[task.id], searchDay);
  const rows = tasks.map((task) => (
    <Task key={task.id} isDone={isDone(task)} {...{ task, isReadOnly }} />
  ));
  return (
    <>
      {!isReadOnly && (
        <Progress
          doneCount={tasks.filter(isDone).length}
          total={tasks.length}
        />
      )}
      {rows.slice(0, FIRST_DRAWN)}
      <Later>{rows.slice(FIRST_DRAWN)}</Later>
    </>
  );
});

const styles = StyleSheet.create({
  titles: {
    justifyContent: "space-between",
    alignItems: "baseline",
    rowGap: 0,
  },
});
