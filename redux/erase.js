import { removeAllButEntitlement, removeRecords } from "../database/write";
import { removeAllPhotos } from "../device/photos";
import { everythingDeleted, recordsDeleted } from "./events";
import { selectUnsavedForms, settleForms } from "./unsavedForms";

const erase =
  ({ remove, isFormErased, event }) =>
  async (dispatch, getState, { database }) => {
    const forms = selectUnsavedForms(getState());
    const formKeys = Object.keys(forms).filter((k) => isFormErased(forms[k]));
    await dispatch(settleForms(formKeys, remove));
    dispatch(event());
    // secure_delete has zeroed the rows already, so a full disk may skip this.
    await database.compact().catch(() => {});
  };

export const deleteRecords = () =>
  erase({
    remove: removeRecords,
    isFormErased: ({ screen }) => screen === "ContactEditor",
    event: recordsDeleted,
  });

export const deleteEverything = () => async (dispatch) => {
  await dispatch(
    erase({
      remove: removeAllButEntitlement,
      isFormErased: () => true,
      event: everythingDeleted,
    }),
  );
  await removeAllPhotos();
};
