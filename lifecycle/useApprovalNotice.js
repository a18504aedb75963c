import { useEffect } from "react";
import { useSelector } from "react-redux";
import { showToast } from "../components/Toasts";
import { t } from "../helpers/wording/translate";
import { selectIsUnlocked, selectWasPending } from "../redux/entitlement";

/** Says that a pending purchase has gone through, wherever the owner now is. */
export function useApprovalNotice() {
  const isApproved = useSelector(
    (state) => selectWasPending(state) && selectIsUnlocked(state),
  );
  useEffect(() => {
    if (isApproved) showToast(t("billing.purchased"));
  }, [isApproved]);
}
