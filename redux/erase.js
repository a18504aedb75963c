import {
  putLog,
  removeAllButEntitlement,
  removeDrafts,
  removeRecords,
  removeUnsavedFormsExcept,
} from "../database/write";
import { currentDay, currentInstant } from "../device/clock";
import { removeAllPhotos } from "../device/photos";
import { isLogForm } from "../helpers/forms/storedForms";
import { EMPTY_LOG } from "../helpers/log/entries";
import { asPlans } from "../helpers/log/logChanges";
import { selectLog } from "./contacts";
import { removeUnusedPhotos, selectPosterPhoto, writeDraft } from "./drafts";
import { everythingDeleted, recordsDeleted, searchRestarted } from "./events";
import { writeSearch } from "./search";
import { selectUnsavedForms, commitForms } from "./unsavedForms";

/** Commits `change` and drops the unsaved forms, leaving no readable text. */
const erase =
  (change, isFormKept = () => false) =>
  async (dispatch, getState, { database }) => {
    const forms = selectUnsavedForms(getState());
    const kept = Object.keys(forms).filter((key) => isFormKept(forms[key]));
    const erased = Object.keys(forms).filter((key) => !kept.includes(key));
    await dispatch(
      commitForms(erased, async (db, state) => {
        await removeUnsavedFormsExcept(db, kept);
        return change(db, state);
      }),
    );
    // secure_delete has zeroed the rows already, so a full disk may skip this.
    await database.compact().catch(() => {});
  };

export const deleteRecords = () =>
  erase(
    async (db) => {
      await removeRecords(db);
      return [recordsDeleted()];
    },
    (form) => !isLogForm(form),
  );

export const deleteEverything = () => async (dispatch) => {
  await dispatch(
    erase(async (db) => {
      await removeAllButEntitlement(db);
      return [everythingDeleted()];
    }),
  );
  await removeAllPhotos();
};

const restartSearch = (form, keepsPhoto) => async (db, state) => {
  const plans = asPlans(selectLog(state), {
    contactDate: currentDay(),
    updatedAt: currentInstant(),
  });
  const photo = selectPosterPhoto(state);
  await removeRecords(db);
  await removeDrafts(db);
  await putLog(db, EMPTY_LOG, plans);
  return [
    searchRestarted(plans),
    ...(await writeSearch(db, state, form, true)),
    ...(photo && keepsPhoto
      ? await writeDraft(db, state, "poster", { photo })
      : []),
  ];
};

/** Keeps only the offices to ring and, for the same pet, its photo. */
export const startNewSearch = (form, keepsPhoto) => async (dispatch) => {
  await dispatch(erase(restartSearch(form, keepsPhoto)));
  await dispatch(removeUnusedPhotos());
};

/** For a file that cannot be opened. The app must then start again. */
export const eraseDamagedFile =
  () =>
  async (_, __, { database }) => {
    await database.destroy();
    await removeAllPhotos();
  };
