import { useNavigation } from "@react-navigation/native";
import { useConfirm } from "../../components/Confirm";
import {
  changesFrom,
  checkTexts,
  gatherChecks,
} from "../../helpers/forms/checks";
import { PET_RULES } from "../../helpers/timeline/petForm";
import { CopyLogButton } from "./CopyLogButton";

// Text that is too long is left behind, as Setup has no field to show its error at.
function typedIn({ baseline, values }) {
  const { missingAt, species, size } = values;
  const { clean } = gatherChecks(checkTexts(values, PET_RULES));
  return changesFrom(baseline, { ...clean, missingAt, species, size });
}

/** Asks, then opens Setup for a new search, with what is typed in any pet `form`. */
export function useMissingAgain() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  return async (form) => {
    const typed = form ? typedIn(form) : {};
    const isConfirmed = await confirm("found.again", { Extra: CopyLogButton });
    if (isConfirmed) navigation.push("Setup", { isNewSearch: true, typed });
  };
}
