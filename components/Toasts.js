import { AccessibilityInfo, Keyboard, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { writeFailureMessage } from "../helpers/app/faults";
import { PAGE_PADDING, RADIUS } from "../theme/metrics";
import { themedStyles } from "../theme/themes";
import { Text } from "./Text";

const CLEAR_OF_HEADER = 64;
const CLEAR_OF_TAB_BAR = 88;

export function showToast(message) {
  // Long enough to read: more words, more time.
  const visibilityTime = 2500 + 60 * message.length;
  // The library lifts a toast above the keyboard only on iOS.
  const position =
    Platform.OS === "android" && Keyboard.isVisible() ? "top" : "bottom";
  Toast.show({ text1: message, visibilityTime, position });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = () => Toast.hide();

export const showWriteFailure = (error) =>
  showToast(writeFailureMessage(error));

// The library's own toast cuts long text and ignores dark mode.
function Message({ text }) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.toast}>
      <Text ink="inverseOnSurface">{text}</Text>
    </View>
  );
}

const config = {
  message: ({ text1, isVisible }) => isVisible && <Message text={text1} />,
};

export function Toasts() {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={config}
      topOffset={top + CLEAR_OF_HEADER}
      bottomOffset={bottom + CLEAR_OF_TAB_BAR}
      swipeable={false}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    marginHorizontal: PAGE_PADDING,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.inverseSurface,
    pointerEvents: "none",
  },
}));
