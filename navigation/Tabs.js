import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TabBar } from "./TabBar";
import { ContactsTab } from "./tabs/ContactsTab";
import { NowTab } from "./tabs/NowTab";
import { SettingsTab } from "./tabs/SettingsTab";
import { ToolsTab } from "./tabs/ToolsTab";

const { Navigator, Screen } = createBottomTabNavigator();

export function Tabs() {
  return (
    <Navigator
      tabBar={(props) => <TabBar {...props} />}
      // A tab always opens on its overview, except Tools with its drafts.
      screenOptions={{ headerShown: false, popToTopOnBlur: true }}
    >
      <Screen name="NowTab" component={NowTab} />
      <Screen name="ContactsTab" component={ContactsTab} />
      <Screen
        name="ToolsTab"
        component={ToolsTab}
        options={{ popToTopOnBlur: false }}
      />
      <Screen name="SettingsTab" component={SettingsTab} />
    </Navigator>
  );
}
