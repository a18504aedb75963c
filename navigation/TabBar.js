import { Platform, View } from "react-native";
import { Icon } from "../components/Icon";
import { memoControl } from "../components/memoControl";
import { Text } from "../components/Text";
import { Touch } from "../components/Touch";
import { t } from "../helpers/wording/translate";
import { themedStyles } from "../theme/themes";
import { useDrawingKey } from "./useDrawingKey";

// VoiceOver says "tab, 1 of 4" only inside a "tabbar".
const BAR_ROLE = Platform.OS === "ios" ? "tabbar" : "tablist";
const ICONS = {
  NowTab: "schedule",
  ContactsTab: "call",
  ToolsTab: "widgets",
  SettingsTab: "settings",
};

const Tab = memoControl(function Tab({ name, isActive, onPress }) {
  const styles = useStyles();
  const title = t(`tabs.${name}`);
  const ink = isActive ? "onPrimaryContainer" : "onSurface";
  return (
    <Touch
      role="tab"
      aria-label={title}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={ICONS[name]}
        ink={ink}
        style={[styles.pill, isActive && styles.activePill]}
      />
      <Text
        variant="caption"
        ink={ink}
        maxScale={2}
        style={isActive && styles.activeLabel}
      >
        {title}
      </Text>
    </Touch>
  );
});

/** The stock bar has a fixed height, which clips large text. */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const drawingKey = useDrawingKey();

  function open(route, isActive) {
    // A stack listens for this, to go back to its root on a second tap.
    const { defaultPrevented } = navigation.emit({
      type: "tabPress",
      target: route.key,
      canPreventDefault: true,
    });
    if (!isActive && !defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      key={drawingKey}
      accessibilityRole={BAR_ROLE}
      // Flattened, the bar would not contain its tabs for a screen reader.
      collapsable={false}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          isActive={index === state.index}
          onPress={() => open(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: "row", backgroundColor: colors.tabBar },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: 8,
  },
  pill: {
    paddingHorizontal: 16,
    paddingVertical: 3,
    borderRadius: 15,
    overflow: "hidden",
  },
  activePill: { backgroundColor: colors.primaryContainer },
  activeLabel: { fontWeight: "600" },
}));
