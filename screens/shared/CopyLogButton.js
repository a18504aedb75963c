import { useSelector, useStore } from "react-redux";
import { Button } from "../../components/Button";
import { logText } from "../../helpers/log/logText";
import { t } from "../../helpers/wording/translate";
import { selectLog } from "../../redux/contacts";
import {
  selectCards,
  selectCircumstances,
  selectOffices,
  selectOpeningDay,
} from "../../redux/followUp";
import { selectFacts, selectFoundAt } from "../../redux/search";
import { selectSightings } from "../../redux/sightings";
import { copyWithToast } from "./copyWithToast";

function copy(state) {
  const search = {
    facts: selectFacts(state),
    foundAt: selectFoundAt(state),
    offices: selectOffices(state),
    cards: selectCards(state),
    sightings: selectSightings(state),
  };
  const when = {
    ...selectCircumstances(state),
    openingDay: selectOpeningDay(state),
  };
  return copyWithToast(logText(search, when));
}

/** Nothing while the log is empty. */
export function CopyLogButton({ maxScale }) {
  const store = useStore();
  const isEmpty = useSelector((state) => selectLog(state).entries.length === 0);
  if (isEmpty) return null;
  return (
    <Button
      look="outlined"
      icon="content-copy"
      label={t("contacts.copyLog")}
      maxScale={maxScale}
      onPress={() => copy(store.getState())}
    />
  );
}
