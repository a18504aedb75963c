import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";
import { useAsk } from "../../components/Confirm";
import { currentInstant, currentTime } from "../../device/clock";
import { decideSearch } from "../../helpers/timeline/newSearch";
import { checkPetForm } from "../../helpers/timeline/petForm";
import { selectPosterPhoto } from "../../redux/drafts";
import { startNewSearch } from "../../redux/erase";
import { saveProfile } from "../../redux/profile";
import {
  selectCase,
  selectFoundAt,
  selectMissingAt,
  selectPet,
} from "../../redux/search";
import { CopyLogButton } from "../shared/CopyLogButton";
import { leaveSetupFor } from "../shared/useOpenWithCase";
import { useForm } from "./useForm";
import { useFormRoute } from "./useFormRoute";

/** Setup and the Pet profile show different fields of this one form. */
export function usePetForm() {
  const navigation = useNavigation();
  const store = useStore();
  const ask = useAsk();
  const route = useFormRoute();
  const { next, isNewSearch = false, typed } = route.params;

  const form = useForm({
    route,
    opening: typed,
    readBaseline: (state) => ({
      ...selectPet(state),
      missingAt: selectMissingAt(state) ?? currentInstant(),
      ...(isNewSearch && { missingAt: currentInstant(), lostPlace: "" }),
    }),
    check: (values, baseline) =>
      checkPetForm(values, {
        now: currentTime(),
        baselineMissingAt: baseline.missingAt,
        foundAt: !isNewSearch && selectFoundAt(store.getState()),
      }),
  });

  const leave = () =>
    next ? leaveSetupFor(navigation, next) : navigation.goBack();

  async function save() {
    const clean = form.validate();
    if (!clean) return;
    const { baseline, values } = form.readLatest();
    const search = {
      clean,
      isNewSearch,
      baseline,
      activeCase: selectCase(store.getState()),
      hasPhoto: Boolean(selectPosterPhoto(store.getState())),
    };
    const decided = await ask(decideSearch(search, CopyLogButton));
    if (!decided) return;
    const { isNew, pet, keepsPhoto } = decided;
    // A new search closes every screen by itself, this one included.
    if (isNew) await form.commit(() => startNewSearch(pet, keepsPhoto));
    else
      await form.commit((formKey) => saveProfile(formKey, pet), leave, values);
  }

  return { form, save, isNewSearch };
}
