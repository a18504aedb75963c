import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../components/Button";
import { Page } from "../components/Page";
import { showWriteFailure } from "../components/Toasts";
import { t } from "../helpers/wording/translate";
import { markFound, selectHasCase, selectIsFound } from "../redux/search";
import { Found } from "./now/Found";
import { Searching } from "./now/Searching";
import { Welcome } from "./now/Welcome";

function FoundButton() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const finish = () =>
    dispatch(markFound()).then(
      () => navigation.navigate("FoundChecklist"),
      showWriteFailure,
    );
  return <Button look="outlined" label={t("now.petFound")} onPress={finish} />;
}

export function Now() {
  const hasCase = useSelector(selectHasCase);
  const isFound = useSelector(selectIsFound);
  if (!hasCase) return <Welcome />;
  return (
    // The key starts each state at the top. The only heading is the stage.
    <Page
      key={isFound}
      title={t("tabs.NowTab")}
      hasBack={false}
      isHeading={false}
      action={!isFound && <FoundButton />}
    >
      {isFound ? <Found /> : <Searching />}
    </Page>
  );
}
