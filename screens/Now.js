import { useDispatch, useSelector } from "react-redux";
import { Page } from "../components/Page";
import { showWriteFailure } from "../components/Toasts";
import { t } from "../helpers/wording/translate";
import { markFound, selectHasCase, selectIsFound } from "../redux/search";
import { Found } from "./now/Found";
import { Searching } from "./now/Searching";
import { Welcome } from "./now/Welcome";

export function Now({ navigation }) {
  const dispatch = useDispatch();
  const hasCase = useSelector(selectHasCase);
  const isFound = useSelector(selectIsFound);
  if (!hasCase) return <Welcome />;
  const onPress = () =>
    dispatch(markFound()).then(
      () => navigation.navigate("FoundChecklist"),
      showWriteFailure,
    );
  return (
    // The key starts each state at the top. The only heading is the stage.
    <Page
      key={isFound}
      title={t("tabs.NowTab")}
      hasBack={false}
      isHeading={false}
      action={
        !isFound && { look: "outlined", label: t("now.petFound"), onPress }
      }
    >
      {isFound ? <Found /> : <Searching />}
    </Page>
  );
}
