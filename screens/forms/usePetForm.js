import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";
import { useConfirm } from "../../components/Confirm";
import { currentInstant, currentTime } from "../../device/clock";
import { dayOf } from "../../helpers/timeline/days";
import {
  checkPetForm,
  forNewSearch,
  mayBeAnotherPet,
  mayBeNewSearch,
} from "../../helpers/timeline/petForm";
import { formatDay } from "../../helpers/wording/format";
import { startNewSearch } from "../../redux/erase";
import {
  saveSearch,
  selectCase,
  selectFoundAt,
  selectIsFound,
  selectMissingAt,
  selectPet,
} from "../../redux/search";
import { saveProfile } from "../../redux/tasks";
import { CopyLogButton } from "../shared/CopyLogButton";
import { leaveSetupFor } from "../shared/useOpenWithCase";
import { useForm } from "./useForm";
import { useFormRoute } from "./useFormRoute";

/** Setup and the Pet profile show different fields of this one form. */
export function usePetForm() {
  const navigation = useNavigation();
  const store = useStore();
  const confirm = useConfirm();
  const route = useFormRoute();
  const { next, isNewSearch, typed } = route.params;
  const isRestarting = (state = store.getState()) =>
    Boolean(isNewSearch) && selectIsFound(state);

  const form = useForm({
    route,
    opening: typed,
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

  const write = route.screen === "Setup" ? saveSearch : saveProfile;
  const leave = () =>
    next ? leaveSetupFor(navigation, next) : navigation.goBack();

  function askIfNew({ missingAt }) {
    const activeCase = selectCase(store.getState());
    if (!mayBeNewSearch(missingAt, activeCase)) return false;
    const day = formatDay(dayOf(activeCase.createdAt));
    return confirm("found.later", { day, Extra: CopyLogButton });
  }

  async function save() {
    const clean = form.validate();
    if (!clean) return;
    const isNew = isRestarting() || (await askIfNew(clean));
    if (isNew === false) await form.commit((key) => write(key, clean), leave);
    if (!isNew) return;
    const isSamePet =
      !mayBeAnotherPet(form.saved, clean) || (await confirm("found.samePet"));
    if (isSamePet === null) return;
    // A new search closes every screen by itself, this one included.
    await form.commit(() =>
      startNewSearch(forNewSearch(form.saved, clean, isSamePet), isSamePet),
    );
  }

  return { form, save, isRestarting: isRestarting() };
}
