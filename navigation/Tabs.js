import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Later } from "../components/Later";
import { TabBar } from "./TabBar";
import { ContactsTab } from "./tabs/ContactsTab";
import { NowTab } from "./tabs/NowTab";
import { SettingsTab } from "./tabs/SettingsTab";
import { ToolsTab } from "./tabs/ToolsTab";

const { Navigator, Screen } = createBottomTabNavigator();

// On a tab's first visit the bar answers the tap, and its stack follows.
const later = ({ children }) => <Later>{children}</Later>;

export function Tabs() {
  return (
    <Navigator
      tabBar={(props) => <TabBar {...props} />}
      // A tab always opens on its overview, except Tools with its drafts.
      screenOptions={{ headerShown: false, popToTopOnBlur: true }}
    >
      <Screen
        name="NowTab"
        component={NowTab}
        options={{ title: "Now", icon: "schedule" }}
      />
      <Screen
        name="ContactsTab"
        component={ContactsTab}
        layout={later}
        options={{ title: "Contacts", icon: "call" }}
      />
      <Screen
        name="ToolsTab"
        component={ToolsTab}
        layout={later}
        options={{ title: "Tools", icon: "widgets", popToTopOnBlur: false }}
      />
      <Screen
        name="SettingsTab"
        component={SettingsTab}
        layout={later}
        options={{ title: "Settings", icon: "settings" }}
      />
    </Navigator>
  );
}
