import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { watchAppState } from "../device/clock";
import { msToNextTick } from "../helpers/timeline/stages";
import { refreshClock } from "../redux/clock";
import { followPhone } from "../redux/locale";
import { selectMissingAt } from "../redux/search";

/** Keeps the clock, zone and language true as the app comes and goes. */
export function useForeground() {
  const dispatch = useDispatch();
  const missingAt = useSelector(selectMissingAt);

  useEffect(() => {
    let timer;
    // Timers stop in the background, so the time is read and never counted.
    function readClock() {
      clearTimeout(timer);
      const action = dispatch(refreshClock());
      timer = setTimeout(tick, msToNextTick(missingAt, action.payload));
    }
    function tick() {
      dispatch(followPhone());
      readClock();
    }
    // Not a whole tick, as the store has only just asked for the zone and language.
    readClock();
    const stopWatching = watchAppState("active", tick);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [dispatch, missingAt]);
}
