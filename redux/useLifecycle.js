import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { watchForeground } from "../device/clock";
import { msToNextTick } from "../helpers/stages";
import { refreshClock } from "./clock";
import { selectMissingAt } from "./search";
import { flushForms } from "./unsavedForms";

/** Keeps the clock true, and open forms stored, as the app comes and goes. */
export function useLifecycle() {
  const dispatch = useDispatch();
  const missingAt = useSelector(selectMissingAt);

  useEffect(() => {
    let timer;
    // Timers stop in the background, so the time is read and never counted.
    function tick() {
      clearTimeout(timer);
      const action = dispatch(refreshClock());
      timer = setTimeout(tick, msToNextTick(missingAt, action.payload));
    }
    tick();
    const stopWatching = watchForeground((isInFront) =>
      isInFront ? tick() : dispatch(flushForms()),
    );
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [dispatch, missingAt]);
}
