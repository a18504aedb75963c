import { MenuRow } from "../components/MenuRow";
import { Page } from "../components/Page";

export function Settings({ navigation }) {
  return (
    <Page title="Settings" hasBack={false}>
      <MenuRow
        icon="info"
        label="About"
        onPress={() => navigation.navigate("About")}
      />
    </Page>
  );
}
