import { MenuRow } from "../components/MenuRow";
import { Page } from "../components/Page";
import { useOpenWithCase } from "./useOpenWithCase";

export function Tools() {
  const openTool = useOpenWithCase("ToolsTab");
  const openWithCase = useOpenWithCase();
  return (
    <Page title="Tools" hasBack={false}>
      <MenuRow
        icon="record-voice-over"
        label="Phone script"
        onPress={() => openTool("PhoneScript")}
      />
      <MenuRow
        icon="pets"
        label="Pet profile"
        onPress={() => openWithCase("PetProfile")}
      />
    </Page>
  );
}
