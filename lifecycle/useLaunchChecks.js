import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { keepOutOfBackups } from "../device/backup";
import { watchAppState } from "../device/clock";
import { removeUnusedPhotos } from "../redux/drafts";
import {
  checkEntitlement,
  checkPurchases,
  watchPurchases,
} from "../redux/entitlement";

// Each of these runs again at the next launch, and a frightened owner can do
// nothing about its failure now.
const retryLater = () => {};

/** Background work that the first screen never waits for. */
export function useLaunchChecks() {
  const dispatch = useDispatch();

  useEffect(() => {
    // Subscribed first, so that no purchase falls between the two.
    const stopPurchases = dispatch(watchPurchases(retryLater));
    dispatch(checkEntitlement()).catch(retryLater);
    const stopForeground = watchAppState("active", () =>
      dispatch(checkPurchases()).catch(retryLater),
    );
    keepOutOfBackups().catch(retryLater);
    dispatch(removeUnusedPhotos());
    return () => {
      stopPurchases();
      stopForeground();
    };
  }, [dispatch]);
}
