import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";
import { currentInstant, currentTime } from "../../device/clock";
import { checkPetForm } from "../../helpers/petForm";
import { startNewSearch } from "../../redux/erase";
import {
  selectFoundAt,
  selectIsFound,
  selectMissingAt,
  selectPet,
} from "../../redux/search";
import { saveSearch } from "../../redux/tasks";
import { leaveSetupFor } from "../shared/useOpenWithCase";
import { useForm } from "./useForm";
import { useFormRoute } from "./useFormRoute";

/** Setup and the Pet profile show different fields of this one form. */
export function usePetForm() {
  const navigation = useNavigation();
  const store = useStore();
  const route = useFormRoute();
  const { next, isNewSearch } = route.params;
  const isRestarting = (state = store.getState()) =>
    Boolean(isNewSearch) && selectIsFound(state);

  const form = useForm({
    route,
    readSaved: (state) => ({
      ...selectPet(state),
      missingAt: selectMissingAt(state) ?? currentInstant(),
      ...(isRestarting(state) && {
        missingAt: currentInstant(),
        lostPlace: "",
      }),
    }),
    check: (values, saved) =>
      checkPetForm(values, {
        now: currentTime(),
        savedMissingAt: saved.missingAt,
        foundAt: !isRestarting() && selectFoundAt(store.getState()),
      }),
  });

  const leave = () =>
    next ? leaveSetupFor(navigation, next) : navigation.goBack();

  // A new search closes every screen by itself, this one included.
  const save = () =>
    isRestarting()
      ? form.save((_, clean) => startNewSearch(clean))
      : form.save(saveSearch, leave);

  return { form, save, isRestarting: isRestarting() };
}
