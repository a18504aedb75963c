import { useNavigation } from "@react-navigation/native";
import { use, useEffect, useRef } from "react";
import { useSelector, useStore } from "react-redux";
import { Note } from "../../components/Note";
import { SafetyNotice } from "../../components/Notices";
import { RevealContext } from "../../components/Page";
import { Row } from "../../components/Row";
import { showToast } from "../../components/Toasts";
import { currentTime } from "../../device/clock";
import { dayOf } from "../../helpers/timeline/days";
import { searchDayOf } from "../../helpers/timeline/hours";
import { isLastStage, stageTitle } from "../../helpers/timeline/stages";
import { t } from "../../helpers/wording/translate";
import { selectSearchDay } from "../../redux/clock";
import { selectMatches } from "../../redux/followUp";
import { selectStage } from "../../redux/search";
import { selectLatestSighting } from "../../redux/sightings";
import { LogSightingButton } from "../shared/LogSightingButton";
import { useOnReturn } from "../shared/useOnReturn";
import { Hero } from "./Hero";
import { Matches } from "./Matches";
import { Timeline } from "./Timeline";

/** When the stage turns, says so and goes back to the top. */
function useStageChange(stage) {
  const reveal = use(RevealContext);
  const navigation = useNavigation();
  const announced = useRef(stage);
  useEffect(() => {
    if (stage === announced.current) return;
    announced.current = stage;
    reveal();
    if (navigation.isFocused()) {
      showToast(t("now.newStage", { stage: stageTitle(stage) }));
    }
  }, [stage, navigation, reveal]);
}

/** The date, the day that starts at 04:00, the latest sighting and each card. */
const newsIn = (state) => [
  `${dayOf(currentTime())} ${searchDayOf(currentTime())}`,
  selectLatestSighting(state)?.id,
  ...selectMatches(state).map(({ id, office }) => `${id} ${office.id}`),
];

/** On a new day, or with a new sighting or card, the owner comes back to the top of Now. */
function useTopOnReturn() {
  const reveal = use(RevealContext);
  const store = useStore();
  const seen = useRef(newsIn(store.getState()));
  useOnReturn(() => {
    const news = newsIn(store.getState());
    if (news.some((item) => !seen.current.includes(item))) reveal();
    seen.current = news;
  });
}

export function Searching() {
  const stage = useSelector(selectStage);
  const searchDay = useSelector(selectSearchDay);
  useStageChange(stage);
  useTopOnReturn();

  return (
    <>
      <Matches />
      <Hero />
      {/* New rows when the tasks change: a press already begun hits nothing. */}
      <Timeline key={`${stage.index} ${searchDay}`} current={stage} />
      <LogSightingButton />
      <Row icon="pets" label={t("pet.title")} to="PetProfile" />
      <SafetyNotice />
      <Note text={t(isLastStage(stage) ? "notices.rest" : "notices.stages")} />
    </>
  );
}
