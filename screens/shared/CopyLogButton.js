import { useSelector, useStore } from "react-redux";
import { Button } from "../../components/Button";
import { logText } from "../../helpers/log/logWording";
import { t } from "../../helpers/wording/translate";
import { selectOffices } from "../../redux/followUp";
import { selectFacts } from "../../redux/search";
import { copyWithToast } from "./copyWithToast";

const copy = (state) =>
  copyWithToast(logText(selectFacts(state), selectOffices(state)));

/** Nothing while the log is empty. */
export function CopyLogButton() {
  const store = useStore();
  const isEmpty = useSelector((state) => selectOffices(state).length === 0);
  if (isEmpty) return null;
  return (
    <Button
      look="outlined"
      icon="content-copy"
      label={t("contacts.copyLog")}
      onPress={() => copy(store.getState())}
    />
  );
}
