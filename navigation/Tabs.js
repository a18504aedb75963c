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
      <Screen name="NowTab" component={NowTab} options={{ icon: "schedule" }} />
      <Screen
        name="ContactsTab"
        component={ContactsTab}
        options={{ icon: "call" }}
      />
      <Screen
        name="ToolsTab"
        component={ToolsTab}
        options={{ icon: "widgets", popToTopOnBlur: false }}
      />
      <Screen
        name="SettingsTab"
        component={SettingsTab}
        options={{ icon: "settings" }}
      />
    </Navigator>
  );
}
