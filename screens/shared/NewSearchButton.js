import { Button } from "../../components/Button";
import { t } from "../../helpers/wording/translate";
import { useMissingAgain } from "./useMissingAgain";

/** "Missing again", for an owner who never tapped Pet found. */
export function NewSearchButton({ form }) {
  const missingAgain = useMissingAgain();
  return (
    <Button
      look="outlined"
      icon="search"
      label={t("setup.startNew")}
      onPress={() => missingAgain(form)}
    />
  );
}
