import { Stack } from "../Stack";

const screens = {
  Tools: () => require("../../screens/Tools").Tools,
  PhoneScript: () => require("../../screens/tools/PhoneScript").PhoneScript,
};

export const ToolsTab = () => <Stack screens={screens} />;
