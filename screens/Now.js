import { useSelector } from "react-redux";
import { Page } from "../components/Page";
import { selectHasCase, selectIsFound } from "../redux/search";
import { Found } from "./now/Found";
import { Searching } from "./now/Searching";
import { Welcome } from "./now/Welcome";

export function Now() {
  const hasCase = useSelector(selectHasCase);
  const isFound = useSelector(selectIsFound);
  if (!hasCase) return <Welcome />;
  return (
    // The key starts each state at the top. The only heading is the stage.
    <Page
      key={isFound}
      title="Lost Pet Search"
      hasBack={false}
      isHeading={false}
      isUrgent
    >
      {isFound ? <Found /> : <Searching />}
    </Page>
  );
}
