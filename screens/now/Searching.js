import { useNavigation } from "@react-navigation/native";
import { use, useDeferredValue, useEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { IconLine } from "../../components/IconLine";
import { Later } from "../../components/Later";
import { MenuRow } from "../../components/MenuRow";
import { SafetyNotice } from "../../components/Notices";
import { RevealContext } from "../../components/Page";
import { Text } from "../../components/Text";
import { showToast, showWriteFailure } from "../../components/Toasts";
import notices from "../../content/notices.json";
import { minutesToNextStage, stagePosition } from "../../helpers/stages";
import { formatDuration } from "../../helpers/wording";
import {
  selectElapsedMinutes,
  selectStage,
  setFound,
} from "../../redux/search";
import { ContactedCard } from "./ContactedCard";
import { Hero, HERO_INK } from "./Hero";
import { StageStrip } from "./StageStrip";
import { TaskList } from "./TaskList";

function NextStage() {
  const minutes = minutesToNextStage(useSelector(selectElapsedMinutes));
  return (
    <Text kind="detail" ink={HERO_INK}>
      {minutes === null
        ? notices.support
        : `Next stage in ${formatDuration(minutes)}`}
    </Text>
  );
}

/** When the stage turns, says so and scrolls to the view given the result. */
function useStageChange(stage) {
  const reveal = use(RevealContext);
  const top = useRef(null);
  const navigation = useNavigation();
  const announced = useRef(stage);
  useEffect(() => {
    if (stage === announced.current) return;
    announced.current = stage;
    reveal(top.current);
    if (navigation.isFocused()) {
      showToast(`New stage: ${stage.title}. The tasks have changed.`);
    }
  }, [stage, navigation, reveal]);
  return top;
}

function Timeline({ current }) {
  const [picked, setPicked] = useState(current);
  // The strip answers the tap, and the list follows.
  const shown = useDeferredValue(picked);
  const isPreview = shown !== current;
  return (
    <>
      <StageStrip current={current} shown={picked} onShow={setPicked} />
      <ContactedCard />
      {isPreview && (
        <>
          <Text kind="section" aria-live="polite">
            {`${shown.title}, ${stagePosition(shown.index, current.index)}`}
          </Text>
          <Button
            icon="undo"
            label="Back to the current stage"
            onPress={() => setPicked(current)}
          />
        </>
      )}
      <TaskList key={shown.index} stage={shown} isReadOnly={isPreview} />
    </>
  );
}

export function Searching() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const stage = useSelector(selectStage);
  const top = useStageChange(stage);

  const markFound = () =>
    dispatch(setFound(true)).then(
      () => navigation.navigate("FoundChecklist"),
      showWriteFailure,
    );

  return (
    <>
      <Hero ref={top} title={stage.title} aside={<NextStage />} />
      {/* New rows for a new stage: a press already begun lands on nothing. */}
      <Timeline key={stage.index} current={stage} />
      <Later>
        <SafetyNotice />
        <IconLine icon="info">{notices.stages}</IconLine>
        <MenuRow
          icon="pets"
          label="Pet profile"
          onPress={() => navigation.navigate("PetProfile")}
        />
        <Button icon="favorite" label="Pet found" onPress={markFound} />
      </Later>
    </>
  );
}
