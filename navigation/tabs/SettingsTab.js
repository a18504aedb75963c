import { Stack } from "../Stack";

const screens = {
  Settings: () => require("../../screens/Settings").Settings,
  About: () => require("../../screens/settings/About").About,
  Privacy: () => require("../../screens/settings/Privacy").Privacy,
};

export const SettingsTab = () => <Stack screens={screens} />;
