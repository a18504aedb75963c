import { ticksFollowingProfile } from "../helpers/timeline/taskTicks";
import { countFactChanges } from "./factChanges";
import { selectFacts, selectHasCase, selectPet, writeSearch } from "./search";
import { taskTicks } from "./ticks";
import { commitForm } from "./unsavedForms";

/** Saves Setup or the Pet profile, starting the case if there is none. */
export const saveProfile = (formKey, form) =>
  commitForm(formKey, async (db, state) => [
    ...(await writeSearch(db, state, form, !selectHasCase(state))),
    ...(await taskTicks.write(
      db,
      state,
      ticksFollowingProfile(selectPet(state), form),
    )),
    await countFactChanges(db, state, selectFacts(state), form),
  ]);
