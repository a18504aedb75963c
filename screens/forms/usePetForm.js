import { useNavigation } from "@react-navigation/native";
import { currentInstant, currentTime } from "../../device/clock";
import { checkPetForm } from "../../helpers/petForm";
import { saveSearch, selectMissingAt, selectPet } from "../../redux/search";
import { useForm } from "./useForm";
import { useOpeningRoute } from "./useOpeningRoute";

/** Setup and the Pet profile show different fields of this one form. */
export function usePetForm() {
  const navigation = useNavigation();
  const { name: screen, params } = useOpeningRoute();

  const form = useForm({
    screen,
    params,
    readSaved: (state) => ({
      ...selectPet(state),
      missingAt: selectMissingAt(state) ?? currentInstant(),
    }),
    check: (values, saved) =>
      checkPetForm(values, currentTime(), saved.missingAt),
  });

  // popTo replaces this screen when the next one is not beneath it.
  const leave = () =>
    params?.next
      ? navigation.popTo(params.next.name, params.next.params)
      : navigation.goBack();

  return { form, save: () => form.save(saveSearch, leave) };
}
