import { useNavigation } from "@react-navigation/native";
import { useConfirm } from "../../components/Confirm";
import { CopyLogButton } from "./CopyLogButton";

/** Asks, then opens Setup for a new search with any `typed` values in it. */
export function useMissingAgain() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  return async (typed = {}) => {
    const isConfirmed = await confirm("found.again", { Extra: CopyLogButton });
    if (isConfirmed) navigation.push("Setup", { isNewSearch: true, typed });
  };
}
