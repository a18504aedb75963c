import { use, useState } from "react";
import { useSelector } from "react-redux";
import { Card } from "../../components/Card";
import { RevealContext } from "../../components/Page";
import { selectCallsToMake, selectMatches } from "../../redux/followUp";
import { selectTasks } from "../../redux/tasks";
import { useOnReturn } from "../shared/useOnReturn";
import { CallsToMake } from "./CallsToMake";
import { ContactedCard } from "./ContactedCard";
import { StagePreview } from "./StagePreview";
import { StageStrip } from "./StageStrip";
import { AllDone, DoneTasks, Progress, Task } from "./TaskList";
import { useHasRoom } from "./useHasRoom";

const idsOfDone = (rows) =>
  rows.flatMap(({ task, isDone }) => (isDone ? task.id : [])).join(" ");

/** Done tasks sink only when Now is opened, so nothing moves under a finger. */
function useTaskOrder(stage) {
  const rows = useSelector((state) => selectTasks(state, stage));
  const [sunkIds, setSunkIds] = useState(() => idsOfDone(rows));
  useOnReturn(() => setSunkIds(idsOfDone(rows)));
  const isSunk = ({ task }) => sunkIds.split(" ").includes(task.id);
  return {
    rows,
    open: rows.filter((row) => !isSunk(row)),
    sunk: rows.filter(isSunk),
  };
}

/** What follows the hero directly when room is short: calls, a task or null. */
function useLead() {
  const hasRoom = useHasRoom();
  const hasMatch = useSelector((state) => selectMatches(state).length > 0);
  const hasCalls = useSelector(
    (state) => selectCallsToMake(state).now.length > 0,
  );
  if (hasMatch || hasRoom) return null;
  return hasCalls ? "calls" : "task";
}

/** The strip, the calls to make and the tasks of the `current` stage. */
export function Timeline({ current }) {
  const reveal = use(RevealContext);
  const lead = useLead();
  const { rows, open, sunk } = useTaskOrder(current);
  const [shown, setShown] = useState(current);
  useOnReturn(() => {
    if (shown === current) return;
    setShown(current);
    reveal();
  });

  const toDo = open.map((row) => <Task key={row.task.id} {...row} />);
  if (rows.every((row) => row.isDone)) toDo.push(<AllDone key="allDone" />);
  const leadCount = lead === "task" ? 1 : 0;

  return (
    <>
      {toDo.slice(0, leadCount)}
      {lead === "calls" && (
        <Card isFlush>
          <CallsToMake />
        </Card>
      )}
      <StageStrip current={current} shown={shown} onShow={setShown} />
      <ContactedCard>{lead !== "calls" && <CallsToMake />}</ContactedCard>
      {shown === current ? (
        <>
          <Progress rows={rows} />
          {toDo.slice(leadCount)}
          <DoneTasks rows={sunk} />
        </>
      ) : (
        <StagePreview
          stage={shown}
          current={current}
          onClose={() => setShown(current)}
        />
      )}
    </>
  );
}
