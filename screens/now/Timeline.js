import { use, useEffect, useRef, useState } from "react";
import { useSelector } from "react-redux";
import { Card } from "../../components/Card";
import { RevealContext } from "../../components/Page";
import { selectCallsToMake, selectMatches } from "../../redux/followUp";
import { selectLatestSighting } from "../../redux/sightings";
import { selectMayBeOver } from "../../redux/tasks";
import { NewSearchButton } from "../shared/NewSearchButton";
import { useOnReturn } from "../shared/useOnReturn";
import { CallsToMake } from "./CallsToMake";
import { ContactedCard } from "./ContactedCard";
import { LatestSighting } from "./LatestSighting";
import { StagePreview } from "./StagePreview";
import { StageStrip } from "./StageStrip";
import { ClosingLine, NightLine, Progress, Task } from "./TaskList";
import { useAsOnOpening } from "./useAsOnOpening";
import { useHasRoom } from "./useHasRoom";
import { useTaskOrder } from "./useTaskOrder";

/** The strip, the calls to make and the tasks of the `current` stage. */
export function Timeline({ current }) {
  const reveal = use(RevealContext);
  const strip = useRef(null);
  const hasRoom = useHasRoom();
  const hasMatch = useSelector((state) => selectMatches(state).length > 0);
  const hasCalls = useSelector((s) => selectCallsToMake(s).now.length > 0);
  const hasSighting = useSelector((s) => Boolean(selectLatestSighting(s)));
  const isOld = useAsOnOpening(useSelector(selectMayBeOver));
  const { rows, open, sunk } = useTaskOrder();
  const [shown, setShown] = useState(current);

  function show(stage) {
    if (stage === current && shown !== current) reveal();
    setShown(stage);
  }
  useOnReturn(() => show(current));
  const isOutOfView = shown !== current && (hasMatch || !hasRoom);
  useEffect(() => {
    if (isOutOfView) reveal(strip.current);
  }, [isOutOfView, shown, reveal]);

  const toDo = open.map((row) => <Task key={row.task.id} {...row} />);
  if (rows.every((row) => row.isDone)) toDo.push(<ClosingLine key="closing" />);
  // Where room is short, the first thing to do follows the hero directly.
  const isShort = !hasRoom || (isOld && hasSighting);
  const isLed = shown === current && !hasMatch && isShort;
  const leadCount = isLed && !hasCalls ? 1 : 0;
  const areCallsFirst = isLed && hasCalls;

  return (
    <>
      {leadCount > 0 && <NightLine />}
      {toDo.slice(0, leadCount)}
      {leadCount > 0 && <LatestSighting />}
      {areCallsFirst && (
        <Card isFlush>
          <CallsToMake />
        </Card>
      )}
      {isOld && <NewSearchButton />}
      <StageStrip ref={strip} current={current} shown={shown} onShow={show} />
      {shown !== current && (
        <StagePreview
          stage={shown}
          current={current}
          onClose={() => show(current)}
        />
      )}
      <ContactedCard hasCalls={!areCallsFirst} />
      {shown === current && (
        <>
          {leadCount === 0 && <LatestSighting />}
          <Progress rows={rows} />
          {leadCount === 0 && <NightLine />}
          {toDo.slice(leadCount)}
          {sunk.length > 0 && (
            <Card isFlush>
              {sunk.map((row) => (
                <Task key={row.task.id} isSunk {...row} />
              ))}
            </Card>
          )}
        </>
      )}
    </>
  );
}
